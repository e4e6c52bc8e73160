import {createContext, useCallback, useState, type ReactNode} from 'react';
import {runWithErrorToast, showUndoToast} from '../components/layout/toasts';
import {MessageModal} from '../components/modal/MessageModal';
import type {Favorite} from '../domain/saved/savedRecords';
import {formatCount} from '../domain/text/formatCount';
import {useAppStore} from '../hooks/redux/reduxHooks';
import {selectLocaleReminders} from './redux/slices/remindersSlice';
import {removeFavorite, restoreFavorite} from './redux/thunks/favoriteThunks';

interface Props {
  children: ReactNode;
}

/** Removes a favorite, after a confirmation when that also removes reminders. */
export const FavoriteRemovalContext = createContext<((favorite: Favorite) => void) | undefined>(undefined);

export function FavoriteRemovalProvider({children}: Props) {
  const store = useAppStore();
  const [request, setRequest] = useState<{favorite: Favorite; reminderCount: number}>();
  const [isConfirming, setIsConfirming] = useState(false);

  const removeWithUndo = useCallback(
    (favorite: Favorite) =>
      runWithErrorToast(async () => {
        const reminders = await store.dispatch(removeFavorite(favorite.localeId));
        showUndoToast('Removed from favorites', () => store.dispatch(restoreFavorite(favorite, reminders)));
      }),
    [store],
  );

  const requestRemoval = useCallback(
    (favorite: Favorite) => {
      const reminderCount = selectLocaleReminders(store.getState(), favorite.localeId).length;
      if (reminderCount === 0) {
        removeWithUndo(favorite);
        return;
      }
      setRequest({favorite, reminderCount});
      setIsConfirming(true);
    },
    [store, removeWithUndo],
  );

  return (
    <FavoriteRemovalContext value={requestRemoval}>
      {children}
      {request && (
        <MessageModal
          isVisible={isConfirming}
          title="Remove this favorite?"
          message={`${request.favorite.localeName} has ${formatCount(request.reminderCount, 'reminder')}, which will be removed too.`}
          action={{label: 'Remove both', variant: 'danger', onPress: () => removeWithUndo(request.favorite)}}
          closeLabel="Keep favorite"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FavoriteRemovalContext>
  );
}
