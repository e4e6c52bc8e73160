import type {LocaleReference} from '../../../domain/saved/savedRecords';
import type {AppThunk} from '../createAppStore';
import {favoriteSaved, selectFavoritesByLocaleId} from '../slices/favoritesSlice';

/** Does nothing when the locale is already a favorite. createdAt defaults to now. Throws when the write fails. */
export function addFavorite({localeId, localeName, localeCity}: LocaleReference, createdAt?: string): AppThunk {
  return (dispatch, getState, {services, userStorage}) => {
    if (selectFavoritesByLocaleId(getState())[localeId]) {
      return;
    }
    const favorite = {
      localeId,
      localeName,
      localeCity,
      createdAt: createdAt ?? new Date(services.device.getNowMs()).toISOString(),
    };
    userStorage.favorites.writeRecord(localeId, favorite);
    dispatch(favoriteSaved(favorite));
  };
}
