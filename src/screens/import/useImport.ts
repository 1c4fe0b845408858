import {useEffect, useRef, useState} from 'react';
import type {PostcardInput} from '../../domain/schemas';
import {useAppDispatch} from '../../hooks/store';
import {useDemoExit} from '../../hooks/useDemoExit';
import {useDialogs} from '../../hooks/useDialogs';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {commitImport, prepareImport} from '../../store/importThunks';

export const useImport = () => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const exitDemo = useDemoExit();
  const {showFileError} = useDialogs();
  const runSingleFlight = useSingleFlight();
  const isMountedRef = useRef(false);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const runImport = async (inputs: PostcardInput[]) => {
    try {
      const postcards = await dispatch(prepareImport(inputs, setProgress));
      // Leaving the screen or choosing another file cancels the import.
      if (isMountedRef.current && (await exitDemo())) {
        dispatch(commitImport(postcards));
        navigation.popTo('PostcardList');
      }
    } catch (error) {
      await showFileError('Could not import', error);
    } finally {
      setProgress(null);
    }
  };

  return {
    progress,
    importPostcards: (inputs: PostcardInput[]) =>
      runSingleFlight(() => runImport(inputs)),
  };
};
