import type {Device, RegionalSettings} from '../../src/services/Device';
import {createListenerSet} from './createListenerSet';

export interface FakeDevice extends Device {
  nowMs: number;
  regionalSettings: RegionalSettings;
  isOnline: boolean;
  emitMinuteTick: () => void;
  emitForeground: () => void;
  setOnline(isOnline: boolean): void;
}

export function createFakeDevice(nowMs: number): FakeDevice {
  const minuteTicks = createListenerSet();
  const foregroundEvents = createListenerSet();
  const connectivityChanges = createListenerSet<boolean>();

  const device: FakeDevice = {
    nowMs,
    regionalSettings: {timezone: 'Asia/Manila', usesMetricSystem: true, uses24HourClock: false, languageCode: 'en'},
    isOnline: true,
    getNowMs: () => device.nowMs,
    getRegionalSettings: () => device.regionalSettings,
    subscribeToMinuteTicks: minuteTicks.addListener,
    subscribeToForeground: foregroundEvents.addListener,
    subscribeToConnectivity(listener) {
      listener(device.isOnline);
      return connectivityChanges.addListener(listener);
    },
    emitMinuteTick: minuteTicks.notifyListeners,
    emitForeground: foregroundEvents.notifyListeners,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      connectivityChanges.notifyListeners(isOnline);
    },
  };
  return device;
}
