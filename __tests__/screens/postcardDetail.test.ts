import {screen} from '@testing-library/react-native';
import {
  doubleTapButton,
  pressButton,
  pressCheckbox,
  tapReminder,
} from '../support/actions';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {listCatalogueLabels, queryButton} from '../support/queries';
import {advanceTime, readSavedDrawer, renderApp} from '../support/renderApp';

const drawer = buildDrawer({
  postcards: [
    buildPostcard(),
    buildPostcard({catalogueNo: 2, name: 'Old pier'}),
  ],
  occasions: [
    buildOccasion(),
    buildOccasion(),
    buildOccasion(),
    buildOccasion({state: 'open'}),
    buildOccasion({postcardId: getPostcardId(2)}),
  ],
  backNotes: [buildBackNote(), buildBackNote({type: 'stamp'})],
});

let services;

beforeEach(async () => {
  services = await renderApp({drawer});
  await pressButton(/^Drawer/);
  await pressButton(/^PC-0001/);
});

it('counts occasions by state', () => {
  expect(screen.getByText('3 kept · 1 open')).toBeOnTheScreen();
});

it('counts back notes by type', () => {
  expect(screen.getByText('1 message · 1 stamp')).toBeOnTheScreen();
});

it('lists only its own occasions under "See all"', async () => {
  await pressButton('See all occasions');

  expect(screen.getByText('4 occasions found')).toBeOnTheScreen();
});

it('stores a toggled star', async () => {
  await pressCheckbox('Favourite');

  expect(readSavedDrawer(services).postcards[0].favourite).toBe(true);
});

it('closes its delete confirmation on a reminder tap', async () => {
  await pressButton('Delete');
  await tapReminder(services);

  expect(queryButton('Delete all')).not.toBeOnTheScreen();
});

describe('after deletion', () => {
  beforeEach(async () => {
    await pressButton('Delete');
    await pressButton('Delete all');
  });

  it('returns to the Drawer without the postcard', () => {
    expect(listCatalogueLabels()).toEqual(['PC-0002']);
  });

  it('restores the postcard once on a double tap of Undo', async () => {
    await doubleTapButton('Undo');

    expect(listCatalogueLabels()).toEqual(['PC-0001', 'PC-0002']);
  });

  it('removes Undo after its timeout', async () => {
    await advanceTime(12000);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});
