import {validate as isUuid} from 'uuid';
import {
  buildRecord,
  collectLinkedRecords,
  getIllustration,
  getLinkedPostcard,
} from '../../src/domain/records';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {setClock} from '../support/setClock';

describe('buildRecord', () => {
  beforeEach(() => setClock('2027-10-14T09:00'));

  it('gives a new record a UUID', () => {
    expect(isUuid(buildRecord({}).id)).toBe(true);
  });

  it('sets both timestamps of a new record', () => {
    expect(buildRecord({})).toMatchObject({
      createdAt: '2027-10-14T16:00:00.000Z',
      updatedAt: '2027-10-14T16:00:00.000Z',
    });
  });

  it('does not reuse the id of a copied record', () => {
    expect(buildRecord(buildOccasion({id: 'a'})).id).not.toBe('a');
  });

  it('keeps the id and createdAt of an existing record', () => {
    expect(buildRecord({note: 'Edited'}, buildOccasion({id: 'a'}))).toEqual({
      note: 'Edited',
      id: 'a',
      createdAt: '2027-10-01T12:00:00.000Z',
      updatedAt: '2027-10-14T16:00:00.000Z',
    });
  });
});

describe('getIllustration', () => {
  it('returns the stored illustration', () => {
    expect(getIllustration({catalogueNo: 1, illustration: 'town'})).toBe(
      'town',
    );
  });

  it.each([
    [1, 'sea'],
    [7, 'portrait'],
    [8, 'sea'],
  ])('defaults catalogueNo %d to %s', (catalogueNo, expected) => {
    expect(getIllustration({catalogueNo})).toBe(expected);
  });
});

it('collects a postcard with only the entries that link to it', () => {
  const postcardId = getPostcardId(2);
  const drawer = buildDrawer({
    postcards: [buildPostcard(), buildPostcard({catalogueNo: 2})],
    occasions: [buildOccasion(), buildOccasion({id: 'a', postcardId})],
    backNotes: [buildBackNote(), buildBackNote({id: 'b', postcardId})],
  });

  expect(collectLinkedRecords(drawer, new Set([postcardId]))).toMatchObject({
    postcards: [{catalogueNo: 2}],
    occasions: [{id: 'a'}],
    backNotes: [{id: 'b'}],
  });
});

it('throws for a postcardId that is not in the index', () => {
  expect(() => getLinkedPostcard(new Map(), 'a1')).toThrow(
    'postcardId "a1" does not match any postcard',
  );
});
