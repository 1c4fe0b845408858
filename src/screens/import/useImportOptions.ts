import {useMemo, useState} from 'react';
import {getCurrentYear} from '../../domain/dates';
import {createYearField} from '../../domain/fields';
import {createNumberTextField} from '../../domain/forms/textFields';
import {suggestColumnMapping} from '../../domain/import/columnMapping';
import type {ImportOptions} from '../../domain/import/planImport';
import type {Spreadsheet} from '../../domain/import/readSpreadsheet';

type ImportValues = Omit<ImportOptions, 'fallbackYear'> & {
  fallbackYear: string;
};

const parseValues = (values: ImportValues) => {
  const year = createNumberTextField(
    createYearField(getCurrentYear()),
  ).safeParse(values.fallbackYear);
  const isValid = year.success && values.mapping.name !== undefined;
  return {
    yearError: year.error?.issues[0],
    options: isValid ? {...values, fallbackYear: year.data} : null,
  };
};

/** options is null while the year is invalid or no column is mapped to name. */
export const useImportOptions = (spreadsheet: Spreadsheet) => {
  const [values, setValues] = useState<ImportValues>(() => ({
    mapping: suggestColumnMapping(spreadsheet),
    fallbackYear: String(getCurrentYear()),
    noteColumnIndexes: [],
  }));
  const {yearError, options} = useMemo(() => parseValues(values), [values]);

  const updateValues = (changes: Partial<ImportValues>) =>
    setValues({...values, ...changes});

  return {values, updateValues, yearError, options};
};
