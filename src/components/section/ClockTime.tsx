import {parseMinuteOfDay} from '../../domain/time/localTime';
import {formatClockParts} from '../../domain/time/timeFormats';
import {useAppSelector} from '../../hooks/redux/reduxHooks';
import {ThemedText} from '../common/ThemedText';

const TEXT_STYLES = {
  hero: {digits: {variant: 'display', color: 'onHero'}, period: {variant: 'rowTitle', color: 'onHero'}},
  row: {digits: {variant: 'figure', color: 'text'}, period: {variant: 'caption', color: 'textSecondary'}},
} as const;

interface Props {
  /** HH:mm. */
  time: string;
  size: keyof typeof TEXT_STYLES;
}

/** A time in large digits, with a smaller AM or PM on a 12-hour clock. */
export function ClockTime({time, size}: Props) {
  const uses24HourClock = useAppSelector(state => state.device.uses24HourClock);
  const {digits, period} = formatClockParts(parseMinuteOfDay(time), uses24HourClock);

  return (
    <ThemedText {...TEXT_STYLES[size].digits}>
      {digits}
      {/* Without its own lineHeight the period cannot shrink the line, which would clip the digits on Android. */}
      {period && (
        <ThemedText {...TEXT_STYLES[size].period} style={{lineHeight: undefined}}>
          {` ${period}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}
