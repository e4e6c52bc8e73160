import type {CalendarEvent, CalendarWriter, CalendarWriteResult} from '../../src/services/CalendarWriter';

export interface FakeCalendar extends CalendarWriter {
  result: CalendarWriteResult;
  events: CalendarEvent[];
}

export function createFakeCalendar(): FakeCalendar {
  const calendar: FakeCalendar = {
    result: 'added',
    events: [],
    addEvent(event) {
      if (calendar.result === 'added') {
        calendar.events.push(event);
      }
      return Promise.resolve(calendar.result);
    },
  };
  return calendar;
}
