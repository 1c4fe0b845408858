import {
  enterSearch,
  longPressButton,
  pressButton,
  selectOption,
  swipeFirstRow,
} from '../support/actions';
import {buildDrawer, buildOccasion} from '../support/builders';
import {listAnnouncements} from '../support/queries';
import {failFileOperation, renderApp} from '../support/renderApp';

let services;

const deleteFirstRow = async () => {
  await swipeFirstRow();
  await pressButton('Delete');
};

beforeEach(async () => {
  services = await renderApp({
    drawer: buildDrawer({
      occasions: [buildOccasion(), buildOccasion(), buildOccasion()],
    }),
  });
});

it('announces a validation error', async () => {
  await pressButton('Add postcard');
  await pressButton('Save');

  expect(listAnnouncements()).toEqual(['Enter a name of 1 to 80 characters.']);
});

it('announces a failed save', async () => {
  failFileOperation(services, 'writeFile');
  await selectOption('Settings', '°F');

  expect(listAnnouncements()).toEqual([
    expect.stringMatching(/^Your latest changes are not saved/),
  ]);
});

it('announces a search with no matches', async () => {
  await pressButton(/^Drawer/);
  await enterSearch('lighthouse');

  expect(listAnnouncements()).toContain('Nothing matches');
});

it('announces the result count', async () => {
  await pressButton(/^Drawer/);
  await enterSearch('lighthouse');

  expect(listAnnouncements()).toContain('0 of 1 postcard');
});

it('announces the size of a selection', async () => {
  await pressButton(/^Drawer/);
  await longPressButton(/^PC-0001/);

  expect(listAnnouncements()).toContain('1 selected');
});

it('announces Undo after a deletion', async () => {
  await pressButton(/^Occasions/);
  await deleteFirstRow();

  expect(listAnnouncements()).toEqual(['Occasion deleted. Undo is available.']);
});

it('announces each of two consecutive deletions', async () => {
  await pressButton(/^Occasions/);
  await deleteFirstRow();
  await deleteFirstRow();

  expect(listAnnouncements()).toHaveLength(2);
});
