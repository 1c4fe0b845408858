import {useIsFocused} from '@react-navigation/native';
import React from 'react';
import Screen, {type ScreenProps} from '../../components/layout/Screen';
import {useAppSelector} from '../../hooks/store';
import {selectStatus} from '../../store/selectors';
import NoticeSnackbar from './NoticeSnackbar';
import SaveFailureBanner from './SaveFailureBanner';

interface AppScreenProps extends ScreenProps {
  /** Set while the screen holds ids or values that an undo could make stale. */
  isUndoHidden?: boolean;
}

/** A screen of the stack, with the failed-save banner and the snackbar. */
const AppScreen: React.FC<AppScreenProps> = ({
  isUndoHidden,
  header,
  overlay,
  ...screenProps
}) => {
  const isFocused = useIsFocused();
  const {hasSaveFailed} = useAppSelector(selectStatus);
  return (
    <Screen
      header={
        <>
          {header}
          {isFocused && hasSaveFailed && <SaveFailureBanner />}
        </>
      }
      overlay={
        <>
          {isFocused && <NoticeSnackbar isUndoHidden={isUndoHidden} />}
          {overlay}
        </>
      }
      {...screenProps}
    />
  );
};

export default AppScreen;
