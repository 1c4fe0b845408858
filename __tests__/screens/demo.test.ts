import {screen} from '@testing-library/react-native';
import {
  enterSearch,
  enterText,
  getButton,
  pressAndroidBack,
  pressButton,
  pressRadio,
} from '../support/actions';
import {getHeading} from '../support/queries';
import {readSavedDrawer, relaunchApp, renderApp} from '../support/renderApp';

const BANNER_TEXT = 'These are made-up entries to look through.';

let services;

const saveNewPostcard = async () => {
  await pressButton('Add postcard');
  await enterText('Name', 'My own card');
  await pressButton('Save');
};

const selectFirstPostcard = async () => {
  await pressButton('Choose a postcard');
  await enterSearch('PC-0001');
  await pressRadio(/^PC-0001/);
};

beforeEach(async () => {
  services = await renderApp();
});

describe('the demo banner', () => {
  it('is hidden by "Keep exploring"', async () => {
    await pressButton('Keep exploring');

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('returns at the launch after "Keep exploring"', async () => {
    await pressButton('Keep exploring');
    await relaunchApp(services);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('does not return at the launch after "Start empty"', async () => {
    await pressButton('Start empty');
    await relaunchApp(services);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('stays after a demo entry is edited', async () => {
    await pressButton(/^On this day/);
    await enterText('Note', 'Edited');
    await pressButton('Save');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});

describe('"Remove demo entries?" for a postcard', () => {
  it('is not asked while the form is invalid', async () => {
    await pressButton('Add postcard');
    await pressButton('Save');

    expect(screen.queryByText('Remove demo entries?')).not.toBeOnTheScreen();
  });

  it('says that changes to demo entries are removed too', async () => {
    await saveNewPostcard();

    expect(getHeading('Remove demo entries?')).toBeOnTheScreen();
    expect(
      screen.getByText(/any changes you made to them go too/),
    ).toBeOnTheScreen();
  });

  it('leaves only the new postcard, as number 1, after "Yes"', async () => {
    await saveNewPostcard();
    await pressButton('Yes');

    expect(readSavedDrawer(services)).toMatchObject({
      settings: {isDemo: false},
      postcards: [{name: 'My own card', catalogueNo: 1}],
      occasions: [],
      backNotes: [],
    });
  });

  it('adds to the demo postcards after "Keep"', async () => {
    const {postcards} = readSavedDrawer(services);
    await saveNewPostcard();
    await pressButton('Keep');

    expect(readSavedDrawer(services)).toMatchObject({
      settings: {isDemo: false},
      postcards: [...postcards, {name: 'My own card'}],
    });
  });

  it('is asked only once', async () => {
    await saveNewPostcard();
    await pressButton('Keep');
    await pressButton('Log occasion');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Occasion saved');
  });

  it('returns to the unsaved form when dismissed', async () => {
    const demoDrawer = readSavedDrawer(services);
    await saveNewPostcard();
    await pressAndroidBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My own card');
    expect(readSavedDrawer(services)).toEqual(demoDrawer);
  });

  it('explains the detail of a demo postcard that "Yes" removed', async () => {
    await pressButton(/^Drawer/);
    await enterSearch('PC-0002');
    await pressButton(/^PC-0002/);
    await pressButton('Duplicate');
    await pressButton('Save');
    await pressButton('Yes');
    await pressButton('Back');

    expect(getHeading('No longer in your drawer')).toBeOnTheScreen();
  });
});

describe('"Remove demo entries?" for an entry', () => {
  let postcard;

  beforeEach(() => {
    postcard = readSavedDrawer(services).postcards.find(
      ({catalogueNo}) => catalogueNo === 1,
    );
  });

  it('says that the linked postcard stays', async () => {
    await pressButton('Log occasion');
    await selectFirstPostcard();
    await pressButton('Save');

    expect(
      screen.getByText(`“${postcard.name}” stays`, {exact: false}),
    ).toBeOnTheScreen();
  });

  it('keeps the postcard of a new occasion after "Yes"', async () => {
    await pressButton('Log occasion');
    await selectFirstPostcard();
    await pressButton('Save');
    await pressButton('Yes');

    expect(readSavedDrawer(services)).toMatchObject({
      postcards: [postcard],
      occasions: [{postcardId: postcard.id}],
      backNotes: [],
    });
  });

  it('keeps the postcard of a new back note after "Yes"', async () => {
    await pressButton('Add back note');
    await selectFirstPostcard();
    await enterText('Width in cm', '9');
    await pressButton('Save');
    await pressButton('Yes');

    expect(readSavedDrawer(services)).toMatchObject({
      postcards: [postcard],
      occasions: [],
      backNotes: [{postcardId: postcard.id}],
    });
  });
});

describe('"Remove demo entries?" for an import', () => {
  beforeEach(async () => {
    services.documentPicker.selectTextFile('cards.csv', 'Name\nMy own card\n');
    await pressButton('Settings');
    await pressButton(/^Import from a spreadsheet/);
    await pressButton('Choose a file');
    await pressButton('Import 1 postcard');
  });

  it('leaves only the imported postcards after "Yes"', async () => {
    await pressButton('Yes');

    expect(readSavedDrawer(services).postcards).toMatchObject([
      {name: 'My own card', catalogueNo: 1},
    ]);
  });

  it('returns to the review when dismissed', async () => {
    await pressAndroidBack();

    expect(getButton('Import 1 postcard')).toBeEnabled();
    expect(readSavedDrawer(services).settings.isDemo).toBe(true);
  });
});
