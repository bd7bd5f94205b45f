import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createFakeServices } from './createFakeServices';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createPersistentFileSystem } from './fakes/persistentFileSystem';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { createSimulator } from './simulator/simulator';

const simulators = [
  createSimulator({ id: 'simulator-1', name: 'Trigger 4F2A', rssiDbm: -52 }),
  createSimulator({ id: 'simulator-2', name: 'Trigger 91C0', rssiDbm: -72 }),
  createSimulator({ id: 'simulator-3', name: 'Trigger 07BE', rssiDbm: -86, isBaseProtocol: true }),
];

const services = createFakeServices({
  simulators,
  fileSystem: createPersistentFileSystem(),
  notifications: createFakeNotifications(),
});

registerApp(services, ({ children }) => (
  <SimulatorPanel services={services} simulators={simulators}>
    {children}
  </SimulatorPanel>
));
