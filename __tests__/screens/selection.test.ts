import {screen} from '@testing-library/react-native';
import {
  enterSearch,
  getButton,
  longPressButton,
  pressAndroidBack,
  pressButton,
  pressCheckbox,
  selectOption,
  selectValue,
  tapReminder,
} from '../support/actions';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {getHeading} from '../support/queries';
import {readSavedDrawer, renderApp} from '../support/renderApp';

const drawer = buildDrawer({
  postcards: [
    buildPostcard({name: 'Old pier'}),
    buildPostcard({catalogueNo: 2, name: 'New pier', status: 'sent'}),
    buildPostcard({catalogueNo: 3, name: 'Bridge'}),
  ],
  occasions: [buildOccasion(), buildOccasion({postcardId: getPostcardId(2)})],
  backNotes: [buildBackNote()],
});

let services;

const listSavedValues = (field: string) =>
  readSavedDrawer(services).postcards.map(postcard => postcard[field]);

beforeEach(async () => {
  services = await renderApp({drawer});
  await pressButton(/^Drawer/);
});

describe('selection mode', () => {
  beforeEach(() => longPressButton(/^PC-0003/));

  it('starts with the long-pressed postcard', () => {
    expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
      /^PC-0003/,
    );
  });

  it('keeps the selection when the search changes', async () => {
    await enterSearch('old');
    await pressCheckbox(/^PC-0001/);

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });

  it('disables its actions when nothing is selected', async () => {
    await pressCheckbox(/^PC-0003/);

    expect(getButton('Set status')).toBeDisabled();
    expect(getButton('Favourite')).toBeDisabled();
    expect(getButton('Delete')).toBeDisabled();
  });

  it('ends on Android back without leaving the Drawer', async () => {
    await pressAndroidBack();

    expect(getHeading('Drawer')).toBeOnTheScreen();
  });

  it('does not block a reminder tap', async () => {
    await tapReminder(services);

    expect(getHeading('Your drawer')).toBeOnTheScreen();
  });
});

describe('all results of a search', () => {
  beforeEach(async () => {
    await enterSearch('pier');
    await pressButton('Select postcards');
    await pressButton('Select all');
  });

  it('get a new status', async () => {
    await selectOption('Set status', 'Lent');

    expect(listSavedValues('status')).toEqual(['lent', 'lent', 'inDrawer']);
  });

  it('get their own statuses back on Undo', async () => {
    await selectOption('Set status', 'Lent');
    await pressButton('Undo');

    expect(readSavedDrawer(services)).toMatchObject(drawer);
  });

  it('keep a later edit on Undo', async () => {
    await selectOption('Set status', 'Lent');
    await pressButton(/^PC-0001/);
    await pressButton('Edit');
    await selectValue('Status', 'missing');
    await pressButton('Save');
    await pressButton('Undo');

    expect(listSavedValues('status')).toEqual(['missing', 'sent', 'inDrawer']);
  });

  it('cannot have a change undone while one is open in the edit form', async () => {
    await selectOption('Set status', 'Lent');
    await pressButton(/^PC-0001/);
    await pressButton('Edit');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('become favourites', async () => {
    await pressButton('Favourite');

    expect(listSavedValues('favourite')).toEqual([true, true, false]);
  });

  it('have their linked records counted before deletion', async () => {
    await pressButton('Delete');

    expect(
      screen.getByText(
        'Their 2 occasions and 1 back note will be deleted with them.',
      ),
    ).toBeOnTheScreen();
  });

  it('stay selected when the deletion is cancelled', async () => {
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });

  it('are deleted with their linked records', async () => {
    await pressButton('Delete');
    await pressButton('Delete all');

    expect(readSavedDrawer(services)).toMatchObject({
      postcards: [{name: 'Bridge'}],
      occasions: [],
      backNotes: [],
    });
  });

  it('return with their numbers and links when the deletion is undone', async () => {
    await pressButton('Delete');
    await pressButton('Delete all');
    await pressButton('Undo');

    expect(readSavedDrawer(services)).toMatchObject({
      ...drawer,
      postcards: expect.arrayContaining(drawer.postcards),
    });
  });
});
