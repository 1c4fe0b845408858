const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** The app animates on the native driver, which a browser lacks. LogBox cannot filter here. */
export const ignoreNativeDriverWarning = (): void => {
  const {warn} = console;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      warn(...values);
    }
  };
};
