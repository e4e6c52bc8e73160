import type {Position} from '../../../domain/geo/Position';
import {MS_PER_MINUTE} from '../../../domain/time/timeUnits';
import type {LocationPermission} from '../../../services/LocationProvider';
import type {AppThunk} from '../createAppStore';
import {isFixCurrent, locationChanged, selectCurrentPosition} from '../slices/locationSlice';

/** A fix is renewed this long before it expires, so that distances do not disappear while the app is open. */
const RENEWAL_MARGIN_MS = 2 * MS_PER_MINUTE;

function reportLocationError(error: unknown): AppThunk {
  return dispatch => {
    console.warn('Location request failed', error);
    dispatch(locationChanged({status: 'unavailable'}));
  };
}

function updateFix(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, fixRequest}) => {
    dispatch(locationChanged({status: 'locating'}));
    try {
      const fix = (await fixRequest.runOrJoin(() => services.location.getFix())) ?? getState().location.fix;
      // Permission can be withdrawn during the wait.
      if (getState().location.status === 'locating') {
        const isCurrent = fix !== undefined && isFixCurrent(fix, services.device.getNowMs());
        dispatch(locationChanged({status: isCurrent ? 'located' : 'unavailable', fix}));
      }
    } catch (error) {
      dispatch(reportLocationError(error));
    }
  };
}

/** Shows the system prompt when the user has not decided yet. Resolves with whether permission is granted. */
export function requestLocationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, {services}) => dispatch(applyPermission(services.location.requestPermission()));
}

function applyPermission(pendingPermission: Promise<LocationPermission>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    try {
      const permission = await pendingPermission;
      if (permission !== 'granted') {
        // On Android a check reports an earlier refusal as undetermined.
        const isDenied = permission === 'denied' || getState().location.status === 'denied';
        dispatch(locationChanged({status: isDenied ? 'denied' : 'idle', fix: undefined}));
      }
      return permission === 'granted';
    } catch (error) {
      dispatch(reportLocationError(error));
      return false;
    }
  };
}

/** Gets a new fix at the user's request, and may prompt for permission. */
export function locateDevice(): AppThunk<Promise<Position | undefined>> {
  return async (dispatch, getState) => {
    if (await dispatch(requestLocationPermission())) {
      await dispatch(updateFix());
    }
    return selectCurrentPosition(getState());
  };
}

/** Rechecks the permission, and gets a fix when there is no current one. Never prompts. */
export function syncLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const isGranted = await dispatch(applyPermission(services.location.checkPermission()));
    if (isGranted && !selectCurrentPosition(getState())) {
      await dispatch(updateFix());
    }
  };
}

export function renewExpiringFix(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {status, fix} = getState().location;
    if (status === 'located' && fix && !isFixCurrent(fix, getState().device.nowMs + RENEWAL_MARGIN_MS)) {
      await dispatch(updateFix());
    }
  };
}
