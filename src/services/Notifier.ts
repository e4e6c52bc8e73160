import type {Unsubscribe} from './Unsubscribe';

export interface WeeklyNotification {
  id: string;
  /** Day on which the notification fires, in timezone. 0 is Sunday. */
  weekday: number;
  /** Wall-clock time at which it fires, in timezone, as HH:mm. */
  time: string;
  /** The locale's IANA zone. */
  timezone: string;
  /** First fire instant by the dataset's zone rules. It overrides the phone's rules where they are out of date. */
  firstFireMs: number;
  /** Minutes from the fire time to the start of the service. A later delivery is dropped. */
  leadMinutes: number;
  title: string;
  body: string;
  /** Passed to tap listeners. */
  localeId: string;
}

export interface Notifier {
  /** Never shows a prompt. */
  checkPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleWeekly(notification: WeeklyNotification): Promise<void>;
  /** Does nothing when id is not scheduled. */
  cancel(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** False on Android while exact alarms are off and notifications may be late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Also delivers, once, the tap that launched the app. */
  subscribeToTaps(listener: (localeId: string) => void): Unsubscribe;
}
