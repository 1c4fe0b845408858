import {
  appendPostcards,
  createEmptyDrawer,
  removeDemoRecords,
  removeRecords,
  updatePostcards,
  upsertBackNote,
  upsertOccasion,
} from '../../src/domain/drawer';
import {collectLinkedRecords} from '../../src/domain/records';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';

const drawer = buildDrawer({
  postcards: [buildPostcard(), buildPostcard({catalogueNo: 2})],
  occasions: [
    buildOccasion({id: 'a'}),
    buildOccasion({id: 'b', postcardId: getPostcardId(2)}),
  ],
  backNotes: [buildBackNote({id: 'c', postcardId: getPostcardId(2)})],
  settings: {nextCatalogueNo: 7, isDemo: true, tempUnit: 'F'},
});

describe('createEmptyDrawer', () => {
  it('has the default settings and no records', () => {
    expect(createEmptyDrawer()).toEqual({
      settings: {
        reminderOn: false,
        reminderTime: '08:00',
        tempUnit: 'C',
        isDemo: false,
        nextCatalogueNo: 1,
      },
      postcards: [],
      occasions: [],
      backNotes: [],
    });
  });

  it('clears lastExportAt', () => {
    const {settings} = createEmptyDrawer({
      ...drawer.settings,
      lastExportAt: '2027-10-01T12:00:00.000Z',
    });

    expect(settings.lastExportAt).toBeUndefined();
  });
});

describe('appendPostcards', () => {
  const newPostcards = [buildPostcard({id: 'x'}), buildPostcard({id: 'y'})];

  it('numbers the postcards from nextCatalogueNo', () => {
    const {postcards} = appendPostcards(drawer, newPostcards);

    expect(postcards.map(({catalogueNo}) => catalogueNo)).toEqual([1, 2, 7, 8]);
  });

  it('advances nextCatalogueNo', () => {
    expect(appendPostcards(drawer, newPostcards).settings.nextCatalogueNo).toBe(
      9,
    );
  });
});

describe('updatePostcards', () => {
  const update = {ids: [getPostcardId(2)], changes: {favourite: true}};

  it('changes only the postcards in ids', () => {
    expect(updatePostcards(drawer, update).postcards).toMatchObject([
      {favourite: false},
      {favourite: true},
    ]);
  });

  it('keeps the identity of the other postcards', () => {
    expect(updatePostcards(drawer, update).postcards[0]).toBe(
      drawer.postcards[0],
    );
  });
});

describe('saving an entry', () => {
  it('appends an entry with a new id', () => {
    const {backNotes} = upsertBackNote(drawer, buildBackNote({id: 'd'}));

    expect(backNotes).toMatchObject([{id: 'c'}, {id: 'd'}]);
  });

  it('replaces the entry with the same id', () => {
    const {occasions} = upsertOccasion(
      drawer,
      buildOccasion({id: 'a', mood: 'sad'}),
    );

    expect(occasions).toMatchObject([
      {id: 'a', mood: 'sad'},
      {id: 'b', mood: 'calm'},
    ]);
  });
});

describe('removeRecords', () => {
  const records = collectLinkedRecords(drawer, new Set([getPostcardId(2)]));

  it('removes a postcard with its entries', () => {
    expect(removeRecords(drawer, records)).toMatchObject({
      postcards: [{catalogueNo: 1}],
      occasions: [{id: 'a'}],
      backNotes: [],
    });
  });

  it('keeps nextCatalogueNo when every postcard is removed', () => {
    expect(removeRecords(drawer, drawer).settings.nextCatalogueNo).toBe(7);
  });
});

describe('removeDemoRecords', () => {
  const retainedPostcardId = getPostcardId(2);

  it('removes every record', () => {
    expect(removeDemoRecords(drawer, {})).toMatchObject({
      postcards: [],
      occasions: [],
      backNotes: [],
    });
  });

  it('restarts the numbering when no postcard remains', () => {
    expect(removeDemoRecords(drawer, {}).settings.nextCatalogueNo).toBe(1);
  });

  it('keeps the preferences', () => {
    expect(removeDemoRecords(drawer, {}).settings.tempUnit).toBe('F');
  });

  it('keeps the retained postcard without its demo entries', () => {
    expect(removeDemoRecords(drawer, {retainedPostcardId})).toMatchObject({
      postcards: [{catalogueNo: 2}],
      occasions: [],
      backNotes: [],
    });
  });

  it('continues the numbering when a postcard remains', () => {
    const {settings} = removeDemoRecords(drawer, {retainedPostcardId});

    expect(settings.nextCatalogueNo).toBe(7);
  });

  it.each([{}, {retainedPostcardId}])('clears isDemo given %j', options => {
    expect(removeDemoRecords(drawer, options).settings.isDemo).toBe(false);
  });
});

it('rejects an occasion whose postcard is missing', () => {
  const orphan = buildOccasion({postcardId: 'a1'});

  expect(() => upsertOccasion(buildDrawer(), orphan)).toThrow(
    'postcardId "a1" does not match any postcard',
  );
});
