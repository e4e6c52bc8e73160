import {AppState} from 'react-native';
import {subscribeToForeground} from './subscribeToForeground';

const addEventListener = jest.mocked(AppState.addEventListener<'change'>);

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('on a change to %s, calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  subscribeToForeground(listener);

  addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('removes the AppState subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({remove});

  subscribeToForeground(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
