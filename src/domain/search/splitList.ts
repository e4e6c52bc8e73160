/** Splits a comma-separated vocabulary list, which may span lines, into its entries. */
export function splitList(list: string): string[] {
  return list.split(',').map(entry => entry.trim());
}
