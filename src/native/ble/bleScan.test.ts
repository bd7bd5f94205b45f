import { emitNativeEvent } from '@test/helpers/blePlxBridge';
import { createBleFixture } from '@test/helpers/bleTransportFixture';
import { settleTransport, startScan } from '@test/helpers/transportClient';

beforeEach(() => jest.useFakeTimers());

it('reports an advertising device', async () => {
  const { onDevice } = await startScan(createBleFixture().transport);

  expect(onDevice).toHaveBeenCalledWith({
    id: 'C4:7F:51:0A:2B:9E',
    name: 'Trigger 2B9E',
    rssiDbm: -58,
  });
});

it('scans for the service at low latency, with duplicates', async () => {
  const { transport, nativeModule } = createBleFixture();

  await startScan(transport);

  expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(
    ['1d380001-207a-42cc-9c47-5da6306fa50c'],
    { scanMode: 2, allowDuplicates: true },
  );
});

it('skips a result whose signal strength is unavailable', async () => {
  const { onDevice } = await startScan(createBleFixture().transport);
  onDevice.mockClear();

  emitNativeEvent('ScanEvent', [null, { id: 'other', name: 'Trigger', rssi: 127 }]);
  await settleTransport();

  expect(onDevice).not.toHaveBeenCalled();
});

it('starts only once the Bluetooth state is known', async () => {
  const { transport, setState } = createBleFixture();
  setState('Unknown');
  const { onDevice } = await startScan(transport);
  expect(onDevice).not.toHaveBeenCalled();

  setState('PoweredOn');
  await settleTransport();

  expect(onDevice).toHaveBeenCalledTimes(1);
});

it('never starts a scan that was stopped immediately', async () => {
  const { transport, nativeModule } = createBleFixture();
  const stopScan = transport.scan({ onDevice: jest.fn(), onError: jest.fn() });

  stopScan();
  await settleTransport();

  expect(nativeModule.startDeviceScan).not.toHaveBeenCalled();
});

it('stops the native scan without reporting an error', async () => {
  const { transport, nativeModule } = createBleFixture();
  const { stopScan, onError } = await startScan(transport);

  stopScan();

  expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

it('ends the previous scan when another starts', async () => {
  const { transport } = createBleFixture();
  const firstScan = await startScan(transport);

  await startScan(transport);

  expect(firstScan.onError.mock.calls).toMatchObject([[{ code: 'cancelled' }]]);
  expect(firstScan.onDevice).toHaveBeenCalledTimes(1);
});

it.each([
  ['PoweredOff', 'bluetoothOff'],
  ['Unsupported', 'bluetoothOff'],
  ['Unauthorized', 'permissionDenied'],
] as const)('fails in the state %s with %s', async (state, expectedCode) => {
  const { transport, setState } = createBleFixture();
  setState(state);

  const { onError } = await startScan(transport);

  expect(onError.mock.calls).toMatchObject([[{ code: expectedCode }]]);
});

it.each([
  ['bluetoothUnauthorized', 'permissionDenied'],
  ['locationServicesDisabled', 'locationServicesOff'],
  ['scanStartFailed', 'scanFailed'],
] as const)('stops on the native error %s, with %s', async (errorName, expectedCode) => {
  const { transport, nativeModule, failScan } = createBleFixture();
  const { onError } = await startScan(transport);

  failScan(errorName);
  await settleTransport();

  expect(onError.mock.calls).toMatchObject([[{ code: expectedCode }]]);
  expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});
