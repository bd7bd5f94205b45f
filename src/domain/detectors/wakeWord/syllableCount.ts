/** The level falls and rises again by at least this much between two syllables. */
const MIN_DIP_DB = 3;

/** A peak further below the loudest one is a consonant or a breath. */
export const VOWEL_RANGE_DB = 20;

/** Counts the peaks in `levelsDb`, which holds one level for each frame of a phrase. */
export function countSyllables(levelsDb: number[]): number {
  const minVowelDb = Math.max(...levelsDb) - VOWEL_RANGE_DB;
  let syllableCount = 0;
  let isInSyllable = false;
  let peakDb = -Infinity;
  let dipDb = -Infinity;

  for (const levelDb of levelsDb) {
    peakDb = Math.max(peakDb, levelDb);
    dipDb = Math.min(dipDb, levelDb);
    if (isInSyllable && levelDb <= peakDb - MIN_DIP_DB) {
      isInSyllable = false;
      dipDb = levelDb;
    } else if (!isInSyllable && levelDb >= Math.max(dipDb + MIN_DIP_DB, minVowelDb)) {
      isInSyllable = true;
      peakDb = levelDb;
      syllableCount++;
    }
  }
  return syllableCount;
}
