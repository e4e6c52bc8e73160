import type {Notifier, WeeklyNotification} from '../../src/services/Notifier';
import {createListenerSet} from './createListenerSet';

export interface FakeNotifier extends Notifier {
  hasPermission: boolean;
  allowsExactAlarms: boolean;
  scheduledById: Map<string, WeeklyNotification>;
  emitTap: (localeId: string) => void;
}

export function createFakeNotifier(): FakeNotifier {
  const taps = createListenerSet<string>();

  const notifier: FakeNotifier = {
    hasPermission: true,
    allowsExactAlarms: true,
    scheduledById: new Map(),
    checkPermission: () => Promise.resolve(notifier.hasPermission),
    requestPermission: () => Promise.resolve(notifier.hasPermission),
    scheduleWeekly(notification) {
      notifier.scheduledById.set(notification.id, notification);
      return Promise.resolve();
    },
    cancel(id) {
      notifier.scheduledById.delete(id);
      return Promise.resolve();
    },
    getScheduledIds: () => Promise.resolve([...notifier.scheduledById.keys()]),
    canScheduleExactAlarms: () => Promise.resolve(notifier.allowsExactAlarms),
    openExactAlarmSettings() {
      notifier.allowsExactAlarms = true;
      return Promise.resolve();
    },
    subscribeToTaps: taps.addListener,
    emitTap: taps.notifyListeners,
  };
  return notifier;
}
