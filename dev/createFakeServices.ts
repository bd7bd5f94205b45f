import { nanoid } from '@reduxjs/toolkit';
import { Asset } from 'expo-asset';

import { createTriggerLink } from '@/services/link/triggerLink';
import { createReadingBuffer } from '@/services/readingBuffer';
import type { Services } from '@/services/services';
import type { FileSystem } from '@/services/storage/fileSystem';
import { createStorage } from '@/services/storage/storage';

import { createFakeAccelerometer, type FakeAccelerometer } from './fakes/fakeAccelerometer';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeBleTransport, type FakeBleTransport } from './fakes/fakeBleTransport';
import { createFakeCrashReporter, type FakeCrashReporter } from './fakes/fakeCrashReporter';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeHaptics, type FakeHaptics } from './fakes/fakeHaptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './fakes/fakeKeepAwake';
import { createFakeLocation, type FakeLocation } from './fakes/fakeLocation';
import { createFakeMicrophone, type FakeMicrophone } from './fakes/fakeMicrophone';
import type { FakeNotifications } from './fakes/fakeNotifications';
import { createFakePermissions, type FakePermissions } from './fakes/fakePermissions';
import { createFakePhoneCamera, type FakePhoneCamera } from './fakes/fakePhoneCamera';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakes/fakePhotoLibrary';
import type { Simulator } from './simulator/simulator';

/** The services, with the controls of their fakes. */
export interface FakeServices extends Services {
  transport: FakeBleTransport;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  crashReporter: FakeCrashReporter;
  appLifecycle: FakeAppLifecycle;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  microphone: FakeMicrophone;
  accelerometer: FakeAccelerometer;
  location: FakeLocation;
  phoneCamera: FakePhoneCamera;
  photoLibrary: FakePhotoLibrary;
}

/** What outlives the app's process, so that a test can relaunch the app on it. */
interface FakeEnvironment {
  simulators: Simulator[];
  fileSystem: FileSystem;
  notifications: FakeNotifications;
}

export function createFakeServices({
  simulators,
  fileSystem,
  notifications,
}: FakeEnvironment): FakeServices {
  const transport = createFakeBleTransport(simulators);
  return {
    transport,
    link: createTriggerLink(transport),
    deviceReadings: createReadingBuffer(),
    phoneReadings: createReadingBuffer(),
    storage: createStorage(fileSystem),
    notifications,
    permissions: createFakePermissions(),
    crashReporter: createFakeCrashReporter(),
    appLifecycle: createFakeAppLifecycle(),
    // A browser has no system appearance to set.
    systemAppearance: { setColorScheme: () => undefined },
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    bundledAssets: {
      readText: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).text(),
    },
    microphone: createFakeMicrophone(),
    accelerometer: createFakeAccelerometer(),
    location: createFakeLocation(),
    phoneCamera: createFakePhoneCamera(),
    photoLibrary: createFakePhotoLibrary(),
    DateTimePicker: FakeDateTimePicker,
    createId: nanoid,
  };
}
