import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { addCalibrationListener } from './calibration/calibrationListener';
import { addCrashReportingListeners } from './crashReportingListeners';
import { addConnectionListener } from './device/connectionListener';
import { addScanListener } from './device/scanListener';
import { addWatchdogListener } from './device/watchdogListener';
import { addPhoneListeners } from './phone/phoneListeners';
import { rootReducer, type RootState } from './rootReducer';
import { addForegroundSessionListener } from './sessions/foregroundSessionListener';
import { addNotificationListeners } from './sessions/notificationListeners';
import { addSessionListeners } from './sessions/sessionListeners';
import { addPersistenceListeners } from './storage/persistence';
import type { AppDispatch } from './storeTypes';
import { addSweepListener } from './sweep/sweepListener';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Services>(
    {
      extra: services,
      onError(error) {
        console.error(error);
        services.crashReporter.captureError(error);
      },
    },
  );
  addCrashReportingListeners(startListening);
  addPersistenceListeners(startListening);
  addScanListener(startListening);
  addConnectionListener(startListening);
  addWatchdogListener(startListening);
  addSessionListeners(startListening);
  addNotificationListeners(startListening);
  addPhoneListeners(startListening);
  addForegroundSessionListener(startListening);
  addCalibrationListener(startListening);
  addSweepListener(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole History on every dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}
