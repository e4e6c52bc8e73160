import {runWithErrorToast} from '../../components/layout/toasts';
import type {Position} from '../../domain/geo/Position';
import {getDirectionsUrl} from '../../domain/share/mapUrls';
import {useNavigationApp} from '../settings/useNavigationApp';
import {useServices} from './useServices';

export function useOpenDirections(destination: Position): () => void {
  const {externalApps} = useServices();
  const navigationApp = useNavigationApp();

  const openGoogleMaps = () => externalApps.openUrl(getDirectionsUrl('google', destination));
  // Apple Maps can be uninstalled. Google's URL always has a handler, because it is also a web page.
  const openAppleMaps = () => externalApps.openUrl(getDirectionsUrl('apple', destination)).catch(openGoogleMaps);

  return () =>
    runWithErrorToast(
      navigationApp === 'apple' ? openAppleMaps : openGoogleMaps,
      'Couldn’t open directions. Install a maps app or a browser.',
    );
}
