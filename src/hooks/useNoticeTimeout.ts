import {useEffect} from 'react';
import {noticeDismissed} from '../store/noticeSlice';
import {selectNotice} from '../store/selectors';
import {useAppDispatch, useAppSelector} from './store';

const NOTICE_TIMEOUT_MS = 3000;
const UNDO_TIMEOUT_MS = 12000;

export const useNoticeTimeout = (): void => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      notice.undoableChange ? UNDO_TIMEOUT_MS : NOTICE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
};
