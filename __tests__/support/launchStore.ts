import {delay} from 'es-toolkit';
import {createFakeServices} from '../../dev/createFakeServices';
import {DRAWER_PATH, InMemoryFileSystem} from '../../dev/InMemoryFileSystem';
import type {Drawer} from '../../src/domain/schemas';
import {createAppStore} from '../../src/store/createAppStore';
import {loadDrawer} from '../../src/store/storageThunks';
import {buildDrawer, buildDrawerJson} from './builders';

/** Returns fake services whose drawer.json holds drawer. */
export const buildServices = (
  drawer = buildDrawer(),
  platform?: 'ios' | 'android',
) => {
  const fileSystem = new InMemoryFileSystem(platform);
  fileSystem.setText(DRAWER_PATH, buildDrawerJson(drawer));
  return createFakeServices(fileSystem);
};

/** The fakes use only microtasks, which all run before the next timer. */
export const waitForSaves = () => delay(0);

export const launchStore = async (services = buildServices()) => {
  const {dispatch, getState} = createAppStore(services);
  await dispatch(loadDrawer());
  await waitForSaves();
  return {...services, dispatch, getState};
};

/** Returns the drawer that a new store loads from fileSystem. */
export const getDrawerAfterRelaunch = async (
  fileSystem: InMemoryFileSystem,
): Promise<Drawer> => {
  await waitForSaves();
  const {getState} = await launchStore(createFakeServices(fileSystem));
  return getState().drawer;
};
