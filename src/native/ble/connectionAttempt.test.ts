import { createNativeError } from '@test/helpers/blePlxBridge';
import { createBleFixture } from '@test/helpers/bleTransportFixture';
import { openConnection, settleTransport, startConnect } from '@test/helpers/transportClient';

beforeEach(() => jest.useFakeTimers());

describe('a direct connect', () => {
  it('fails after the native timeout when the device is out of range', async () => {
    const { transport, simulator } = createBleFixture();
    simulator.setInRange(false);

    const { result } = startConnect(transport, simulator.id);
    await jest.runAllTimersAsync();

    await expect(result).rejects.toMatchObject({ code: 'connectFailed' });
  });

  it('fails with numeric codes and no device ID', async () => {
    const { transport, simulator, failNextConnect } = createBleFixture();
    failNextConnect('deviceConnectionFailed');

    await expect(openConnection(transport, simulator.id)).rejects.toMatchObject({
      code: 'connectFailed',
      message: 'BLE errorCode=200 attErrorCode=null androidErrorCode=null iosErrorCode=null',
    });
  });

  it.each([
    [2, []],
    [3, [[{ code: 'connectFailed' }]]],
  ])('after %i times GATT 133, has the failures %j', async (errorCount, expectedFailures) => {
    const { transport, simulator, nativeModule, failNextConnect } = createBleFixture();
    for (let index = 0; index < errorCount; index++) failNextConnect('deviceDisconnected', 133);

    const { onFailure } = startConnect(transport, simulator.id);
    await jest.runAllTimersAsync();

    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(3);
    expect(onFailure.mock.calls).toMatchObject(expectedFailures);
  });

  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
  ] as const)('fails in the state %s with %s', async (state, code) => {
    const { transport, simulator, setState } = createBleFixture();
    setState(state);

    await expect(openConnection(transport, simulator.id)).rejects.toMatchObject({ code });
  });

  it('releases the device when discovery fails', async () => {
    const { transport, simulator, nativeModule } = createBleFixture();
    const error = createNativeError('discoveryFailed', simulator.id);
    nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(error);

    const result = openConnection(transport, simulator.id);

    await expect(result).rejects.toMatchObject({ code: 'connectFailed' });
    expect(simulator.getSnapshot().isConnected).toBe(false);
  });

  it('fails without onDisconnect when the connection is lost before discovery', async () => {
    const { transport, simulator, nativeModule } = createBleFixture();
    nativeModule.requestMTUForDevice.mockImplementationOnce(async () => {
      simulator.dropConnection();
      throw createNativeError('deviceDisconnected', simulator.id);
    });

    const { result, onDisconnect } = startConnect(transport, simulator.id);
    await settleTransport();

    await expect(result).rejects.toMatchObject({ code: 'connectFailed' });
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('waits for the teardown of the previous connection', async () => {
    const { transport, simulator, nativeModule } = createBleFixture();
    const { abort } = await openConnection(transport, simulator.id);
    nativeModule.cancelDeviceConnection.mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      simulator.dropConnection();
      return { id: simulator.id };
    });

    abort();
    await openConnection(transport, simulator.id);

    expect(simulator.getSnapshot().isConnected).toBe(true);
  });
});

describe('a connect that waits for the device', () => {
  function startWaiting() {
    const fixture = createBleFixture();
    fixture.simulator.setInRange(false);
    const attempt = startConnect(fixture.transport, fixture.simulator.id, { waitsForDevice: true });
    return { ...fixture, ...attempt };
  }

  it('uses autoConnect and no timer', async () => {
    const { simulator, nativeModule } = startWaiting();

    await settleTransport();

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(simulator.id, { autoConnect: true });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('completes when the device returns', async () => {
    const { simulator, result } = startWaiting();
    await jest.advanceTimersByTimeAsync(3_600_000);

    simulator.setInRange(true);
    await settleTransport();

    await expect(result).resolves.toMatchObject({ maxPacketBytes: 20 });
  });

  it('fails when Bluetooth is switched off', async () => {
    const { setState, result } = startWaiting();
    await settleTransport();

    setState('PoweredOff');
    await settleTransport();

    await expect(result).rejects.toMatchObject({ code: 'bluetoothOff' });
  });

  it('leaves no native attempt pending, whenever it is aborted', async () => {
    for (let microtaskCount = 0; microtaskCount < 40; microtaskCount++) {
      const { simulator, result, abort } = startWaiting();
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();

      abort();
      simulator.setInRange(true);
      await settleTransport();

      await expect(result).rejects.toMatchObject({ code: 'cancelled' });
      expect(simulator.getSnapshot().isConnected).toBe(false);
    }
  });
});
