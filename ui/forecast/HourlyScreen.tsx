/** Hourly Forecast: every hour from the chosen one to the last that is known. It is all free. */
import { links } from '@/core/navigation/links';
import { daySpan } from '@/core/time/zone';
import { refreshForecast } from '@/state/forecasts';
import { goesWith, useHourSelection } from '@/state/hourSelection';
import { Column, Row } from '../components/Box';
import { Button } from '../components/Button';
import { Card, CardRow } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { usePanes } from '../page/panes';
import type { SpotProps } from '../page/routeParams';
import { Screen } from '../page/Screen';
import { DayTabs } from './HourControls';
import { HourRow } from './HourRow';
import { DataAge, SampleNote } from './SourceNote';
import { WindChart } from './WindChart';

const useStyles = makeStyles(() => ({
  head: { marginBottom: 8 },
  source: { justifyContent: 'space-between', rowGap: 0 },
}));

export function HourlyScreen({ spot, at }: SpotProps) {
  const styles = useStyles();
  const { view, selected, dates, pick } = useHourSelection(spot, at);
  const { wide } = usePanes();
  const { timeline, format, today } = view;
  const day = daySpan(selected.date, format.zone);
  const hours = timeline.during({ start: selected.at, end: timeline.end });
  const dayHours = timeline.during(day);
  const isSample = !dayHours.some(({ origin }) => origin !== 'sample');

  const overview = (
    <Card dense>
      <DayTabs
        dates={dates}
        date={selected.date}
        today={today}
        onChange={(to) => pick(to === today ? null : daySpan(to, format.zone).start)}
      />
      <WindChart
        day={day}
        hours={dayHours.filter((hour) => goesWith({ isSample }, hour))}
        format={format}
      />
    </Card>
  );

  return (
    <Screen
      title="Hourly Forecast"
      parent={links.spot(spot.id)}
      actions={
        dayHours.some(({ end }) => end <= selected.at) && (
          <Button small label="Earlier hours" onPress={() => pick(day.start)}>
            Earlier
          </Button>
        )
      }
      onPull={() => refreshForecast(spot, 'always')}
      aside={wide && overview}
      rows={{
        items: hours,
        first: 6,
        render: (hour) => (
          <CardRow first={hour === hours[0]} last={hour === hours.at(-1)}>
            <HourRow hour={hour} cache={timeline.cache} format={format} />
          </CardRow>
        ),
      }}
    >
      <Column gap={6} style={styles.head}>
        <Row wrap style={styles.source}>
          <Text kind="label">{spot.name}</Text>
          <DataAge view={view} at={selected.at} />
        </Row>
        <SampleNote />
        {!wide && overview}
        {timeline.cache && !hours.length && (
          <Text>The forecast has run out. Connect to load a new one.</Text>
        )}
      </Column>
    </Screen>
  );
}
