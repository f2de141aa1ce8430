/** One hour of the forecast: time, wind, temperature and pressure in columns, over sky and warnings. */
import { View } from 'react-native';
import type { ForecastCache } from '@/core/forecast/cache';
import type { Hour } from '@/core/forecast/timeline';
import { SAMPLE_SOURCE_ID } from '@/core/forecast/types';
import { DASH } from '@/core/text/units';
import { dateText, hourText, type SpotFormat } from '@/core/time/words';
import { dateAt, iso } from '@/core/time/zone';
import { weatherFacts } from '@/core/weather/facts';
import { alertTitle, alertsDuring } from '@/core/weather/officialAlerts';
import { ENTERED_LABEL } from '@/core/wind/entered';
import { directionText, fullWindText, shiftText, speedText } from '@/core/wind/words';
import { a11yGroup } from '../components/Box';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { disagreementText } from '../wind/WindFigures';

const useStyles = makeStyles(({ textScale }) => ({
  row: { flexDirection: 'row', columnGap: 3, paddingVertical: 4, marginHorizontal: -6 },
  time: { width: 44 * textScale },
  // Columns that do not fit wrap beside the time, and not under it.
  readings: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  wind: { flexGrow: 1, flexBasis: 76 * textScale },
  column: { flexGrow: 1, flexBasis: 71 * textScale },
  line: { width: '100%' },
}));

interface Props {
  hour: Hour;
  cache: ForecastCache | null;
  format: SpotFormat;
}

export function HourRow({ hour, cache, format }: Props) {
  const styles = useStyles();
  const { start, wind, origin } = hour;
  const facts = weatherFacts(hour, cache, format);
  const [time, day] = [hourText(start, format), dateText(dateAt(start, format.zone))];
  const entered = origin === 'entered' && ENTERED_LABEL;
  const sample = origin === 'sample' && 'Sample';
  const sky = [
    `Rain ${facts.rain}`,
    `Snow ${facts.snow}`,
    `Cloud ${facts.cloud}`,
    `Visibility ${facts.visibility}`,
  ];
  const [, from = '', direction] = /^(from )?(.*)/.exec(directionText(wind)) ?? [];
  const warnings = [
    hour.pressure.likelyFront && 'Likely front',
    disagreementText(hour, format),
    ...(entered && cache?.source === SAMPLE_SOURCE_ID
      ? []
      : alertsDuring(cache, hour).map(alertTitle)),
  ].filter(Boolean);

  return (
    <View
      testID={`hour-${iso(start).slice(0, 13)}`}
      style={styles.row}
      {...a11yGroup(
        day,
        time,
        entered,
        sample,
        fullWindText(wind, format),
        ...warnings,
        facts.temperature,
        facts.againstNormal,
        facts.pressure,
        facts.trend,
        ...sky,
      )}
    >
      <Text kind="tiny" color="muted" style={styles.time}>
        <Text kind="label">{`${time.replace(':00 ', ' ')}\n`}</Text>
        {`${day.slice(0, -4)}\n`}
        {sample && <Text kind="tiny" color="warning">{`${sample}\n`}</Text>}
      </Text>
      <View style={styles.readings}>
        <Text kind="tiny" style={styles.wind}>
          {from}
          <Text kind="label">{`${direction}\n`}</Text>
          {`${speedText(wind, format)}\n`}
        </Text>
        <Text kind="tiny" color="muted" style={styles.column}>
          <Text kind="label">{`${facts.temperature}\n`}</Text>
          {`${facts.againstNormal ?? DASH}\n`}
        </Text>
        <Text kind="tiny" color="muted" style={styles.column}>
          <Text kind="label">{`${facts.pressure}\n`}</Text>
          {`${facts.briefTrend}\n`}
        </Text>
        <Text kind="tiny" color="muted" style={styles.line}>
          {`${sky.join(' · ')}\n`}
          {entered && <Text kind="tiny" color="accent">{`${entered}. `}</Text>}
          {wind.shift && <Text kind="tiny" color="warning">{`${shiftText(wind.shift)}. `}</Text>}
          {warnings.length > 0 && (
            <Text kind="tiny" color="bad">
              {warnings.join('. ')}
            </Text>
          )}
        </Text>
      </View>
    </View>
  );
}
