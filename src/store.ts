import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {KeyValueStorage} from './device/types';
import {authSlice} from './features/auth/authSlice';
import {createSignOutMiddleware} from './features/auth/signOutMiddleware';
import {connectivitySlice} from './features/connectivity/connectivitySlice';
import {handoverDraftsSlice} from './features/drafts/handoverDraftsSlice';
import {photoDraftsSlice} from './features/drafts/photoDraftsSlice';
import {registrationDraftSlice} from './features/drafts/registrationDraftSlice';
import {uploadProgressSlice} from './features/drafts/uploadProgressSlice';
import {inboxSlice} from './features/inbox/inboxSlice';
import {settingsSlice} from './features/settings/settingsSlice';
import {api} from './services/api';
import {createCachePersistConfig} from './services/cachePersistence';
import type {Dependencies} from './services/dependencies';

function createRootReducer(storage: KeyValueStorage) {
  // `timeout: 0` waits for slow storage; by default, redux-persist gives up and overwrites it.
  const createConfig = (key: string) => ({key, storage, version: 1, timeout: 0});

  return combineReducers({
    api: persistReducer(
      createCachePersistConfig<ReturnType<typeof api.reducer>>(storage),
      api.reducer,
    ),
    auth: persistReducer({...createConfig('auth'), whitelist: ['isSignedIn']}, authSlice.reducer),
    connectivity: connectivitySlice.reducer,
    handoverDrafts: persistReducer(createConfig('handoverDrafts'), handoverDraftsSlice.reducer),
    inbox: persistReducer(createConfig('inbox'), inboxSlice.reducer),
    photoDrafts: persistReducer(
      {...createConfig('photoDrafts'), whitelist: ['photos']},
      photoDraftsSlice.reducer,
    ),
    registrationDraft: persistReducer(
      createConfig('registrationDraft'),
      registrationDraftSlice.reducer,
    ),
    settings: persistReducer(createConfig('settings'), settingsSlice.reducer),
    uploadProgress: uploadProgressSlice.reducer,
  });
}

export function createAppStore(dependencies: Dependencies) {
  const store = configureStore({
    reducer: createRootReducer(dependencies.device.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createSignOutMiddleware(dependencies.device)),
  });
  return {store, persistor: persistStore(store)};
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<AppStore['getState']>;
export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  dependencies: Dependencies,
) => Result;
