import type {Favorite, Reminder} from '../../../domain/saved/savedRecords';
import type {AppThunk} from '../createAppStore';
import {favoriteRemoved} from '../slices/favoritesSlice';
import {selectLocaleReminders} from '../slices/remindersSlice';
import {addFavorite} from './addFavorite';
import {commitReminderRemoval} from './commitReminder';
import {restoreReminder} from './reminderThunks';

/** Removes a favorite and its reminders. Resolves with those reminders, for restoreFavorite. */
export function removeFavorite(localeId: string): AppThunk<Promise<Reminder[]>> {
  return (dispatch, getState, {userStorage, reminderQueue}) =>
    reminderQueue.enqueueTask(async () => {
      // Reminders go first, so that a failure never leaves a reminder without its favorite.
      const reminders = selectLocaleReminders(getState(), localeId);
      for (const reminder of reminders) {
        await dispatch(commitReminderRemoval(reminder));
      }
      userStorage.favorites.removeRecord(localeId);
      dispatch(favoriteRemoved(localeId));
      return reminders;
    });
}

export function restoreFavorite(favorite: Favorite, reminders: Reminder[]): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(addFavorite(favorite, favorite.createdAt));
    for (const reminder of reminders) {
      await dispatch(restoreReminder(reminder));
    }
  };
}
