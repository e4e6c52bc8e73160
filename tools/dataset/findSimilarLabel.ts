import {normalizeLabel} from './normalizeLabel';

const MAX_DIFFERENCE_RATIO = 0.25;

/** Returns the share of characters that only one of the strings has, so transposed letters count as equal. */
function getDifferenceRatio(first: string, second: string): number {
  const unmatchedText = [...first].reduce((remainder, character) => remainder.replace(character, ''), second);
  const matchCount = second.length - unmatchedText.length;
  return 1 - (2 * matchCount) / (first.length + second.length);
}

/** Returns the candidate of which label is probably a misspelling. */
export function findSimilarLabel(label: string, candidates: readonly string[]): string | undefined {
  const key = normalizeLabel(label);
  return candidates
    .map(candidate => ({candidate, ratio: getDifferenceRatio(key, normalizeLabel(candidate))}))
    .filter(({ratio}) => ratio <= MAX_DIFFERENCE_RATIO)
    .sort((first, second) => first.ratio - second.ratio)[0]?.candidate;
}
