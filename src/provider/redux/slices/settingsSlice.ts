import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getDefaultSettings} from '../../../domain/settings/getDefaultSettings';
import type {Settings} from '../../../domain/settings/settingsSchema';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: getDefaultSettings('en'),
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({...state, ...action.payload}),
  },
});

export const {settingsChanged} = settingsSlice.actions;
