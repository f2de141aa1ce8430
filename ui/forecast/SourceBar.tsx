/** The top of a screen that judges: where its wind comes from, and the way to enter one. */
import { View } from 'react-native';
import type { Hour } from '@/core/forecast/timeline';
import { SAMPLE_LABEL } from '@/core/forecast/types';
import { refreshForecast, useLoad, usesSampleData } from '@/state/forecasts';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { Column } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { CacheAge, EntryAge, SourceRemarks } from './SourceNote';

interface Props {
  view: SpotView;
  /** Those that the screen's answer rests on. */
  hours: readonly Hour[];
  /** The instant at which the spot's clock is compared with the device's. */
  at: number;
  onEnterWind: () => void;
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 4,
    borderRadius: RADIUS.card,
  },
  sample: { backgroundColor: colors.warningTint },
  entered: { backgroundColor: colors.accentTint },
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 90 * textScale,
    paddingLeft: 12,
    paddingVertical: 4,
  },
  button: { paddingHorizontal: 12 },
  remarks: { paddingLeft: 12 },
}));

export function SourceBar({ view: { spot, timeline }, hours, at, onEnterWind }: Props) {
  const styles = useStyles();
  const { loading } = useLoad(spot);
  const entry = hours.find((hour) => hour.entry)?.entry;
  const isSample = hours.some(({ origin }) => origin === 'sample');
  const cacheShows = !usesSampleData || isSample;
  const needsWind = isSample || !hours.length;
  return (
    <View>
      <View style={[styles.bar, isSample && styles.sample, entry && styles.entered]}>
        <Column gap={0} style={styles.labels}>
          {isSample && (
            <Text kind="label" color="warning">
              {SAMPLE_LABEL}
            </Text>
          )}
          {entry && <EntryAge entry={entry} testID={cacheShows ? undefined : 'data-age'} />}
          {cacheShows && <CacheAge cache={timeline.cache} />}
          {!cacheShows && !entry && <Text kind="note">No wind entered</Text>}
        </Column>
        {!usesSampleData && (
          <IconButton
            icon="refresh"
            label="Refresh the forecast"
            onPress={loading ? null : () => refreshForecast(spot, 'always')}
          />
        )}
        <Button
          small
          testID="enter-wind"
          tone={needsWind ? 'primary' : 'quiet'}
          style={styles.button}
          onPress={onEnterWind}
        >
          Enter the wind
        </Button>
      </View>
      <View style={styles.remarks}>
        <SourceRemarks spot={spot} at={at} />
      </View>
    </View>
  );
}
