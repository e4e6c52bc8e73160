import NetInfo from '@react-native-community/netinfo';
import type {Device} from '../../services/Device';

/** Call once: NetInfo.configure removes every existing listener. */
export function createConnectivitySubscriber(): Device['subscribeToConnectivity'] {
  // By default NetInfo polls a Google server on iOS. With that probe off, isInternetReachable is always false there.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
}
