import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SyncResult} from '../../../api/syncDataset';

export type RefreshResult = SyncResult | 'failed';

interface DatasetState {
  isRefreshing: boolean;
  /** Outcome of the last finished refresh. It stays set during a retry. */
  hasRefreshFailed: boolean;
  lastSyncMs: number | undefined;
}

const initialState: DatasetState = {isRefreshing: false, hasRefreshFailed: false, lastSyncMs: undefined};

export const datasetSlice = createSlice({
  name: 'dataset',
  initialState,
  reducers: {
    refreshStarted: state => ({...state, isRefreshing: true}),
    refreshFailed: state => ({...state, isRefreshing: false, hasRefreshFailed: true}),
    refreshSucceeded: (_, action: PayloadAction<{lastSyncMs: number}>) => ({...initialState, ...action.payload}),
  },
});

export const {refreshStarted, refreshFailed, refreshSucceeded} = datasetSlice.actions;
