import {createEntityAdapter, createSlice, type EntityState} from '@reduxjs/toolkit';
import type {Favorite} from '../../../domain/saved/savedRecords';

const adapter = createEntityAdapter({
  selectId: (favorite: Favorite) => favorite.localeId,
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

export const createFavoritesState = (favorites: Favorite[]) => adapter.getInitialState(undefined, favorites);

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: createFavoritesState([]),
  reducers: {favoriteSaved: adapter.setOne, favoriteRemoved: adapter.removeOne},
});

export const {favoriteSaved, favoriteRemoved} = favoritesSlice.actions;

/** selectFavorites returns the newest first. */
export const {selectAll: selectFavorites, selectEntities: selectFavoritesByLocaleId} = adapter.getSelectors(
  (state: {favorites: EntityState<Favorite, string>}) => state.favorites,
);
