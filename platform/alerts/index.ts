/** Alerts as notifications scheduled on the device. No push token is ever asked for. */
import {
  AndroidImportance,
  IosAuthorizationStatus,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { ALERT_NAMES, type AlertDelivery, type AlertPermission } from '@/core/alerts/types';
import type { Link } from '@/core/navigation/links';
import { ALERT_TYPES, type AlertType } from '@/core/library/records';

async function openChannel(type: AlertType) {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(type, {
    name: ALERT_NAMES[type],
    importance: AndroidImportance.HIGH,
  });
}

/** Android says "denied" before it has asked, and can say `granted` while switched off. */
function permissionFrom({
  status,
  granted,
  canAskAgain,
  ios,
}: NotificationPermissionsStatus): AlertPermission {
  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain && !granted ? 'undecided' : 'refused';
}

export const alertDelivery: AlertDelivery = {
  async schedule({ id, rule, title, body, link }, when) {
    await openChannel(rule.type);
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: when, channelId: rule.type },
    });
  },
  cancel: (id) => cancelScheduledNotificationAsync(id),
  pendingIds: async () =>
    (await getAllScheduledNotificationsAsync()).map((each) => each.identifier),
  permission: async () => permissionFrom(await getPermissionsAsync()),
  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await Promise.all(ALERT_TYPES.map(openChannel));
    const answer = permissionFrom(await requestPermissionsAsync());
    return answer === 'granted' ? answer : 'refused';
  },
  onOpen(open) {
    const follow = (response: NotificationResponse | null) => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      clearLastNotificationResponse();
      open(link as Link);
    };
    // The tap that started the app came before any listener.
    follow(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
  showBanners: (show) =>
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: show,
        shouldShowList: true,
        // On Android a sound brings the banner with it.
        shouldPlaySound: show,
        shouldSetBadge: false,
      }),
    }),
};
