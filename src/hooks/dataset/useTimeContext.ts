import {useMemo} from 'react';
import type {TimeContext} from '../../domain/time/TimeContext';
import {useAppSelector} from '../redux/reduxHooks';
import {useDirectory} from './useDirectory';

/** Changes each minute, on return to the foreground and with the dataset. */
export function useTimeContext(): TimeContext {
  const {timezoneRules} = useDirectory();
  const {nowMs, timezone, uses24HourClock} = useAppSelector(state => state.device);

  return useMemo(
    () => ({nowMs, timezoneRules, uses24HourClock, deviceTimezone: timezoneRules.get(timezone) ? timezone : undefined}),
    [nowMs, timezoneRules, timezone, uses24HourClock],
  );
}
