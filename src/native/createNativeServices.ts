import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { createTriggerLink } from '@/services/link/triggerLink';
import { createReadingBuffer } from '@/services/readingBuffer';
import type { Services } from '@/services/services';
import { createStorage } from '@/services/storage/storage';

import { createAccelerometer } from './accelerometer';
import { createAppLifecycle } from './appLifecycle';
import { createBleTransport } from './ble/bleTransport';
import { createBundledAssets } from './bundledAssets';
import { createPhoneCamera } from './camera/phoneCamera';
import { createCrashReporter } from './crashReporter/crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createLocationService } from './location';
import { createMicrophone } from './microphone';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPhotoLibrary } from './photoLibrary';

/** Creating a service starts no hardware; that happens on its first use. */
export function createNativeServices(): Services {
  return {
    link: createTriggerLink(createBleTransport()),
    deviceReadings: createReadingBuffer(),
    phoneReadings: createReadingBuffer(),
    storage: createStorage(createFileSystem()),
    notifications: createNotifications(),
    permissions: createPermissions(),
    crashReporter: createCrashReporter(),
    appLifecycle: createAppLifecycle(),
    systemAppearance: Appearance,
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    bundledAssets: createBundledAssets(),
    microphone: createMicrophone(),
    accelerometer: createAccelerometer(),
    location: createLocationService(),
    phoneCamera: createPhoneCamera(),
    photoLibrary: createPhotoLibrary(),
    DateTimePicker,
    createId: randomUUID,
  };
}
