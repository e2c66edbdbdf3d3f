import { combineSlices, configureStore, type Middleware } from '@reduxjs/toolkit';

import { alertRecordsSlice } from './alert-records-slice';
import { remindersSlice } from './reminders-slice';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';

const reducer = combineSlices(alertRecordsSlice, remindersSlice, sessionSlice, settingsSlice);

export type RootState = ReturnType<typeof reducer>;

export function createAppStore(listenerMiddleware: Middleware) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse every reminder on every action. Immer already freezes the state.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).prepend(
        listenerMiddleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
