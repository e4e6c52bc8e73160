import type {ServiceSchedule} from '../../../domain/dataset/datasetSchema';
import {formatReminderState} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import {formatLanguages} from '../../../domain/schedule/formatLanguages';
import {formatServiceType, formatWeeklyTime} from '../../../domain/schedule/scheduleFormats';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {RadioRow} from '../../section/RadioRow';

interface Props {
  schedule: ServiceSchedule;
  /** The reminder that this service already has. */
  reminder: Reminder | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function ServiceOption({schedule, reminder, isSelected, onPress}: Props) {
  const uses24HourClock = useAppSelector(state => state.device.uses24HourClock);

  return (
    <RadioRow
      title={formatWeeklyTime(schedule, uses24HourClock)}
      subtitle={`${formatLanguages(schedule)} · ${formatServiceType(schedule)}`}
      status={reminder && `Reminder: ${formatReminderState(reminder)}`}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
