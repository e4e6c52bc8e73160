import type {Unsubscribe} from '../../../services/Unsubscribe';
import type {AppThunk} from '../createAppStore';
import {deviceChanged} from '../slices/deviceSlice';
import {refreshDataset, refreshDatasetIfStale} from './datasetThunks';
import {renewExpiringFix, syncLocation} from './locationThunks';
import {reconcileReminders} from './reconcileReminders';
import {trackEvent} from './trackEvent';

/** Starts the launch tasks, none of which blocks the UI, and follows device events until unsubscribed. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {services: {device}}) => {
    const updateClock = () => dispatch(deviceChanged({nowMs: device.getNowMs(), ...device.getRegionalSettings()}));

    const handleMinuteTick = () => {
      updateClock();
      void dispatch(renewExpiringFix());
    };

    const handleForeground = () => {
      updateClock();
      void dispatch(syncLocation());
      void dispatch(reconcileReminders());
      void dispatch(refreshDatasetIfStale());
    };

    const handleConnectivity = (isOnline: boolean) => {
      const hasReconnected = isOnline && !getState().device.isOnline;
      dispatch(deviceChanged({isOnline}));
      if (hasReconnected) {
        void dispatch(refreshDatasetIfStale());
      }
    };

    dispatch(trackEvent('app_opened'));
    void dispatch(syncLocation());
    void dispatch(reconcileReminders());
    void dispatch(refreshDataset());

    const subscriptions = [
      device.subscribeToMinuteTicks(handleMinuteTick),
      device.subscribeToForeground(handleForeground),
      device.subscribeToConnectivity(handleConnectivity),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
