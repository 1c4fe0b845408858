import React, {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import BusyOverlay from '../components/layout/BusyOverlay';
import {useRequiredContext} from './useRequiredContext';

/** Blocks the screen and shows label until task settles. */
type WaitForTask = <Result>(
  label: string,
  task: Promise<Result>,
) => Promise<Result>;

const BusyContext = createContext<WaitForTask | null>(null);

export const BusyProvider: React.FC<React.PropsWithChildren> = ({children}) => {
  const [busyLabel, setBusyLabel] = useState<string | null>(null);

  const waitForTask: WaitForTask = useCallback((label, task) => {
    setBusyLabel(label);
    return task.finally(() => setBusyLabel(null));
  }, []);

  return (
    <BusyContext value={waitForTask}>
      <View
        aria-hidden={busyLabel !== null}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {busyLabel !== null && <BusyOverlay label={busyLabel} />}
    </BusyContext>
  );
};

export const useWaitForTask = () =>
  useRequiredContext(BusyContext, 'BusyContext');

const styles = StyleSheet.create({
  content: {flex: 1},
});
