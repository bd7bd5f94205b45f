import { Mutex } from 'async-mutex';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import {
  AUDIO_BUFFER_FRAME_COUNT,
  AUDIO_SAMPLE_RATE_HZ,
  type AudioSamples,
} from '@/domain/detectors/samples';
import type { Sensor, SensorListener } from '@/services/sensor';

const BUFFER_OPTIONS = {
  sampleRate: AUDIO_SAMPLE_RATE_HZ,
  bufferLength: AUDIO_BUFFER_FRAME_COUNT,
  channelCount: 1,
};

interface Recording {
  stop(): Promise<void>;
}

/** Starts the native recorder. On failure it releases everything, then rejects. */
async function startRecording(listener: SensorListener<AudioSamples>): Promise<Recording> {
  // The default category cannot record. Measurement mode minimises automatic gain control.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playAndRecord', iosMode: 'measurement' });
  const recorder = new AudioRecorder();
  // Android's audio focus type for recording: other apps resume playback afterwards.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) =>
    listener.onInterruptionChange(type === 'began'),
  );

  async function stopRecording(): Promise<void> {
    // Cleared first, because stopping flushes a final buffer.
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    interruptions.remove();
    await recorder.stop();
    AudioManager.observeAudioInterruptions(false);
    // iOS can refuse the deactivation. The recorder has stopped, and a later start is unaffected.
    await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
  }

  recorder.onError(({ message }) => listener.onError(new Error(`microphone failed: ${message}`)));
  const registration = recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer }) =>
    listener.onSample(buffer.getChannelData(0)),
  );
  const result = registration.status === 'error' ? registration : await recorder.start();
  if (result.status === 'error') {
    await stopRecording();
    throw new Error(result.message);
  }
  return { stop: stopRecording };
}

/** The library allows one active recorder, so concurrent subscribers share it. */
export function createMicrophone(): Sensor<AudioSamples> {
  const listeners = new Set<SensorListener<AudioSamples>>();
  // Native starts and stops run on a thread pool, and deactivating the iOS session stops whichever
  // recorder is active, so a stop must complete before the next start.
  const mutex = new Mutex();
  let recording: Recording | null = null;
  let isInterrupted = false;

  function enqueueStart(): void {
    mutex
      .runExclusive(async () => {
        if (recording !== null || listeners.size === 0) return;
        recording = await startRecording(recordingListener);
      })
      .catch((cause: unknown) =>
        recordingListener.onError(new Error('microphone failed to start', { cause })),
      );
  }

  function enqueueStop(): void {
    isInterrupted = false;
    void mutex.runExclusive(async () => {
      await recording?.stop();
      recording = null;
    });
  }

  const recordingListener: SensorListener<AudioSamples> = {
    onSample(samples) {
      // Android keeps recording without audio focus, and would deliver the ringtone.
      if (!isInterrupted) listeners.forEach((listener) => listener.onSample(samples));
    },
    onInterruptionChange(hasBegun) {
      if (listeners.size === 0) return;
      isInterrupted = hasBegun;
      if (!hasBegun) {
        // iOS does not restart the engine while interruptions are observed.
        enqueueStop();
        enqueueStart();
      }
      listeners.forEach((listener) => listener.onInterruptionChange(hasBegun));
    },
    onError(error) {
      const failedListeners = [...listeners];
      listeners.clear();
      enqueueStop();
      failedListeners.forEach((listener) => listener.onError(error));
    },
  };

  return {
    subscribe(listener) {
      listeners.add(listener);
      enqueueStart();
      if (isInterrupted) listener.onInterruptionChange(true);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) enqueueStop();
      };
    },
  };
}
