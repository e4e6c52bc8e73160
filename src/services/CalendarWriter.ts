export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startMs: number;
  endMs: number;
  /** IANA zone name. */
  timezone: string;
}

export type CalendarWriteResult = 'added' | 'denied' | 'noCalendar';

export interface CalendarWriter {
  /** Requests permission when needed, then creates one event. Rejects when the calendar store fails. */
  addEvent(event: CalendarEvent): Promise<CalendarWriteResult>;
}
