/** Adds a multiple of 360 to lon so that it lies within 180 degrees of referenceLon. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}
