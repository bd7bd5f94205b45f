import { DEFAULT_SENSITIVITY } from '../detector';
import { decodePhraseTemplate, type PhraseTemplate } from './phraseTemplate';
import { calculateSimilarityThreshold } from './similarityThreshold';
import { createTemplateMatcher } from './templateMatcher';

function containsPhrase(inputFrames: Float32Array[], phraseFrames: Float32Array[]): boolean {
  const matcher = createTemplateMatcher(phraseFrames);
  const threshold = calculateSimilarityThreshold(phraseFrames.length, DEFAULT_SENSITIVITY);
  return inputFrames.some((features) => matcher.matchFrame(features) >= threshold);
}

/** Returns true if `template` resembles one of `earlierTemplates`, or if there are none. */
export function isSamePhrase(
  template: PhraseTemplate,
  earlierTemplates: readonly PhraseTemplate[],
): boolean {
  if (earlierTemplates.length === 0) return true;
  const frames = decodePhraseTemplate(template);
  // A part of a phrase matches in one direction only.
  return earlierTemplates
    .map(decodePhraseTemplate)
    .some((earlier) => containsPhrase(earlier, frames) && containsPhrase(frames, earlier));
}
