import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';
import { rootReducer } from './rootReducer';

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks visit every piece on every action, and totals are BigInts.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
