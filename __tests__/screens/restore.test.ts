import {screen} from '@testing-library/react-native';
import {getButton, pressButton} from '../support/actions';
import {
  buildDrawer,
  buildDrawerJson,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {getHeading, queryButton} from '../support/queries';
import {
  failFileOperation,
  readSavedDrawer,
  renderApp,
} from '../support/renderApp';

const drawer = buildDrawer();
const backup = buildDrawer({
  postcards: [
    buildPostcard({name: 'Old pier'}),
    buildPostcard({catalogueNo: 2}),
  ],
  occasions: [buildOccasion()],
});
const backupJson = buildDrawerJson(backup);

const buildBackupJson = (overrides: object) =>
  buildDrawerJson({...backup, ...overrides});

let services;

const pickBackupFile = async (bytes: string) => {
  services.documentPicker.selectBinaryFile('backup.json', bytes);
  await pressButton(/^Restore JSON/);
};

describe('from Settings', () => {
  beforeEach(async () => {
    services = await renderApp({drawer});
    await pressButton('Settings');
  });

  it('shows the date and counts of the file beside the current counts', async () => {
    await pickBackupFile(backupJson);

    expect(screen.getByText(/^The backup of 2 Oct 2027/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Postcards, 1 now, 2 in the backup'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Occasions, 0 now, 1 in the backup'),
    ).toBeOnTheScreen();
  });

  it('replaces the drawer on "Replace"', async () => {
    await pickBackupFile(backupJson);
    await pressButton('Replace');

    expect(readSavedDrawer(services)).toMatchObject(backup);
  });

  it('changes nothing on "Cancel"', async () => {
    await pickBackupFile(backupJson);
    await pressButton('Cancel');

    expect(readSavedDrawer(services)).toMatchObject(drawer);
  });

  it('shows no dialog when the file picker is cancelled', async () => {
    await pressButton(/^Restore JSON/);

    expect(queryButton(/^(OK|Replace)$/)).not.toBeOnTheScreen();
  });

  it.each([
    [
      'a truncated file',
      backupJson.slice(0, 200),
      'This file is incomplete or damaged.',
    ],
    ['an empty file', '', 'This file is empty.'],
    ['{}', '{}', 'This file is not a Deckle backup. It has no schemaVersion.'],
    [
      'a CSV',
      'date,time\r\n2027-10-14,18:40',
      'This file is not a Deckle backup.',
    ],
    [
      'a photo',
      '\xFF\xD8\xFF\xE0',
      'This file is damaged, or is not a Deckle backup.',
    ],
    [
      'a newer version',
      buildBackupJson({schemaVersion: 2}),
      'Update Deckle to open this file.',
    ],
    [
      'an orphan',
      buildBackupJson({postcards: []}),
      `Occasion 1 has postcardId "${getPostcardId(1)}". It must be the id of a postcard in the file.`,
    ],
    [
      'a duplicate id',
      buildBackupJson({
        occasions: [buildOccasion({id: 'a'}), buildOccasion({id: 'a'})],
      }),
      'Occasion 2 has id "a". It must be different for every occasion.',
    ],
    [
      '100,000 empty records',
      buildBackupJson({postcards: Array(100_000).fill({})}),
      'Postcard 1 has no id. It must be a UUID.',
    ],
  ])('rejects %s', async (_, bytes, expectedMessage) => {
    await pickBackupFile(bytes);

    expect(
      screen.getByText(`${expectedMessage} Nothing was changed.`),
    ).toBeOnTheScreen();
    expect(readSavedDrawer(services)).toMatchObject(drawer);
  });

  it('titles a newer file "Made by a newer version"', async () => {
    await pickBackupFile(buildBackupJson({schemaVersion: 2}));

    expect(getHeading('Made by a newer version')).toBeOnTheScreen();
  });

  it('rejects a file over 32 MB before reading it', async () => {
    const createLocalCopy = jest.fn();
    services.documentPicker.selectedFile = {
      name: 'backup.json',
      size: 32 * 1024 * 1024 + 1,
      createLocalCopy,
    };
    await pressButton(/^Restore JSON/);

    expect(
      screen.getByText(/larger than the limit of 32 MB/),
    ).toBeOnTheScreen();
    expect(createLocalCopy).not.toHaveBeenCalled();
  });

  it('keeps the current drawer when the write fails', async () => {
    await pickBackupFile(backupJson);
    failFileOperation(services, 'writeFile');
    await pressButton('Replace');
    expect(getHeading('Could not save')).toBeOnTheScreen();

    await pressButton('OK');
    await pressButton('Back');

    expect(getButton('Drawer, 1 postcard')).toBeOnTheScreen();
    expect(readSavedDrawer(services)).toMatchObject(drawer);
  });

  describe('a backup with the reminder on', () => {
    beforeEach(() =>
      pickBackupFile(
        buildDrawerJson(
          buildDrawer({settings: {reminderOn: true, reminderTime: '07:15'}}),
        ),
      ),
    );

    it('schedules it when permission is already granted', async () => {
      services.reminderScheduler.isPermissionGranted = true;
      await pressButton('Replace');

      expect(screen.getByRole('switch')).toBeChecked();
      expect(services.reminderScheduler.scheduled).toMatchObject([
        {time: '07:15'},
      ]);
    });

    it('turns it off with a note instead of prompting for permission', async () => {
      await pressButton('Replace');

      expect(getHeading('The reminder is off')).toBeOnTheScreen();
      expect(readSavedDrawer(services).settings.reminderOn).toBe(false);
      expect(services.reminderScheduler.permissionRequestCount).toBe(0);
    });
  });
});

it('is offered on an empty Home', async () => {
  services = await renderApp({drawer: buildDrawer({postcards: []})});
  services.documentPicker.selectTextFile('backup.json', backupJson);
  await pressButton('Restore from backup');
  await pressButton('Replace');

  expect(getButton('Drawer, 2 postcards')).toBeOnTheScreen();
});
