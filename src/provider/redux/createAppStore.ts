import {combineSlices, configureStore, type ThunkAction, type UnknownAction} from '@reduxjs/toolkit';
import {getDefaultSettings} from '../../domain/settings/getDefaultSettings';
import type {LocationFix} from '../../services/LocationProvider';
import type {CoreServices} from '../../services/Services';
import type {DatasetStorage} from '../../storage/dataset/datasetStorage';
import {openUserStorage, type UserStorage} from '../../storage/user/openUserStorage';
import {createSharedTask, type SharedTask} from './createSharedTask';
import {createTaskQueue, type TaskQueue} from './createTaskQueue';
import {datasetSlice, type RefreshResult} from './slices/datasetSlice';
import {deviceSlice} from './slices/deviceSlice';
import {createFavoritesState, favoritesSlice} from './slices/favoritesSlice';
import {locationSlice} from './slices/locationSlice';
import {createRemindersState, remindersSlice} from './slices/remindersSlice';
import {settingsSlice} from './slices/settingsSlice';
import {createVisitsState, visitsSlice} from './slices/visitsSlice';

export interface ThunkDependencies {
  services: CoreServices;
  datasetStorage: DatasetStorage;
  userStorage: UserStorage;
  /** Serializes reminder changes, each of which spans a notifier call and a write. */
  reminderQueue: TaskQueue;
  datasetRefresh: SharedTask<RefreshResult>;
  fixRequest: SharedTask<LocationFix | undefined>;
}

const rootReducer = combineSlices(
  datasetSlice,
  deviceSlice,
  favoritesSlice,
  locationSlice,
  remindersSlice,
  settingsSlice,
  visitsSlice,
);

export function createAppStore(services: CoreServices, datasetStorage: DatasetStorage) {
  const userStorage = openUserStorage(services.storage);
  const extraArgument: ThunkDependencies = {
    services,
    datasetStorage,
    userStorage,
    reminderQueue: createTaskQueue(),
    datasetRefresh: createSharedTask(),
    fixRequest: createSharedTask(),
  };
  const regionalSettings = services.device.getRegionalSettings();

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware => getDefaultMiddleware({thunk: {extraArgument}}),
    preloadedState: {
      dataset: {isRefreshing: false, hasRefreshFailed: false, lastSyncMs: datasetStorage.getLastSyncMs()},
      device: {nowMs: services.device.getNowMs(), isOnline: true, ...regionalSettings},
      settings: userStorage.readSettings(getDefaultSettings(regionalSettings.languageCode)),
      favorites: createFavoritesState(userStorage.favorites.readAll()),
      visits: createVisitsState(userStorage.visits.readAll()),
      reminders: createRemindersState(userStorage.reminders.readAll()),
    },
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
