import type {OffsetTable} from '../dataset/datasetSchema';
import type {LocalTime} from './localTime';
import {MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE} from './timeUnits';

/**
 * The dataset's offset tables by IANA zone name. All zone arithmetic uses them instead of Intl or local Date getters:
 * a phone's own tz database can be out of date, and Hermes keeps the previous zone after the phone changes zone.
 */
export interface TimezoneRules {
  get(timezone: string): OffsetTable | undefined;
}

/** Returns how many of transitions are at or before timestampMs, by binary search. */
function countPastTransitions(transitions: OffsetTable['transitions'], timestampMs: number): number {
  let lowIndex = 0;
  let highIndex = transitions.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const transitionMs = transitions[middleIndex]?.[0] ?? Infinity;
    if (transitionMs <= timestampMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the UTC offset of timezone at timestampMs, in minutes. */
export function getUtcOffsetMin(timestampMs: number, timezone: string, rules: TimezoneRules): number {
  const table = rules.get(timezone);
  if (!table) {
    throw new Error(`No offset table for timezone "${timezone}"`);
  }

  const {transitions, initialOffsetMin} = table;
  return transitions[countPastTransitions(transitions, timestampMs) - 1]?.[1] ?? initialOffsetMin;
}

/** Returns the wall-clock time in timezone at timestampMs. */
export function getLocalTime(timestampMs: number, timezone: string, rules: TimezoneRules): LocalTime {
  const epochMinute = Math.floor(timestampMs / MS_PER_MINUTE) + getUtcOffsetMin(timestampMs, timezone, rules);
  return {epochDay: Math.floor(epochMinute / MINUTES_PER_DAY), minuteOfDay: epochMinute % MINUTES_PER_DAY};
}

/**
 * Returns the instant at which timezone's clocks show localTime.
 * A time that occurs twice resolves to the earlier instant. A skipped time moves forward by the length of the gap.
 */
export function getTimestampMs(localTime: LocalTime, timezone: string, rules: TimezoneRules): number {
  const wallClockMs = localTime.epochDay * MS_PER_DAY + localTime.minuteOfDay * MS_PER_MINUTE;
  const offsetBeforeMin = getUtcOffsetMin(wallClockMs - MS_PER_DAY, timezone, rules);
  const offsetAfterMin = getUtcOffsetMin(wallClockMs + MS_PER_DAY, timezone, rules);
  const candidateBeforeMs = wallClockMs - offsetBeforeMin * MS_PER_MINUTE;
  if (offsetBeforeMin === offsetAfterMin || getUtcOffsetMin(candidateBeforeMs, timezone, rules) === offsetBeforeMin) {
    return candidateBeforeMs;
  }

  const candidateAfterMs = wallClockMs - offsetAfterMin * MS_PER_MINUTE;
  const isInGap = getUtcOffsetMin(candidateAfterMs, timezone, rules) !== offsetAfterMin;
  return isInGap ? candidateBeforeMs : candidateAfterMs;
}
