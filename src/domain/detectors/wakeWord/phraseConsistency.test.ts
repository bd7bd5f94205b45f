import { recordTemplate } from '@dev/signals/syntheticEnrollment';
import { synthesizePhrase } from '@dev/signals/syntheticPhrase';

import { isSamePhrase } from './phraseConsistency';

const wholePhrase = recordTemplate(synthesizePhrase(0, 0));
const partialPhrase = recordTemplate(synthesizePhrase(0, 1, 3));

describe('isSamePhrase', () => {
  it('accepts the first recording', () => {
    expect(isSamePhrase(wholePhrase, [])).toBe(true);
  });

  it('accepts a repetition of the phrase', () => {
    expect(isSamePhrase(recordTemplate(synthesizePhrase(0, 1)), [wholePhrase])).toBe(true);
  });

  it('rejects another phrase', () => {
    expect(isSamePhrase(recordTemplate(synthesizePhrase(1, 0)), [wholePhrase])).toBe(false);
  });

  it('rejects a part of the earlier recording', () => {
    expect(isSamePhrase(partialPhrase, [wholePhrase])).toBe(false);
  });

  it('rejects an extension of the earlier recording', () => {
    expect(isSamePhrase(wholePhrase, [partialPhrase])).toBe(false);
  });
});
