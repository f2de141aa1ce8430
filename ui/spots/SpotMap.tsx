/** Every stand of a spot with its cone. Where names crowd, those of the usable stands stay. */
import { coneOf } from '@/core/forecast/timeline';
import { enclosing } from '@/core/map/camera';
import { outerRing, spotOverlay } from '@/core/map/overlay';
import { coneText } from '@/core/wind/cone';
import { graderFor } from '@/core/wind/verdict';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import type { HourProps } from '../forecast/hourProps';
import { withOrigin } from '../forecast/SourceNote';
import { FittedMap } from '../map/FittedMap';
import { WindFigures } from '../wind/WindFigures';

export function SpotMap({ selection: { view, selected } }: HourProps) {
  const { spot, stands, format } = view;
  const hour = selected.unlocked;
  const circle = enclosing(
    spot,
    stands.map((stand) => ({ ...stand, reachM: outerRing(stand) })),
  );
  const overlay = spotOverlay(
    spot,
    stands,
    (stand) => hour && { cone: coneOf(hour), grade: graderFor(stand.goodSectors)(hour.wind) },
  );
  const scent = hour ? withOrigin(coneText(coneOf(hour)), [hour]) : 'No cones for this hour';
  return (
    <Card dense>
      <FittedMap {...circle} overlay={overlay} description={`Map of the stands. ${scent}`} />
      <WindFigures hour={selected.hour} display={format} />
      <Text kind="label" center>
        {scent}
      </Text>
    </Card>
  );
}
