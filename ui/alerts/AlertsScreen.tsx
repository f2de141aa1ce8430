/** Alerts: what to be told of, and what is coming up. */
import { ALERT_TYPES } from '@/core/library/records';
import { askToNotify, updateAlerts, useAlertStatus } from '@/state/alerts';
import { openSystemSettings } from '@/state/device';
import { useAllStands, useSpots } from '@/state/library';
import { useFeature } from '@/state/tier';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { TabScreen } from '../page/TabScreen';
import { Locked } from '../premium/Locks';
import { Text } from '../components/Text';
import { AlertTypeCard } from './AlertTypeCard';
import { ComingUp } from './ComingUp';

function DeliveryNotices() {
  const { permission, failed, upcoming } = useAlertStatus();
  return (
    <>
      {permission === 'refused' && (
        <Notice
          role="alert"
          text="Notifications are turned off for this app, so no alert can reach you."
        >
          <Button onPress={openSystemSettings}>Open settings</Button>
        </Notice>
      )}
      {permission === 'undecided' && upcoming.length > 0 && (
        <Notice text="Alerts need your permission to notify.">
          <Button onPress={askToNotify}>Allow</Button>
        </Notice>
      )}
      {permission === 'unsupported' && (
        <Notice
          calm
          text="A browser cannot deliver alerts. The list shows what a phone would get."
        />
      )}
      {failed && (
        <Notice role="alert" text="The alerts could not be scheduled.">
          <Button onPress={updateAlerts}>Retry</Button>
        </Notice>
      )}
    </>
  );
}

function Rules() {
  const spots = useSpots();
  const stands = useAllStands().map(({ spot, stand: { id, name } }) => ({ id, name, spot }));
  return (
    <TabScreen title="Alerts" aside={<ComingUp />}>
      <DeliveryNotices />
      {!stands.length && (
        <Text>
          {spots.length ? 'Wind alerts need a stand.' : 'Add a spot to set alerts for it.'}
        </Text>
      )}
      {ALERT_TYPES.map((type) => {
        const watched = type === 'windShift' ? stands : spots;
        return watched.length > 0 && <AlertTypeCard key={type} type={type} targets={watched} />;
      })}
    </TabScreen>
  );
}

export function AlertsScreen() {
  if (useFeature('alerts')) return <Rules />;
  return (
    <TabScreen title="Alerts">
      <Locked text="Alerts are premium." testID="locked" />
      <Text>
        They tell you before your hours start and end, before the wind turns on a stand, and before
        a change in pressure or a likely front.
      </Text>
    </TabScreen>
  );
}
