import {useEffect, useState} from 'react';
import {
  planImport,
  type ImportOptions,
  type ImportPlan,
} from '../../domain/import/planImport';
import type {Spreadsheet} from '../../domain/import/readSpreadsheet';
import {useAppStore} from '../../hooks/store';
import {selectPostcards} from '../../store/selectors';
import {runSteps} from '../../utils/runSteps';

/** While progress is not null, plan is still the one for the previous options. */
export const useImportPlan = (
  spreadsheet: Spreadsheet,
  options: ImportOptions | null,
) => {
  const store = useAppStore();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => {
    if (!options) {
      return undefined;
    }
    return runSteps(
      planImport(spreadsheet, options, selectPostcards(store.getState())),
      {
        onProgress: rowCount => setProgress(rowCount / spreadsheet.rows.length),
        onComplete: result => {
          setPlan(result);
          setProgress(null);
        },
      },
    );
  }, [store, spreadsheet, options]);

  return options ? {plan, progress} : {plan: null, progress: null};
};
