import { recordTemplate } from '@dev/signals/syntheticEnrollment';
import { synthesizePhrase } from '@dev/signals/syntheticPhrase';

import { decodePhraseTemplate, phraseTemplateSchema } from './phraseTemplate';

const template = recordTemplate(synthesizePhrase(0, 0));

describe('phraseTemplateSchema', () => {
  it('accepts a recorded template after a JSON round trip', () => {
    expect(phraseTemplateSchema.parse(JSON.parse(JSON.stringify(template)))).toEqual(template);
  });

  it.each([
    ['text that is not base64', 'not base64!'],
    ['no frames', ''],
    ['a partial frame', template.featuresBase64.slice(4)],
    ['too many frames', template.featuresBase64.repeat(3)],
  ])('rejects %s', (_, featuresBase64) => {
    expect(phraseTemplateSchema.safeParse({ featuresBase64 }).success).toBe(false);
  });
});

describe('decodePhraseTemplate', () => {
  it('restores vectors of unit length', () => {
    const norms = decodePhraseTemplate(template).map((features) => Math.hypot(...features));

    expect(Math.min(...norms)).toBeCloseTo(1, 1);
    expect(Math.max(...norms)).toBeCloseTo(1, 1);
  });
});
