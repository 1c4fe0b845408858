import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {DrawerRepository} from '../services/DrawerRepository';
import {ExportCache} from '../services/ExportCache';
import type {AppServices} from '../services/types';
import {createSerialQueue, type SerialQueue} from '../utils/serialQueue';
import drawerReducer from './drawerSlice';
import noticeReducer from './noticeSlice';
import statusReducer from './statusSlice';
import {saveDrawer} from './storageThunks';

interface ThunkDependencies extends AppServices {
  repository: DrawerRepository;
  exportCache: ExportCache;
  storageQueue: SerialQueue;
  reminderQueue: SerialQueue;
}

const rootReducer = combineReducers({
  drawer: drawerReducer,
  status: statusReducer,
  notice: noticeReducer,
});

export const createAppStore = (services: AppServices) => {
  const dependencies: ThunkDependencies = {
    ...services,
    repository: new DrawerRepository(services.fileSystem),
    exportCache: new ExportCache(services.fileSystem),
    storageQueue: createSerialQueue(),
    reminderQueue: createSerialQueue(),
  };

  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let previousDrawer = store.getState().drawer;
  store.subscribe(() => {
    const {drawer} = store.getState();
    if (drawer !== previousDrawer) {
      previousDrawer = drawer;
      store.dispatch(saveDrawer());
    }
  });

  return store;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
