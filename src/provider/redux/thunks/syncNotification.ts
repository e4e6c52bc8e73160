import type {LocaleDirectory} from '../../../domain/dataset/LocaleDirectory';
import {formatNotificationText} from '../../../domain/reminder/formatNotificationText';
import {getFireTime} from '../../../domain/reminder/getFireTime';
import {findReminderTarget} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import {formatClockTime} from '../../../domain/time/timeFormats';
import type {CoreServices} from '../../../services/Services';

/** Schedules reminder's notification when it is enabled and directory lists its service, and cancels it otherwise. */
export function syncNotification({notifier, device}: CoreServices, directory: LocaleDirectory, reminder: Reminder) {
  const target = findReminderTarget(directory, reminder);
  if (!target || !reminder.enabled) {
    return notifier.cancel(reminder.notificationId);
  }

  const fireTime = getFireTime(target, reminder.leadMinutes, device.getNowMs(), directory.timezoneRules);
  return notifier.scheduleWeekly({
    id: reminder.notificationId,
    weekday: fireTime.dayOfWeek,
    time: formatClockTime(fireTime.minuteOfDay, true),
    timezone: fireTime.timezone,
    firstFireMs: fireTime.firstFireMs,
    leadMinutes: reminder.leadMinutes,
    localeId: reminder.localeId,
    ...formatNotificationText(target, device.getRegionalSettings().uses24HourClock),
  });
}
