import {enterText, getButton, pressButton, setSwitch} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {
  readSavedDrawer,
  readSharedFile,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

describe('acceptance check 12: with no network', () => {
  const originalGlobals = Object.fromEntries(
    NETWORK_GLOBALS.map(name => [name, globalThis[name]]),
  );
  const networkSpy = jest.fn(() => {
    throw new Error('the network is unavailable');
  });

  beforeAll(() => {
    NETWORK_GLOBALS.forEach(name => {
      globalThis[name] = networkSpy;
    });
  });

  afterEach(() => expect(networkSpy).not.toHaveBeenCalled());

  afterAll(() => {
    Object.assign(globalThis, originalGlobals);
  });

  it('adds one record of each type and summarises them after a relaunch', async () => {
    const services = await renderApp();
    await pressButton('Start empty');
    await pressButton('Add postcard');
    await enterText('Name', 'Harbour at dusk');
    await pressButton('Save');
    await pressButton('Log occasion');
    await pressButton('Save');
    await pressButton('Add back note');
    await enterText('Width in cm', '12.5');
    await pressButton('Save');
    await relaunchApp(services);
    await pressButton(/^Yearbook/);

    expect(
      getButton('1, Harbour at dusk, 1 occasion, 1 back note'),
    ).toBeOnTheScreen();
  });

  it('exports, resets and restores', async () => {
    const services = await renderApp({drawer: buildDrawer()});
    await pressButton('Settings');
    await pressButton(/^Export JSON/);
    services.documentPicker.selectTextFile(
      'backup.json',
      readSharedFile(services),
    );
    await pressButton('Reset to demo');
    await pressButton('Reset');
    await pressButton(/^Export CSV/);
    await pressButton(/^Restore JSON/);
    await pressButton('Replace');

    expect(readSavedDrawer(services)).toMatchObject(buildDrawer());
  });

  it('imports a spreadsheet', async () => {
    const services = await renderApp({drawer: buildDrawer({postcards: []})});
    services.documentPicker.selectTextFile('cards.csv', 'Name\nOld pier\n');
    await pressButton(/^Import from a spreadsheet/);
    await pressButton('Choose a file');
    await pressButton('Import 1 postcard');

    expect(getButton(/^PC-0001, Old pier/)).toBeOnTheScreen();
  });

  it('schedules the reminder', async () => {
    const {reminderScheduler} = await renderApp({drawer: buildDrawer()});
    await pressButton('Settings');
    await setSwitch('Morning reminder', true);

    expect(reminderScheduler.scheduled).toMatchObject([{time: '08:00'}]);
  });
});
