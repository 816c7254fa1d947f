import { ANDROID_CHANNEL } from '@debei/core/push';
import type { PushToken } from '@debei/core/schemas/push';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { toPermission } from './permission';
import type { NotificationService, PushData } from './types';

const silencers = new Set<(data: PushData) => boolean>();

const dataOf = ({ request }: Notifications.Notification): PushData => request.content.data ?? {};

const toPushToken = ({ data }: Notifications.DevicePushToken): PushToken => ({
  token: String(data),
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
});

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const show = ![...silencers].some((matches) => matches(dataOf(notification)));
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

/** Android shows neither its prompt nor a push until the channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: i18n.t('shell.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications: NotificationService = {
  permission: () => Notifications.getPermissionsAsync().then(toPermission),
  async request() {
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async pushToken() {
    try {
      await ensureChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    } catch {
      // Expo Go on Android, a build without push credentials, or no network.
      return null;
    }
  },
  onPushToken(listener) {
    try {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    } catch {
      // Expo Go on Android.
      return () => {};
    }
  },
  // Android needs a network for this.
  unregister: () => void Notifications.unregisterForNotificationsAsync().catch(() => {}),
  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(dataOf(response.notification));
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  silence(matches) {
    silencers.add(matches);
    return () => void silencers.delete(matches);
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  openSettings: () => Linking.openSettings(),
};
