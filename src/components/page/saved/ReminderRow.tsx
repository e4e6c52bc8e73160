import {useNavigation} from '@react-navigation/native';
import {findReminderTarget, formatReminderState} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import {describeOccurrence} from '../../../domain/schedule/describeOccurrence';
import {getNextServiceOccurrence} from '../../../domain/schedule/findNextService';
import {formatLanguages} from '../../../domain/schedule/formatLanguages';
import {formatStartTime, formatWeeklyTime} from '../../../domain/schedule/formatSchedule';
import {getShortWeekdayName, SCHEDULE_LABELS} from '../../../domain/schedule/scheduleLabels';
import {joinDefined} from '../../../domain/text/joinDefined';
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

function ReminderControl({reminder: {id, localeId, localeName, enabled, status}}: Props) {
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
        aria-label={`${label}: another service for ${localeName}`}
        onPress={chooseAnotherService}
      />
    );
  }
  return (
    <ThemedSwitch
      label={`Reminder for ${localeName}`}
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
  const stateText = target ? formatReminderState(reminder) : 'Stopped';
  const audienceText = target?.schedule.audience === 'children' && SCHEDULE_LABELS.en.children;

  return (
    <SwipeToDeleteRow
      key={reminder.id}
      name={`reminder for ${reminder.localeName}`}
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
        leadingLabel={formatWeeklyTime(service, uses24HourClock)}
        subtitle={joinDefined([stateText, formatLanguages(target?.schedule ?? service), audienceText], ' · ')}
        note={occurrence && describeOccurrence(occurrence, timeContext).deviceTime}
        warning={target ? undefined : 'Service no longer listed'}
        accessory={<ReminderControl reminder={reminder} />}
      />
    </SwipeToDeleteRow>
  );
}
