import {useWaitForTask} from '../context/BusyContext';
import type {AppThunk} from '../store/createAppStore';
import {useAppDispatch} from './store';
import {useDialogs} from './useDialogs';

/** Returns a function that runs a thunk which rewrites the whole drawer, and reports a failed write. */
export const useDrawerReplacement = () => {
  const dispatch = useAppDispatch();
  const {showMessage} = useDialogs();
  const waitForTask = useWaitForTask();

  return <Result>(
    thunk: AppThunk<Promise<Result>>,
    onSuccess?: (result: Result) => void,
  ) =>
    waitForTask('Saving your drawer…', dispatch(thunk)).then(onSuccess, () =>
      showMessage(
        'Could not save',
        'Nothing was changed. Check that the phone has free space, then try again.',
      ),
    );
};
