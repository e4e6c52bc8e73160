import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RegionalSettings} from '../../../services/Device';

interface DeviceState extends RegionalSettings {
  /** Updated each minute and on return to the foreground. */
  nowMs: number;
  isOnline: boolean;
}

/** createAppStore replaces these values with the phone's. */
const initialState: DeviceState = {
  nowMs: 0,
  isOnline: true,
  timezone: 'UTC',
  usesMetricSystem: true,
  uses24HourClock: false,
  languageCode: 'en',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, action: PayloadAction<Partial<DeviceState>>) => ({...state, ...action.payload}),
  },
});

export const {deviceChanged} = deviceSlice.actions;
