import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import styled from 'styled-components/native';
import {useAppSelector} from '../../hooks/redux/reduxHooks';
import {selectRemindersByStatus} from '../../provider/redux/slices/remindersSlice';
import {Row} from '../common/flexLayouts';
import type {IconName} from '../common/Icon';
import type {TabParamList} from '../navigator/routes';
import {TabBarItem} from './TabBarItem';

const TAB_ITEMS: {name: keyof TabParamList; icon: IconName; selectedIcon: IconName}[] = [
  {name: 'Map', icon: 'map-outline', selectedIcon: 'map'},
  {name: 'Nearby', icon: 'navigation-variant-outline', selectedIcon: 'navigation-variant'},
  {name: 'Assistant', icon: 'message-text-outline', selectedIcon: 'message-text'},
  {name: 'Saved', icon: 'bookmark-outline', selectedIcon: 'bookmark'},
  {name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog'},
];

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const orphanedReminderCount = useAppSelector(selectRemindersByStatus).orphaned.length;
  const selectedName = state.routeNames[state.index];

  return (
    <Container role="tablist" testID="main-tabs" style={{paddingBottom: insets.bottom}}>
      {TAB_ITEMS.map(({name, icon, selectedIcon}) => (
        <TabBarItem
          key={name}
          label={name}
          icon={name === selectedName ? selectedIcon : icon}
          isSelected={name === selectedName}
          badgeCount={name === 'Saved' ? orphanedReminderCount : 0}
          // merge keeps the tab's params, such as the city that Nearby is showing.
          onPress={() => navigation.navigate(name, undefined, {merge: true})}
        />
      ))}
    </Container>
  );
}

const Container = styled(Row)`
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colors.divider};
  background-color: ${({theme}) => theme.colors.background};
`;
