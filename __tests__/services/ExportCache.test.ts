import {InMemoryFileSystem} from '../../dev/InMemoryFileSystem';
import {ExportCache} from '../../src/services/ExportCache';

const createCache = () => {
  const fileSystem = new InMemoryFileSystem('ios');
  return {fileSystem, cache: new ExportCache(fileSystem)};
};

it.each([
  ['a.csv', 'text/csv'],
  ['a.json', 'application/json'],
])('describes %s with MIME type %s', async (name, mimeType) => {
  const {cache} = createCache();

  expect(await cache.writeFile(name, [])).toEqual({
    name,
    mimeType,
    path: `/cache/exports/${name}`,
  });
});

it('writes the chunks in order', async () => {
  const {cache, fileSystem} = createCache();

  const {path} = await cache.writeFile('a.csv', ['Łódź', ',', '📮']);

  expect(fileSystem.getText(path)).toBe('Łódź,📮');
});

it('copies over an earlier file with the same name', async () => {
  const {cache, fileSystem} = createCache();
  await cache.writeFile('a.json', ['earlier']);
  fileSystem.setText('/documents/source', 'later');

  const {path} = await cache.copyFile('a.json', '/documents/source');

  expect(fileSystem.getText(path)).toBe('later');
});

it('clears only its own directory', async () => {
  const {cache, fileSystem} = createCache();
  await cache.writeFile('a.json', ['{}']);
  fileSystem.setText('/cache/other', '');

  await cache.clear();

  expect([...fileSystem.files.keys()]).toEqual(['/cache/other']);
});

it('clears a missing directory without an error', async () => {
  await expect(createCache().cache.clear()).resolves.toBeUndefined();
});
