import {useLayoutEffect, useSyncExternalStore, type ReactNode} from 'react';
import {ThemeProvider} from 'styled-components/native';
import {useAppSelector} from '../hooks/redux/reduxHooks';
import {useServices} from '../hooks/services/useServices';
import {THEMES} from '../theme/themes';

interface Props {
  children: ReactNode;
}

export function AppThemeProvider({children}: Props) {
  const {appearance} = useServices();
  const preference = useAppSelector(state => state.settings.theme);
  const systemScheme = useSyncExternalStore(appearance.subscribeToColorScheme, appearance.getColorScheme);

  // A layout effect runs before the frame is drawn.
  useLayoutEffect(() => {
    appearance.applyThemePreference(preference);
  }, [appearance, preference]);

  return <ThemeProvider theme={THEMES[preference === 'system' ? systemScheme : preference]}>{children}</ThemeProvider>;
}
