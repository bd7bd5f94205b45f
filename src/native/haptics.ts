import * as ExpoHaptics from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/services/haptics';

export function createHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      playPattern(feedback).catch(console.warn);
    },
  };
}

function playPattern(feedback: HapticFeedback): Promise<void> {
  switch (feedback) {
    case 'start':
      return ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy);
    case 'stop':
      return ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success);
    case 'error':
      return ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error);
  }
}
