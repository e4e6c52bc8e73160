import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {getScheduleId} from '../dataset/getScheduleId';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {createLocaleReference, type LeadMinutes, type Reminder} from '../saved/savedRecords';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

export const LEAD_TIME_LABELS: Record<LeadMinutes, string> = {15: '15 min', 30: '30 min', 60: '1 hour', 120: '2 hours'};

export interface ReminderTarget {
  locale: Locale;
  schedule: ServiceSchedule;
}

/** The ids derive from the service, which limits each service to one reminder and one notification. */
export function createReminder({locale, schedule}: ReminderTarget, leadMinutes: LeadMinutes): Reminder {
  const scheduleId = getScheduleId(locale.id, schedule);
  return {
    ...createLocaleReference(locale),
    id: scheduleId,
    scheduleId,
    notificationId: scheduleId,
    service: {dayOfWeek: schedule.dayOfWeek, startTime: schedule.startTime, language: schedule.language},
    leadMinutes,
    enabled: true,
    status: 'active',
  };
}

/** Returns undefined when directory no longer lists the reminder's service. */
export function findReminderTarget(directory: LocaleDirectory, reminder: Reminder): ReminderTarget | undefined {
  const locale = directory.findLocaleById(reminder.localeId);
  const schedule = locale?.schedules.find(candidate => getScheduleId(locale.id, candidate) === reminder.scheduleId);
  return locale && schedule && {locale, schedule};
}

/** Returns for example "30 min before" or "Paused". */
export function formatReminderState({enabled, leadMinutes}: Reminder): string {
  return enabled ? `${LEAD_TIME_LABELS[leadMinutes]} before` : 'Paused';
}

export function getReminderStatus(directory: LocaleDirectory, reminder: Reminder): Reminder['status'] {
  return findReminderTarget(directory, reminder) ? 'active' : 'orphaned';
}
