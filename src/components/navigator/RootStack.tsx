import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import {useReduceMotion} from '../../hooks/accessibility/useReduceMotion';
import {useAppDispatch, useAppSelector} from '../../hooks/redux/reduxHooks';
import {startApp} from '../../provider/redux/thunks/startApp';
import {createNavigationTheme} from '../../theme/createNavigationTheme';
import {LocaleDetailScreen} from '../page/localeDetail/LocaleDetailScreen';
import {LocationRequestScreen} from '../page/onboarding/LocationRequestScreen';
import {WelcomeScreen} from '../page/onboarding/WelcomeScreen';
import {ReminderEditorScreen} from '../page/reminderEditor/ReminderEditorScreen';
import {SearchScreen} from '../page/search/SearchScreen';
import {DatasetGate} from '../section/DatasetGate';
import {MainTabs} from './MainTabs';
import type {StackParamList} from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

function renderWithDataset({navigation, children}: {navigation: {goBack: () => void}; children: ReactElement}) {
  return <DatasetGate onBack={navigation.goBack}>{children}</DatasetGate>;
}

export function RootStack() {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useReduceMotion() ? 'none' : 'default';
  const onboardingStep = useAppSelector(state => state.settings.onboardingStep);
  // The first launch ends on the map. Later launches open Nearby, which needs no tiles and no cluster index.
  const [initialTab] = useState(onboardingStep === 'complete' ? ('Nearby' as const) : ('Map' as const));

  useEffect(() => dispatch(startApp()), [dispatch]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation, statusBarStyle: navigationTheme.dark ? 'light' : 'dark'}}
      >
        {onboardingStep === 'notice' && (
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={{statusBarStyle: 'light'}} />
        )}
        {onboardingStep === 'location' && <Stack.Screen name="LocationRequest" component={LocationRequestScreen} />}
        {onboardingStep === 'complete' && (
          <>
            <Stack.Screen name="Main">{() => <MainTabs initialTab={initialTab} />}</Stack.Screen>
            <Stack.Group screenLayout={renderWithDataset}>
              <Stack.Screen name="Search" component={SearchScreen} />
              <Stack.Screen name="LocaleDetail" component={LocaleDetailScreen} />
              <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
