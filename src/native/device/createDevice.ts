import type {Device} from '../../services/Device';
import {createConnectivitySubscriber} from './createConnectivitySubscriber';
import {getRegionalSettings} from './getRegionalSettings';
import {subscribeToForeground} from './subscribeToForeground';
import {subscribeToMinuteTicks} from './subscribeToMinuteTicks';

export function createDevice(): Device {
  return {
    getNowMs: () => Date.now(),
    getRegionalSettings,
    subscribeToMinuteTicks,
    subscribeToForeground,
    subscribeToConnectivity: createConnectivitySubscriber(),
  };
}
