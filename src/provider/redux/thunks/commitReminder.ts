import type {LocaleDirectory} from '../../../domain/dataset/LocaleDirectory';
import {getReminderStatus} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import type {DatasetStorage} from '../../../storage/dataset/datasetStorage';
import type {AppThunk} from '../createAppStore';
import {reminderRemoved, reminderSaved, selectRemindersById} from '../slices/remindersSlice';
import {addFavorite} from './addFavorite';
import {syncNotification} from './syncNotification';

function getRequiredDirectory(datasetStorage: DatasetStorage): LocaleDirectory {
  const directory = datasetStorage.getDirectory();
  if (!directory) {
    throw new Error('Changing a reminder requires a stored dataset');
  }
  return directory;
}

/**
 * Writes a reminder, its notification and its favorite. On failure it restores the previous notification and rejects.
 * Must run inside reminderQueue.
 */
export function commitReminder(requestedReminder: Reminder): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, datasetStorage, userStorage}) => {
    const directory = getRequiredDirectory(datasetStorage);
    const reminder = {...requestedReminder, status: getReminderStatus(directory, requestedReminder)};
    const previousReminder = selectRemindersById(getState())[reminder.id];

    try {
      await syncNotification(services, directory, reminder);
      dispatch(addFavorite(reminder));
      userStorage.reminders.writeRecord(reminder.id, reminder);
    } catch (error) {
      await syncNotification(services, directory, previousReminder ?? {...reminder, enabled: false});
      throw error;
    }
    dispatch(reminderSaved(reminder));
  };
}

/** Removes a reminder and its notification, or neither. Must run inside reminderQueue. */
export function commitReminderRemoval(reminder: Reminder): AppThunk<Promise<void>> {
  return async (dispatch, _, {services, datasetStorage, userStorage}) => {
    await services.notifier.cancel(reminder.notificationId);
    try {
      userStorage.reminders.removeRecord(reminder.id);
    } catch (error) {
      await syncNotification(services, getRequiredDirectory(datasetStorage), reminder);
      throw error;
    }
    dispatch(reminderRemoved(reminder.id));
  };
}
