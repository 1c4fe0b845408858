import {range} from 'es-toolkit';
import {serializeDrawer} from '../../src/domain/serializeDrawer';
import {buildDrawer, buildOccasion} from '../support/builders';

const exportedAt = '2027-10-14T16:00:00.000Z';

const buildOccasions = (count: number) =>
  range(count).map(() => buildOccasion());

it.each([0, 1, 250, 251, 500])(
  'yields one DrawerFile for %d occasions',
  occasionCount => {
    const drawer = buildDrawer({occasions: buildOccasions(occasionCount)});

    const json = [...serializeDrawer(drawer, exportedAt)].join('');

    expect(JSON.parse(json)).toEqual({schemaVersion: 1, exportedAt, ...drawer});
  },
);

it('yields at most 250 records in a chunk', () => {
  const drawer = buildDrawer({occasions: buildOccasions(600)});

  const recordCounts = Array.from(
    serializeDrawer(drawer, exportedAt),
    chunk => chunk.split('"id":').length - 1,
  );

  expect(Math.max(...recordCounts)).toBe(250);
});
