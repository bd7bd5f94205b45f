import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ActiveState } from '@/domain/protocol/events';
import {
  type EndReason,
  getEndState,
  isSessionActive,
  type Session,
} from '@/domain/sessions/session';

import { historyEntriesDeleted } from '../historySlice';
import { documentsLoaded } from '../storage/storageSlice';

interface SessionUpdate {
  id: string;
  state?: ActiveState;
  config?: Session['config'];
  startedAt?: number;
  shotsTaken?: number;
  confirmedAt?: number;
  errorCode?: string;
  sweep?: Session['sweep'];
  isStartConfirmed?: true;
}

interface SessionEnd {
  id: string;
  endReason: EndReason;
  endedAt: number;
}

const initialState: Session[] = [];

/** An ended session never changes again, so every transition looks among the active ones. */
function findActiveSession(sessions: Session[], id: string): Session | undefined {
  return sessions.find((session) => session.id === id && isSessionActive(session));
}

/** Active sessions of every kind, and ended ones until History has stored them. */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionStarted(sessions, { payload }: PayloadAction<Session>) {
      sessions.push(payload);
    },
    sessionUpdated(sessions, { payload }: PayloadAction<SessionUpdate>) {
      const session = findActiveSession(sessions, payload.id);
      if (session) Object.assign(session, payload);
    },
    stopRequested(sessions, { payload }: PayloadAction<{ id: string }>) {
      const session = findActiveSession(sessions, payload.id);
      if (session) session.isStopRequested = true;
    },
    sessionEnded(sessions, { payload }: PayloadAction<SessionEnd>) {
      const session = findActiveSession(sessions, payload.id);
      if (session) Object.assign(session, payload, { state: getEndState(payload.endReason) });
    },
    sessionsArchived: (sessions, { payload: sessionIds }: PayloadAction<string[]>) =>
      sessions.filter(({ id }) => !sessionIds.includes(id)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_, { payload }) => payload.devices.sessions)
      .addCase(historyEntriesDeleted, (sessions, { payload: sessionIds }) =>
        sessions.filter((session) => isSessionActive(session) || !sessionIds.includes(session.id)),
      ),
});

export const { sessionStarted, sessionUpdated, stopRequested, sessionEnded, sessionsArchived } =
  sessionsSlice.actions;
