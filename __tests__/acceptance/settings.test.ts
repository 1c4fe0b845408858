import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  enterText,
  getButton,
  pressButton,
  selectOption,
  setSwitch,
} from '../support/actions';
import {
  buildBackNote,
  buildDrawer,
  buildDrawerJson,
  buildOccasion,
} from '../support/builders';
import {readSavedDrawer, readSharedFile, renderApp} from '../support/renderApp';

describe('acceptance check 6: 20 °C entered while the unit is °F', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({drawer: buildDrawer()});
    await selectOption('Settings', '°F');
    await pressButton('Back');
    await pressButton('Log occasion');
    await pressButton('°F, switch to °C');
    await enterText('Temperature', '20');
    await pressButton('Save');
  });

  it('shows as 68.0 °F', async () => {
    await pressButton(/^Occasions/);

    expect(screen.getByText(/68\.0 °F/)).toBeOnTheScreen();
  });

  it('is exported as 20 in the temperatureC column', async () => {
    await pressButton('Settings');
    await pressButton(/^Export CSV/);

    const {data} = Papa.parse(readSharedFile(services), {header: true});
    expect(data[0]).toMatchObject({temperatureC: '20'});
  });
});

describe('acceptance check 9: export, erase and restore', () => {
  it('brings back the counts from before the export', async () => {
    const services = await renderApp({
      drawer: buildDrawer({
        occasions: [buildOccasion(), buildOccasion()],
        backNotes: [buildBackNote(), buildBackNote(), buildBackNote()],
      }),
    });
    await pressButton('Settings');
    await pressButton(/^Export JSON/);
    services.documentPicker.selectTextFile(
      'backup.json',
      readSharedFile(services),
    );
    await pressButton('Erase all');
    await pressButton('Erase');
    expect(readSavedDrawer(services).postcards).toEqual([]);

    await pressButton(/^Restore JSON/);
    await pressButton('Replace');
    await pressButton('Back');

    expect(getButton('Drawer, 1 postcard')).toBeOnTheScreen();
    expect(getButton('Occasions, 2')).toBeOnTheScreen();
    expect(getButton('Back Notes, 3')).toBeOnTheScreen();
  });
});

describe('acceptance check 10: a backup with keepMatch 14', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({drawer: buildDrawer()});
    services.documentPicker.selectTextFile(
      'backup.json',
      buildDrawerJson(
        buildDrawer({occasions: [buildOccasion({keepMatch: 14})]}),
      ),
    );
    await pressButton('Settings');
    await pressButton(/^Restore JSON/);
  });

  it('is rejected with a message that names the field', () => {
    expect(
      screen.getByText(
        'Occasion 1 has keepMatch 14. It must be a whole number from 1 to 10. Nothing was changed.',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves the drawer unchanged', async () => {
    await pressButton('OK');

    expect(readSavedDrawer(services)).toMatchObject(buildDrawer());
  });
});

describe('acceptance check 11: denied notification permission', () => {
  beforeEach(async () => {
    const {reminderScheduler} = await renderApp({drawer: buildDrawer()});
    reminderScheduler.permissionAnswer = 'denied';
    await pressButton('Settings');
    await setSwitch('Morning reminder', true);
  });

  it('returns the toggle to off', () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('shows the hint about the system settings', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Allow them in the system settings/,
    );
  });
});
