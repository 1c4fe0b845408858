import fc from 'fast-check';
import {serializePostcardsCsv} from '../../../src/domain/csv/exports';
import * as enums from '../../../src/domain/enums';
import type {PostcardInput} from '../../../src/domain/schemas';
import {buildDrawer, buildPostcard} from '../../support/builders';
import {planCsvImport} from './planCsvImport';

const reimportPostcards = (inputs: Partial<PostcardInput>[]) => {
  const postcards = inputs.map((input, index) =>
    buildPostcard({...input, catalogueNo: index + 1}),
  );
  const chunks = serializePostcardsCsv(buildDrawer({postcards}));
  return planCsvImport([...chunks].join('')).postcards;
};

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aé東📮 ,;|"\'=+-@\t\r\n\u2028', 'name'),
});

const postcardArbitrary = fc.record<PostcardInput>({
  name: textArbitrary.map(text => text.trim() || 'Pier'),
  keptSinceYear: fc.integer({min: 1850, max: 2025}),
  paperStock: fc.constantFrom(...enums.PAPER_STOCKS),
  format: fc.constantFrom(...enums.FORMATS),
  status: fc.constantFrom(...enums.STATUSES),
  finish: fc.constantFrom(...enums.FINISHES),
  colour: fc.stringMatching(/^#[0-9A-F]{6}$/),
  illustration: fc.constantFrom(...enums.ILLUSTRATIONS),
  noteCount: fc.nat(999),
  favourite: fc.boolean(),
  note: textArbitrary,
});

describe('importing the postcards CSV', () => {
  it.each(['=1+1', "'=1+1", "'Tis the season", 'Łódź "Noël" 東京 📮'])(
    'keeps the name and note %s',
    text => {
      expect(reimportPostcards([{name: text, note: text}])).toMatchObject([
        {name: text, note: text},
      ]);
    },
  );

  it('keeps a name and note of the maximum length', () => {
    const input = {name: '📮'.repeat(80), note: `=${'📮'.repeat(1999)}`};
    expect(reimportPostcards([input])).toMatchObject([input]);
  });

  it('keeps the illustration that catalogueNo selected', () => {
    expect(reimportPostcards([{}, {}])).toMatchObject([
      {illustration: 'sea'},
      {illustration: 'mountains'},
    ]);
  });

  it('keeps every editable field', () => {
    fc.assert(
      fc.property(fc.array(postcardArbitrary, {minLength: 1}), inputs => {
        expect(reimportPostcards(inputs)).toEqual(inputs);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});
