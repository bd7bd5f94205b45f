import { createFakeServices, type FakeServices } from '@dev/createFakeServices';
import { createFakeFileSystem, type FakeFileSystem } from '@dev/fakes/fakeFileSystem';
import { createFakeNotifications } from '@dev/fakes/fakeNotifications';
import { createSimulator, type Simulator } from '@dev/simulator/simulator';

export interface TestEnvironment {
  simulator: Simulator;
  secondSimulator: Simulator;
  fileSystem: FakeFileSystem;
  services: FakeServices;
}

export interface TestEnvironmentOptions {
  /** Applies to both simulators. */
  isBaseProtocol?: boolean;
  /** The text of each stored file, by file name. */
  files?: Record<string, string>;
}

/** Two devices in range, and the services of one app process. */
export function createTestEnvironment({
  isBaseProtocol,
  files,
}: TestEnvironmentOptions = {}): TestEnvironment {
  const simulator = createSimulator({
    id: 'device-1',
    name: 'Trigger 4F2A',
    rssiDbm: -52,
    isBaseProtocol,
  });
  const secondSimulator = createSimulator({
    id: 'device-2',
    name: 'Trigger 91C0',
    rssiDbm: -78,
    isBaseProtocol,
  });
  const fileSystem = createFakeFileSystem(files);
  const services = createFakeServices({
    simulators: [simulator, secondSimulator],
    fileSystem,
    notifications: createFakeNotifications(),
  });
  return { simulator, secondSimulator, fileSystem, services };
}

/**
 * Kills the process of `environment` and returns the environment of the next one. The simulators,
 * files, notifications, permissions and Bluetooth state carry over; file system faults do not.
 */
export function restartProcess(environment: TestEnvironment): TestEnvironment {
  const { simulator, secondSimulator, services: oldServices } = environment;
  const fileSystem = createFakeFileSystem(environment.fileSystem.getFiles());
  const services = createFakeServices({
    simulators: [simulator, secondSimulator],
    fileSystem,
    notifications: { ...oldServices.notifications },
  });
  services.permissions = oldServices.permissions;
  services.transport.setBluetoothState(oldServices.transport.getBluetoothState());

  // The old store's code cannot be halted, so it is left with services that reach nothing.
  Object.assign(oldServices.notifications, createFakeNotifications());
  environment.fileSystem.crashAfterSteps(0);
  oldServices.transport.setBluetoothState('off');
  return { simulator, secondSimulator, fileSystem, services };
}
