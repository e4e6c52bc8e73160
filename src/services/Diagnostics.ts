/** Events are names with no payload, so none can carry a position or a saved record. */
export type DiagnosticsEvent = 'app_opened' | 'dataset_updated' | 'dataset_refresh_failed' | 'render_failed';

export interface Diagnostics {
  track(event: DiagnosticsEvent): void;
}

/** The default build has no diagnostics vendor and discards every event. */
export const noOpDiagnostics: Diagnostics = {track: () => {}};
