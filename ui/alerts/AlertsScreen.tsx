/** Alerts: what to be told of, and what is coming up. */
import { useMemo } from 'react';
import { ALERT_TYPES } from '@/core/library/records';
import { clockText, dayText } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import { askToNotify, replanAlerts, useAlertStatus } from '@/state/alerts';
import { useClock } from '@/state/clock';
import { openAlarmSettings, openSystemSettings } from '@/state/device';
import { useAllStands } from '@/state/library';
import { useDisplay } from '@/state/settings';
import { useFeature } from '@/state/tier';
import { Button } from '../components/Button';
import { Card, Heading, LinkRow } from '../components/Card';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';
import { TabScreen } from '../page/TabScreen';
import { Locked } from '../premium/Locks';
import { useSpotFilter } from '../spots/useSpotFilter';
import { Text } from '../components/Text';
import { AlertTypeCard } from './AlertTypeCard';

const LISTED = 10;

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
          <Button onPress={replanAlerts}>Retry</Button>
        </Notice>
      )}
    </>
  );
}

function ComingUp() {
  const display = useDisplay();
  const upcoming = useAlertStatus((status) => status.upcoming);
  const now = useClock();
  const ahead = upcoming.filter(({ sendAt }) => sendAt >= now);
  return (
    <Card testID="upcoming">
      <Heading icon="bell" title="Coming up" />
      {ahead.slice(0, LISTED).map(({ id, sendAt, zone, title, body, link }) => (
        <LinkRow
          key={id}
          title={`${dayText(dateAt(sendAt, zone), dateAt(now, zone))} ${clockText(sendAt, { ...display, zone })}`}
          detail={`${title}\n${body}`}
          onPress={() => goTo(link)}
        />
      ))}
      {!ahead.length && <Text>Nothing is planned.</Text>}
      {ahead.length > LISTED && <Text>{`And ${ahead.length - LISTED} more.`}</Text>}
      <Text kind="note">
        Alerts are planned from the last forecast that loaded. Open the app now and then to keep
        them fresh.
      </Text>
      {openAlarmSettings && (
        <LinkRow
          icon="clock"
          title="Allow exact alarms"
          detail="Without them Android may be up to an hour late."
          onPress={openAlarmSettings}
        />
      )}
    </Card>
  );
}

function Rules() {
  const { spots, filter } = useSpotFilter();
  const allStands = useAllStands();
  const stands = useMemo(
    () =>
      allStands.flatMap(({ spot, stand: { id, name } }) =>
        spots.includes(spot) ? { id, name, detail: spot.name } : [],
      ),
    [spots, allStands],
  );

  return (
    <TabScreen title="Alerts" aside={<ComingUp />}>
      <DeliveryNotices />
      {filter}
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
