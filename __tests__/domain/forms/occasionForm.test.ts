import {
  getOccasionDefaults,
  getOccasionFormValues,
  occasionFormSchema,
} from '../../../src/domain/forms/occasionForm';
import {
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../../support/builders';
import {getFieldErrors} from '../../support/getFieldErrors';
import {setClock} from '../../support/setClock';

const buildValues = (overrides = {}) => ({
  ...getOccasionFormValues(buildOccasion(), 'C'),
  ...overrides,
});

beforeEach(() => setClock('2027-10-14T09:05:30'));

it('defaults every field from the clock and the postcard', () => {
  const postcard = buildPostcard({finish: 'glitter', noteCount: 3});
  const values = getOccasionFormValues(getOccasionDefaults(postcard), 'C');

  expect(occasionFormSchema.parse(values)).toEqual({
    postcardId: getPostcardId(1),
    at: '2027-10-14T09:05:00-07:00',
    keepMatch: 5,
    backMatch: 5,
    state: 'kept',
    mood: 'calm',
    finish: 'glitter',
    noteCount: 3,
    note: '',
    favourite: false,
  });
});

it('combines a prefilled date with the current time', () => {
  expect(getOccasionDefaults(undefined, '1987-01-14').at).toBe(
    '1987-01-14T09:05:00-08:00',
  );
});

it('requires a postcard', () => {
  const values = getOccasionFormValues(getOccasionDefaults(), 'C');

  expect(Object.keys(getFieldErrors(occasionFormSchema, values))).toEqual([
    'postcardId',
  ]);
});

it.each([
  [' Attic ', 'Attic'],
  ['  ', undefined],
])('reads location "%s" as %p', (location, expected) => {
  expect(occasionFormSchema.parse(buildValues({location})).location).toBe(
    expected,
  );
});

it('rejects a location above 120 characters', () => {
  expect(
    getFieldErrors(
      occasionFormSchema,
      buildValues({location: 'a'.repeat(121)}),
    ),
  ).toEqual({location: 'a place of up to 120 characters'});
});

it.each([
  ['keepMatch', 11, 'a whole number from 1 to 10'],
  ['backMatch', 0, 'a whole number from 1 to 10'],
  ['noteCount', '', 'a whole number from 0 to 999'],
  ['temperatureC', {text: '61', unit: 'C'}, 'a temperature from -60 to 60 °C'],
])('rejects %s %j', (field, value, expected) => {
  expect(
    getFieldErrors(occasionFormSchema, buildValues({[field]: value})),
  ).toEqual({[field]: expected});
});

it.each(['C', 'F'] as const)(
  'keeps an untouched temperature shown in °%s',
  unit => {
    const values = getOccasionFormValues(
      buildOccasion({temperatureC: 21.64}),
      unit,
    );

    expect(occasionFormSchema.parse(values).temperatureC).toBe(21.64);
  },
);
