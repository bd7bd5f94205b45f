import { createConfig } from '@/domain/modes/modes';
import type { DeviceEvent } from '@/domain/protocol/events';
import { createTriggerLink } from '@/services/link/triggerLink';
import { createBleFixture } from '@test/helpers/bleTransportFixture';
import { settlePromise } from '@test/helpers/transportClient';

beforeEach(() => jest.useFakeTimers());

it.each([
  [23, 6],
  [185, 1],
])('completes a timelapse at MTU %i, started with %i writes', async (mtu, expectedWriteCount) => {
  const { transport, simulator, nativeModule } = createBleFixture({ mtu });
  const link = createTriggerLink(transport);
  const events: DeviceEvent[] = [];
  link.onEvent((event) => events.push(event));
  const { signal } = new AbortController();
  await settlePromise(link.connect(simulator.id, { waitsForDevice: false, signal }));
  const { mode, params } = createConfig('timelapse', { startDelayS: 2, intervalS: 5, shots: 10 });

  await settlePromise(
    link.runExchange(({ startMode }) => startMode([{ op: 'start', mode, params }])),
  );
  await jest.advanceTimersByTimeAsync(47_000);

  expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledTimes(expectedWriteCount);
  expect(events).toEqual([
    { ev: 'state', s: 'armed' },
    { ev: 'state', s: 'running' },
    ...[1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((n) => ({ ev: 'shot', n })),
    { ev: 'state', s: 'done' },
  ]);
});
