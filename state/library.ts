/** Reading and changing the user's spots and stands. */
import type { SpotFields } from '@/core/forms/spotForm';
import type { StandFields } from '@/core/forms/standForm';
import { upsert, remove } from '@/core/library/edits';
import type { Stored } from '@/core/library/format';
import type { Spot, Stand } from '@/core/library/records';
import { DEFAULT_PRESET } from '@/core/score/presets';
import {
  competingStands,
  oldestFirst,
  spotAccess,
  standAccess,
  standsAt,
  type Access,
  type Tier,
} from '@/core/tiers/access';
import { iso } from '@/core/time/zone';
import { getStored, useStored } from './stored';
import { currentTier, useTier } from './tier';

export const useSpots = () => useStored(({ spots }) => oldestFirst(spots));

export const useStands = (spotId: string) => useStored(({ stands }) => standsAt(stands, spotId));

export const useSpot = (id?: string) =>
  useStored(({ spots }) => spots.find((spot) => spot.id === id));

export const useStand = (id?: string) =>
  useStored(({ stands }) => stands.find((stand) => stand.id === id));

/** Every stand that has a spot, in the order of the home screen. */
export const listStands = (spots: readonly Spot[], stands: readonly Stand[]) =>
  oldestFirst(spots).flatMap((spot) => standsAt(stands, spot.id).map((stand) => ({ spot, stand })));

export function useAllStands() {
  const spots = useSpots();
  const stands = useStored((state) => state.stands);
  return listStands(spots, stands);
}

/** Selects from the records by a rule that depends on the user's tier. */
function useByTier<T>(rule: (tier: Tier, stored: Stored) => T): T {
  const tier = useTier();
  return useStored((stored) => rule(tier, stored));
}

export const useCompetingStands = (spotId: string) =>
  useByTier((tier, stored) => competingStands(tier, stored, spotId));

/** Whether the tier lets this spot, or a new one, be saved now. For actions: screens use the hooks. */
export const accessToSpot = (spot?: Spot) => spotAccess(currentTier(), getStored(), spot);

export const accessToStand = (spotId: string, stand?: Stand) =>
  standAccess(currentTier(), getStored(), spotId, stand);

export const useSpotAccess = (spot?: Spot) =>
  useByTier((tier, stored) => spotAccess(tier, stored, spot));

export const useStandAccess = (spotId: string, stand?: Stand) =>
  useByTier((tier, stored) => standAccess(tier, stored, spotId, stand));

/**
 * The id is made when the form opens, so a second tap on Save changes the same record. Stands that
 * move with the spot are saved in the same change.
 */
export function saveSpot(
  id: string,
  fields: SpotFields,
  movedStands: readonly Stand[] = [],
): Access {
  const { spots, stands } = getStored();
  const before = spots.find((spot) => spot.id === id);
  const access = accessToSpot(before);
  if (access !== 'allowed') return access;
  const now = Date.now();
  const base = before ?? { id, createdAt: iso(now), presetId: DEFAULT_PRESET.id };
  useStored.setState({
    spots: upsert(spots, [{ ...base, ...fields }], now),
    stands: movedStands.length ? upsert(stands, movedStands, now) : stands,
  });
  return access;
}

export function saveStand(id: string, spotId: string, fields: StandFields): Access {
  const { stands } = getStored();
  const before = stands.find((stand) => stand.id === id);
  const access = accessToStand(spotId, before);
  const stand = { id, spotId, createdAt: iso(Date.now()), ...before, ...fields };
  if (access === 'allowed') useStored.setState({ stands: upsert(stands, [stand], Date.now()) });
  return access;
}

export const deleteRecord = (id: string) =>
  useStored.setState((library) => remove(library, id, Date.now()));
