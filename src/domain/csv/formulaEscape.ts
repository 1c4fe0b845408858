// A spreadsheet evaluates a cell that starts with one of these characters,
// unless an apostrophe precedes it. papaparse's default pattern misses text
// that spans lines.
export const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Also matches text that already looks escaped, so that `'=1` and `=1` stay distinct. */
export const REVERSIBLE_FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && REVERSIBLE_FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
