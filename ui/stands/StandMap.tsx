/** The stand's map, fitted to its outer ring, with a slider that scrubs through the day. */
import { useWindowDimensions } from 'react-native';
import { coneOf } from '@/core/forecast/timeline';
import { outerRing, standOverlay } from '@/core/map/overlay';
import { hourText } from '@/core/time/words';
import { HOUR, daySpan } from '@/core/time/zone';
import { coneText, lanesText } from '@/core/wind/cone';
import { thermalAt } from '@/core/wind/thermal';
import { graderFor } from '@/core/wind/verdict';
import { Column } from '../components/Box';
import { Card } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Slider } from '../components/Slider';
import { Text } from '../components/Text';
import type { StandHourProps } from '../forecast/hourProps';
import { FittedMap } from '../map/FittedMap';
import { usePanes } from '../page/panes';
import { HuntingHours } from '../sky/HuntingHours';
import { ScentFacts } from './ScentFacts';

/** What a phone's first screen holds besides the map, with an official alert. */
const ABOVE_AND_BELOW = 600;
const LEAST_HEIGHT = 220;

const useStyles = makeStyles(() => ({ facts: { padding: 8 } }));

export function StandMap({ stand, selection }: StandHourProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { wide } = usePanes();
  const { view, selected, pick } = selection;
  const { spot, format, asOf } = view;
  const { unlocked: hour, date, at } = selected;
  const scent = hour && {
    cone: coneOf(hour),
    grade: graderFor(stand.goodSectors)(hour.wind),
    thermal: thermalAt(spot, stand, hour),
  };
  const description = scent
    ? [coneText(scent.cone), lanesText(scent.cone, stand.lanes)]
    : ['No cone for this hour'];
  const day = daySpan(date, format.zone);
  const index = Math.max(0, Math.floor((at - day.start) / HOUR));

  return (
    <Card dense>
      <FittedMap
        centre={stand}
        radiusM={outerRing(stand)}
        height={wide ? undefined : Math.max(LEAST_HEIGHT, height - ABOVE_AND_BELOW)}
        overlay={standOverlay(stand, scent, format)}
        description={['Map', ...description].filter(Boolean).join('. ')}
      />
      <Slider
        timeline
        label="Hour on the map"
        value={index}
        valueText={hourText(at, format)}
        most={Math.round((day.end - day.start) / HOUR) - 1}
        onChange={(to) => pick(at + (to - index) * HOUR)}
      />
      <Column gap={12} style={styles.facts}>
        <HuntingHours spot={spot} format={format} now={asOf} />
        {!selected.locked && <ScentFacts stand={stand} selection={selection} />}
        <Text kind="small">
          The wedge is your scent, which travels on past the last ring. Good winds come from the
          thick arc.
        </Text>
      </Column>
    </Card>
  );
}
