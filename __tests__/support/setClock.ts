/** Stops the clock at localDateTime, read in the time zone of the test run. */
export const setClock = (localDateTime: string): void => {
  jest.useFakeTimers({now: new Date(localDateTime)});
};
