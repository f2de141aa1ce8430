/** The cone, the lanes in it, thermals and the approach, in words. They stand without the map. */
import { coneOf } from '@/core/forecast/timeline';
import { coneText, lanesInCone, lanesText } from '@/core/wind/cone';
import { thermalAt, thermalText } from '@/core/wind/thermal';
import { isWalkInRisky, walkIn, walkInText } from '@/core/wind/walkIn';
import { IconText } from '../components/IconText';
import type { StandHourProps } from '../forecast/hourProps';

export function ScentFacts({ stand, selection }: StandHourProps) {
  const { spot, format } = selection.view;
  const hour = selection.selected.unlocked;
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
