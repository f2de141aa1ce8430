/** Starting weights chosen by the app. No study validates them; wind is the heaviest in each. */
import type { ScoreProfile, Weights } from '../library/records';

const OWN = 'own-';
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

export const huntsAtNight = ({ id }: ScoreProfile) => id === NIGHT_PRESET;

export const profileById = (id: string, own: readonly ScoreProfile[]) =>
  [...PRESETS, ...own].find((profile) => profile.id === id) ?? DEFAULT_PRESET;

/** The user's own version of a profile. There is one for each preset, on every device alike. */
export function withWeights(profile: ScoreProfile, weights: Weights): ScoreProfile {
  if (!profile.builtIn) return { ...profile, weights };
  const name = `My ${profile.name.toLowerCase()}`;
  return { ...profile, id: OWN + profile.id, name, builtIn: false, weights };
}
