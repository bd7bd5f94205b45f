import type { Detector } from '@/domain/detectors/detector';
import { createDistanceDetector, isUsableAccuracy } from '@/domain/detectors/distanceDetector';
import { createMotionDetector } from '@/domain/detectors/motion/motionDetector';
import type { PhoneReading } from '@/domain/detectors/phoneReading';
import { createShakeDetector } from '@/domain/detectors/shakeDetector';
import { createSmileDetector } from '@/domain/detectors/smile/smileDetector';
import { createSoundDetector } from '@/domain/detectors/soundDetector';
import type { PhraseTemplate } from '@/domain/detectors/wakeWord/phraseTemplate';
import { createWakeWordDetector } from '@/domain/detectors/wakeWord/wakeWordDetector';
import type { PhoneConfig } from '@/domain/modes/phoneConfig';
import type { Sensor } from '@/services/sensor';
import type { Services } from '@/services/services';

/**
 * Connects the mode's sensor to a new detector. A sample of the result is true for a detection.
 * Its reading goes to `phoneReadings` after the listener has returned, so that it delays no shot.
 */
export function createDetectionSensor(
  { mode, params }: PhoneConfig,
  phraseTemplates: PhraseTemplate[],
  { microphone, accelerometer, location, phoneCamera, phoneReadings }: Services,
): Sensor<boolean> {
  function connectDetector<Sample>(
    sensor: Sensor<Sample>,
    detector: Detector<Sample>,
    getReading: (sample: Sample) => Omit<PhoneReading, 'timeMs'> = () => detector.getReading(),
  ): Sensor<boolean> {
    return {
      subscribe: (listener) =>
        sensor.subscribe({
          ...listener,
          onSample(sample) {
            listener.onSample(detector.processSample(sample));
            phoneReadings.addReading({ ...getReading(sample), timeMs: performance.now() });
          },
        }),
    };
  }

  switch (mode) {
    case 'phoneSound':
      return connectDetector(microphone, createSoundDetector(params.sensitivity));
    case 'phoneShake':
      return connectDetector(accelerometer, createShakeDetector(params.sensitivity));
    case 'phoneMotion':
      return connectDetector(phoneCamera.lumaGrids, createMotionDetector(params.sensitivity));
    case 'phoneWakeWord':
      return connectDetector(
        microphone,
        createWakeWordDetector(phraseTemplates, params.sensitivity),
      );
    case 'phoneSmile': {
      const detector = createSmileDetector(params);
      return connectDetector(phoneCamera.faces, detector, () => ({
        ...detector.getReading(),
        smile: detector.getStatus(),
      }));
    }
    case 'phoneDistance': {
      const detector = createDistanceDetector(params.distanceM);
      const beforePauseM = phoneReadings.getSnapshot().at(-1)?.travel?.travelledM ?? 0;
      return connectDetector(location, detector, ({ accuracyM }) => ({
        level: detector.getReading().level,
        travel: {
          travelledM: beforePauseM + detector.getTravelledM(),
          remainingM: detector.getRemainingM(),
          isFixUsable: isUsableAccuracy(accuracyM),
        },
      }));
    }
  }
}
