import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/domain/sessions/session';
import type { Documents } from '@/services/storage/storage';

import { historyLoaded } from './storage/storageSlice';

type HistoryState = Documents['history'];

const initialState: HistoryState = { sessions: [] };

/** Reads past the Immer draft, which would otherwise wrap every entry in a proxy. */
function omitEntries(state: HistoryState, sessionIds: string[]): Session[] {
  const omittedIds = new Set(sessionIds);
  return original(state).sessions.filter(({ id }) => !omittedIds.has(id));
}

/** Ended sessions, most recently ended first. */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyEntriesUpserted: (state, { payload: sessions }: PayloadAction<Session[]>) => ({
      sessions: [
        ...sessions,
        ...omitEntries(
          state,
          sessions.map(({ id }) => id),
        ),
      ],
    }),
    historyEntriesDeleted: (state, { payload: sessionIds }: PayloadAction<string[]>) => ({
      sessions: omitEntries(state, sessionIds),
    }),
  },
  extraReducers: (builder) => builder.addCase(historyLoaded, (_, { payload }) => payload),
});

export const { historyEntriesUpserted, historyEntriesDeleted } = historySlice.actions;
