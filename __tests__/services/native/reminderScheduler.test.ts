import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  type Event,
  type TimestampTrigger,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createReminderScheduler} from '../../../src/services/native/reminderScheduler';
import type {ReminderScheduler} from '../../../src/services/types';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifeeMock = jest.mocked(notifee);
const BODY = 'A quiet moment for your drawer.';
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {notification: {id: 'daily-reminder'}},
};

const setAuthorizationStatus = (authorizationStatus: AuthorizationStatus) => {
  (notifee.requestPermission as jest.Mock).mockResolvedValue({
    authorizationStatus,
  });
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({
    authorizationStatus,
  });
};

const getNotifications = () =>
  notifeeMock.createTriggerNotification.mock.calls.map(
    ([notification]) => notification,
  );

const getTrigger = () =>
  notifeeMock.createTriggerNotification.mock.calls[0][1] as TimestampTrigger;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-01-09T07:00:00-08:00')});
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifeeMock.isChannelBlocked.mockResolvedValue(false);
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  let scheduler: ReminderScheduler;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    scheduler = createReminderScheduler();
  });

  describe('requestPermission', () => {
    test('resolves with "granted" when the user allows', async () => {
      await expect(scheduler.requestPermission()).resolves.toBe('granted');
    });

    test('resolves with "denied" when the user denies', async () => {
      setAuthorizationStatus(AuthorizationStatus.DENIED);

      await expect(scheduler.requestPermission()).resolves.toBe('denied');
    });
  });

  describe('hasPermission', () => {
    test.each([
      {status: 'AUTHORIZED', expected: true},
      {status: 'PROVISIONAL', expected: true},
      {status: 'DENIED', expected: false},
      {status: 'NOT_DETERMINED', expected: false},
    ] as const)(
      'resolves with $expected for $status',
      async ({status, expected}) => {
        setAuthorizationStatus(AuthorizationStatus[status]);

        await expect(scheduler.hasPermission()).resolves.toBe(expected);
      },
    );

    test('does not prompt', async () => {
      await scheduler.hasPermission();

      expect(notifee.requestPermission).not.toHaveBeenCalled();
    });
  });

  describe('scheduleDaily', () => {
    test('uses body as the notification text', async () => {
      await scheduler.scheduleDaily('08:00', BODY);

      expect(getNotifications()).toMatchObject([
        {body: 'A quiet moment for your drawer.'},
      ]);
    });

    test('repeats daily', async () => {
      await scheduler.scheduleDaily('08:00', BODY);

      expect(getTrigger().repeatFrequency).toBe(RepeatFrequency.DAILY);
    });

    test.each([
      {
        title: 'starts today when the time is in the future',
        now: '2027-01-09T07:00:00-08:00',
        time: '08:05',
        expected: '2027-01-09T08:05:00-08:00',
      },
      {
        title: 'starts tomorrow when the time has passed',
        now: '2026-12-31T09:00:00-08:00',
        time: '08:00',
        expected: '2027-01-01T08:00:00-08:00',
      },
      {
        title: 'starts tomorrow when the time is under one second away',
        now: '2027-01-09T07:59:59.999-08:00',
        time: '08:00',
        expected: '2027-01-10T08:00:00-08:00',
      },
      {
        title: 'keeps the local time when daylight saving starts',
        now: '2027-03-13T09:00:00-08:00',
        time: '08:00',
        expected: '2027-03-14T08:00:00-07:00',
      },
      {
        title: 'keeps the local time when daylight saving ends',
        now: '2027-11-06T09:00:00-07:00',
        time: '08:00',
        expected: '2027-11-07T08:00:00-08:00',
      },
      {
        title: 'keeps a time that daylight saving skipped today',
        now: '2027-03-14T09:00:00-07:00',
        time: '02:30',
        expected: '2027-03-15T02:30:00-07:00',
      },
    ])('$title', async ({now, time, expected}) => {
      jest.setSystemTime(new Date(now));

      await scheduler.scheduleDaily(time, BODY);

      expect(new Date(getTrigger().timestamp)).toEqual(new Date(expected));
    });

    test('reuses the notification id when rescheduling', async () => {
      await scheduler.scheduleDaily('08:00', BODY);
      await scheduler.scheduleDaily('09:30', BODY);

      expect(getNotifications()).toMatchObject([
        {id: 'daily-reminder'},
        {id: 'daily-reminder'},
      ]);
    });

    test('does not cancel the previous trigger', async () => {
      await scheduler.scheduleDaily('08:00', BODY);

      expect(notifee.cancelNotification).not.toHaveBeenCalled();
    });

    test('rejects when the library throws synchronously', async () => {
      notifeeMock.createTriggerNotification.mockImplementationOnce(() => {
        throw new Error('invalid trigger');
      });

      await expect(scheduler.scheduleDaily('08:00', BODY)).rejects.toThrow(
        'invalid trigger',
      );
    });
  });

  test('cancel removes the notification by its id', async () => {
    await scheduler.cancel();

    expect(notifee.cancelNotification).toHaveBeenCalledWith('daily-reminder');
  });

  describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'onOpen with %s',
    subscriptionMethod => {
      const emitEvent = (event: Event) => {
        const [handleEvent] = notifeeMock[subscriptionMethod].mock.calls[0];
        return handleEvent(event);
      };

      test('calls listener when the reminder is pressed', async () => {
        const listener = jest.fn();
        scheduler.onOpen(listener);

        await emitEvent(PRESS_EVENT);

        expect(listener).toHaveBeenCalledTimes(1);
      });

      test('ignores a delivery event', async () => {
        const listener = jest.fn();
        scheduler.onOpen(listener);

        await emitEvent({...PRESS_EVENT, type: EventType.DELIVERED});

        expect(listener).not.toHaveBeenCalled();
      });

      test('does not call listener after unsubscribe', async () => {
        const listener = jest.fn();
        const unsubscribe = scheduler.onOpen(listener);
        unsubscribe();

        await emitEvent(PRESS_EVENT);

        expect(listener).not.toHaveBeenCalled();
      });
    },
  );
});

describe('on android only', () => {
  let scheduler: ReminderScheduler;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    scheduler = createReminderScheduler();
  });

  test('hasPermission resolves with false when the channel is blocked', async () => {
    notifeeMock.isChannelBlocked.mockImplementation(
      async channelId => channelId === 'reminder',
    );

    await expect(scheduler.hasPermission()).resolves.toBe(false);
  });

  test('requestPermission resolves with "denied" when the channel is blocked', async () => {
    notifeeMock.isChannelBlocked.mockImplementation(
      async channelId => channelId === 'reminder',
    );

    await expect(scheduler.requestPermission()).resolves.toBe('denied');
  });

  test('scheduleDaily creates the channel', async () => {
    await scheduler.scheduleDaily('08:00', BODY);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminder',
      name: 'Daily reminder',
      sound: 'default',
    });
  });

  test('scheduleDaily sets the options that Android requires', async () => {
    await scheduler.scheduleDaily('08:00', BODY);

    expect(getNotifications()[0].android).toEqual({
      channelId: 'reminder',
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    });
  });

  test('scheduleDaily uses an inexact alarm', async () => {
    await scheduler.scheduleDaily('08:00', BODY);

    expect(getTrigger().alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });
});
