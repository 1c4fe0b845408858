import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {getHeading} from '../support/queries';
import {
  clearFileFailure,
  failFileOperation,
  readSavedDrawer,
  readSharedFile,
  renderApp,
} from '../support/renderApp';

const BANNER_TEXT = /^Your latest changes are not saved/;

let services;

beforeEach(async () => {
  services = await renderApp({drawer: buildDrawer({postcards: []})});
  failFileOperation(services, 'writeFile');
  await pressButton('Add postcard');
  await enterText('Name', 'Old pier');
  await pressButton('Save');
});

it('shows the banner with the unsaved postcard', () => {
  expect(screen.getByRole('alert')).toHaveTextContent(BANNER_TEXT);
  expect(getHeading('Old pier')).toBeOnTheScreen();
});

it.each([/^Drawer/, /^Occasions/, /^Yearbook/, /^Settings/, /^Add back note/])(
  'shows the banner on the screen opened by %s',
  async buttonName => {
    await pressButton('Back');
    await pressButton(buttonName);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  },
);

it('keeps the banner when Retry fails', async () => {
  await pressButton('Retry');

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('stores the change and removes the banner when Retry succeeds', async () => {
  clearFileFailure(services);
  await pressButton('Retry');

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  expect(readSavedDrawer(services).postcards).toMatchObject([
    {name: 'Old pier'},
  ]);
});

it('exports the unsaved change from the banner', async () => {
  clearFileFailure(services);
  await pressButton('Export JSON');

  expect(JSON.parse(readSharedFile(services)).postcards).toMatchObject([
    {name: 'Old pier'},
  ]);
});
