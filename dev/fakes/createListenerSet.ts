import type {Unsubscribe} from '../../src/services/Unsubscribe';

export function createListenerSet<Value = void>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener: (listener: (value: Value) => void): Unsubscribe => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: (value: Value) => listeners.forEach(listener => listener(value)),
  };
}
