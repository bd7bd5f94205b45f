/** Returns a SensorListener whose callbacks are Jest mocks. */
export function createMockSensorListener() {
  return { onSample: jest.fn(), onInterruptionChange: jest.fn(), onError: jest.fn() };
}
