/** Tests whether up to maxEditCount insertions, deletions, substitutions or transpositions turn first into second. */
export function isWithinEditDistance(first: string, second: string, maxEditCount: number): boolean {
  if (first === second) {
    return true;
  }
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) {
    return false;
  }

  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  const matchesAfterEdit = (firstSkipCount: number, secondSkipCount: number) =>
    isWithinEditDistance(first.slice(index + firstSkipCount), second.slice(index + secondSkipCount), maxEditCount - 1);
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    matchesAfterEdit(1, 1) ||
    matchesAfterEdit(1, 0) ||
    matchesAfterEdit(0, 1) ||
    (isTransposition && matchesAfterEdit(2, 2))
  );
}
