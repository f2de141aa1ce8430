/** Starting weights chosen by the app. No study validates them; wind is the heaviest in each. */
import type { Factor, ScoreProfile } from '../library/records';

const NIGHT_PRESET = 'wildBoar';

const preset = (
  id: string,
  name: string,
  [wind, pressureTrend, temp, precip, cloudLight, moon]: [
    number,
    number,
    number,
    number,
    number,
    number,
  ],
): ScoreProfile => ({
  id,
  name,
  builtIn: true,
  updatedAt: '1970-01-01T00:00:00.000Z',
  weights: { wind, pressureTrend, temp, precip, cloudLight, moon },
});

export const DEFAULT_PRESET = preset('whitetail', 'Whitetail', [50, 5, 15, 15, 15, 0]);

export const PRESETS = [
  DEFAULT_PRESET,
  preset('turkey', 'Turkey', [35, 5, 10, 30, 20, 0]),
  preset('waterfowl', 'Waterfowl', [40, 10, 30, 5, 15, 0]),
  preset('elkMoose', 'Elk and moose', [50, 5, 20, 10, 15, 0]),
  preset(NIGHT_PRESET, 'Wild boar', [50, 5, 5, 10, 0, 30]),
  preset('roeRedDeer', 'Roe and red deer', [50, 5, 10, 15, 20, 0]),
];

export const huntsAtNight = (presetId: string) => presetId === NIGHT_PRESET;

/** The preset with this id, or the one that the user's own weights began as: "own-turkey-…". */
export function presetOf(id: string): ScoreProfile {
  const presetId = id.split('-')[1] ?? id;
  return PRESETS.find((each) => each.id === presetId) ?? DEFAULT_PRESET;
}

/** Weights that have not arrived by sync yet give way to their preset. */
export const profileById = (id: string, own: readonly ScoreProfile[]) =>
  own.find((profile) => profile.id === id) ?? presetOf(id);

/**
 * A new set of the user's own weights. Its name is one that is free, and its id is unique, so it
 * takes the place of none that is saved, here or on another device.
 */
export function copyOfPreset(
  source: ScoreProfile,
  own: readonly ScoreProfile[],
  uniqueId: string,
): ScoreProfile {
  const first = `My ${source.name.toLowerCase()}`;
  const taken = new Set(own.map(({ name }) => name));
  let name = first;
  for (let count = 2; taken.has(name); count++) name = `${first} ${count}`;
  return { ...source, id: `own-${source.id}-${uniqueId}`, name, builtIn: false };
}

export const withWeight = (profile: ScoreProfile, factor: Factor, weight: number) => ({
  ...profile,
  weights: { ...profile.weights, [factor]: weight },
});
