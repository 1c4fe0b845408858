import {screen} from '@testing-library/react-native';
import {
  enterForeground,
  getButton,
  pressButton,
  selectTime,
  setSwitch,
  tapReminder,
} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {getHeading, queryButton} from '../support/queries';
import {renderApp} from '../support/renderApp';

let services;

const setReminder = (isOn: boolean) => setSwitch('Morning reminder', isOn);

beforeEach(async () => {
  services = await renderApp({drawer: buildDrawer()});
  await pressButton('Settings');
});

describe('while off', () => {
  it('has not asked for permission', () => {
    expect(services.reminderScheduler.permissionRequestCount).toBe(0);
  });

  it('has no time row', () => {
    expect(queryButton(/^Time/)).not.toBeOnTheScreen();
  });

  it('offers the system settings after a denial', async () => {
    services.reminderScheduler.permissionAnswer = 'denied';
    await setReminder(true);
    await pressButton('Open system settings');

    expect(services.systemUi.openSettingsCount).toBe(1);
  });

  it('removes the denial hint once permission is granted in the system settings', async () => {
    services.reminderScheduler.permissionAnswer = 'denied';
    await setReminder(true);
    services.reminderScheduler.isPermissionGranted = true;
    await enterForeground();

    expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
  });

  it('stays off with a message when scheduling fails', async () => {
    services.reminderScheduler.schedulingError = new Error('scheduling failed');
    await setReminder(true);

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The reminder could not be set/,
    );
  });
});

describe('while on', () => {
  beforeEach(() => setReminder(true));

  it('is scheduled once for 08:00', () => {
    expect(getButton('Time, 08:00')).toBeOnTheScreen();
    expect(services.reminderScheduler.scheduled).toEqual([
      {time: '08:00', body: 'A quiet moment for your drawer.'},
    ]);
  });

  it('is rescheduled for a new time', async () => {
    await selectTime('06:45');

    expect(getButton('Time, 06:45')).toBeOnTheScreen();
    expect(services.reminderScheduler.scheduled).toMatchObject([
      {time: '06:45'},
    ]);
  });

  it('is cancelled by the toggle', async () => {
    await setReminder(false);

    expect(services.reminderScheduler.scheduled).toEqual([]);
  });

  it('is rescheduled in the foreground', async () => {
    services.reminderScheduler.scheduled = [];
    await enterForeground();

    expect(services.reminderScheduler.scheduled).toMatchObject([
      {time: '08:00'},
    ]);
  });

  it('turns off in the foreground when permission was revoked', async () => {
    services.reminderScheduler.isPermissionGranted = false;
    await enterForeground();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(services.reminderScheduler.scheduled).toEqual([]);
  });

  it('opens Home on a tap', async () => {
    await pressButton(/^Import from a spreadsheet/);
    await tapReminder(services);

    expect(getHeading('Your drawer')).toBeOnTheScreen();
  });
});
