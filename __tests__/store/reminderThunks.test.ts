import {
  changeReminderTime,
  disableReminder,
  enableReminder,
  syncReminder,
} from '../../src/store/reminderThunks';
import {
  eraseAllData,
  replaceDrawer,
  resetToDemo,
  startEmptyDrawer,
} from '../../src/store/storageThunks';
import {buildDrawer} from '../support/builders';
import {failOperation} from '../support/fileFaults';
import {launchStore, waitForSaves} from '../support/launchStore';

type LaunchedStore = Awaited<ReturnType<typeof launchStore>>;

const ON = {reminderOn: true, scheduledTimes: ['08:00'], error: null};
const OFF = {reminderOn: false, scheduledTimes: [], error: null};

const getReminderState = ({getState, reminderScheduler}: LaunchedStore) => ({
  reminderOn: getState().drawer.settings.reminderOn,
  scheduledTimes: reminderScheduler.scheduled.map(({time}) => time),
  error: getState().status.reminderError,
});

const launchWithReminder = async () => {
  const app = await launchStore();
  await app.dispatch(enableReminder());
  await waitForSaves();
  return app;
};

describe('enableReminder', () => {
  it('turns the reminder on when permission is granted', async () => {
    expect(getReminderState(await launchWithReminder())).toEqual(ON);
  });

  it('schedules the notification text', async () => {
    const {reminderScheduler} = await launchWithReminder();

    expect(reminderScheduler.scheduled[0].body).toBe(
      'A quiet moment for your drawer.',
    );
  });

  it('leaves the reminder off when permission is denied', async () => {
    const app = await launchStore();
    app.reminderScheduler.permissionAnswer = 'denied';

    await app.dispatch(enableReminder());

    expect(getReminderState(app)).toEqual({...OFF, error: 'permissionDenied'});
  });

  it('leaves the reminder off when scheduling throws', async () => {
    const app = await launchStore();
    app.reminderScheduler.schedulingError = new Error('scheduling failed');

    await app.dispatch(enableReminder());

    expect(getReminderState(app)).toEqual({...OFF, error: 'schedulingFailed'});
  });

  it('clears the error of an earlier attempt', async () => {
    const app = await launchStore();
    app.reminderScheduler.permissionAnswer = 'denied';
    await app.dispatch(enableReminder());
    app.reminderScheduler.permissionAnswer = 'granted';

    await app.dispatch(enableReminder());

    expect(getReminderState(app)).toEqual(ON);
  });
});

describe('disableReminder', () => {
  it('cancels the reminder', async () => {
    const app = await launchWithReminder();

    await app.dispatch(disableReminder());

    expect(getReminderState(app)).toEqual(OFF);
  });

  it('leaves the reminder on when cancelling throws', async () => {
    const app = await launchWithReminder();
    jest
      .spyOn(app.reminderScheduler, 'cancel')
      .mockRejectedValue(new Error('cancel failed'));

    await app.dispatch(disableReminder());

    expect(getReminderState(app)).toEqual({...ON, error: 'cancellingFailed'});
  });

  it('runs after a pending enableReminder', async () => {
    const app = await launchStore();

    await Promise.all([
      app.dispatch(enableReminder()),
      app.dispatch(disableReminder()),
    ]);

    expect(getReminderState(app)).toEqual(OFF);
  });
});

describe('changeReminderTime', () => {
  it('reschedules a reminder that is on', async () => {
    const app = await launchWithReminder();

    await app.dispatch(changeReminderTime('06:30'));

    expect(getReminderState(app)).toEqual({...ON, scheduledTimes: ['06:30']});
  });

  it('does not schedule a reminder that is off', async () => {
    const app = await launchStore();

    await app.dispatch(changeReminderTime('06:30'));

    expect(getReminderState(app)).toEqual(OFF);
  });
});

it('turns the reminder off after permission is revoked', async () => {
  const app = await launchWithReminder();
  app.reminderScheduler.isPermissionGranted = false;

  await app.dispatch(syncReminder());

  expect(getReminderState(app)).toEqual({...OFF, error: 'permissionDenied'});
});

describe('a launch', () => {
  it('does not prompt for permission', async () => {
    const {reminderScheduler} = await launchStore();

    expect(reminderScheduler.permissionRequestCount).toBe(0);
  });

  it('reschedules the saved reminder', async () => {
    const app = await launchWithReminder();
    app.reminderScheduler.scheduled = [];

    expect(getReminderState(await launchStore(app))).toEqual(ON);
  });

  it('keeps the schedule while the drawer is unreadable', async () => {
    const app = await launchWithReminder();
    failOperation(app.fileSystem, 'readFile');

    const {reminderScheduler} = await launchStore(app);

    expect(reminderScheduler.scheduled).toHaveLength(1);
  });
});

describe('a restore', () => {
  const restoreReminder = replaceDrawer(
    buildDrawer({settings: {reminderOn: true, reminderTime: '07:15'}}),
  );

  it('schedules the reminder when permission is already granted', async () => {
    const app = await launchStore();
    app.reminderScheduler.isPermissionGranted = true;

    await app.dispatch(restoreReminder);

    expect(getReminderState(app)).toEqual({...ON, scheduledTimes: ['07:15']});
  });

  it('turns the reminder off without permission', async () => {
    const app = await launchStore();

    await app.dispatch(restoreReminder);

    expect(getReminderState(app)).toEqual({...OFF, error: 'permissionDenied'});
  });

  it('does not prompt for permission', async () => {
    const {dispatch, reminderScheduler} = await launchStore();

    await dispatch(restoreReminder);

    expect(reminderScheduler.permissionRequestCount).toBe(0);
  });

  it('cancels the reminder when the file has it off', async () => {
    const app = await launchWithReminder();

    await app.dispatch(replaceDrawer(buildDrawer()));

    expect(getReminderState(app)).toEqual(OFF);
  });
});

it.each([
  ['startEmptyDrawer', startEmptyDrawer],
  ['resetToDemo', resetToDemo],
])('%s keeps the reminder', async (_, createThunk) => {
  const app = await launchWithReminder();

  await app.dispatch(createThunk());

  expect(getReminderState(app)).toEqual(ON);
});

it('eraseAllData cancels the reminder', async () => {
  const app = await launchWithReminder();

  await app.dispatch(eraseAllData());

  expect(getReminderState(app)).toEqual(OFF);
});
