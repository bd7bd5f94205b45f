import { DEFAULT_SENSITIVITY } from '@/domain/detectors/detector';
import { AUDIO_SAMPLE_RATE_HZ, type AudioSamples } from '@/domain/detectors/samples';
import { isSamePhrase } from '@/domain/detectors/wakeWord/phraseConsistency';
import { createPhraseRecorder } from '@/domain/detectors/wakeWord/phraseRecorder';
import type { PhraseTemplate } from '@/domain/detectors/wakeWord/phraseTemplate';
import { createWakeWordDetector } from '@/domain/detectors/wakeWord/wakeWordDetector';

import { decodeAudioBuffers } from './ffmpeg';
import { applyRearmTime, listRecordings } from './recordings';

/** Returns the templates of the recordings that the app would accept. */
function enrollPhrase(recordings: AudioSamples[][]): PhraseTemplate[] {
  const templates: PhraseTemplate[] = [];
  for (const buffers of recordings) {
    const recorder = createPhraseRecorder();
    const result = buffers.map((buffer) => recorder.processSample(buffer)).at(-1);
    if (result?.ok && isSamePhrase(result.template, templates)) templates.push(result.template);
  }
  return templates;
}

function countDetections(templates: PhraseTemplate[], buffers: AudioSamples[]): number {
  const detector = createWakeWordDetector(templates, DEFAULT_SENSITIVITY);
  const detectionTimesMs: number[] = [];
  let timeMs = 0;
  for (const buffer of buffers) {
    timeMs += (1000 * buffer.length) / AUDIO_SAMPLE_RATE_HZ;
    if (detector.processSample(buffer)) detectionTimesMs.push(timeMs);
  }
  return applyRearmTime(detectionTimesMs).length;
}

function countHits(templates: PhraseTemplate[], recordings: AudioSamples[][]): number {
  return recordings.filter((buffers) => countDetections(templates, buffers) > 0).length;
}

function decodeRecordings(directory: string, pattern: string): AudioSamples[][] {
  return listRecordings(directory, pattern).map(decodeAudioBuffers);
}

export function evaluateWakeWord(dataDirectory: string): Record<string, number> {
  const speech = decodeRecordings(dataDirectory, 'speech/*');
  const totals = {
    positiveCount: 0,
    truePositiveCount: 0,
    noisyTruePositiveCount: 0,
    falsePositiveCount: 0,
    refusedRecordingCount: 0,
  };

  for (const phraseDirectory of listRecordings(dataDirectory, 'phrases/*')) {
    const enrollment = decodeRecordings(phraseDirectory, 'enrollment/*');
    const clean = decodeRecordings(phraseDirectory, 'clean/*');
    const noisy = decodeRecordings(phraseDirectory, 'noisy/*');
    const templates = enrollPhrase(enrollment);
    totals.positiveCount += clean.length;
    totals.refusedRecordingCount += enrollment.length - templates.length;
    // Without a template, every recording of this phrase is a miss.
    if (templates.length === 0) continue;

    totals.truePositiveCount += countHits(templates, clean);
    totals.noisyTruePositiveCount += countHits(templates, noisy);
    for (const buffers of speech) totals.falsePositiveCount += countDetections(templates, buffers);
  }
  return totals;
}
