import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { createPersistence, type Persistence } from './persistence/persistence';
import type { rootReducer } from './rootReducer';

type ThunkServices = Services & { persistence: Persistence };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** It touches storage only once `loadJournal` has been dispatched. */
export function createStore(services: Services): AppStore {
  const persistence = createPersistence(services, () => store);
  const store: AppStore = configureStore({
    reducer: persistence.reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...services, persistence } },
        // Both checks walk the whole journal after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  return store;
}
