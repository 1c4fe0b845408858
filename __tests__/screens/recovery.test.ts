import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {createFakeServices} from '../../dev/createFakeServices';
import {DRAWER_PATH} from '../../dev/InMemoryFileSystem';
import * as yearSummary from '../../src/domain/yearSummary';
import {getButton, pressButton, pressDialogButton} from '../support/actions';
import {buildDrawer, buildDrawerJson} from '../support/builders';
import {getHeading} from '../support/queries';
import {
  clearFileFailure,
  failFileOperation,
  readSharedFile,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const CORRUPT_PATH = '/documents/drawer/drawer.corrupt.json';
const DAMAGED_JSON = '{"schemaVersion":1,"postca';

let services;

beforeEach(() => {
  services = createFakeServices();
});

describe('a damaged file', () => {
  beforeEach(async () => {
    services.fileSystem.setText(DRAWER_PATH, DAMAGED_JSON);
    await renderApp({services});
  });

  it('shows recovery again after a relaunch', async () => {
    await relaunchApp(services);

    expect(getHeading('Your drawer could not be opened')).toBeOnTheScreen();
  });

  it('can be shared', async () => {
    await pressButton('Share the damaged file');

    expect(readSharedFile(services)).toBe(DAMAGED_JSON);
  });

  it('is kept as a copy after "Start empty"', async () => {
    await pressButton('Start empty');
    await pressDialogButton('Start empty');

    expect(getButton('Drawer, 0 postcards')).toBeOnTheScreen();
    expect(services.fileSystem.getText(CORRUPT_PATH)).toBe(DAMAGED_JSON);
  });

  it('is replaced by a backup', async () => {
    services.documentPicker.selectTextFile('backup.json', buildDrawerJson());
    await pressButton('Restore from backup');
    await pressButton('Replace');

    expect(getButton('Drawer, 1 postcard')).toBeOnTheScreen();
  });
});

describe('a file that cannot be read', () => {
  beforeEach(async () => {
    failFileOperation(services, 'readFile');
    await renderApp({services, drawer: buildDrawer()});
  });

  it('is left untouched while "Try again" fails', async () => {
    await pressButton('Try again');

    expect(getHeading('Your drawer could not be read')).toBeOnTheScreen();
    expect(services.fileSystem.getText(DRAWER_PATH)).toBe(buildDrawerJson());
  });

  it('opens when "Try again" succeeds', async () => {
    clearFileFailure(services);
    await pressButton('Try again');

    expect(getButton('Drawer, 1 postcard')).toBeOnTheScreen();
  });
});

describe('a file with a newer schemaVersion', () => {
  it('offers no action that would overwrite it', async () => {
    services.fileSystem.setText(DRAWER_PATH, '{"schemaVersion":2}');
    await renderApp({services});

    expect(getHeading('Made by a newer version')).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
  });
});

describe('a screen that throws', () => {
  let summarySpy;

  beforeEach(async () => {
    summarySpy = jest
      .spyOn(yearSummary, 'computeYearSummary')
      .mockImplementation(() => {
        throw new Error('computeYearSummary failed');
      });
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(noop);
    await renderApp({services, drawer: buildDrawer()});
    await pressButton(/^Yearbook/);
  });

  afterEach(() => summarySpy.mockRestore());

  it('is replaced by an explanation', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home on "Try again"', async () => {
    await pressButton('Try again');

    expect(getButton('Drawer, 1 postcard')).toBeOnTheScreen();
  });

  it('still lets the drawer be exported', async () => {
    await pressButton('Export JSON');

    expect(JSON.parse(readSharedFile(services))).toMatchObject(buildDrawer());
  });
});
