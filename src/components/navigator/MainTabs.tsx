import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useServices} from '../../hooks/services/useServices';
import {TabBar} from '../layout/TabBar';
import {AssistantScreen} from '../page/assistant/AssistantScreen';
import {MapScreen} from '../page/map/MapScreen';
import {NearbyScreen} from '../page/nearby/NearbyScreen';
import {SavedScreen} from '../page/saved/SavedScreen';
import {SettingsScreen} from '../page/settings/SettingsScreen';
import {DatasetGate} from '../section/DatasetGate';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

interface Props {
  initialTab: keyof TabParamList;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderWithDataset({route, children}: {route: {name: string}; children: ReactElement}) {
  return <DatasetGate title={route.name}>{children}</DatasetGate>;
}

export function MainTabs({initialTab}: Props) {
  const {notifier} = useServices();
  const navigation = useNavigation();

  useEffect(
    () => notifier.subscribeToTaps(localeId => navigation.navigate('LocaleDetail', {localeId})),
    [notifier, navigation],
  );

  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="initialRoute"
      screenOptions={{headerShown: false}}
      tabBar={renderTabBar}
    >
      <Tab.Group screenLayout={renderWithDataset}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Nearby" component={NearbyScreen} />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
        <Tab.Screen name="Saved" component={SavedScreen} />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
