import {useState} from 'react';
import type {Locale, ServiceSchedule} from '../../../domain/dataset/datasetSchema';
import {getScheduleId} from '../../../domain/dataset/getScheduleId';
import {findReplacementSchedule} from '../../../domain/reminder/findReplacementSchedule';
import {createReminder} from '../../../domain/reminder/reminderRules';
import type {LeadMinutes} from '../../../domain/saved/savedRecords';
import {sortSchedules} from '../../../domain/schedule/weeklyOrder';
import {useSheet} from '../../../hooks/modal/useSheet';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {useDeleteReminder} from '../../../hooks/saved/useDeleteReminder';
import {selectRemindersById} from '../../../provider/redux/slices/remindersSlice';
import {saveReminder, type SaveReminderResult} from '../../../provider/redux/thunks/reminderThunks';
import {showToast} from '../../layout/toasts';

const DEFAULT_LEAD_MINUTES = 30;

export type SaveProblem = Exclude<SaveReminderResult, 'saved'> | 'failed';

export interface ReminderFormOptions {
  locale: Locale;
  /** Selected at first, unless there is a reminder to edit or replace. */
  defaultSchedule: ServiceSchedule;
  replacedReminderId: string | undefined;
  onDone: () => void;
}

export function useReminderForm({locale, defaultSchedule, replacedReminderId, onDone}: ReminderFormOptions) {
  const dispatch = useAppDispatch();
  const deleteReminder = useDeleteReminder();
  const remindersById = useAppSelector(selectRemindersById);
  const findReminder = (schedule: ServiceSchedule) => remindersById[getScheduleId(locale.id, schedule)];

  const replacedReminder = replacedReminderId === undefined ? undefined : remindersById[replacedReminderId];
  const schedulesWithoutReminder = locale.schedules.filter(candidate => !findReminder(candidate));
  const initialSchedule = replacedReminder
    ? findReplacementSchedule(schedulesWithoutReminder, replacedReminder.service)
    : locale.schedules.find(findReminder);
  const [schedule, setSchedule] = useState(initialSchedule ?? defaultSchedule);
  // The list starts on the day of the first selection, which keeps that selection in view.
  const [firstDayOfWeek] = useState(schedule.dayOfWeek);
  const [chosenLeadMinutes, setLeadMinutes] = useState<LeadMinutes>();
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState<SaveProblem>('failed');
  const {openSheet, sheetProps} = useSheet();

  const editedReminder = replacedReminder ?? findReminder(schedule);
  const leadMinutes =
    chosenLeadMinutes ?? (findReminder(schedule) ?? replacedReminder)?.leadMinutes ?? DEFAULT_LEAD_MINUTES;

  const showProblem = (newProblem: SaveProblem) => {
    setIsSaving(false);
    setProblem(newProblem);
    openSheet();
  };

  const reportFailure = (error: unknown) => {
    console.warn('Reminder change failed', error);
    showProblem('failed');
  };

  const saveSelection = async () => {
    setIsSaving(true);
    const result = await dispatch(saveReminder(createReminder({locale, schedule}, leadMinutes), replacedReminderId));
    if (result === 'saved') {
      showToast('Reminder saved');
      onDone();
    } else {
      showProblem(result);
    }
  };

  return {
    schedules: sortSchedules(locale.schedules, firstDayOfWeek),
    schedule,
    leadMinutes,
    isSaving,
    problem,
    problemSheetProps: sheetProps,
    findReminder,
    setSchedule,
    setLeadMinutes,
    submitForm: () => void saveSelection().catch(reportFailure),
    /** Undefined when there is no reminder to delete. */
    deleteEditedReminder: editedReminder && (() => void deleteReminder(editedReminder).then(onDone, reportFailure)),
  };
}
