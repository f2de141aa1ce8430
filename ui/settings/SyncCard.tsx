/** The sync switch and its status. iCloud never confirms an upload, so the status never claims one. */
import { Platform } from 'react-native';
import { turnSync, useSyncStatus, type SyncStatus } from '@/state/sync';
import { Button } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';

const STATUS: Record<SyncStatus, string> = {
  unavailable:
    Platform.OS === 'android'
      ? 'Android has system backup but no sync. Your data is part of your device backup, and returns when you restore a new phone from it.'
      : 'There is no sync in a browser. Your data stays in this one.',
  off: 'Sync is off.',
  ask: 'The iCloud account on this device has changed. Nothing is uploaded to it until you say so.',
  waitingForStorage: 'Sync is paused until the data on this device has been opened.',
  starting: 'Sync is on.',
  handedOver: 'Sync is on. Changes are handed to iCloud, which sends them when it can.',
  signedOut: 'Sync is on, but this device does not seem to be signed in to iCloud.',
  downloading: 'iCloud is still downloading. Your changes follow shortly.',
  full: "iCloud's space for this app is full. Your data is safe here, but some changes are not shared.",
  unreadable:
    'Part of the data in iCloud could not be read and was left as it is. Update the app on every device.',
  failed: 'iCloud could not be reached. Your data is safe here.',
};

export function SyncCard() {
  const status = useSyncStatus();
  return (
    <Card>
      <Heading icon="weather" title="Sync" />
      {status !== 'unavailable' && (
        <Toggle
          title="Sync with iCloud"
          detail="Puts your spots and stands, with their positions, and your weights and alert rules in your own iCloud."
          on={status !== 'off'}
          onChange={turnSync}
        />
      )}
      <Text testID="sync-status">{STATUS[status]}</Text>
      {status === 'ask' && (
        <Button tone="primary" onPress={() => turnSync(true)}>
          Upload to this account
        </Button>
      )}
    </Card>
  );
}
