import { recordTemplate } from '@dev/signals/syntheticEnrollment';
import { synthesizePhrase } from '@dev/signals/syntheticPhrase';
import {
  addNoise,
  createSilence,
  createTap,
  joinSignals,
  splitIntoBuffers,
} from '@test/helpers/audioSignals';

import { createPhraseRecorder } from './phraseRecorder';
import { decodePhraseTemplate } from './phraseTemplate';

/** 1.3 s of speech between 0.3 s and 0.8 s of silence. */
const phrase = synthesizePhrase(0, 0);

function recordPhrase(samples: Float32Array) {
  return splitIntoBuffers(samples).map(createPhraseRecorder().processSample).at(-1);
}

function measureTemplateDurationS(samples: Float32Array) {
  return 0.02 * decodePhraseTemplate(recordTemplate(samples)).length;
}

function measureLevel(samples: Float32Array) {
  const recorder = createPhraseRecorder();
  recorder.processSample(samples);
  return recorder.getLevel();
}

describe('createPhraseRecorder', () => {
  it('excludes the background before and after the phrase', () => {
    const samples = addNoise(joinSignals(createSilence(2), phrase), -60);

    expect(measureTemplateDurationS(samples)).toBeCloseTo(1.3, 1);
  });

  it.each([0, 2])('excludes a tap that is followed by %i s of extra silence', (pauseS) => {
    const samples = addNoise(joinSignals(createTap(), createSilence(pauseS), phrase), -70);

    expect(measureTemplateDurationS(samples)).toBeCloseTo(1.3, 1);
  });

  it('excludes background that follows digital silence at the start of the input', () => {
    const samples = joinSignals(
      createSilence(0.1),
      addNoise(joinSignals(createSilence(2), phrase), -55),
    );

    expect(measureTemplateDurationS(samples)).toBeCloseTo(1.3, 1);
  });

  it('records a phrase that starts just before the timeout', () => {
    expect(measureTemplateDurationS(joinSignals(createSilence(4.4), phrase))).toBeCloseTo(1.3, 1);
  });

  it('keeps listening during a pause of 0.4 s', () => {
    expect(recordPhrase(phrase.subarray(0, -19_200))).toBeNull();
  });

  it('keeps its result when more speech follows', () => {
    expect(recordPhrase(joinSignals(phrase, synthesizePhrase(1, 0)))).toEqual(recordPhrase(phrase));
  });

  it('refuses a short syllable', () => {
    expect(recordPhrase(synthesizePhrase(0, 0, 1))).toEqual({ ok: false, reason: 'tooShort' });
  });

  it('refuses one sound that is held for a second', () => {
    const tone = createSilence(1).map((_, index) => 0.1 * Math.sin(index / 20));

    const result = recordPhrase(joinSignals(createSilence(1), tone, createSilence(1)));

    expect(result).toEqual({ ok: false, reason: 'tooShort' });
  });

  it('refuses a phrase of 20 syllables', () => {
    expect(recordPhrase(synthesizePhrase(0, 0, 20))).toEqual({ ok: false, reason: 'tooLong' });
  });

  it('reports that nothing was heard after 5 s in a quiet room', () => {
    expect(recordPhrase(addNoise(createSilence(5), -65))).toEqual({
      ok: false,
      reason: 'nothingHeard',
    });
  });

  it('refuses a phrase in loud noise', () => {
    const samples = addNoise(joinSignals(phrase, createSilence(3)), -25);

    expect(recordPhrase(samples)).toEqual({ ok: false, reason: 'tooNoisy' });
  });

  it('has a level of 0 in digital silence', () => {
    expect(measureLevel(createSilence(0.1))).toBe(0);
  });

  it('has a level above half scale during a vowel', () => {
    expect(measureLevel(phrase.subarray(0, 19_200))).toBeGreaterThan(50);
  });
});
