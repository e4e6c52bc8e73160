import {createConnectivitySubscriber} from './createConnectivitySubscriber';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

const netInfo = jest.requireMock<Record<'configure' | 'addEventListener', jest.Mock>>(
  '@react-native-community/netinfo',
);

beforeEach(() => jest.resetAllMocks());

it('turns the reachability probe off before any subscription', () => {
  createConnectivitySubscriber();

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('does not configure NetInfo again for a second listener', () => {
  const subscribe = createConnectivitySubscriber();

  subscribe(jest.fn());
  subscribe(jest.fn());

  expect(netInfo.configure).toHaveBeenCalledTimes(1);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s, ignoring reachability', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivitySubscriber()(listener);

  netInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
