import {assertDrawerIntegrity} from '../../src/domain/integrity';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
} from '../support/builders';

it.each([
  [
    'a duplicate postcard id',
    {
      postcards: [
        buildPostcard({id: 'a'}),
        buildPostcard({id: 'a', catalogueNo: 2}),
      ],
    },
    'Postcard 2 has id "a". It must be different for every postcard.',
  ],
  [
    'a duplicate catalogueNo',
    {postcards: [buildPostcard({id: 'a'}), buildPostcard({id: 'b'})]},
    'Postcard 2 has catalogueNo 1. It must be different for every postcard.',
  ],
  [
    'a duplicate occasion id',
    {occasions: [buildOccasion({id: 'a'}), buildOccasion({id: 'a'})]},
    'Occasion 2 has id "a". It must be different for every occasion.',
  ],
  [
    'a duplicate back note id',
    {backNotes: [buildBackNote({id: 'a'}), buildBackNote({id: 'a'})]},
    'Back note 2 has id "a". It must be different for every back note.',
  ],
  [
    'an orphan occasion',
    {occasions: [buildOccasion({postcardId: 'a'})]},
    'Occasion 1 has postcardId "a". It must be the id of a postcard in the file.',
  ],
  [
    'an orphan back note',
    {backNotes: [buildBackNote({postcardId: 'a'})]},
    'Back note 1 has postcardId "a". It must be the id of a postcard in the file.',
  ],
  [
    'a nextCatalogueNo that is in use',
    {settings: {nextCatalogueNo: 1}},
    'The file has settings.nextCatalogueNo 1. It must be above the highest catalogueNo, 1.',
  ],
])('rejects %s', (_, overrides, message) => {
  expect(() => assertDrawerIntegrity(buildDrawer(overrides))).toThrow(message);
});

it('accepts two postcards with the same name', () => {
  const postcards = [1, 2].map(catalogueNo =>
    buildPostcard({catalogueNo, name: 'Pier'}),
  );

  expect(() => assertDrawerIntegrity(buildDrawer({postcards}))).not.toThrow();
});
