/** Light & Moon, for any date. */
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { links } from '@/core/navigation/links';
import { fullDateText } from '@/core/time/words';
import { addDays, instantAt, isDate } from '@/core/time/zone';
import { refreshForecast } from '@/state/forecasts';
import { useSpotView } from '@/state/spotView';
import { Button } from '../components/Button';
import { spotZoneNote } from '../forecast/SourceNote';
import { Notice } from '../components/Notice';
import type { SpotProps } from '../page/routeParams';
import { StepBar } from '../page/Bars';
import { Screen } from '../page/Screen';
import { Text } from '../components/Text';
import { CalendarSheet } from './CalendarSheet';
import { MoonlightCard, SolunarCard } from './NightCards';
import { LightCard, MoonCard } from './SkyCards';
import { useDateSelection } from './useDateSelection';

export function SkyScreen({ spot }: SpotProps) {
  const view = useSpotView(spot);
  const { format, today } = view;
  const { date: linked } = useLocalSearchParams();
  const [date, pick] = useDateSelection(today, isDate(linked) ? linked : null);
  const [picking, setPicking] = useState(false);
  const step = (days: number) =>
    isDate(addDays(date, days)) ? () => pick(addDays(date, days)) : null;

  return (
    <Screen
      title="Light & Moon"
      caption={[spot.name, spotZoneNote(spot, instantAt(date, 12, format.zone))]
        .filter(Boolean)
        .join(' · ')}
      parent={links.spot(spot.id)}
      actions={<Button onPress={date === today ? null : () => pick(null)}>Today</Button>}
      onPull={() => refreshForecast(spot, 'always')}
      aside={
        <>
          <MoonlightCard view={view} date={date} />
          <SolunarCard view={view} date={date} />
        </>
      }
      footer={
        <StepBar unit="day" previous={step(-1)} next={step(1)} onPress={() => setPicking(true)}>
          <Text kind="figure" center testID="selected-date">
            {fullDateText(date)}
          </Text>
          <Text kind="small" center>
            Pick a date
          </Text>
        </StepBar>
      }
    >
      {linked !== undefined && !isDate(linked) && date === today && (
        <Notice text="The date in this link cannot be read, so this is today." />
      )}
      <LightCard spot={spot} date={date} format={format} />
      <MoonCard spot={spot} date={date} format={format} />
      {picking && (
        <CalendarSheet
          date={date}
          onClose={() => setPicking(false)}
          onPick={(day) => {
            pick(day);
            setPicking(false);
          }}
        />
      )}
    </Screen>
  );
}
