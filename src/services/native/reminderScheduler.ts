import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import type {ReminderScheduler} from '../types';
import {createDateAtTime} from './timeOfDay';

const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'reminder';
// notifee throws if timestamp has passed by the time it validates the trigger.
const MIN_TRIGGER_DELAY_MS = 1000;

const getNextTimestamp = (timeHHMM: string): number => {
  const todayTimestamp = createDateAtTime(timeHHMM).getTime();
  return todayTimestamp - Date.now() >= MIN_TRIGGER_DELAY_MS
    ? todayTimestamp
    : createDateAtTime(timeHHMM, 1).getTime();
};

const canDisplayReminder = async ({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL_ID));

const scheduleDaily = async (timeHHMM: string, body: string): Promise<void> => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Daily reminder',
    sound: 'default',
  });
  // Reusing NOTIFICATION_ID replaces the trigger. Cancelling first would race with this call.
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextTimestamp(timeHHMM),
      repeatFrequency: RepeatFrequency.DAILY,
      // The default alarm type schedules nothing without SCHEDULE_EXACT_ALARM.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
};

/** Registers notifee's only background handler, so call it once, outside React. */
export const createReminderScheduler = (): ReminderScheduler => {
  const openListeners = new Set<() => void>();

  const handleEvent = async ({type}: Event) => {
    if (type === EventType.PRESS) {
      openListeners.forEach(listener => listener());
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: async () => {
      const settings = await notifee.requestPermission({
        badge: false,
        carPlay: false,
      });
      return (await canDisplayReminder(settings)) ? 'granted' : 'denied';
    },
    hasPermission: async () =>
      canDisplayReminder(await notifee.getNotificationSettings()),
    scheduleDaily,
    cancel: () => notifee.cancelNotification(NOTIFICATION_ID),
    onOpen: listener => {
      openListeners.add(listener);
      return () => {
        openListeners.delete(listener);
      };
    },
  };
};
