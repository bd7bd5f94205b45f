import { Mutex } from 'async-mutex';

import { describeEndNotification, getEndNotificationTime } from '@/domain/sessions/endNotification';
import { isSessionActive } from '@/domain/sessions/session';

import { selectIsPermissionDenied } from '../permissionsSlice';
import { checkPermission, requestPermission } from '../permissionThunks';
import type { AppThunk, StartListening } from '../storeTypes';
import { selectActiveSessions, selectSessionById } from './sessionSelectors';
import { sessionEnded, sessionStarted, sessionUpdated, stopRequested } from './sessionsSlice';

/** Schedules the notification that suits the session as it is now: expected, finished or none. */
function scheduleEndNotification(id: string): AppThunk<Promise<void>> {
  return async (_, getState, { notifications }) => {
    const session = selectSessionById(getState(), id);
    if (session === undefined || session.isStopRequested) return;
    const dueAt = getEndNotificationTime(session, getState().settings.notifyEnd);
    if (dueAt === null) return;
    const notification = { id, ...describeEndNotification(session) };
    if (isSessionActive(session)) await notifications.scheduleNotification(notification, dueAt);
    else if (session.state === 'done')
      await notifications.scheduleNotification(notification, Date.now());
  };
}

function scheduleFirstNotification(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(requestPermission('notifications'));
    await dispatch(scheduleEndNotification(id));
    await dispatch(checkPermission('exactAlarms'));
  };
}

/** Only a pending notification is replaced, so a session never produces a second one. */
function replaceEndNotification(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { notifications }) => {
    if (await notifications.cancelNotification(id)) await dispatch(scheduleEndNotification(id));
  };
}

export function addNotificationListeners(startListening: StartListening): void {
  // Keeps a cancellation from overtaking the call that schedules.
  const mutex = new Mutex();

  startListening({
    actionCreator: sessionStarted,
    async effect({ payload: session }, { dispatch, getState }) {
      if (getEndNotificationTime(session, getState().settings.notifyEnd) === null) return;
      await mutex.runExclusive(() => dispatch(scheduleFirstNotification(session.id)));
    },
  });

  for (const actionCreator of [stopRequested, sessionEnded]) {
    startListening({
      actionCreator,
      effect: ({ payload }, { dispatch }) =>
        mutex.runExclusive(() => dispatch(replaceEndNotification(payload.id))),
    });
  }

  startListening({
    actionCreator: sessionUpdated,
    async effect({ payload }, { dispatch }) {
      if (payload.startedAt === undefined) return;
      await mutex.runExclusive(() => dispatch(replaceEndNotification(payload.id)));
    },
  });

  startListening({
    predicate: (_, state, previous) =>
      (previous.settings.notifyEnd && !state.settings.notifyEnd) ||
      // An alarm that was set before the permission was granted stays inexact until it is set again.
      (selectIsPermissionDenied(previous, 'exactAlarms') &&
        !selectIsPermissionDenied(state, 'exactAlarms')),
    async effect(_, { dispatch, getState }) {
      for (const { id } of selectActiveSessions(getState())) {
        await mutex.runExclusive(() => dispatch(replaceEndNotification(id)));
      }
    },
  });
}
