import type {Place} from '../../../domain/search/Place';
import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {isFixCurrent, type LocationState} from '../../../provider/redux/slices/locationSlice';
import type {LocationFix} from '../../../services/LocationProvider';
import type {TabParamList} from '../../navigator/routes';

/** What the list is centered on. */
export type NearbyOrigin = {kind: 'place'; place: Place} | {kind: 'device'; fix: LocationFix};

export type NoOriginStatus = 'notRequested' | 'locating' | 'noFix' | 'denied';

type OriginState = {status: 'ready'; origin: NearbyOrigin} | {status: NoOriginStatus};

function getOriginState(params: TabParamList['Nearby'], {status, fix}: LocationState, nowMs: number): OriginState {
  if (params?.place) {
    return {status: 'ready', origin: {kind: 'place', place: params.place}};
  }
  if (status === 'denied') {
    return {status: 'denied'};
  }
  if (!params?.usesDevicePosition || status === 'idle') {
    return {status: 'notRequested'};
  }
  // An expired fix is used, with a label, only after a request for a new one has failed.
  if (fix && (isFixCurrent(fix, nowMs) || status === 'unavailable')) {
    return {status: 'ready', origin: {kind: 'device', fix}};
  }
  return {status: status === 'unavailable' ? 'noFix' : 'locating'};
}

export function useNearbyOrigin(params: TabParamList['Nearby']) {
  const location = useAppSelector(state => state.location);
  const nowMs = useAppSelector(state => state.device.nowMs);
  const findNearby = useFindNearby();

  return {originState: getOriginState(params, location, nowMs), isLocating: location.status === 'locating', findNearby};
}
