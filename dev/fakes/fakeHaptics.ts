import type { HapticFeedback, Haptics } from '@/services/haptics';

export interface FakeHaptics extends Haptics {
  getPlayedFeedback(): HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
    getPlayedFeedback: () => [...playedFeedback],
  };
}
