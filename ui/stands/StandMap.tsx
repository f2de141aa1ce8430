/** The stand's map, fitted to its outer ring, with a slider that scrubs through the day. */
import { useMemo } from 'react';
import { outerRing, standOverlay } from '@/core/map/overlay';
import type { Stand } from '@/core/library/records';
import { hourText } from '@/core/time/words';
import { daySpan } from '@/core/time/zone';
import { coneText, lanesText } from '@/core/wind/cone';
import { judge } from '@/core/wind/verdict';
import type { HourSelection } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { Card } from '../components/Card';
import { FittedMap } from '../map/FittedMap';
import { Slider } from '../components/Slider';
import { Text } from '../components/Text';

interface Props {
  view: SpotView;
  stand: Stand;
  choice: HourSelection;
}

export function StandMap({ view: { forecast, format }, stand, choice: { moment, pick } }: Props) {
  const { air, date, at } = moment;
  const overlay = useMemo(
    () =>
      standOverlay(
        stand,
        air && { cone: air.cone, level: judge(air.wind, stand.goodSectors).level },
        format,
      ),
    [stand, air, format],
  );
  const hours = forecast?.during(daySpan(date, format.zone)) ?? [];
  const scent = air
    ? [coneText(air.cone), lanesText(air.cone, stand.lanes)]
    : ['No cone for this hour'];
  return (
    <Card>
      <FittedMap
        centre={stand}
        radiusM={outerRing(stand)}
        overlay={overlay}
        description={['Map', ...scent].filter(Boolean).join('. ')}
      />
      {hours.length > 1 && (
        <Slider
          timeline
          label="Hour on the map"
          value={Math.max(
            0,
            hours.findLastIndex(({ start }) => start <= at),
          )}
          valueText={hourText(at, format)}
          most={hours.length - 1}
          onChange={(index) => pick(hours[index]?.start ?? null)}
        />
      )}
      <Text kind="small">
        The wedge is your scent, which travels on past the last ring. Good winds come from the thick
        arc.
      </Text>
    </Card>
  );
}
