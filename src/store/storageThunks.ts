import {noop} from 'es-toolkit';
import {createDemoDrawer} from '../domain/demo/createDemoDrawer';
import {createEmptyDrawer} from '../domain/drawer';
import type {Drawer} from '../domain/schemas';
import type {AppThunk} from './createAppStore';
import {drawerReplaced} from './drawerSlice';
import {syncReminder} from './reminderThunks';
import {loadFailed, saveFailed, saveSucceeded} from './statusSlice';

/** Reads the state when the queued task starts, so changes made during a write are merged. */
export const saveDrawer =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {repository, storageQueue}) =>
    storageQueue.enqueue(async () => {
      const {drawer, status} = getState();
      if (status.loadStatus !== 'ready') {
        return;
      }
      try {
        await repository.save(drawer);
        dispatch(saveSucceeded());
      } catch {
        dispatch(saveFailed());
      }
    });

export const loadDrawer =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {repository, storageQueue, exportCache}) => {
    const result = await storageQueue.enqueue(() => repository.load());
    if (result.status === 'valid') {
      dispatch(drawerReplaced(result.drawer));
    } else if (result.status === 'missing') {
      dispatch(drawerReplaced(createDemoDrawer()));
    } else {
      dispatch(loadFailed(result.status));
    }
    await Promise.all([
      dispatch(syncReminder()),
      exportCache.clear().catch(noop),
    ]);
  };

/** Writes drawer first. Rejects, with the state unchanged, when the write fails. */
export const replaceDrawer =
  (drawer: Drawer): AppThunk<Promise<void>> =>
  async (dispatch, _, {repository, storageQueue}) => {
    try {
      await storageQueue.enqueue(async () => {
        await repository.save(drawer);
        dispatch(drawerReplaced(drawer));
      });
    } catch (error) {
      // The failed write may have unlinked drawer.json already.
      await dispatch(saveDrawer());
      throw error;
    }
    await dispatch(syncReminder());
  };

export const startEmptyDrawer =
  (): AppThunk<Promise<void>> => (dispatch, getState) =>
    dispatch(replaceDrawer(createEmptyDrawer(getState().drawer.settings)));

export const resetToDemo =
  (): AppThunk<Promise<void>> => (dispatch, getState) =>
    dispatch(replaceDrawer(createDemoDrawer(getState().drawer.settings)));

/** Resolves with false when the drawer was erased but a copy of it could not be deleted. */
export const eraseAllData =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, {repository, exportCache}) => {
    await dispatch(replaceDrawer(createEmptyDrawer()));
    const results = await Promise.allSettled([
      repository.deleteCorruptCopy(),
      exportCache.clear(),
    ]);
    return results.every(({status}) => status === 'fulfilled');
  };
