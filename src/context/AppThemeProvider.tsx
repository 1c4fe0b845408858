import {ThemeProvider} from '@rneui/themed';
import React, {useEffect, useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../hooks/store';
import {selectColorScheme} from '../store/selectors';
import {createAppTheme} from '../theme/createAppTheme';
import {useServices} from './ServicesContext';

export const AppThemeProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const {systemUi} = useServices();
  const colorScheme = useAppSelector(selectColorScheme);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = colorScheme === 'system' ? systemMode : colorScheme;
  const theme = useMemo(() => createAppTheme(mode), [mode]);

  useEffect(() => {
    systemUi.setColorScheme(colorScheme);
  }, [systemUi, colorScheme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
};
