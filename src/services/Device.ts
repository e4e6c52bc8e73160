import type {Unsubscribe} from './Unsubscribe';

export interface RegionalSettings {
  /** IANA zone name. */
  timezone: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
  /** ISO 639 code of the preferred language. Filipino is "fil" or "tl". */
  languageCode: string;
}

/** The phone's clock, settings, lifecycle and connectivity. */
export interface Device {
  getNowMs(): number;
  getRegionalSettings(): RegionalSettings;
  /** Calls listener at the start of each minute. */
  subscribeToMinuteTicks(listener: () => void): Unsubscribe;
  /** Calls listener each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Calls listener with the current state, then on each change. An unknown state counts as online. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
