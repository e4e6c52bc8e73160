import type {Position} from '../domain/geo/Position';

/** Android reports a refusal only from a request, so checkPermission returns undetermined for it there. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationFix {
  position: Position;
  accuracyM: number;
  /** When the position was measured. */
  timestampMs: number;
}

export interface LocationProvider {
  /** Never shows a prompt. */
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<Exclude<LocationPermission, 'undetermined'>>;
  /**
   * Resolves within a bounded time with a new fix, else the last known fix of any age, else undefined.
   * Requires granted permission.
   */
  getFix(): Promise<LocationFix | undefined>;
}
