import {MAX_REMINDER_COUNT} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import type {AppThunk, RootState} from '../createAppStore';
import {selectReminders, selectRemindersById} from '../slices/remindersSlice';
import {commitReminder, commitReminderRemoval} from './commitReminder';
import {reconcileReminders} from './reconcileReminders';

export type SaveReminderResult = 'saved' | 'denied' | 'limitReached';

function isAtLimit(state: RootState, excludedIds: (string | undefined)[]): boolean {
  return selectReminders(state).filter(({id}) => !excludedIds.includes(id)).length >= MAX_REMINDER_COUNT;
}

function enqueueReminder(reminder: Reminder, replacedId?: string): AppThunk<Promise<SaveReminderResult>> {
  return (dispatch, getState, {reminderQueue}) =>
    reminderQueue.enqueueTask(async () => {
      if (isAtLimit(getState(), [reminder.id, replacedId])) {
        return 'limitReached';
      }
      await dispatch(commitReminder(reminder));

      const replacedReminder = selectReminders(getState()).find(({id}) => id === replacedId && id !== reminder.id);
      if (replacedReminder) {
        await dispatch(commitReminderRemoval(replacedReminder));
      }
      return 'saved';
    });
}

/** Requests notification permission, saves reminder, then removes the reminder with replacedId. */
export function saveReminder(reminder: Reminder, replacedId?: string): AppThunk<Promise<SaveReminderResult>> {
  return async (dispatch, _, {services}) => {
    if (!(await services.notifier.requestPermission())) {
      return 'denied';
    }
    const result = await dispatch(enqueueReminder(reminder, replacedId));
    // The permission may have just been granted, which other reminders and the Reminders warning depend on.
    await dispatch(reconcileReminders());
    return result;
  };
}

/** Undoes a removal. Never prompts for permission. */
export function restoreReminder(reminder: Reminder): AppThunk<Promise<void>> {
  return async dispatch => {
    if ((await dispatch(enqueueReminder(reminder))) === 'limitReached') {
      throw new Error(`Cannot restore reminder "${reminder.id}": the limit is ${MAX_REMINDER_COUNT}`);
    }
  };
}

export function setReminderEnabled(reminderId: string, enabled: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState, {reminderQueue}) =>
    reminderQueue.enqueueTask(async () => {
      const reminder = selectRemindersById(getState())[reminderId];
      if (reminder) {
        await dispatch(commitReminder({...reminder, enabled}));
      }
    });
}

export function deleteReminder(reminderId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, {reminderQueue}) =>
    reminderQueue.enqueueTask(async () => {
      const reminder = selectRemindersById(getState())[reminderId];
      if (reminder) {
        await dispatch(commitReminderRemoval(reminder));
      }
    });
}
