import {EMPTY_RECORD_SET} from '../../src/domain/records';
import type {Postcard} from '../../src/domain/schemas';
import {undoChange, type UndoableChange} from '../../src/domain/undo';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';

const CHANGED_AT = '2027-10-14T16:00:00.000Z';
const EDITED_AT = '2027-10-14T16:00:05.000Z';
const postcardId = getPostcardId(2);

describe('undoing a deletion', () => {
  const entries = {
    occasions: [buildOccasion({id: 'a', postcardId})],
    backNotes: [buildBackNote({id: 'b', postcardId})],
  };
  const deletion: UndoableChange = {
    type: 'deletion',
    records: {...entries, postcards: [buildPostcard({catalogueNo: 2})]},
  };

  it('restores a postcard with its number and entries', () => {
    expect(undoChange(buildDrawer(), deletion)).toMatchObject({
      postcards: [{catalogueNo: 1}, {catalogueNo: 2}],
      occasions: [{id: 'a', postcardId}],
      backNotes: [{id: 'b', postcardId}],
    });
  });

  it('keeps an entry added since', () => {
    const drawer = buildDrawer({occasions: [buildOccasion({id: 'later'})]});

    expect(undoChange(drawer, deletion).occasions).toMatchObject([
      {id: 'later'},
      {id: 'a'},
    ]);
  });

  it('does not restore entries whose postcard was deleted since', () => {
    const records = {...EMPTY_RECORD_SET, ...entries};

    expect(
      undoChange(buildDrawer(), {type: 'deletion', records}),
    ).toMatchObject({occasions: [], backNotes: []});
  });
});

describe('undoing a bulk update', () => {
  const original = buildPostcard({status: 'onDisplay'});
  const lent = buildPostcard({status: 'lent', updatedAt: CHANGED_AT});

  const undoLending = (postcards: Postcard[]) =>
    undoChange(buildDrawer({postcards}), {
      type: 'bulkUpdate',
      previous: [original],
      changes: {status: 'lent'},
      updatedAt: CHANGED_AT,
    }).postcards;

  it('restores the previous postcard', () => {
    expect(undoLending([lent])).toEqual([original]);
  });

  it('keeps a later edit of another field', () => {
    expect(
      undoLending([{...lent, name: 'Renamed', updatedAt: EDITED_AT}]),
    ).toMatchObject([
      {name: 'Renamed', status: 'onDisplay', updatedAt: EDITED_AT},
    ]);
  });

  it('keeps a later edit of the same field', () => {
    expect(
      undoLending([{...lent, status: 'missing', updatedAt: EDITED_AT}]),
    ).toMatchObject([{status: 'missing'}]);
  });

  it('does not change a postcard outside the update', () => {
    expect(
      undoLending([buildPostcard({catalogueNo: 2, status: 'lent'})]),
    ).toMatchObject([{status: 'lent'}]);
  });

  it('does not restore a postcard deleted since', () => {
    expect(undoLending([])).toEqual([]);
  });
});

describe('undoing an import', () => {
  const imported = buildPostcard({catalogueNo: 2, updatedAt: CHANGED_AT});
  const change: UndoableChange = {type: 'import', postcards: [imported]};
  const postcards = [buildPostcard(), imported];

  it('removes only the imported postcards', () => {
    expect(
      undoChange(buildDrawer({postcards}), change).postcards,
    ).toMatchObject([{catalogueNo: 1}]);
  });

  it('does not lower nextCatalogueNo', () => {
    expect(
      undoChange(buildDrawer({postcards}), change).settings.nextCatalogueNo,
    ).toBe(3);
  });

  it.each([
    ['an edit', {postcards: [{...imported, updatedAt: EDITED_AT}]}],
    ['an occasion', {occasions: [buildOccasion({postcardId})]}],
    ['a back note', {backNotes: [buildBackNote({postcardId})]}],
  ])('keeps a postcard that has had %s since', (_, records) => {
    const drawer = buildDrawer({postcards: [imported], ...records});

    expect(undoChange(drawer, change).postcards).toHaveLength(1);
  });
});
