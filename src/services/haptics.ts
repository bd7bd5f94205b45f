export type HapticFeedback = 'start' | 'stop' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
