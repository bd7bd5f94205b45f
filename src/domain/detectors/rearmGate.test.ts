import { createRearmGate } from './rearmGate';

describe('createRearmGate', () => {
  it('rejects a detection during the arming delay', () => {
    expect(createRearmGate(2000, 1000).acceptDetection(1999)).toBe(false);
  });

  it('rejects a detection during the re-arm time', () => {
    const gate = createRearmGate(0, 1000);
    gate.acceptDetection(500);

    expect(gate.acceptDetection(1499)).toBe(false);
  });

  it('does not extend the re-arm time for a rejected detection', () => {
    const gate = createRearmGate(0, 1000);
    gate.acceptDetection(500);
    gate.acceptDetection(1400);

    expect(gate.acceptDetection(1500)).toBe(true);
  });
});
