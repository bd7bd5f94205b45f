import { createBleFixture } from '@test/helpers/bleTransportFixture';
import { settleTransport } from '@test/helpers/transportClient';

beforeEach(() => jest.useFakeTimers());

// BleManager is a singleton, so only the first test of a file can observe its creation.
it('creates the native client on first use', () => {
  const { transport, nativeModule } = createBleFixture();
  expect(nativeModule.createClient).not.toHaveBeenCalled();

  transport.onBluetoothState(jest.fn());

  expect(nativeModule.createClient).toHaveBeenCalledTimes(1);
});

it('reports the current Bluetooth state and then each change', async () => {
  const { transport, setState } = createBleFixture();
  const listener = jest.fn();
  transport.onBluetoothState(listener);

  setState('Resetting');
  setState('PoweredOff');
  await settleTransport();

  expect(listener.mock.calls).toEqual([['on'], ['unknown'], ['off']]);
});
