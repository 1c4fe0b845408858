import {memoize} from 'es-toolkit';
import {parseDecimal} from '../../utils/numbers';
import {COLOUR_PRESETS, normalizeHexColour} from '../colours';
import {getCurrentYear} from '../dates';
import * as enums from '../enums';
import {colourField, createYearField, noteCountField} from '../fields';
import type {PostcardInput} from '../schemas';
import {normalizeKeyword} from './normalizeKeyword';
import {parseYear} from './parseYear';

/** A field that accepts only certain values, unlike the free text of name and note. */
export type TypedField = Exclude<keyof PostcardInput, 'name' | 'note'>;

/** Returns undefined when cell does not fit the field. */
type CellParser<Value> = (cell: string) => Value | undefined;

const createKeywordParser = <Value>(
  entries: [keyword: string, value: Value][],
): CellParser<Value> => {
  const valuesByKeyword = new Map(
    entries.map(([keyword, value]) => [normalizeKeyword(keyword), value]),
  );
  return cell => valuesByKeyword.get(normalizeKeyword(cell));
};

const createEnumParser = <Value extends string>(values: readonly Value[]) =>
  createKeywordParser(values.map(value => [value, value]));

const parseFavourite = createKeywordParser([
  ['yes', true],
  ['y', true],
  ['true', true],
  ['1', true],
  ['x', true],
  ['no', false],
  ['n', false],
  ['false', false],
  ['0', false],
]);

const parsePresetName = createKeywordParser(Object.entries(COLOUR_PRESETS));

const parseHexColour: CellParser<string> = cell =>
  // Without `#`, three characters such as `bad` or `120` are not a colour.
  cell.startsWith('#') || cell.length === 6
    ? colourField.safeParse(normalizeHexColour(cell)).data
    : undefined;

const parseNoteCount: CellParser<number> = cell =>
  noteCountField.safeParse(parseDecimal(cell)).data;

const getYearField = memoize(createYearField);

const parseKeptSinceYear: CellParser<number> = cell => {
  const year = parseYear(cell);
  return year === undefined
    ? undefined
    : getYearField(getCurrentYear()).safeParse(year).data;
};

export const CELL_PARSERS: {
  [Field in TypedField]: CellParser<PostcardInput[Field]>;
} = {
  keptSinceYear: parseKeptSinceYear,
  paperStock: createEnumParser(enums.PAPER_STOCKS),
  format: createEnumParser(enums.FORMATS),
  status: createEnumParser(enums.STATUSES),
  finish: createEnumParser(enums.FINISHES),
  colour: cell => parsePresetName(cell) ?? parseHexColour(cell),
  illustration: createEnumParser(enums.ILLUSTRATIONS),
  noteCount: parseNoteCount,
  favourite: parseFavourite,
};

export const TYPED_FIELDS = Object.keys(CELL_PARSERS) as TypedField[];

export const isValidCell = (field: TypedField, cell: string): boolean =>
  CELL_PARSERS[field](cell.trim()) !== undefined;
