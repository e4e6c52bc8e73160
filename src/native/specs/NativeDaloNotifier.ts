import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/** WeeklyNotification of src/services/Notifier.ts, with time split into hour and minute. */
export type NotificationOptions = {
  id: string;
  weekday: number;
  hour: number;
  minute: number;
  timezone: string;
  firstFireMs: number;
  leadMinutes: number;
  title: string;
  body: string;
  localeId: string;
};

export interface Spec extends TurboModule {
  scheduleWeekly(options: NotificationOptions): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** True when the user has turned off the reminder channel alone, which only Android allows. */
  isChannelBlocked(): Promise<boolean>;
  /** Returns and clears the localeId of the last tapped notification. */
  consumeTappedLocaleId(): string | null;
  /** Signals that consumeTappedLocaleId has a new value. */
  readonly onTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaloNotifier');
