import {chunk} from 'es-toolkit';
import Papa from 'papaparse';
import {FORMULA_PATTERN} from './formulaEscape';

const ROWS_PER_CHUNK = 250;
const LINE_END = '\r\n';

type CellValue = string | number | boolean | undefined;

/** Maps each heading, in column order, to the getter of its cell. */
export type CsvColumns<Item> = Record<string, (record: Item) => CellValue>;

/** Yields RFC 4180 text in chunks, so that no step blocks the UI for long. */
export function* serializeCsv<Item>(
  records: Item[],
  columns: CsvColumns<Item>,
  formulaPattern = FORMULA_PATTERN,
): Generator<string> {
  const serializeRows = (rows: CellValue[][]): string =>
    Papa.unparse(rows, {
      newline: LINE_END,
      escapeFormulae: formulaPattern,
    }).toWellFormed() + LINE_END;

  yield Papa.BYTE_ORDER_MARK + serializeRows([Object.keys(columns)]);

  const cellGetters = Object.values(columns);
  for (const batch of chunk(records, ROWS_PER_CHUNK)) {
    yield serializeRows(
      batch.map(record => cellGetters.map(getCell => getCell(record))),
    );
  }
}
