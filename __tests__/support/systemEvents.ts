import {AppState, BackHandler} from 'react-native';

type Listener = (event?: string) => unknown;

export const appStateListeners = new Set<Listener>();
export const backPressListeners = new Set<Listener>();

const trackListeners = (emitter, listeners: Set<Listener>) =>
  jest
    .spyOn(emitter, 'addEventListener')
    .mockImplementation((_, listener: Listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });

/** React Native's own mocks drop their listeners, so no event could be emitted. */
export const trackSystemListeners = () => {
  trackListeners(AppState, appStateListeners);
  trackListeners(BackHandler, backPressListeners);
};
