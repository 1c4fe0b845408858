import {useCallback, useRef} from 'react';

/** Returns a function that runs task, or resolves with null while an earlier task is running. */
export const useSingleFlight = () => {
  const isRunningRef = useRef(false);

  return useCallback(async <Result>(task: () => Promise<Result>) => {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    try {
      return await task();
    } finally {
      isRunningRef.current = false;
    }
  }, []);
};
