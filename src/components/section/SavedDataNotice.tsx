import {formatEpochDay} from '../../domain/time/timeFormats';
import {MS_PER_DAY} from '../../domain/time/timeUnits';
import {getLocalTime} from '../../domain/time/timezoneRules';
import {useDirectory} from '../../hooks/dataset/useDirectory';
import {useTimeContext} from '../../hooks/dataset/useTimeContext';
import {useAppSelector} from '../../hooks/redux/reduxHooks';
import {InsetNotice, type NoticeProps} from '../common/Notice';

/** After a failed refresh, gives the date on which the stored dataset was last known to be current. */
export function SavedDataNotice({style}: Pick<NoticeProps, 'style'>) {
  const {generatedAt} = useDirectory().summary;
  const {deviceTimezone, timezoneRules} = useTimeContext();
  const {hasRefreshFailed, lastSyncMs = Date.parse(generatedAt)} = useAppSelector(state => state.dataset);

  if (!hasRefreshFailed) {
    return null;
  }

  const epochDay = deviceTimezone
    ? getLocalTime(lastSyncMs, deviceTimezone, timezoneRules).epochDay
    : Math.floor(lastSyncMs / MS_PER_DAY);
  return (
    <InsetNotice style={style} icon="cloud-off-outline" message={`Using saved data from ${formatEpochDay(epochDay)}`} />
  );
}
