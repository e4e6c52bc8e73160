import type {TimezoneRules} from './timezoneRules';

/** Everything needed to present an instant to the user. */
export interface TimeContext {
  nowMs: number;
  timezoneRules: TimezoneRules;
  /** The phone's IANA zone. Undefined when timezoneRules has no table for it. */
  deviceTimezone: string | undefined;
  uses24HourClock: boolean;
}
