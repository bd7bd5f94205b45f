import type { DeviceEvent } from './events';
import { createStatusTracker } from './statusTracker';

const INFO: DeviceEvent = {
  ev: 'info',
  firmware: '1.4.0',
  outputMethod: 'cable',
  sessionId: 'a',
  elapsedMs: 0,
};
const BATTERY: DeviceEvent = { ev: 'battery', pct: 80 };
const SHOT: DeviceEvent = { ev: 'shot', n: 5 };
const DONE: DeviceEvent = { ev: 'state', s: 'done' };
const READING: DeviceEvent = { ev: 'sensor', v: 47 };

it.each([
  ['a reply with info', [INFO, BATTERY, SHOT, DONE], 'extended'],
  ['a reply without info', [BATTERY, SHOT, DONE], 'base'],
  ['a reply with readings in between', [INFO, READING, BATTERY, SHOT, READING, DONE], 'extended'],
  ['the end of a session', [SHOT, DONE], null],
])('classifies %s', (_, events, expectedKind) => {
  expect(events.map(createStatusTracker().addEvent).at(-1)).toBe(expectedKind);
});

it("does not carry one session's count over to the next", () => {
  const tracker = createStatusTracker();
  [BATTERY, SHOT, DONE].forEach(tracker.addEvent);

  tracker.addEvent({ ev: 'state', s: 'armed' });

  expect(tracker.getStatus()).toMatchObject({ state: 'armed', shotCount: 0 });
});
