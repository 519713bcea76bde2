import * as Notifications from 'expo-notifications';

import type { AlertServices, AlertText } from './types';

/** Names both the notification and its Android channel. */
const ID = 'low-stock';
const OPENING_TIME = { hour: 9, minute: 0 };

// Without a handler, a notification is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt until a channel exists. On iOS this does nothing. */
async function nameChannel(name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(ID, { name, importance });
}

async function schedule({ channel, title, body }: AlertText): Promise<void> {
  await nameChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: ID,
      ...OPENING_TIME,
    },
  });
}

function onOpen(listener: () => void): () => void {
  function opened(response: Notifications.NotificationResponse | null): void {
    if (response?.notification.request.identifier !== ID) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }

  opened(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(opened);
  return () => subscription.remove();
}

export const alertServices: AlertServices = {
  dailyAlert: {
    permission: () => Notifications.getPermissionsAsync(),
    async askPermission(channel) {
      await nameChannel(channel);
      return Notifications.requestPermissionsAsync();
    },
    schedule,
    cancel: () => Notifications.cancelScheduledNotificationAsync(ID),
    onOpen,
  },
};
