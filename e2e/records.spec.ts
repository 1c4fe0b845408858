import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/test';

const addPostcard = async (app: AppDriver) => {
  await app.pressButtons('Add postcard');
  await app.enterText('Name', 'Harbour at dusk');
  await app.pressButtons('Save');
};

const saveEntry = async (app: AppDriver) => {
  await app.pressButtons('Save');
  await expect(app.getText(/ saved$/)).toBeVisible();
  await expect(app.getText(/ saved$/)).toBeHidden();
};

test('shows one record of each type in the Yearbook after a reload', async ({
  app,
  page,
}) => {
  await app.launchEmptyApp();
  await addPostcard(app);
  await app.pressButtons('Log occasion');
  await saveEntry(app);
  await app.pressButtons('Add back note');
  await app.enterText('Width in cm', '12,5');
  await app.pressButtons('Increase folds', 'Increase folds');
  await saveEntry(app);

  await page.reload();
  await app.pressButtons(/^Yearbook/);

  await expect(app.getControl('group', '12.5 centimetres')).toBeVisible();
  await expect(app.getControl('group', '2 folds')).toBeVisible();
  await expect(
    app.getControl('button', '1, Harbour at dusk, 1 occasion, 1 back note'),
  ).toBeVisible();
});

test('keeps an entry of 31 December in Los Angeles in that year in Tokyo', async ({
  app,
  page,
  browser,
}) => {
  const now = '2026-12-31T23:30:00-08:00';
  await page.clock.setSystemTime(now);
  await app.launchEmptyApp();
  await addPostcard(app);
  await app.pressButtons('Log occasion');
  await saveEntry(app);

  const tokyoPage = await browser.newPage({
    timezoneId: 'Asia/Tokyo',
    storageState: await page.context().storageState({indexedDB: true}),
  });
  await tokyoPage.clock.setSystemTime(now);
  const tokyoApp = new AppDriver(tokyoPage);
  await tokyoApp.launchApp();
  await tokyoApp.pressButtons('Yearbook, 0 occasions in 2027', 'Go to 2026');

  await expect(
    tokyoApp.getControl('button', 'December, 1 occasion'),
  ).toBeVisible();
});

test('scrolls an invalid form to its first error', async ({app, page}) => {
  await page.setViewportSize({width: 390, height: 420});
  await app.launchApp();
  await app.pressButtons('Log occasion');
  await app.scrollToText('Note count');

  await app.pressButtons('Save');

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
});

test('keeps the focused field in view when the form loses height', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButtons('Add postcard');
  await app.enterText('Note', 'From the jumble sale');

  await page.setViewportSize({width: 390, height: 480});

  await expect(app.getControl('textbox', 'Note')).toBeInViewport({ratio: 1});
});

test('sets a rating with a tap on its slider', async ({app}) => {
  await app.launchApp();
  await app.pressButtons('Log occasion');
  const slider = app.getControl('slider', 'Keep match');

  await slider.click({position: {x: 290, y: 22}});

  await expect(slider).toHaveAttribute('aria-valuenow', '9');
});
