import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ToastHost} from './components/layout/ToastHost';
import {RootStack} from './components/navigator/RootStack';
import {RenderErrorBoundary} from './components/page/error/RenderErrorBoundary';
import {AppThemeProvider} from './provider/AppThemeProvider';
import {FavoriteRemovalProvider} from './provider/FavoriteRemovalProvider';
import {ReduceMotionProvider} from './provider/ReduceMotionProvider';
import {ServicesContext} from './provider/ServicesContext';
import {StoreProvider} from './provider/StoreProvider';
import type {Services} from './services/Services';

interface Props {
  services: Services;
}

export function App({services}: Props) {
  // A new key discards all in-memory state and reopens storage, as a relaunch would.
  const [restartCount, setRestartCount] = useState(0);

  return (
    <ServicesContext value={services}>
      <StoreProvider key={restartCount}>
        <AppThemeProvider>
          <GestureHandlerRootView>
            <services.SafeAreaProvider>
              <RenderErrorBoundary onRetry={() => setRestartCount(restartCount + 1)}>
                <ReduceMotionProvider>
                  <FavoriteRemovalProvider>
                    <RootStack />
                  </FavoriteRemovalProvider>
                  <ToastHost />
                </ReduceMotionProvider>
              </RenderErrorBoundary>
            </services.SafeAreaProvider>
          </GestureHandlerRootView>
        </AppThemeProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
