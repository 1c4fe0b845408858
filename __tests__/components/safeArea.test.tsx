import {ThemeProvider} from '@rneui/themed';
import {render, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import Screen from '../../src/components/layout/Screen';
import Sheet from '../../src/components/layout/Sheet';
import {createAppTheme} from '../../src/theme/createAppTheme';

const INSETS = {top: 59, bottom: 34, left: 3, right: 4};

const renderWithInsets = (element: React.ReactElement) =>
  render(
    <ThemeProvider theme={createAppTheme('light')}>
      <SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>
    </ThemeProvider>,
  );

it('pads a screen by the top and side insets', () => {
  renderWithInsets(<Screen>{null}</Screen>);

  expect(screen.root).toHaveStyle({
    paddingTop: 59,
    paddingLeft: 3,
    paddingRight: 4,
  });
});

it('ends a screen with a spacer as high as the bottom inset', () => {
  renderWithInsets(<Screen bottomBar={<View />}>{null}</Screen>);

  const spacer = screen.UNSAFE_getAllByType(View).at(-1)!;
  expect(StyleSheet.flatten(spacer.props.style).height).toBe(34);
});

it('pads a sheet by the bottom inset', () => {
  renderWithInsets(
    <Sheet title="Date" onClose={noop}>
      {null}
    </Sheet>,
  );

  expect(screen.getByTestId('RNE__Overlay')).toHaveStyle({paddingBottom: 34});
});
