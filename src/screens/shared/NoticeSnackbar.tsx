import React from 'react';
import Snackbar from '../../components/layout/Snackbar';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectNotice} from '../../store/selectors';
import {undoLastChange} from '../../store/undoThunks';

const NoticeSnackbar: React.FC = () => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  return (
    notice && (
      <Snackbar
        message={notice.message}
        onUndo={notice.undoableChange && (() => dispatch(undoLastChange()))}
      />
    )
  );
};

export default NoticeSnackbar;
