/** The score weights that each spot uses. */
import { deleteProfile, upsert } from '@/core/library/edits';
import type { Factor, ScoreProfile, Spot } from '@/core/library/records';
import { copyOfPreset, presetOf, profileById, withWeight } from '@/core/score/presets';
import { newId } from '@/platform/device';
import { getStored, useStored } from './stored';

export const useOwnProfiles = () => useStored(({ profiles }) => profiles);

export const useProfile = ({ presetId }: Spot) =>
  useStored(({ profiles }) => profileById(presetId, profiles));

const saveProfile = (profile: ScoreProfile) =>
  useStored.setState(({ profiles }) => ({ profiles: upsert(profiles, [profile], Date.now()) }));

export const chooseProfile = (spot: Spot, presetId: string) =>
  useStored.setState(({ spots }) => ({
    spots: upsert(spots, [{ ...spot, presetId }], Date.now()),
  }));

/**
 * On a preset, the weight goes to a new copy, which the spot then uses. The spot is read afresh,
 * so that two quick steps make one copy.
 */
export function saveWeight(spotId: string, factor: Factor, weight: number) {
  const { spots, profiles } = getStored();
  const spot = spots.find(({ id }) => id === spotId);
  if (!spot) return;
  const profile = profileById(spot.presetId, profiles);
  const own = profile.builtIn ? copyOfPreset(profile, profiles, newId()) : profile;
  saveProfile(withWeight(own, factor, weight));
  if (own !== profile) chooseProfile(spot, own.id);
}

export const resetWeights = (profile: ScoreProfile) =>
  saveProfile({ ...profile, weights: presetOf(profile.id).weights });

export const deleteWeights = ({ id }: ScoreProfile) =>
  useStored.setState((library) => deleteProfile(library, id, presetOf(id).id, Date.now()));
