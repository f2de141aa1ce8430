/** Hourly Forecast: every hour from the chosen one to the provider's last. It is all free. */
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ForecastCache } from '@/core/forecast/cache';
import type { Hour } from '@/core/forecast/timeline';
import { links } from '@/core/navigation/links';
import { dateText, hourText, type SpotFormat } from '@/core/time/words';
import { dateAt, daySpan, iso } from '@/core/time/zone';
import { alertTitle, alertsDuring, weatherFacts } from '@/core/weather/facts';
import { directionText, speedText } from '@/core/wind/words';
import { refreshForecast } from '@/state/forecasts';
import { useSpotView } from '@/state/spotView';
import { Column, Row, a11yGroup } from '../components/Box';
import { Button } from '../components/Button';
import { Card, Heading, useTile } from '../components/Card';
import type { SpotProps } from '../page/routeParams';
import { usePanes } from '../page/panes';
import { Screen } from '../page/Screen';
import { Text } from '../components/Text';
import { ShiftLine, DownwindArrow, windSpoken } from '../wind/WindFigures';
import { DayTabs } from './HourControls';
import { DataAge, SampleNote, withSampleLabel } from './SourceNote';
import { WindChart } from './WindChart';

interface RowProps {
  hour: Hour;
  cache: ForecastCache;
  format: SpotFormat;
  opensDay: boolean;
}

const HourRow = memo(function HourRow({ hour, cache, format, opensDay }: RowProps) {
  const { start, wind } = hour;
  const { pressure, temperature, rain, snow, cloud, visibility } = weatherFacts(
    hour,
    cache,
    format,
  );
  const facts = [
    pressure,
    temperature,
    `Rain ${rain} · Snow ${snow}`,
    `Cloud ${cloud} · Visibility ${visibility}`,
  ];
  const warnings = [
    ...(hour.pressure.likelyFront ? ['Likely front'] : []),
    ...alertsDuring(cache, hour).map(alertTitle),
  ];
  return (
    <Column gap={8}>
      {opensDay && <Heading title={withSampleLabel(dateText(dateAt(start, format.zone)))} />}
      <View
        testID={`hour-${iso(start).slice(0, 13)}`}
        style={useTile().tile}
        {...a11yGroup(hourText(start, format), windSpoken(wind, format), ...warnings, ...facts)}
      >
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Text kind="figure">{`${hourText(start, format)} `}</Text>
          <Row gap={6}>
            <DownwindArrow wind={wind} />
            <Text kind="figure">{`${directionText(wind)} `}</Text>
          </Row>
        </Row>
        <Text kind="note">
          <Text kind="strong">{speedText(wind, format)}</Text>
          <ShiftLine wind={wind} />
          {warnings.length > 0 && (
            <Text kind="label" color="bad">{`\n${warnings.join('\n')}`}</Text>
          )}
          {`\n${facts.join('\n')}`}
        </Text>
      </View>
    </Column>
  );
});

export function HourlyScreen({ spot, at }: SpotProps) {
  const view = useSpotView(spot);
  const { forecast, format, now, today } = view;
  const [picked, setPicked] = useState(at);
  const from = picked ?? now;
  const date = dateAt(from, format.zone);
  const day = daySpan(date, format.zone);
  const hours = useMemo(
    () => forecast?.during({ start: from, end: forecast.end }) ?? [],
    [forecast, from],
  );
  const dayHours = forecast?.during(day) ?? [];
  const { wide } = usePanes();

  const overview = forecast && (
    <Card>
      <DayTabs
        view={view}
        date={date}
        onChange={(to) => setPicked(to === today ? null : daySpan(to, format.zone).start)}
      />
      <>
        <WindChart day={day} hours={dayHours} format={format} />
      </>
    </Card>
  );
  const dateOf = (instant: number) => dateAt(instant, format.zone);
  const opensDay = (hour: Hour) =>
    hour === hours[0] || dateOf(forecast?.at(hour.start - 1)?.start ?? 0) !== dateOf(hour.start);

  return (
    <Screen
      title="Hourly Forecast"
      caption={spot.name}
      parent={links.spot(spot.id)}
      onPull={() => refreshForecast(spot, 'always')}
      aside={wide && overview}
      rows={{
        items: hours,
        first: 2,
        // By place in the list, so that another day reuses the rows that are drawn.
        keyOf: ({ start }) => String(start - (hours[0]?.start ?? 0)),
        render: (hour) =>
          forecast ? (
            <HourRow hour={hour} cache={forecast.cache} format={format} opensDay={opensDay(hour)} />
          ) : (
            <></>
          ),
      }}
    >
      <Column gap={6}>
        <SampleNote />
        <DataAge view={view} at={from} />
      </Column>
      {!wide && overview}
      {dayHours.some(({ end }) => end <= from) && (
        <Button onPress={() => setPicked(day.start)}>Show earlier hours</Button>
      )}
      {forecast && !hours.length && (
        <Text>The forecast has run out. Connect to load a new one.</Text>
      )}
    </Screen>
  );
}
