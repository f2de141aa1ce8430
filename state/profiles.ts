/** The score weights that each spot uses. */
import { upsert } from '@/core/library/edits';
import type { Factor, Spot } from '@/core/library/records';
import { profileById, withWeights } from '@/core/score/presets';
import { getStored, useStored } from './stored';

export const useOwnProfiles = () => useStored(({ profiles }) => profiles);

export const useProfile = ({ presetId }: Spot) =>
  useStored(({ profiles }) => profileById(presetId, profiles));

export const chooseProfile = (spot: Spot, presetId: string) =>
  useStored.setState(({ spots }) => ({
    spots: upsert(spots, [{ ...spot, presetId }], Date.now()),
  }));

/** A preset is left as it is: the weight goes to the user's own version, which the spot then uses. */
export function saveWeight(spot: Spot, factor: Factor, weight: number) {
  const profile = profileById(spot.presetId, getStored().profiles);
  const own = withWeights(profile, { ...profile.weights, [factor]: weight });
  useStored.setState(({ profiles }) => ({ profiles: upsert(profiles, [own], Date.now()) }));
  if (spot.presetId !== own.id) chooseProfile(spot, own.id);
}
