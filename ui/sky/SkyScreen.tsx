/** Light & Moon, for any date. */
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { links } from '@/core/navigation/links';
import { fullDateText } from '@/core/time/words';
import { addDays, instantAt, isDate } from '@/core/time/zone';
import { useSpotView } from '@/state/spotView';
import { Button, IconButton } from '../components/Button';
import { spotZoneNote } from '../forecast/SourceNote';
import { Notice } from '../components/Notice';
import type { SpotProps } from '../page/routeParams';
import { FloatingBar, Screen } from '../page/Screen';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { CalendarSheet } from './CalendarSheet';
import { MoonlightCard, SolunarCard } from './NightCards';
import { LightCard, MoonCard } from './SkyCards';

export function SkyScreen({ spot }: SpotProps) {
  const view = useSpotView(spot);
  const { format, today } = view;
  const { date: linked } = useLocalSearchParams();
  const [picked, setPicked] = useState<string | null>();
  const [picking, setPicking] = useState(false);
  const date = (picked === undefined && isDate(linked) ? linked : picked) ?? today;
  const step = (days: number) =>
    isDate(addDays(date, days)) ? () => setPicked(addDays(date, days)) : null;

  return (
    <Screen
      title="Light & Moon"
      caption={[spot.name, spotZoneNote(spot, instantAt(date, 12, format.zone))]
        .filter(Boolean)
        .join(' · ')}
      parent={links.spot(spot.id)}
      actions={<Button onPress={date === today ? null : () => setPicked(null)}>Today</Button>}
      aside={
        <>
          <MoonlightCard view={view} date={date} />
          <SolunarCard view={view} date={date} />
        </>
      }
      footer={
        <FloatingBar>
          <IconButton tone="primary" icon="previous" label="Previous day" onPress={step(-1)} />
          <Touchable style={{ flex: 1 }} aria-live="polite" onPress={() => setPicking(true)}>
            <Text kind="figure" center testID="selected-date">
              {fullDateText(date)}
            </Text>
            <Text kind="small" center>
              Pick a date
            </Text>
          </Touchable>
          <IconButton tone="primary" icon="next" label="Next day" onPress={step(1)} />
        </FloatingBar>
      }
    >
      {linked !== undefined && !isDate(linked) && picked === undefined && (
        <Notice text="The date in this link cannot be read, so this is today." />
      )}
      <LightCard spot={spot} date={date} format={format} />
      <MoonCard spot={spot} date={date} format={format} />
      {picking && (
        <CalendarSheet
          date={date}
          onClose={() => setPicking(false)}
          onPick={(day) => {
            setPicked(day);
            setPicking(false);
          }}
        />
      )}
    </Screen>
  );
}
