/** A stand-in for expo-notifications, typed by its types. */
import type * as Notifications from 'expo-notifications';

export const centre = {
  pending: new Map<string, Notifications.NotificationRequestInput>(),
  /** The id of every request, in order. */
  requests: [] as string[],
  channels: new Set<string>(),
  permission: { status: 'granted', granted: true, canAskAgain: true },
  /** What the user answers when asked. */
  answer: { status: 'granted', granted: true, canAskAgain: true },
  handler: null as Notifications.NotificationHandler | null,
  launchedBy: null as Notifications.NotificationResponse | null,
  tap: (_response: Notifications.NotificationResponse) => {},
};

/** Takes out the notifications that are due. Until then they are listed, as Android's late ones are. */
export function deliverDue() {
  const due = [...centre.pending.values()].filter(({ trigger }) => trigger.date <= Date.now());
  due.forEach(({ identifier }) => centre.pending.delete(identifier));
  return due;
}

const permission = async () => centre.permission as Notifications.NotificationPermissionsStatus;

export const library = {
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  ...({
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      centre.permission = centre.answer;
      return permission();
    },
    async setNotificationChannelAsync(id) {
      centre.channels.add(id);
      return null;
    },
    async scheduleNotificationAsync(request) {
      centre.requests.push(request.identifier);
      centre.pending.set(request.identifier, request);
      return request.identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void centre.pending.delete(id),
    getAllScheduledNotificationsAsync: async () =>
      [...centre.pending.values()] as Notifications.NotificationRequest[],
    setNotificationHandler: (handler) => void (centre.handler = handler),
    getLastNotificationResponse: () => centre.launchedBy,
    clearLastNotificationResponse: () => void (centre.launchedBy = null),
    addNotificationResponseReceivedListener(listener) {
      centre.tap = listener;
      return { remove() {} };
    },
  } satisfies Partial<typeof Notifications>),
};
