import {expect, test} from './support/test';

test.beforeEach(async ({app}) => {
  await app.launchApp();
  await app.pressButtons('Settings');
});

test('restores a downloaded backup after "Erase all"', async ({app}) => {
  const {name, text} = await app.downloadFile(/^Export JSON/);
  await app.pressButtons('Erase all', 'Erase');

  await app.chooseFile(/^Restore JSON/, name, text);
  await app.pressButtons('Replace', 'Back');

  await expect(app.getControl('button', 'Drawer, 24 postcards')).toBeVisible();
  await expect(app.getControl('button', 'Occasions, 60')).toBeVisible();
  await expect(app.getControl('button', 'Back Notes, 40')).toBeVisible();
});

test('imports a downloaded postcards CSV unchanged', async ({app}) => {
  const exported = await app.downloadFile(/^Export postcards/);

  await app.pressButtons(/^Import from a spreadsheet/);
  await app.chooseFile('Choose a file', exported.name, exported.text);
  await app.pressButtons('Import 24 postcards', 'Yes');
  await expect(app.getText('24 postcards imported')).toBeVisible();
  await app.pressButtons('Back');

  expect(await app.downloadFile(/^Export postcards/)).toEqual(exported);
});
