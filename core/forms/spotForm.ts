/** The rules of Add and Edit Spot. */
import { coordinatesText, readCoordinates } from '../geo/coordinates';
import { samePlace } from '../geo/sphere';
import type { Spot, Stand } from '../library/records';
import { zoneAt } from '../time/zone';
import { readName, readOffset } from './fields';
import type { Display } from '../text/units';
import { formReader, inReach, readPlace, tooFar, type FormResult } from './form';

export interface SpotDraft {
  name: string;
  coordinates: string;
  startOffset: string;
  endOffset: string;
  /** A zone that the user picked. It holds for the position as it then stood. */
  pickedZone: { zone: string; coordinates: string } | null;
}

export type SpotFields = Omit<Spot, 'id' | 'createdAt' | 'updatedAt' | 'presetId'>;

export const SPOT_LABELS = {
  name: 'Name',
  coordinates: 'Position',
  startOffset: 'Start, minutes from sunrise',
  endOffset: 'End, minutes from sunset',
};

export function spotDraft(spot?: Spot): SpotDraft {
  const coordinates = spot ? coordinatesText(spot) : '';
  return {
    name: spot?.name ?? '',
    coordinates,
    startOffset: String(spot?.huntStartOffsetMin ?? 0),
    endOffset: String(spot?.huntEndOffsetMin ?? 0),
    pickedZone: spot ? { zone: spot.timeZone, coordinates } : null,
  };
}

/** The picked zone until the spot moves, and then the one looked up for the new position. */
export function draftZone({ coordinates, pickedZone }: SpotDraft): string | null {
  const place = readCoordinates(coordinates);
  if (!place.ok) return null;
  const pickedAt = pickedZone && readCoordinates(pickedZone.coordinates);
  return pickedZone && pickedAt?.ok && samePlace(pickedAt.value, place.value)
    ? pickedZone.zone
    : zoneAt(place.value);
}

export function readSpotDraft(
  draft: SpotDraft,
  display: Display,
  stored?: Spot,
  stands: readonly Stand[] = [],
): FormResult<SpotFields> {
  const { take, finish } = formReader();
  const name = take(SPOT_LABELS.name, readName(draft.name));
  const place = take(SPOT_LABELS.coordinates, readPlace(draft.coordinates, stored));
  const moved = place && stored && !samePlace(place, stored);
  const stranded = moved && stands.find((stand) => !inReach(place, stand));
  if (stranded)
    take(
      SPOT_LABELS.coordinates,
      tooFar(`${stranded.name} would be`, stranded, place, 'the spot', display),
    );
  return finish({
    name,
    ...place,
    timeZone: draftZone(draft),
    huntStartOffsetMin: take(SPOT_LABELS.startOffset, readOffset(draft.startOffset)),
    huntEndOffsetMin: take(SPOT_LABELS.endOffset, readOffset(draft.endOffset)),
  });
}
