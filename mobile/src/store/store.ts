import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore, type MigrationManifest } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { revalidationMiddleware } from '../api/revalidationMiddleware';
import { PERSISTED_SLICES, rootReducer } from './rootReducer';

/** A change to the shape of a persisted slice needs a higher version and a migration under that number. */
const STORAGE_VERSION = 1;
const STORAGE_MIGRATIONS: MigrationManifest = {};

export const PERSIST_CONFIG = {
  key: 'nahar',
  storage: AsyncStorage,
  version: STORAGE_VERSION,
  migrate: createMigrate(STORAGE_MIGRATIONS),
  whitelist: PERSISTED_SLICES.map((slice) => slice.reducerPath),
  // With a timeout, a slow read would start from the initial state and overwrite the stored one.
  timeout: 0,
};

export const store = configureStore({
  reducer: persistReducer(PERSIST_CONFIG, rootReducer),
  middleware: (getDefaultMiddleware) =>
    // Uploads and redux-persist dispatch files and functions, and both checks traverse every cached page.
    getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }).concat(
      revalidationMiddleware,
      baseApi.middleware,
    ),
});

export const persistor = persistStore(store);

export type AppDispatch = typeof store.dispatch;
