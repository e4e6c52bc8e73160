import type {DiagnosticsEvent} from '../../../services/Diagnostics';
import type {AppThunk} from '../createAppStore';

/** Reports event only when the user has switched diagnostics on. */
export function trackEvent(event: DiagnosticsEvent): AppThunk {
  return (_, getState, {services}) => {
    if (getState().settings.diagnosticsEnabled) {
      services.diagnostics.track(event);
    }
  };
}
