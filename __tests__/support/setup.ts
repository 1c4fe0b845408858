import {format} from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages: string[] = [];

const recordConsoleMessage = (...values: unknown[]) => {
  consoleMessages.push(format(...values));
};

beforeEach(() => {
  jest.clearAllMocks();
  consoleMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
