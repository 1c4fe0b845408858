import React from 'react';
import Snackbar from '../../components/layout/Snackbar';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectNotice} from '../../store/selectors';
import {undoLastChange} from '../../store/undoThunks';

interface NoticeSnackbarProps {
  isUndoHidden?: boolean;
}

const NoticeSnackbar: React.FC<NoticeSnackbarProps> = ({isUndoHidden}) => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);

  if (!notice || (isUndoHidden && notice.undoableChange)) {
    return null;
  }
  return (
    <Snackbar
      key={notice.sequenceNumber}
      message={notice.message}
      onUndo={notice.undoableChange && (() => dispatch(undoLastChange()))}
    />
  );
};

export default NoticeSnackbar;
