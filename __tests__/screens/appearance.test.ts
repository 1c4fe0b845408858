import {screen} from '@testing-library/react-native';
import {StatusBar, useColorScheme} from 'react-native';
import {DARK_COLORS} from '../../src/theme/colors';
import {selectOption} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';

const drawer = buildDrawer();

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

it.each([
  ['dark-content', 'System', 'light'],
  ['light-content', 'System', 'dark'],
  ['dark-content', 'Light', 'dark'],
  ['light-content', 'Dark', 'light'],
] as const)(
  'sets the status bar to %s for %s on a %s system',
  async (expectedStyle, optionName, systemScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    await renderApp({drawer});
    await selectOption('Settings', optionName);

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      expectedStyle,
    );
  },
);

it('recolours the open screen', async () => {
  await renderApp({drawer});
  await selectOption('Settings', 'Dark');

  expect(getHeading('Settings')).toHaveStyle({color: DARK_COLORS.text});
});

it('passes the choice to the native controls', async () => {
  const {systemUi} = await renderApp({drawer});
  await selectOption('Settings', 'Dark');

  expect(systemUi.colorScheme).toBe('dark');
});
