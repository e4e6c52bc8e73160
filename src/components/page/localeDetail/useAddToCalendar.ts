import {useRef, useState} from 'react';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {getScheduleId} from '../../../domain/dataset/getScheduleId';
import type {ServiceOccurrence} from '../../../domain/schedule/findNextService';
import {createCalendarEvent} from '../../../domain/share/createCalendarEvent';
import {formatEpochDay} from '../../../domain/time/timeFormats';
import {useSheet} from '../../../hooks/modal/useSheet';
import {useServices} from '../../../hooks/services/useServices';
import type {CalendarWriteResult} from '../../../services/CalendarWriter';
import {runWithErrorToast, showToast} from '../../layout/toasts';

export type CalendarProblem = Exclude<CalendarWriteResult, 'added'>;

/** Write-only calendar access cannot list existing events, so this hook itself prevents a duplicate. */
export function useAddToCalendar(locale: Locale) {
  const {calendar} = useServices();
  const {openSheet, sheetProps} = useSheet();
  const [problem, setProblem] = useState<CalendarProblem>('denied');
  const [addedKeys, setAddedKeys] = useState<string[]>([]);
  const pendingKeys = useRef(new Set<string>());

  const getEventKey = ({schedule, startMs}: ServiceOccurrence) => `${getScheduleId(locale.id, schedule)}/${startMs}`;
  const isAdded = (occurrence: ServiceOccurrence) => addedKeys.includes(getEventKey(occurrence));
  const formatEventDate = ({epochDay}: ServiceOccurrence) => formatEpochDay(epochDay, 'EEE, MMM d');

  const writeEvent = async (occurrence: ServiceOccurrence) => {
    const result = await calendar.addEvent(createCalendarEvent(locale, occurrence));
    if (result === 'added') {
      setAddedKeys(keys => [...keys, getEventKey(occurrence)]);
      showToast(`Added to your calendar for ${formatEventDate(occurrence)}`);
    } else {
      setProblem(result);
      openSheet();
    }
  };

  const addToCalendar = (occurrence: ServiceOccurrence) => {
    const eventKey = getEventKey(occurrence);
    if (isAdded(occurrence)) {
      showToast(`Already in your calendar for ${formatEventDate(occurrence)}`);
    } else if (!pendingKeys.current.has(eventKey)) {
      pendingKeys.current.add(eventKey);
      runWithErrorToast(
        () => writeEvent(occurrence).finally(() => pendingKeys.current.delete(eventKey)),
        'Couldn’t add the event. Please try again.',
      );
    }
  };

  return {addToCalendar, isAdded, problem, problemSheetProps: sheetProps};
}
