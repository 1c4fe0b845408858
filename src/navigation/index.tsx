import React, {useCallback} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useNoticeTimeout} from '../hooks/useNoticeTimeout';
import {useOnForeground} from '../hooks/useOnForeground';
import LoadingScreen from '../screens/recovery/LoadingScreen';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import {syncReminder} from '../store/reminderThunks';
import {selectStatus} from '../store/selectors';
import RootNavigator from './RootNavigator';

/** Shows the stack only once the drawer has been read. */
const Root: React.FC = () => {
  const dispatch = useAppDispatch();
  const {loadStatus} = useAppSelector(selectStatus);

  useNoticeTimeout();
  // Permission or the UTC offset may have changed in the background.
  useOnForeground(useCallback(() => dispatch(syncReminder()), [dispatch]));

  if (loadStatus === 'loading') {
    return <LoadingScreen />;
  }
  return loadStatus === 'ready' ? (
    <RootNavigator />
  ) : (
    <RecoveryScreen failure={loadStatus} />
  );
};

export default Root;
