import {
  createPostcardFormSchema,
  getNextPostcardFormValues,
  getPostcardFormValues,
} from '../../../src/domain/forms/postcardForm';
import {buildPostcard} from '../../support/builders';
import {getFieldErrors} from '../../support/getFieldErrors';
import {setClock} from '../../support/setClock';

const schema = createPostcardFormSchema(2027);

const buildValues = (overrides = {}) => ({
  ...getPostcardFormValues(),
  name: 'Pier',
  ...overrides,
});

beforeEach(() => setClock('2027-10-14T09:00'));

it('defaults every field but the name', () => {
  expect(schema.parse(buildValues())).toEqual({
    name: 'Pier',
    paperStock: 'matte',
    format: 'standard',
    status: 'inDrawer',
    keptSinceYear: 2027,
    colour: '#3F6C8C',
    noteCount: 0,
    finish: 'plain',
    note: '',
    favourite: false,
  });
});

it.each([
  ['name', '  Pier ', 'Pier'],
  ['keptSinceYear', '1850', 1850],
  ['noteCount', '999', 999],
  ['colour', ' 3f6c8c', '#3F6C8C'],
  ['colour', '#abc', '#AABBCC'],
])('reads %s "%s" as %p', (field, text, expected) => {
  expect(schema.parse(buildValues({[field]: text}))).toHaveProperty(
    field,
    expected,
  );
});

it.each([
  ['name', '   ', 'a name of 1 to 80 characters'],
  ['keptSinceYear', '1849', 'a year from 1850 to 2027'],
  ['keptSinceYear', '2028', 'a year from 1850 to 2027'],
  ['keptSinceYear', '1998.5', 'a year from 1850 to 2027'],
  ['noteCount', '', 'a whole number from 0 to 999'],
  ['noteCount', '-1', 'a whole number from 0 to 999'],
  ['noteCount', '1000', 'a whole number from 0 to 999'],
  ['noteCount', '12abc', 'a whole number from 0 to 999'],
  ['colour', '#12345', 'a colour code such as #3F6C8C'],
])('rejects %s "%s"', (field, text, expected) => {
  expect(getFieldErrors(schema, buildValues({[field]: text}))).toEqual({
    [field]: expected,
  });
});

describe.each([
  ['name', 80, 'a name of 1 to 80 characters'],
  ['note', 2000, 'a note of up to 2,000 characters'],
])('the length of %s', (field, maxLength, message) => {
  it(`can be ${maxLength} code points`, () => {
    const values = buildValues({[field]: '📮'.repeat(maxLength)});

    expect(getFieldErrors(schema, values)).toEqual({});
  });

  it(`cannot exceed ${maxLength} code points`, () => {
    const values = buildValues({[field]: 'a'.repeat(maxLength + 1)});

    expect(getFieldErrors(schema, values)).toEqual({[field]: message});
  });
});

it.each(['id', 'catalogueNo', 'createdAt', 'updatedAt'])(
  'does not copy %s from the source postcard',
  field => {
    expect(
      schema.parse(getPostcardFormValues(buildPostcard())),
    ).not.toHaveProperty(field);
  },
);

it('keeps only year, stock, format, finish and status for the next postcard', () => {
  const previous = buildPostcard({
    paperStock: 'linen',
    format: 'square',
    finish: 'glitter',
    status: 'lent',
    colour: '#111111',
    noteCount: 3,
    note: 'Torn',
    favourite: true,
  });

  expect(getNextPostcardFormValues(previous)).toEqual({
    name: '',
    illustration: null,
    keptSinceYear: '1998',
    paperStock: 'linen',
    format: 'square',
    finish: 'glitter',
    status: 'lent',
    colour: '#3F6C8C',
    noteCount: '0',
    note: '',
    favourite: false,
  });
});
