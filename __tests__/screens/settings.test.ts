import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {createFakeServices} from '../../dev/createFakeServices';
import {DRAWER_PATH} from '../../dev/InMemoryFileSystem';
import {getButton, pressButton} from '../support/actions';
import {buildDrawer, buildPostcard} from '../support/builders';
import {getHeading, queryButton} from '../support/queries';
import {
  failFileOperation,
  readSavedDrawer,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const PREFERENCES = {
  reminderOn: true,
  reminderTime: '07:15',
  tempUnit: 'F',
} as const;

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.reminderScheduler.isPermissionGranted = true;
  await renderApp({services, drawer: buildDrawer({settings: PREFERENCES})});
  await pressButton('Settings');
});

it('says that an export is the only backup', () => {
  expect(screen.getByText(/an export is your only backup/)).toBeOnTheScreen();
});

it('shows the version', () => {
  expect(screen.getByText(/^Deckle \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('export', () => {
  it.each([
    [/^Export JSON/, 'drawer-2027-10-16.json'],
    [/^Export CSV/, 'occasions-2027-10-16.csv'],
    [/^Export postcards/, 'postcards-2027-10-16.csv'],
    [/^Export back notes/, 'back-notes-2027-10-16.csv'],
  ])('%s shares %s', async (buttonName, name) => {
    await pressButton(buttonName);

    expect(services.shareSheet.sharedFiles).toMatchObject([{name}]);
  });

  it('saves the backup to the device', async () => {
    await pressButton(/^Save to device/);

    expect(services.documentPicker.savedFiles).toMatchObject([
      {name: 'drawer-2027-10-16.json'},
    ]);
  });

  it('shows the date of a completed backup', async () => {
    await pressButton(/^Export JSON/);

    expect(getButton(/last exported 16 Oct 2027/)).toBeOnTheScreen();
  });

  it('does not count a CSV as a backup', async () => {
    await pressButton(/^Export CSV/);

    expect(getButton(/not exported yet/)).toBeOnTheScreen();
  });

  it('neither records nor reports a cancelled backup', async () => {
    services.shareSheet.result = 'cancelled';
    await pressButton(/^Export JSON/);

    expect(getButton(/not exported yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(queryButton('OK')).not.toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    failFileOperation(services, 'writeFile');
    await pressButton(/^Export JSON/);

    expect(getHeading('Could not export')).toBeOnTheScreen();
  });

  it('blocks the screen while the file is written', async () => {
    services.fileSystem.beforeOperation = () => new Promise(noop);
    await pressButton(/^Export JSON/);

    expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();
    expect(queryButton('Erase all')).not.toBeOnTheScreen();
  });
});

describe('Reset to demo', () => {
  beforeEach(() => pressButton('Reset to demo'));

  it('changes nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(readSavedDrawer(services).postcards).toEqual([buildPostcard()]);
  });

  it('brings back the demo banner', async () => {
    await pressButton('Reset');
    await pressButton('Back');

    expect(getButton('Keep exploring')).toBeOnTheScreen();
  });

  it('keeps the preferences and the reminder, also after "Start empty"', async () => {
    await pressButton('Reset');
    await pressButton('Back');
    await pressButton('Start empty');

    expect(readSavedDrawer(services).settings).toMatchObject(PREFERENCES);
    expect(services.reminderScheduler.scheduled).toMatchObject([
      {time: '07:15'},
    ]);
  });
});

describe('Erase all', () => {
  const eraseAll = async () => {
    await pressButton('Erase all');
    await pressButton('Erase');
  };

  it('leaves an empty drawer with default settings after a relaunch', async () => {
    await eraseAll();
    await relaunchApp(services);

    expect(readSavedDrawer(services)).toMatchObject(
      buildDrawer({postcards: []}),
    );
  });

  it('cancels the reminder', async () => {
    await eraseAll();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(services.reminderScheduler.scheduled).toEqual([]);
  });

  it('deletes cached exports', async () => {
    await pressButton(/^Export JSON/);
    await eraseAll();

    expect([...services.fileSystem.files.keys()]).toEqual([DRAWER_PATH]);
  });

  it('keeps the drawer when the write fails', async () => {
    failFileOperation(services, 'writeFile');
    await eraseAll();
    await pressButton('OK');
    await pressButton('Back');

    expect(getButton('Drawer, 1 postcard')).toBeOnTheScreen();
  });
});
