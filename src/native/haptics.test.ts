import { impactAsync, notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

describe('createHaptics', () => {
  it('plays different patterns for a stop and an error', () => {
    const haptics = createHaptics();

    haptics.playFeedback('stop');
    haptics.playFeedback('error');

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['error']]);
  });

  it('logs a native failure instead of leaving a rejection unhandled', async () => {
    const error = new Error('no vibrator');
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.mocked(impactAsync).mockRejectedValueOnce(error);

    createHaptics().playFeedback('start');
    await new Promise<void>((resolve) => setImmediate(resolve));

    expect(warn).toHaveBeenCalledWith(error);
  });
});
