import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { type AppStorage, createStorage } from '../services/storage/storage';
import type { Services } from '../services/types';
import { type CoalescingQueue, createCoalescingQueue } from './coalescingQueue';
import { appSlice } from './slices/appSlice';
import { areasSlice } from './slices/areasSlice';
import { liftEntrySlice } from './slices/liftEntrySlice';
import { liftsSlice } from './slices/liftsSlice';
import { remindersSlice } from './slices/remindersSlice';
import { settingsSlice } from './slices/settingsSlice';
import { skinChecksSlice } from './slices/skinChecksSlice';

interface ThunkDependencies extends Services {
  storage: AppStorage;
  /** Serialises storage access together with the state change that follows it. */
  storageMutex: Mutex;
  scheduleQueue: CoalescingQueue;
  /** The zone whose UTC offsets `Date` uses until the runtime restarts. */
  runtimeTimeZone: string | null;
}

const rootReducer = combineSlices(
  appSlice,
  areasSlice,
  liftEntrySlice,
  liftsSlice,
  remindersSlice,
  settingsSlice,
  skinChecksSlice,
);

export function createAppStore(services: Services) {
  const extraArgument: ThunkDependencies = {
    ...services,
    storage: createStorage(services.keyValueStore),
    storageMutex: new Mutex(),
    scheduleQueue: createCoalescingQueue(),
    runtimeTimeZone: services.device.getTimeZone(),
  };
  return configureStore({
    reducer: rootReducer,
    // The two development checks would traverse every loaded record on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
