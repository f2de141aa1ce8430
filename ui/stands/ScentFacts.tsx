/** The cone, the lanes in it, thermals and the approach, in words. They stand without the map. */
import { coneOf, type UnlockedHour } from '@/core/forecast/timeline';
import type { Stand } from '@/core/library/records';
import { coneText, lanesInCone, lanesText } from '@/core/wind/cone';
import { thermalAt, thermalText } from '@/core/wind/thermal';
import { isWalkInRisky, walkIn, walkInText } from '@/core/wind/walkIn';
import type { SpotView } from '@/state/spotView';
import { IconText } from '../components/IconText';

interface Props {
  view: SpotView;
  stand: Stand;
  hour: UnlockedHour | null;
}

export function ScentFacts({ view: { spot, format }, stand, hour }: Props) {
  const cone = hour && coneOf(hour);
  const lanes = cone && lanesText(cone, stand.lanes);
  const thermal = hour && thermalAt(spot, stand, hour);
  const walk = walkIn(stand, hour);
  return (
    <>
      {cone && <IconText icon="wind" text={coneText(cone)} testID="cone" />}
      {cone && !!lanes && (
        <IconText icon="locate" text={lanes} warns={lanesInCone(cone, stand.lanes).length > 0} />
      )}
      {thermal && (
        <IconText icon="thermal" text={thermalText(thermal, stand.lanes)} testID="thermal" />
      )}
      {walk && (
        <IconText
          icon="compass"
          text={walkInText(walk, format)}
          warns={isWalkInRisky(walk)}
          testID="walk-in"
        />
      )}
    </>
  );
}
