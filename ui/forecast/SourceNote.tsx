/** Where the wind on screen comes from, how old it is, and the way to enter a true one. */
import { ageText, isOld, type ForecastCache } from '@/core/forecast/cache';
import { NO_FORECAST, SAMPLE_LABEL } from '@/core/forecast/types';
import type { Spot } from '@/core/library/records';
import { clockText, zoneNote } from '@/core/time/words';
import { lifeOf } from '@/core/wind/entered';
import { useClock } from '@/state/clock';
import { deviceOffsetMin } from '@/state/device';
import { enterWind } from '@/state/enteredWind';
import { refreshForecast, useLoad, usesSampleData } from '@/state/forecasts';
import type { SpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';

const NARROW = { paddingHorizontal: 14 };

const EnterWindButton = ({ onPress }: { onPress: () => void }) => (
  <Button tone={usesSampleData ? 'primary' : 'quiet'} style={NARROW} onPress={onPress}>
    Enter the wind
  </Button>
);

/** Draws nothing in a build that has a provider. */
export const SampleNote = ({ onEnterWind }: { onEnterWind?: () => void }) =>
  usesSampleData && (
    <Notice text={SAMPLE_LABEL}>{onEnterWind && <EnterWindButton onPress={onEnterWind} />}</Notice>
  );

/** For a heading that the note above it can scroll away from. */
export const withSampleLabel = (text: string) => (usesSampleData ? `${text} · Sample data` : text);

export function EnteredNote({
  view: { spot, format, entered },
  onChange,
}: {
  view: SpotView;
  onChange: () => void;
}) {
  if (!entered) return null;
  const { start, end } = lifeOf(entered);
  return (
    <Notice
      calm
      icon="wind"
      text={`Entered wind at ${clockText(start, format)}. It holds until ${clockText(end, format)}.`}
    >
      <Row wrap>
        <Button label="Change the entered wind" style={NARROW} onPress={onChange}>
          Change
        </Button>
        <IconButton
          icon="close"
          label="Clear the entered wind"
          onPress={() => enterWind(spot, null)}
        />
      </Row>
    </Notice>
  );
}

export function Age({ cache }: { cache: ForecastCache }) {
  const text = useClock((now) => ageText(cache, now));
  const old = useClock((now) => isOld(cache, now));
  return (
    <Row gap={6}>
      {old && <Icon name="clock" size={18} color="warning" weight="fill" />}
      <Text kind={old ? 'label' : 'note'} color={old ? 'warning' : 'muted'} testID="data-age">
        {text}
      </Text>
    </Row>
  );
}

export const spotZoneNote = ({ timeZone }: Spot, at: number) =>
  zoneNote(timeZone, at, deviceOffsetMin(at));

interface Props {
  view: SpotView;
  /** The instant on screen, at which the spot's clock is compared with the device's. */
  at?: number;
  onEnterWind?: () => void;
}

export function DataAge({ view: { spot, forecast, now }, at = now, onEnterWind }: Props) {
  const { loading, failure } = useLoad(spot);
  const zone = spotZoneNote(spot, at);
  return (
    <Row wrap>
      <Column gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 }}>
        {forecast ? (
          <Age cache={forecast.cache} />
        ) : (
          <Text kind="strong" testID="data-age">
            {NO_FORECAST}
          </Text>
        )}
        {loading && <Text kind="note">Loading…</Text>}
        {!!failure && (
          <Text kind="note" color="warning" role="alert">
            {failure}
          </Text>
        )}
        {!!zone && <Text kind="note">{zone}</Text>}
      </Column>
      {onEnterWind && <EnterWindButton onPress={onEnterWind} />}
      {!usesSampleData && (
        <IconButton
          icon="refresh"
          label="Refresh the forecast"
          onPress={loading ? null : () => refreshForecast(spot, 'always')}
        />
      )}
    </Row>
  );
}
