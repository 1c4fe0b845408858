import {foldText} from '../../utils/text';
import type {Postcard, PostcardInput} from '../schemas';
import {getFoldedName} from '../search';
import {convertRow, type ImportOptions} from './convertRow';
import type {Spreadsheet} from './readSpreadsheet';

export type {ImportOptions};

const ROWS_PER_STEP = 250;

export interface RowIssue {
  rowNumber: number;
  outcome: 'adjusted' | 'skipped';
  /** The postcard's name, or '' for a skipped row. */
  name: string;
  reasons: string[];
}

export interface ImportPlan {
  postcards: PostcardInput[];
  issues: RowIssue[];
  /** Adjusted rows are among postcards; skipped rows are not. */
  adjustedCount: number;
  skippedCount: number;
  /** How many of postcards have the name of an existing postcard. */
  existingNameCount: number;
}

/** Yields the count of rows done, so that the caller can pause and show progress. */
export function* planImport(
  {columns, rows}: Spreadsheet,
  options: ImportOptions,
  existingPostcards: Postcard[],
): Generator<number, ImportPlan> {
  const existingNames = new Set(existingPostcards.map(getFoldedName));
  const plan: ImportPlan = {
    postcards: [],
    issues: [],
    adjustedCount: 0,
    skippedCount: 0,
    existingNameCount: 0,
  };

  for (const [index, {rowNumber, cells}] of rows.entries()) {
    if (index > 0 && index % ROWS_PER_STEP === 0) {
      yield index;
    }
    const {postcard, reasons} = convertRow(cells, columns, options);
    if (!postcard) {
      plan.skippedCount += 1;
      plan.issues.push({rowNumber, outcome: 'skipped', name: '', reasons});
      continue;
    }
    const {name} = postcard;
    plan.postcards.push(postcard);
    if (reasons.length > 0) {
      plan.adjustedCount += 1;
      plan.issues.push({rowNumber, outcome: 'adjusted', name, reasons});
    }
    if (existingNames.has(foldText(name))) {
      plan.existingNameCount += 1;
    }
  }
  return plan;
}
