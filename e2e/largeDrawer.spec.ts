import {expect, test} from './support/test';

const MAX_MOUNTED_ROW_COUNT = 40;

test.beforeEach(({app}) => app.launchApp('large-drawer'));

test('enters twelve cards with one tap and a name each', async ({
  app,
  page,
}) => {
  await app.pressButtons('Add postcard');
  for (let number = 1; number <= 12; number++) {
    await expect(app.getControl('textbox', 'Name')).toBeFocused();
    await page.keyboard.insertText(`Zeppelin series ${number}`);
    await app.pressButtons('Save and add another');
    await expect(app.getText(`Filed as PC-${2000 + number}`)).toBeVisible();
  }
  await app.pressButtons('Cancel', /^Drawer/);
  await app.enterQuery('series zeppelin');

  await expect(app.getText('12 of 2,012 postcards')).toBeVisible();
});

test('lists the card with a searched number first', async ({app, page}) => {
  await app.pressButtons(/^Drawer/);
  await app.enterQuery('7');

  await expect(
    page.getByRole('button', {name: /^PC-/}).first(),
  ).toHaveAccessibleName(/^PC-0007/);
});

test('undoes lending ten cards', async ({app, page}) => {
  await app.pressButtons(/^Drawer/, 'Status');
  await app.pressControl('radio', 'In drawer');
  const resultCount = app.getText(/of 2,000 postcards$/);
  const initialText = (await resultCount.textContent())!;

  await app.pressButtons('Select postcards');
  for (let count = 0; count < 10; count++) {
    await page
      .getByRole('checkbox', {name: /^PC-/, checked: false})
      .first()
      .click();
  }
  await app.pressButtons('Set status');
  await app.pressControl('radio', 'Lent');
  await expect(app.getText('10 postcards marked lent')).toBeVisible();
  await expect(resultCount).not.toHaveText(initialText);
  await app.pressButtons('Undo');

  await expect(resultCount).toHaveText(initialText);
});

test('logs an occasion in July 1987', async ({app}) => {
  await app.pressButtons('Log occasion', 'Choose a postcard');
  await app.enterQuery('pc1234');
  await app.pressControl('radio', /^PC-1234/);
  await app.pressButtons(/^Date/, /choose a year and month/, 'Previous years');
  await app.pressControl('radio', '1987');
  await app.pressControl('radio', 'July');
  await app.pressControl('radio', '14 July 1987');
  await app.pressButtons('Save', /^Occasions/);
  await app.enterQuery('pc1234');

  await expect(app.getControl('button', /^14 Jul 1987/)).toBeVisible();
});

test('mounts a bounded number of rows after an edit behind the list', async ({
  app,
  page,
}) => {
  const rows = page.getByRole('button', {name: /^PC-/});
  await app.pressButtons(/^Drawer/);
  await rows.first().click();
  await app.pressControl('checkbox', 'Favourite');
  await app.pressButtons('Back');

  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
