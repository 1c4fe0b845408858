import {screen} from '@testing-library/react-native';
import {
  enterForeground,
  enterText,
  getButton,
  pressButton,
} from '../support/actions';
import {buildDrawer, buildOccasion} from '../support/builders';
import {queryButton} from '../support/queries';
import {readSharedFile, renderApp} from '../support/renderApp';

describe('On this day', () => {
  const drawer = buildDrawer({
    occasions: [
      buildOccasion({at: '2025-10-16T09:00:00-07:00', note: 'First frost'}),
    ],
  });

  it('opens an entry from the same date in an earlier year', async () => {
    await renderApp({drawer});
    await pressButton(/^On this day, 2025/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('First frost');
  });

  it('is absent on another date', async () => {
    await renderApp({drawer, now: '2027-10-15T09:00:00-07:00'});

    expect(queryButton(/^On this day/)).not.toBeOnTheScreen();
  });

  it('follows the date when the app returns to the foreground', async () => {
    await renderApp({drawer, now: '2027-10-15T09:00:00-07:00'});
    jest.setSystemTime(new Date('2027-10-16T09:00:00-07:00'));
    await enterForeground();

    expect(getButton(/^On this day, 2025/)).toBeOnTheScreen();
  });
});

describe('the export prompt', () => {
  const drawer = buildDrawer({
    settings: {lastExportAt: '2027-10-01T19:00:00.000Z'},
  });

  it('is absent 29 days after an export', async () => {
    await renderApp({drawer, now: '2027-10-30T18:00:00-07:00'});

    expect(queryButton(/Make a backup/)).not.toBeOnTheScreen();
  });

  it('leads to the export after 30 days', async () => {
    await renderApp({drawer, now: '2027-10-31T18:00:00-07:00'});
    await pressButton('Last exported 1 Oct 2027. Make a backup');

    expect(getButton(/^Export JSON/)).toBeOnTheScreen();
  });

  it('is absent on the day of the first own record, when the demo entries are kept', async () => {
    await renderApp();
    await pressButton('Add postcard');
    await enterText('Name', 'My own card');
    await pressButton('Save');
    await pressButton('Keep');
    await pressButton('Back');

    expect(queryButton(/Make a backup/)).not.toBeOnTheScreen();
  });

  it('is absent after restoring a backup made today', async () => {
    const services = await renderApp({
      drawer,
      now: '2027-12-01T09:00:00-08:00',
    });
    await pressButton('Settings');
    await pressButton(/^Export JSON/);
    services.documentPicker.selectTextFile(
      'backup.json',
      readSharedFile(services),
    );
    await pressButton(/^Restore JSON/);
    await pressButton('Replace');
    await pressButton('Back');

    expect(queryButton(/Make a backup/)).not.toBeOnTheScreen();
  });
});
