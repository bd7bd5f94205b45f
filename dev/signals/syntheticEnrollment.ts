import { createPhraseRecorder } from '@/domain/detectors/wakeWord/phraseRecorder';
import type { PhraseTemplate } from '@/domain/detectors/wakeWord/phraseTemplate';

import { synthesizePhrase } from './syntheticPhrase';

/** Returns the template that the app's recorder makes from `samples`; throws if it makes none. */
export function recordTemplate(samples: Float32Array): PhraseTemplate {
  const result = createPhraseRecorder().processSample(samples);
  if (!result?.ok) throw new Error(`recorder made no template: result=${JSON.stringify(result)}`);
  return result.template;
}

/** Returns the templates of variations 0, 1 and 2 of a synthetic phrase. */
export function enrollSyntheticPhrase(phraseIndex: number): PhraseTemplate[] {
  return [0, 1, 2].map((variationIndex) =>
    recordTemplate(synthesizePhrase(phraseIndex, variationIndex)),
  );
}
