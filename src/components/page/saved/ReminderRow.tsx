import {useNavigation} from '@react-navigation/native';
import {findReminderTarget, formatReminderState} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import {describeOccurrence} from '../../../domain/schedule/describeOccurrence';
import {getNextServiceOccurrence} from '../../../domain/schedule/findNextService';
import {formatLanguages} from '../../../domain/schedule/formatLanguages';
import {formatLanguagesAndAudience, formatStartTime, formatWeeklyTime} from '../../../domain/schedule/scheduleFormats';
import {getShortWeekdayName} from '../../../domain/schedule/scheduleLabels';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {useAppDispatch} from '../../../hooks/redux/reduxHooks';
import {useDeleteReminder} from '../../../hooks/saved/useDeleteReminder';
import {setReminderEnabled} from '../../../provider/redux/thunks/reminderThunks';
import {TextButton} from '../../common/TextButton';
import {ThemedSwitch} from '../../common/ThemedSwitch';
import {runWithErrorToast} from '../../layout/toasts';
import {LeadingFigure} from '../../section/LeadingFigure';
import {RecordRow} from './RecordRow';
import {SwipeToDeleteRow} from './SwipeToDeleteRow';

interface Props {
  reminder: Reminder;
}

function ReminderControl({reminder: {id, localeId, enabled, status}, serviceName}: Props & {serviceName: string}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLocaleListed = useDirectory().findLocaleById(localeId) !== undefined;

  const chooseAnotherService = () => {
    if (isLocaleListed) {
      navigation.navigate('ReminderEditor', {localeId, replacedReminderId: id});
    } else {
      navigation.navigate('Search', {placeTarget: 'Nearby'});
    }
  };

  if (status === 'orphaned') {
    const label = isLocaleListed ? 'Change' : 'Search';
    return (
      <TextButton
        label={label}
        aria-label={`${label}: another service for ${serviceName}`}
        onPress={chooseAnotherService}
      />
    );
  }
  return (
    <ThemedSwitch
      label={`Reminder for ${serviceName}`}
      value={enabled}
      onChange={value => runWithErrorToast(() => dispatch(setReminderEnabled(id, value)))}
    />
  );
}

export function ReminderRow({reminder}: Props) {
  const timeContext = useTimeContext();
  const deleteReminder = useDeleteReminder();
  const target = findReminderTarget(useDirectory(), reminder);
  const {nowMs, timezoneRules, uses24HourClock} = timeContext;
  const {service} = reminder;

  const occurrence = target && getNextServiceOccurrence(target.schedule, target.locale.timezone, nowMs, timezoneRules);
  const deviceTime = occurrence && describeOccurrence(occurrence, timeContext).deviceTime;
  const subtitle = target
    ? `${formatReminderState(reminder)} · ${formatLanguagesAndAudience(target.schedule)}`
    : `Stopped · ${formatLanguages(service)}`;
  const weeklyTime = formatWeeklyTime(service, uses24HourClock);
  const serviceName = `${reminder.localeName}, ${weeklyTime}`;

  return (
    <SwipeToDeleteRow
      key={reminder.id}
      name={`reminder for ${serviceName}`}
      onDelete={() => runWithErrorToast(() => deleteReminder(reminder))}
    >
      <RecordRow
        reference={reminder}
        leading={
          <LeadingFigure
            figure={getShortWeekdayName(service.dayOfWeek)}
            caption={formatStartTime(service, uses24HourClock)}
            isMuted={!target || !reminder.enabled}
          />
        }
        leadingLabel={weeklyTime}
        subtitle={subtitle}
        note={deviceTime && `Starts ${formatStartTime(service, uses24HourClock)} ${deviceTime}`}
        warning={target ? undefined : 'Service no longer listed'}
        accessory={<ReminderControl reminder={reminder} serviceName={serviceName} />}
      />
    </SwipeToDeleteRow>
  );
}
