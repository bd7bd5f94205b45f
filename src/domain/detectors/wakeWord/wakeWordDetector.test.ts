import { enrollSyntheticPhrase } from '@dev/signals/syntheticEnrollment';
import { synthesizePhrase } from '@dev/signals/syntheticPhrase';
import {
  addNoise,
  createSilence,
  createTap,
  joinSignals,
  splitIntoBuffers,
} from '@test/helpers/audioSignals';

import { createWakeWordDetector } from './wakeWordDetector';

const templates = enrollSyntheticPhrase(0);
const phrase = synthesizePhrase(0, 3);

function countDetections(samples: Float32Array) {
  const detector = createWakeWordDetector(templates, 5);
  return splitIntoBuffers(samples).filter(detector.processSample).length;
}

function measureLevel(samples: Float32Array) {
  const detector = createWakeWordDetector(templates, 5);
  detector.processSample(samples);
  return detector.getReading().level;
}

describe('createWakeWordDetector', () => {
  it.each([3, 4, 5])('detects variation %i of the phrase once', (variationIndex) => {
    expect(countDetections(synthesizePhrase(0, variationIndex))).toBe(1);
  });

  it.each([1, 2, 3])('ignores phrase %i', (phraseIndex) => {
    expect(countDetections(synthesizePhrase(phraseIndex, 0))).toBe(0);
  });

  it('ignores the phrase without its ending', () => {
    expect(countDetections(synthesizePhrase(0, 3, 5))).toBe(0);
  });

  it('detects a repetition of the phrase', () => {
    expect(countDetections(joinSignals(phrase, phrase))).toBe(2);
  });

  it('detects the phrase after other speech', () => {
    expect(countDetections(joinSignals(synthesizePhrase(1, 0), phrase))).toBe(1);
  });

  it('detects the phrase 40 dB below the level of its recordings', () => {
    expect(countDetections(phrase.map((sample) => sample / 100))).toBe(1);
  });

  it('detects the phrase in noise', () => {
    expect(countDetections(addNoise(phrase, -30))).toBe(1);
  });

  it('detects the phrase just after a loud tap', () => {
    expect(countDetections(joinSignals(createTap(), phrase))).toBe(1);
  });

  it('ignores loud noise', () => {
    expect(countDetections(addNoise(createSilence(3), -15))).toBe(0);
  });

  it('has a level of 0 in digital silence', () => {
    expect(measureLevel(createSilence(2))).toBe(0);
  });

  it('holds a high level for 0.2 s after the phrase', () => {
    expect(measureLevel(phrase.subarray(0, -28_800))).toBeGreaterThan(60);
  });

  it('throws without templates', () => {
    expect(() => createWakeWordDetector([], 5)).toThrow('at least one PhraseTemplate');
  });
});
