import {suggestColumnMapping} from '../../../src/domain/import/columnMapping';
import {
  planImport,
  type ImportOptions,
  type ImportPlan,
} from '../../../src/domain/import/planImport';
import {readSpreadsheet} from '../../../src/domain/import/readSpreadsheet';
import type {Postcard} from '../../../src/domain/schemas';

/** Uses the suggested mapping and fallbackYear 2020, unless options overrides them. */
export const planCsvImport = (
  csv: string,
  options: Partial<ImportOptions> = {},
  existingPostcards: Postcard[] = [],
): ImportPlan => {
  const spreadsheet = readSpreadsheet(csv);
  const steps = planImport(
    spreadsheet,
    {
      mapping: suggestColumnMapping(spreadsheet),
      fallbackYear: 2020,
      noteColumnIndexes: [],
      ...options,
    },
    existingPostcards,
  );
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
