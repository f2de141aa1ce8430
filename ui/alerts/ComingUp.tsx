/** The next alerts, and how far the plan reaches. */
import { MOST_PENDING } from '@/core/alerts/plan';
import { clockText, dayText, zoneNote } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import { allowExactAlarms, useAlertStatus } from '@/state/alerts';
import { useClock } from '@/state/clock';
import { deviceOffsetMin } from '@/state/device';
import { useDisplay } from '@/state/settings';
import { Column } from '../components/Box';
import { Card, Heading, LinkRow } from '../components/Card';
import { Text } from '../components/Text';
import { LoadFailure, StaleNote } from '../forecast/SourceNote';
import { goTo } from '../page/navigation';

const LISTED = 10;

export function ComingUp() {
  const display = useDisplay();
  const { upcoming, full, weatherEnd } = useAlertStatus();
  const now = useClock();
  const ahead = upcoming.filter(({ sendAt }) => sendAt >= now);
  const last = full ? upcoming.at(-1) : undefined;

  const when = (at: number, zone: string) =>
    `${dayText(dateAt(at, zone), dateAt(now, zone))} ${clockText(at, { ...display, zone })}`;
  const until = (at: number, zone: string) =>
    [when(at, zone).replace(/^To/, 'to'), zoneNote(zone, at, deviceOffsetMin(at))]
      .filter(Boolean)
      .join('. ');

  return (
    <Card testID="upcoming">
      <Heading icon="bell" title="Coming up" />
      {last && (
        <Text>{`Planned until ${until(last.sendAt, last.zone)}. The phone holds ${MOST_PENDING} alerts, and opening the app plans more.`}</Text>
      )}
      {weatherEnd && (weatherEnd.at ?? 0) < (last?.sendAt ?? Infinity) && (
        <Column gap={0}>
          <Text>
            {weatherEnd.at === null
              ? `${weatherEnd.spot.name} has no wind ahead, so no weather alert is planned there.`
              : `Weather alerts for ${weatherEnd.spot.name} are planned until ${until(weatherEnd.at, weatherEnd.spot.timeZone)}.`}
          </Text>
          <StaleNote {...weatherEnd} />
          <LoadFailure spot={weatherEnd.spot} />
        </Column>
      )}
      {ahead.slice(0, LISTED).map(({ id, sendAt, zone, title, body, link, basis }) => (
        <Column key={id} gap={0}>
          <LinkRow
            title={when(sendAt, zone)}
            detail={`${title}\n${body}`}
            onPress={() => goTo(link)}
          />
          <StaleNote {...basis} />
        </Column>
      ))}
      {!ahead.length && <Text>Nothing is planned.</Text>}
      {ahead.length > LISTED && <Text>{`And ${ahead.length - LISTED} more.`}</Text>}
      <Text kind="note">
        Alerts are planned from the winds you entered and the last forecast that loaded. Open the
        app now and then to keep them fresh.
      </Text>
      {allowExactAlarms && (
        <LinkRow
          icon="clock"
          title="Allow exact alarms"
          detail="Without them Android may be up to an hour late."
          onPress={allowExactAlarms}
        />
      )}
    </Card>
  );
}
