import {runWithErrorToast} from '../../components/layout/toasts';
import type {LocaleReference} from '../../domain/saved/savedRecords';
import {FavoriteRemovalContext} from '../../provider/FavoriteRemovalProvider';
import {selectFavoritesByLocaleId} from '../../provider/redux/slices/favoritesSlice';
import {addFavorite} from '../../provider/redux/thunks/addFavorite';
import {useRequiredContext} from '../context/useRequiredContext';
import {useAppDispatch, useAppSelector} from '../redux/reduxHooks';

export function useFavorite(reference: LocaleReference) {
  const dispatch = useAppDispatch();
  const requestRemoval = useRequiredContext(FavoriteRemovalContext, 'FavoriteRemovalContext');
  const favorite = useAppSelector(state => selectFavoritesByLocaleId(state)[reference.localeId]);

  const toggleFavorite = () => {
    if (favorite) {
      requestRemoval(favorite);
    } else {
      runWithErrorToast(() => dispatch(addFavorite(reference)));
    }
  };

  return {isFavorite: favorite !== undefined, toggleFavorite};
}
