import {useEffect} from 'react';
import {AppState} from 'react-native';

export const useOnForeground = (listener: () => void): void => {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
};
