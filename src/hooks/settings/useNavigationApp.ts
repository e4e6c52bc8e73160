import {Platform} from 'react-native';
import type {NavigationApp} from '../../domain/settings/settingsSchema';
import {useAppSelector} from '../redux/reduxHooks';

export const HAS_APPLE_MAPS = Platform.OS !== 'android';

export function useNavigationApp(): NavigationApp {
  return useAppSelector(state => (HAS_APPLE_MAPS ? state.settings.navApp : 'google'));
}
