import { combineSlices } from '@reduxjs/toolkit';

import { calculatorsSlice } from './calculatorsSlice';
import { calibrationSlice } from './calibration/calibrationSlice';
import { deviceSlice } from './device/deviceSlice';
import { scanSlice } from './device/scanSlice';
import { historySlice } from './historySlice';
import { permissionsSlice } from './permissionsSlice';
import { enrollmentSlice } from './phone/enrollmentSlice';
import { phoneSlice } from './phone/phoneSlice';
import { presetsSlice } from './presetsSlice';
import { sessionsSlice } from './sessions/sessionsSlice';
import { settingsSlice } from './settingsSlice';
import { storageSlice } from './storage/storageSlice';

export const rootReducer = combineSlices(
  calculatorsSlice,
  calibrationSlice,
  deviceSlice,
  enrollmentSlice,
  historySlice,
  permissionsSlice,
  phoneSlice,
  presetsSlice,
  scanSlice,
  sessionsSlice,
  settingsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
