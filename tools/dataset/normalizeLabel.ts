/** Returns a comparison key that ignores case, spacing and punctuation. */
export function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
