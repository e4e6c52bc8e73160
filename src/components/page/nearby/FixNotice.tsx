import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {isFixCurrent} from '../../../provider/redux/slices/locationSlice';
import type {LocationFix} from '../../../services/LocationProvider';
import {InsetNotice} from '../../common/Notice';

const MAX_PRECISE_ACCURACY_M = 1000;

interface Props {
  fix: LocationFix;
}

/** Warns when the list rests on an expired or an approximate position. */
export function FixNotice({fix}: Props) {
  const nowMs = useAppSelector(state => state.device.nowMs);
  const findNearby = useFindNearby();

  if (!isFixCurrent(fix, nowMs)) {
    return (
      <InsetNotice
        icon="history"
        message={`Couldn’t update your location. This is where you were ${formatDistanceStrict(fix.timestampMs, nowMs)} ago.`}
        action={{label: 'Retry', onPress: findNearby}}
      />
    );
  }
  if (fix.accuracyM > MAX_PRECISE_ACCURACY_M) {
    return <InsetNotice icon="crosshairs" message="Your location is approximate, so distances are too." />;
  }
  return null;
}
