import { combineSlices, configureStore, createListenerMiddleware, type EnhancedStore } from '@reduxjs/toolkit';
import type { ChangeTopic, Services } from '@/services/createServices';
import { readSettings } from '@/services/settings/storedSettings';
import { readCapturePreferences, writeCapturePreferences } from './capturePreferences';
import { captureSlice } from './captureSlice';
import { filtersSlice } from './filtersSlice';
import { librarySelectionSlice } from './librarySelectionSlice';
import { serviceApi } from './serviceApi';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(settingsSlice, captureSlice, filtersSlice, librarySelectionSlice, serviceApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

/** A write can emit several topics. They are invalidated together, so that a query that has several runs once. */
const invalidateQueriesOnChange = ({ changes }: Services, store: AppStore): void => {
  const pendingTopics: ChangeTopic[] = [];
  changes.subscribe((topic) => {
    if (pendingTopics.length === 0) {
      queueMicrotask(() => store.dispatch(serviceApi.util.invalidateTags(pendingTopics.splice(0))));
    }
    pendingTopics.push(topic);
  });
};

export const createAppStore = async (services: Services): Promise<AppStore> => {
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { settings: readSettings(services.database), capture: await readCapturePreferences(services) },
    // The development checks walk every cached row on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(serviceApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  invalidateQueriesOnChange(services, store);
  listeners.startListening({
    predicate: (_action, state, previousState) => state.capture !== previousState.capture,
    effect: (_action, api) => writeCapturePreferences(services, api.getState().capture, api.getOriginalState().capture),
  });
  return store;
};
