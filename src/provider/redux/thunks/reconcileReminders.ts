import type {LocaleDirectory} from '../../../domain/dataset/LocaleDirectory';
import {getReminderStatus} from '../../../domain/reminder/reminderRules';
import type {Reminder} from '../../../domain/saved/savedRecords';
import type {AppThunk} from '../createAppStore';
import {deliveryProblemChanged, reminderSaved, selectReminders, type DeliveryProblem} from '../slices/remindersSlice';
import {syncNotification} from './syncNotification';

function reconcileReminder(directory: LocaleDirectory, reminder: Reminder): AppThunk<Promise<void>> {
  return async (dispatch, _, {services, userStorage}) => {
    const currentReminder = {...reminder, status: getReminderStatus(directory, reminder)};
    const hasStatusChanged = currentReminder.status !== reminder.status;

    // The write is last: the flag and the notification must follow the dataset even when storage is full.
    if (hasStatusChanged) {
      dispatch(reminderSaved(currentReminder));
    }
    await syncNotification(services, directory, currentReminder);
    if (hasStatusChanged) {
      userStorage.reminders.writeRecord(reminder.id, currentReminder);
    }
  };
}

function reconcileAllReminders(directory: LocaleDirectory): AppThunk<Promise<DeliveryProblem | undefined>> {
  return async (dispatch, getState, {services: {notifier}}) => {
    const reminders = selectReminders(getState());
    const knownIds = new Set(reminders.map(({notificationId}) => notificationId));
    const unknownIds = (await notifier.getScheduledIds()).filter(id => !knownIds.has(id));

    const results = await Promise.allSettled([
      ...unknownIds.map(id => notifier.cancel(id)),
      ...reminders.map(reminder => dispatch(reconcileReminder(directory, reminder))),
    ]);

    if (!(await notifier.checkPermission())) {
      return 'permissionRevoked';
    }
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    return (await notifier.canScheduleExactAlarms()) ? undefined : 'inexactAlarms';
  };
}

/** Makes each reminder's status follow the dataset, and the scheduled notifications follow the reminders. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return (dispatch, _, {datasetStorage, reminderQueue}) =>
    reminderQueue.enqueueTask(async () => {
      const directory = datasetStorage.getIntactDirectory();
      // A missing or older dataset is not evidence that a service was removed.
      if (!directory) {
        return;
      }
      try {
        dispatch(deliveryProblemChanged(await dispatch(reconcileAllReminders(directory))));
      } catch (error) {
        console.warn('Reminder reconciliation failed', error);
        dispatch(deliveryProblemChanged('schedulingFailed'));
      }
    });
}
