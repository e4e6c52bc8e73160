import {Platform} from 'react-native';
import CalendarEvents, {type CalendarEventWritable} from 'react-native-calendar-events';
import type {CalendarEvent, CalendarWriter} from '../services/CalendarWriter';

interface EventDetails extends CalendarEventWritable {
  /** Missing from the library's types. Without it, Android ends the event in the phone's zone. */
  endTimeZone: string;
}

function buildEventDetails(event: CalendarEvent): EventDetails {
  return {
    // Both platforms parse only UTC with milliseconds.
    startDate: new Date(event.startMs).toISOString(),
    endDate: new Date(event.endMs).toISOString(),
    timeZone: event.timezone,
    endTimeZone: event.timezone,
    ...(event.location !== '' && {location: event.location}),
    // iOS reads notes and Android reads description.
    ...(event.notes !== '' && {notes: event.notes, description: event.notes}),
  };
}

async function findWritableCalendarId(): Promise<string | undefined> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(calendar => calendar.allowsModifications);
  return (writableCalendars.find(calendar => calendar.isPrimary) ?? writableCalendars[0])?.id;
}

export function createCalendarWriter(): CalendarWriter {
  return {
    async addEvent(event) {
      if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
        return 'denied';
      }

      const details = buildEventDetails(event);
      // Android has no default calendar. iOS has one, and its write-only access cannot list calendars.
      if (Platform.OS === 'android') {
        details.calendarId = await findWritableCalendarId();
        if (details.calendarId === undefined) {
          return 'noCalendar';
        }
      }

      await CalendarEvents.saveEvent(event.title, details);
      return 'added';
    },
  };
}
