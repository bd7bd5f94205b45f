import { createKeepAwake } from './keepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

describe('createKeepAwake', () => {
  it('keeps the screen on while one of two locks remains', () => {
    const keepAwake = createKeepAwake();
    const releaseLock = keepAwake.acquireLock();
    keepAwake.acquireLock();

    releaseLock();

    expect(mockActiveTags.size).toBe(1);
  });

  it('allows the screen timeout once every lock is released', () => {
    const keepAwake = createKeepAwake();
    const releaseFunctions = [keepAwake.acquireLock(), keepAwake.acquireLock()];

    releaseFunctions.forEach((releaseLock) => releaseLock());

    expect(mockActiveTags.size).toBe(0);
  });
});
