import { AppState, Platform } from 'react-native';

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

if (Platform.OS === 'android') {
  describe('when the app regains focus', () => {
    async function emitFocus(): Promise<void> {
      jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
      await settleTransport();
    }

    it('reports a change that was not broadcast', async () => {
      const { transport, nativeModule } = createBleFixture();
      const listener = jest.fn();
      nativeModule.state.mockResolvedValueOnce('PoweredOff');
      transport.onBluetoothState(listener);
      await settleTransport();

      await emitFocus();

      expect(listener.mock.calls).toEqual([['off'], ['on']]);
    });

    it('does not repeat an unchanged state', async () => {
      const { transport } = createBleFixture();
      const listener = jest.fn();
      transport.onBluetoothState(listener);
      await settleTransport();

      await emitFocus();

      expect(listener.mock.calls).toEqual([['on']]);
    });
  });
}
