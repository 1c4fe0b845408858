import {
  backNoteFormSchema,
  getBackNoteFormDefaults,
  getBackNoteFormValues,
} from '../../../src/domain/forms/backNoteForm';
import {buildBackNote} from '../../support/builders';
import {getFieldErrors} from '../../support/getFieldErrors';
import {setClock} from '../../support/setClock';

const WIDTH_MESSAGE = 'a width from 0.1 to 100 cm, with at most one decimal';

const buildValues = (overrides = {}) => ({
  ...getBackNoteFormValues(buildBackNote()),
  ...overrides,
});

it('defaults every field but the width', () => {
  setClock('2027-10-14T09:05');

  expect(getBackNoteFormDefaults('a')).toEqual({
    postcardId: 'a',
    at: '2027-10-14T09:05:00-07:00',
    type: 'message',
    colour: '#2B3A5C',
    condition: 'good',
    widthCm: '',
    folds: '0',
    interest: 5,
    note: '',
    favourite: false,
  });
});

it.each([
  ['widthCm', '12,5', 12.5],
  ['widthCm', '0.1', 0.1],
  ['widthCm', '0.3', 0.3],
  ['widthCm', '100', 100],
  ['folds', '20', 20],
  ['colour', 'abcdef', '#ABCDEF'],
])('reads %s "%s" as %p', (field, text, expected) => {
  expect(backNoteFormSchema.parse(buildValues({[field]: text}))).toHaveProperty(
    field,
    expected,
  );
});

it.each([
  ['widthCm', '', WIDTH_MESSAGE],
  ['widthCm', '0', WIDTH_MESSAGE],
  ['widthCm', '100.1', WIDTH_MESSAGE],
  ['widthCm', '12.55', WIDTH_MESSAGE],
  ['widthCm', '12abc', WIDTH_MESSAGE],
  ['folds', '', 'a whole number from 0 to 20'],
  ['folds', '21', 'a whole number from 0 to 20'],
  ['interest', 11, 'a whole number from 1 to 10'],
])('rejects %s %j', (field, value, expected) => {
  expect(
    getFieldErrors(backNoteFormSchema, buildValues({[field]: value})),
  ).toEqual({[field]: expected});
});
