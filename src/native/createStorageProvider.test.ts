import {createMMKV} from 'react-native-mmkv';
import {createStorageProvider} from './createStorageProvider';

jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn()}));

it.each([
  ['recover', 'recover-on-error'],
  ['discard', 'discard-on-error'],
] as const)('opens an MMKV instance that maps onCorruption %s to %s', (onCorruption, expectedStrategy) => {
  createStorageProvider().openStore({id: 'user', onCorruption});

  expect(createMMKV).toHaveBeenLastCalledWith({id: 'user', recoveryStrategy: expectedStrategy});
});
