import fc from 'fast-check';
import {createSeededDrawer} from '../../dev/createSeededDrawer';
import {InMemoryFileSystem} from '../../dev/InMemoryFileSystem';
import {buildDateTime} from '../../src/domain/dates';
import {extractDrawer} from '../../src/domain/drawer';
import {parseDrawerFile} from '../../src/domain/parseDrawerFile';
import type {Drawer} from '../../src/domain/schemas';
import {serializeDrawer} from '../../src/domain/serializeDrawer';
import {convertToCelsius} from '../../src/domain/temperature';
import {readTextFile, writeTextFile} from '../../src/services/files';
import {buildDrawer, buildOccasion, buildPostcard} from '../support/builders';
import {drawerArbitrary} from '../support/drawerArbitrary';
import {setClock} from '../support/setClock';

const EXPORT_PATH = '/cache/drawer-2027-10-14.json';

const exportAndRestore = async (drawer: Drawer): Promise<Drawer> => {
  const fileSystem = new InMemoryFileSystem();
  const chunks = serializeDrawer(drawer, '2027-10-14T16:00:00.000Z');
  await writeTextFile(fileSystem, EXPORT_PATH, chunks);
  const text = await readTextFile(fileSystem, EXPORT_PATH);
  return extractDrawer(parseDrawerFile(text, 2027));
};

const boundaryDrawer = buildDrawer({
  postcards: [
    buildPostcard({name: 'Łódź "Noël" 東京 📮', note: 'é📮'.repeat(1000)}),
  ],
  occasions: [
    buildOccasion({
      at: buildDateTime('1899-07-14', '09:00'),
      temperatureC: convertToCelsius(-76, 'F'),
    }),
    buildOccasion({at: buildDateTime('1850-01-01', '00:00')}),
  ],
});

it('restores any exported drawer unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(drawerArbitrary, async drawer => {
      expect(await exportAndRestore(drawer)).toEqual(drawer);
    }),
    {seed: 1850, numRuns: 100, examples: [[boundaryDrawer]]},
  );
});

it('restores a drawer of several chunks unchanged', async () => {
  setClock('2027-10-14T09:00');
  const drawer = createSeededDrawer({postcardCount: 300, seed: 1});

  expect(await exportAndRestore(drawer)).toEqual(drawer);
});
