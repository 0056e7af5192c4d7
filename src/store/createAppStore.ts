import { combineSlices, configureStore, createListenerMiddleware, type EnhancedStore } from '@reduxjs/toolkit';
import type { CaptureSelection } from '@/services/capture/captureState';
import type { Services } from '@/services/createServices';
import { readSettings } from '@/services/settings/storedSettings';
import { captureSlice, restoreSelection } from './captureSlice';
import { filtersSlice } from './filtersSlice';
import { librarySelectionSlice } from './librarySelectionSlice';
import { serviceApi } from './serviceApi';
import { settingsSlice } from './settingsSlice';

const SELECTION_PREFERENCE_KEY = 'captureSelection';

const rootReducer = combineSlices(settingsSlice, captureSlice, filtersSlice, librarySelectionSlice, serviceApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export const createAppStore = async (services: Services): Promise<AppStore> => {
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { settings: readSettings(services.database) },
    // The development checks walk every cached row on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(serviceApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  services.changes.subscribe((topic) => store.dispatch(serviceApi.util.invalidateTags([topic])));

  const storedSelection = await services.preferences.getItem(SELECTION_PREFERENCE_KEY);
  if (storedSelection) store.dispatch(restoreSelection(JSON.parse(storedSelection) as CaptureSelection));
  listeners.startListening({
    predicate: (_action, state, previousState) => state.capture.selection !== previousState.capture.selection,
    effect: () =>
      services.preferences.setItem(SELECTION_PREFERENCE_KEY, JSON.stringify(store.getState().capture.selection)),
  });
  return store;
};
