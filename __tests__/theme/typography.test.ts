it.each([
  ['ios', 'italic'],
  ['android', 'normal'],
])('on %s, gives quotes the fontStyle %s', (platform, expectedFontStyle) => {
  jest.resetModules();
  require('react-native').Platform.OS = platform;

  const {TYPOGRAPHY} = require('../../src/theme/typography');

  expect(TYPOGRAPHY.quote.fontStyle).toBe(expectedFontStyle);
});
