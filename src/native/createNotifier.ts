import {Platform} from 'react-native';
import {
  canScheduleExactAlarms,
  checkNotifications,
  openSettings,
  requestNotifications,
  type NotificationsResponse,
} from 'react-native-permissions';
import {parseMinuteOfDay} from '../domain/time/localTime';
import {MINUTES_PER_HOUR} from '../domain/time/timeUnits';
import type {Notifier} from '../services/Notifier';
import type {Spec as NotifierModule} from './specs/NativeDaloNotifier';

export function createNotifier(notifierModule: NotifierModule): Notifier {
  async function canShowNotifications({status}: NotificationsResponse): Promise<boolean> {
    return status === 'granted' && !(await notifierModule.isChannelBlocked());
  }

  return {
    checkPermission: async () => canShowNotifications(await checkNotifications()),
    requestPermission: async () => canShowNotifications(await requestNotifications(['alert', 'sound'])),

    scheduleWeekly({time, ...notification}) {
      const minuteOfDay = parseMinuteOfDay(time);
      const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
      return notifierModule.scheduleWeekly({...notification, hour, minute: minuteOfDay % MINUTES_PER_HOUR});
    },
    cancel: id => notifierModule.cancel(id),
    getScheduledIds: () => notifierModule.getScheduledIds(),

    // The library rejects this call on iOS, where triggers are always exact.
    canScheduleExactAlarms: async () => Platform.OS !== 'android' || canScheduleExactAlarms(),
    openExactAlarmSettings: () => openSettings('alarms'),

    subscribeToTaps(listener) {
      const deliverBufferedTap = () => {
        const localeId = notifierModule.consumeTappedLocaleId();
        if (localeId) {
          listener(localeId);
        }
      };

      // Subscribing first leaves no interval in which a tap is missed.
      const subscription = notifierModule.onTap(deliverBufferedTap);
      deliverBufferedTap();
      return () => subscription.remove();
    },
  };
}
