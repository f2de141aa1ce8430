/** A browser cannot schedule a notification. The Alerts screen still lists what is coming up. */
import type { AlertDelivery } from '@/core/alerts/types';

export const alertDelivery: AlertDelivery = {
  schedule: async () => {},
  cancel: async () => {},
  pendingIds: async () => [],
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  onOpen: () => () => {},
  showBanners: () => {},
};
