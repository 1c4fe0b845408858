import {noop} from 'es-toolkit';
import type {AppThunk} from './createAppStore';
import {settingsUpdated} from './drawerSlice';
import {reminderErrorChanged, type ReminderError} from './statusSlice';

const REMINDER_BODY = 'A quiet moment for your drawer.';

const setReminderState =
  (reminderOn: boolean, error: ReminderError | null): AppThunk =>
  (dispatch, getState) => {
    if (getState().drawer.settings.reminderOn !== reminderOn) {
      dispatch(settingsUpdated({reminderOn}));
    }
    dispatch(reminderErrorChanged(error));
  };

const scheduleReminder =
  (checkPermission: () => Promise<boolean>): AppThunk<Promise<void>> =>
  async (dispatch, getState, {reminderScheduler}) => {
    let error: ReminderError | null = null;
    try {
      if (await checkPermission()) {
        const {reminderTime} = getState().drawer.settings;
        await reminderScheduler.scheduleDaily(reminderTime, REMINDER_BODY);
      } else {
        error = 'permissionDenied';
      }
    } catch {
      error = 'schedulingFailed';
    }
    if (error) {
      await reminderScheduler.cancel().catch(noop);
    }
    dispatch(setReminderState(error === null, error));
  };

/** The only action that prompts for permission. */
export const enableReminder =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, {reminderScheduler, reminderQueue}) =>
    reminderQueue.enqueue(() =>
      dispatch(
        scheduleReminder(
          async () =>
            (await reminderScheduler.requestPermission()) === 'granted',
        ),
      ),
    );

export const disableReminder =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, {reminderScheduler, reminderQueue}) =>
    reminderQueue.enqueue(async () => {
      try {
        await reminderScheduler.cancel();
        dispatch(setReminderState(false, null));
      } catch {
        dispatch(reminderErrorChanged('cancellingFailed'));
      }
    });

/** Makes the schedule agree with the settings and the current permission. */
export const syncReminder =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {reminderScheduler, reminderQueue}) =>
    reminderQueue.enqueue(async () => {
      const {drawer, status} = getState();
      if (status.loadStatus !== 'ready') {
        return;
      }
      if (drawer.settings.reminderOn) {
        await dispatch(
          scheduleReminder(() => reminderScheduler.hasPermission()),
        );
        return;
      }
      await reminderScheduler.cancel().catch(noop);
      if (
        status.reminderError === 'permissionDenied' &&
        (await reminderScheduler.hasPermission().catch(noop))
      ) {
        dispatch(reminderErrorChanged(null));
      }
    });

export const changeReminderTime =
  (reminderTime: string): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(settingsUpdated({reminderTime}));
    return dispatch(syncReminder());
  };
