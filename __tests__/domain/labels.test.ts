import {
  formatCatalogueLabel,
  formatEnumLabel,
  formatRecordCounts,
  listEntryCounts,
} from '../../src/domain/labels';
import {buildDrawer, buildOccasion} from '../support/builders';

it.each([
  [7, 'PC-0007'],
  [10000, 'PC-10000'],
])('formats catalogueNo %d as %s', (catalogueNo, expected) => {
  expect(formatCatalogueLabel(catalogueNo)).toBe(expected);
});

it.each([
  ['matte', 'Matte'],
  ['onDisplay', 'On display'],
])('formats enum value %s as "%s"', (value, expected) => {
  expect(formatEnumLabel(value)).toBe(expected);
});

it('formats the count of each record type', () => {
  const drawer = buildDrawer({occasions: [buildOccasion(), buildOccasion()]});

  expect(formatRecordCounts(drawer)).toBe(
    '1 postcard, 2 occasions and 0 back notes',
  );
});

it('lists only the entry counts above zero', () => {
  expect(listEntryCounts(0, 1)).toEqual(['1 back note']);
});
