import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Position} from '../../../domain/geo/Position';
import {MS_PER_MINUTE} from '../../../domain/time/timeUnits';
import type {LocationFix} from '../../../services/LocationProvider';
import type {RootState} from '../createAppStore';

const MAX_FIX_AGE_MS = 10 * MS_PER_MINUTE;

/** unavailable: permission is granted, but the last request gave no current fix. */
export type LocationStatus = 'idle' | 'locating' | 'located' | 'unavailable' | 'denied';

/** Held in memory only. */
export interface LocationState {
  status: LocationStatus;
  /** May be out of date. selectCurrentPosition returns it only while it is current. */
  fix: LocationFix | undefined;
}

const initialState: LocationState = {status: 'idle', fix: undefined};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationChanged: (state, action: PayloadAction<Partial<LocationState>>) => ({...state, ...action.payload}),
  },
});

export const {locationChanged} = locationSlice.actions;

export function isFixCurrent(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

export function selectCurrentPosition({location: {fix}, device}: RootState): Position | undefined {
  return fix && isFixCurrent(fix, device.nowMs) ? fix.position : undefined;
}
