import {Fragment} from 'react';
import type {Locale, ServiceSchedule} from '../../../domain/dataset/datasetSchema';
import {getScheduleId} from '../../../domain/dataset/getScheduleId';
import {isOnDeviceDate} from '../../../domain/schedule/describeOccurrence';
import {getNextServiceOccurrence} from '../../../domain/schedule/findNextService';
import {getWeekdayName} from '../../../domain/schedule/scheduleLabels';
import {groupSchedulesByDay} from '../../../domain/schedule/weeklyOrder';
import {getDayOfWeek} from '../../../domain/time/localTime';
import {formatTimezoneName} from '../../../domain/time/timeFormats';
import {getLocalTime} from '../../../domain/time/timezoneRules';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {SectionHeader} from '../../section/SectionHeader';
import {CalendarProblemModal} from './CalendarProblemModal';
import {ScheduleRow} from './ScheduleRow';
import {useAddToCalendar} from './useAddToCalendar';

interface Props {
  locale: Locale;
  nextSchedule: ServiceSchedule | undefined;
}

/** The week's services by day, starting from the locale's current day. */
export function WeeklySchedule({locale, nextSchedule}: Props) {
  const timeContext = useTimeContext();
  const calendar = useAddToCalendar(locale);
  const {nowMs, timezoneRules} = timeContext;
  const currentDayOfWeek = getDayOfWeek(getLocalTime(nowMs, locale.timezone, timezoneRules).epochDay);

  const formatDayTitle = (dayOfWeek: number) => {
    const isToday = dayOfWeek === currentDayOfWeek && isOnDeviceDate(locale.timezone, timeContext);
    return isToday ? `${getWeekdayName(dayOfWeek)} · Today` : getWeekdayName(dayOfWeek);
  };

  const renderSchedule = (schedule: ServiceSchedule) => {
    const occurrence = getNextServiceOccurrence(schedule, locale.timezone, nowMs, timezoneRules);
    return (
      <ScheduleRow
        key={getScheduleId(locale.id, schedule)}
        occurrence={occurrence}
        isNext={schedule === nextSchedule}
        isInCalendar={calendar.isAdded(occurrence)}
        onAddToCalendar={() => calendar.addToCalendar(occurrence)}
      />
    );
  };

  return (
    <>
      {groupSchedulesByDay(locale.schedules, currentDayOfWeek).map(({dayOfWeek, schedules}, dayIndex) => (
        <Fragment key={dayOfWeek}>
          <SectionHeader
            title={formatDayTitle(dayOfWeek)}
            note={dayIndex === 0 ? formatTimezoneName(locale.timezone) : undefined}
          />
          {schedules.map(renderSchedule)}
        </Fragment>
      ))}
      <CalendarProblemModal problem={calendar.problem} {...calendar.problemSheetProps} />
    </>
  );
}
