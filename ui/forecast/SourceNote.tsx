/** Where the wind on screen comes from and how old it is. */
import { ageText, isOld, isStale, type ForecastCache } from '@/core/forecast/cache';
import { originLabel } from '@/core/forecast/spotTimeline';
import type { Hour } from '@/core/forecast/timeline';
import { NO_FORECAST, SAMPLE_LABEL } from '@/core/forecast/types';
import type { Spot } from '@/core/library/records';
import { zoneNote } from '@/core/time/words';
import { entryAgeText, isEntryOld, type EnteredWind } from '@/core/wind/entered';
import { useClock } from '@/state/clock';
import { deviceOffsetMin } from '@/state/device';
import { useLoad, usesSampleData } from '@/state/forecasts';
import type { SpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';

/** Draws nothing in a build that has a provider. */
export const SampleNote = () => usesSampleData && <Notice text={SAMPLE_LABEL} />;

/** For a heading that the note at the top of the screen can scroll away from. */
export function withOrigin(text: string, hours: readonly (Hour | null)[]) {
  const label = originLabel(hours.filter((hour) => hour !== null));
  return label ? `${text} · ${label === SAMPLE_LABEL ? 'Sample data' : label}` : text;
}

export const spotZoneNote = ({ timeZone }: Spot, at: number) =>
  zoneNote(timeZone, at, deviceOffsetMin(at));

interface AgeProps {
  text: string;
  old: boolean;
  bold?: boolean;
  testID?: string;
}

const Age = ({ text, old, bold, testID }: AgeProps) => (
  <Row gap={4}>
    {old && <Icon name="clock" size={16} color="warning" weight="fill" />}
    <Text
      kind={old || bold ? 'label' : 'note'}
      color={old ? 'warning' : bold ? 'accent' : 'muted'}
      testID={testID}
    >
      {text}
    </Text>
  </Row>
);

export function EntryAge({ entry, testID }: { entry: EnteredWind; testID?: string }) {
  const text = useClock((now) => entryAgeText(entry, now));
  const old = useClock((now) => isEntryOld(entry, now));
  return <Age bold text={text} old={old} testID={testID} />;
}

export function CacheAge({ cache }: { cache: ForecastCache | null }) {
  const text = useClock((now) => (cache ? ageText(cache, now) : NO_FORECAST));
  const old = useClock((now) => cache !== null && isOld(cache, now));
  return <Age text={text} old={old} testID="data-age" />;
}

/** Why the spot's last load failed. */
export function LoadFailure({ spot }: { spot: Spot }) {
  const { failure } = useLoad(spot);
  useAnnouncement(failure?.message ?? null);
  return (
    failure && (
      <Text kind="note" color="warning" role="alert" aria-live="polite">
        {failure.message}
        {!!failure.detail && <Text kind="small">{` (${failure.detail})`}</Text>}
      </Text>
    )
  );
}

/** The last failure, and whose clock the times are on. */
export function SourceRemarks({ spot, at }: { spot: Spot; at: number }) {
  const zone = spotZoneNote(spot, at);
  return (
    <>
      <LoadFailure spot={spot} />
      {!!zone && <Text kind="note">{zone}</Text>}
    </>
  );
}

export const DataAge = ({ view, at }: { view: SpotView; at: number }) => (
  <Column gap={0}>
    <CacheAge cache={view.timeline.cache} />
    <SourceRemarks spot={view.spot} at={at} />
  </Column>
);

interface StaleProps {
  spot: Spot;
  cache: ForecastCache | null;
  hours: readonly Hour[];
  /** Says whose it is, where two spots share a row. */
  named?: boolean;
}

/** In a list of several spots: one spot's own age and failure, once they are worth knowing. */
export function StaleNote({ spot, cache, hours, named }: StaleProps) {
  const { failure } = useLoad(spot);
  const entry = hours.find((hour) => hour.entry)?.entry;
  // Under an entered wind, moonlight and the score still draw on a real forecast's cloud.
  const isCached = ({ origin, readings }: Hour) =>
    origin !== 'entered' || readings.cloudPct !== null;
  const cached = cache && hours.some(isCached) ? cache : null;
  const text = useClock((now) =>
    [
      entry && isEntryOld(entry, now) && entryAgeText(entry, now),
      cached &&
        (failure || isStale(cached, now)) &&
        (entry ? 'Forecast: ' : '') + ageText(cached, now),
      cached && failure && 'refresh failed',
    ]
      .filter(Boolean)
      .join(' · '),
  );
  return (
    !!text && (
      <Text kind="small" color="warning">
        {named ? `${spot.name}: ${text}` : text}
      </Text>
    )
  );
}
