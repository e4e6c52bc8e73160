/** Collects every message of a build, so that the curator can correct all rows in one pass. */
export interface BuildLog {
  errors: string[];
  warnings: string[];
}
