import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Place} from '../../domain/search/Place';

export type TabParamList = {
  Map: {place?: Place} | undefined;
  /** With neither parameter, the screen waits for the "Find nearby" tap. */
  Nearby: {place?: Place; usesDevicePosition?: boolean} | undefined;
  Assistant: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  LocationRequest: undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
  /** placeTarget is the tab that receives a chosen place. */
  Search: {placeTarget: 'Map' | 'Nearby'};
  LocaleDetail: {localeId: string};
  /** Saving removes the orphaned reminder with replacedReminderId. */
  ReminderEditor: {localeId: string; replacedReminderId?: string};
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Main'>
>;
