import type { ComponentType } from 'react';

import type { PhoneReading } from '@/domain/detectors/phoneReading';
import type { AccelerationSample, AudioSamples } from '@/domain/detectors/samples';

import type { AppLifecycle } from './appLifecycle';
import type { BundledAssets } from './bundledAssets';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { TriggerLink } from './link/triggerLink';
import type { LocationService } from './location';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { PhoneCamera } from './phoneCamera';
import type { PhotoLibrary } from './photoLibrary';
import type { ReadingBuffer } from './readingBuffer';
import type { Sensor } from './sensor';
import type { Storage } from './storage/storage';
import type { SystemAppearance } from './systemAppearance';

/** Everything that the app needs from outside. The entry point creates it. */
export interface Services {
  link: TriggerLink;
  /** The `sensor` values of the connected device. */
  deviceReadings: ReadingBuffer<number>;
  /** The readings of the phone sensor that is in use. */
  phoneReadings: ReadingBuffer<PhoneReading>;
  storage: Storage;
  notifications: Notifications;
  permissions: Permissions;
  crashReporter: CrashReporter;
  appLifecycle: AppLifecycle;
  systemAppearance: SystemAppearance;
  haptics: Haptics;
  keepAwake: KeepAwake;
  bundledAssets: BundledAssets;
  microphone: Sensor<AudioSamples>;
  accelerometer: Sensor<AccelerationSample>;
  location: LocationService;
  phoneCamera: PhoneCamera;
  photoLibrary: PhotoLibrary;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId: () => string;
}
