import { isSamePhrase } from '@/domain/detectors/wakeWord/phraseConsistency';
import {
  createPhraseRecorder,
  type PhraseRecordingResult,
} from '@/domain/detectors/wakeWord/phraseRecorder';
import type { Unsubscribe } from '@/services/emitter';

import { requestPermission } from '../permissionThunks';
import { settingsChanged } from '../settingsSlice';
import type { AppThunk, StartListening } from '../storeTypes';
import {
  listeningStarted,
  RECORDING_COUNT,
  recordingAccepted,
  recordingFailed,
} from './enrollmentSlice';

/** Listens for the remaining recordings, until all are accepted or one fails. */
export function startListeningForPhrase(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(requestPermission('microphone'))) dispatch(listeningStarted());
  };
}

function applyRecording(result: PhraseRecordingResult): AppThunk {
  return (dispatch, getState) => {
    if (!result.ok || !isSamePhrase(result.template, getState().enrollment.templates)) {
      dispatch(recordingFailed(result.ok ? 'differentPhrase' : result.reason));
      return;
    }
    dispatch(recordingAccepted(result.template));
    const phraseTemplates = getState().enrollment.templates;
    if (phraseTemplates.length === RECORDING_COUNT) dispatch(settingsChanged({ phraseTemplates }));
  };
}

function recordPhrases(): AppThunk<Unsubscribe> {
  return (dispatch, _, { microphone, phoneReadings, crashReporter }) => {
    let recorder = createPhraseRecorder();
    phoneReadings.clearReadings();
    return microphone.subscribe({
      onSample(samples) {
        const result = recorder.processSample(samples);
        phoneReadings.addReading({ level: recorder.getLevel(), timeMs: performance.now() });
        if (result === null) return;
        recorder = createPhraseRecorder();
        dispatch(applyRecording(result));
      },
      onInterruptionChange(isInterrupted) {
        if (isInterrupted) dispatch(recordingFailed('interrupted'));
      },
      onError(error) {
        crashReporter.captureError(error);
        dispatch(recordingFailed('interrupted'));
      },
    });
  };
}

/** Holds the microphone for as long as the enrollment is listening. */
export function addEnrollmentListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      state.enrollment.isListening && !previous.enrollment.isListening,
    async effect(_, { dispatch, getState, condition, extra: { appLifecycle } }) {
      const unsubscribeFromLifecycle = appLifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) dispatch(recordingFailed('interrupted'));
      });
      const stopRecording = dispatch(recordPhrases());
      // An interruption can be reported inside `subscribe`.
      if (getState().enrollment.isListening)
        await condition((_, state) => !state.enrollment.isListening);
      stopRecording();
      unsubscribeFromLifecycle();
    },
  });
}
