import {showUndoToast} from '../../components/layout/toasts';
import type {Reminder} from '../../domain/saved/savedRecords';
import {deleteReminder, restoreReminder} from '../../provider/redux/thunks/reminderThunks';
import {useAppDispatch} from '../redux/reduxHooks';

/** Returns a function that deletes a reminder and offers Undo. It rejects when the deletion fails. */
export function useDeleteReminder(): (reminder: Reminder) => Promise<void> {
  const dispatch = useAppDispatch();

  return async reminder => {
    await dispatch(deleteReminder(reminder.id));
    showUndoToast('Reminder deleted', () => dispatch(restoreReminder(reminder)));
  };
}
