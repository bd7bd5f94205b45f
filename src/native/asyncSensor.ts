import type { Sensor, SensorListener } from '@/services/sensor';

interface NativeSubscription {
  remove(): void;
}

type NativeListener<Sample> = Omit<SensorListener<Sample>, 'onInterruptionChange'>;

/** Adapts a native subscription that starts asynchronously, so that a stop can precede the start. */
export function createAsyncSensor<Sample>(
  sensorName: string,
  startSubscription: (listener: NativeListener<Sample>) => Promise<NativeSubscription>,
): Sensor<Sample> {
  return {
    subscribe(listener) {
      let isSubscribed = true;
      let subscription: NativeSubscription | null = null;

      function endSubscription(): void {
        isSubscribed = false;
        subscription?.remove();
        subscription = null;
      }

      function handleSample(sample: Sample): void {
        if (isSubscribed) listener.onSample(sample);
      }

      function handleError(error: Error): void {
        if (!isSubscribed) return;
        endSubscription();
        listener.onError(error);
      }

      startSubscription({ onSample: handleSample, onError: handleError }).then(
        (startedSubscription) => {
          if (isSubscribed) subscription = startedSubscription;
          else startedSubscription.remove();
        },
        (cause: unknown) => handleError(new Error(`${sensorName} failed to start`, { cause })),
      );
      return endSubscription;
    },
  };
}
