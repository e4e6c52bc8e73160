import {syncDataset} from '../../../api/syncDataset';
import {MS_PER_DAY} from '../../../domain/time/timeUnits';
import type {AppThunk} from '../createAppStore';
import {refreshFailed, refreshStarted, refreshSucceeded, type RefreshResult} from '../slices/datasetSlice';
import {reconcileReminders} from './reconcileReminders';
import {trackEvent} from './trackEvent';

/** A phone can keep the app alive for weeks, so refreshing at launch alone is not enough. */
const MAX_SYNC_AGE_MS = MS_PER_DAY;

function recordSync(): AppThunk {
  return (dispatch, _, {services, datasetStorage}) => {
    const lastSyncMs = services.device.getNowMs();
    dispatch(refreshSucceeded({lastSyncMs}));
    try {
      datasetStorage.setLastSyncMs(lastSyncMs);
    } catch (error) {
      // The dataset is current. A later launch without a connection only reports an earlier date for it.
      console.warn('lastSyncMs write failed', error);
    }
  };
}

function runRefresh(): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, _, {services, datasetStorage}) => {
    dispatch(refreshStarted());
    try {
      const result = await syncDataset(services, datasetStorage);
      if (result === 'updated') {
        dispatch(trackEvent('dataset_updated'));
        await dispatch(reconcileReminders());
      }
      dispatch(recordSync());
      return result;
    } catch (error) {
      console.warn('Dataset refresh failed', error);
      dispatch(refreshFailed());
      dispatch(trackEvent('dataset_refresh_failed'));
      return 'failed';
    }
  };
}

/** Never rejects. Concurrent calls share one download. */
export function refreshDataset(): AppThunk<Promise<RefreshResult>> {
  return (dispatch, _, {datasetRefresh}) => datasetRefresh.runOrJoin(() => dispatch(runRefresh()));
}

/** Refreshes when the last attempt failed or the last success is older than MAX_SYNC_AGE_MS. */
export function refreshDatasetIfStale(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, datasetRefresh}) => {
    // An attempt that started before the connection returned can still fail.
    await datasetRefresh.getPendingResult();
    const {hasRefreshFailed, lastSyncMs = 0} = getState().dataset;
    if (hasRefreshFailed || services.device.getNowMs() - lastSyncMs > MAX_SYNC_AGE_MS) {
      await dispatch(refreshDataset());
    }
  };
}
