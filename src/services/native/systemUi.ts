import {Appearance, Linking} from 'react-native';
import type {SystemUi} from '../types';

export const createSystemUi = (): SystemUi => ({
  openSettings: () => Linking.openSettings(),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
});
