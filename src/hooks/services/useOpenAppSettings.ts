import {runWithErrorToast} from '../../components/layout/toasts';
import {useServices} from './useServices';

export function useOpenAppSettings(): () => void {
  const {externalApps} = useServices();
  return () =>
    runWithErrorToast(() => externalApps.openAppSettings(), 'Couldn’t open Settings. Open it from your home screen.');
}
