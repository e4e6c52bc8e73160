import {createMMKV} from 'react-native-mmkv';
import type {StorageProvider} from '../services/KeyValueStore';

const RECOVERY_STRATEGIES = {recover: 'recover-on-error', discard: 'discard-on-error'} as const;

export function createStorageProvider(): StorageProvider {
  return {
    openStore: ({id, onCorruption}) => createMMKV({id, recoveryStrategy: RECOVERY_STRATEGIES[onCorruption]}),
  };
}
