export interface ArtworkFile {
  /** Relative to the project root. */
  path: string;
  content: Buffer | string;
}
