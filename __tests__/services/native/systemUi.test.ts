import {Appearance, Linking, Platform} from 'react-native';
import {createSystemUi} from '../../../src/services/native/systemUi';

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('openSettings opens the system settings', async () => {
    await createSystemUi().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    {colorScheme: 'light', expected: 'light'},
    {colorScheme: 'dark', expected: 'dark'},
    {colorScheme: 'system', expected: 'unspecified'},
  ] as const)(
    'setColorScheme maps $colorScheme to $expected',
    ({colorScheme, expected}) => {
      const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

      createSystemUi().setColorScheme(colorScheme);

      expect(setColorSchemeSpy).toHaveBeenCalledWith(expected);
    },
  );
});
