/** A score laid open: each factor's value, weight, reading, and how well it is supported. */
import type { Hour } from '../forecast/timeline';
import { FACTORS, type Factor } from '../library/records';
import {
  againstNormalText,
  distanceText,
  percentText,
  rainText,
  snowText,
  type Display,
} from '../text/units';
import { trendText } from '../weather/pressure';
import { levelText } from '../wind/reason';
import type { Verdict } from '../wind/verdict';
import { windText } from '../wind/words';
import {
  NEUTRAL,
  weatherSubscore,
  windSubscore,
  type Conditions,
  type WeatherFactor,
} from './factors';
import { conditionsFor, type Scoring } from './score';

export const SCORE_SCOPE =
  'The score rates weather, light and wind only. It does not predict animal behaviour.';

const ABOUT: Record<Factor, { name: string; support: string }> = {
  wind: {
    name: 'Wind',
    support:
      'Judged against your good sectors. Air under trees can move another way, most of all at night.',
  },
  pressureTrend: {
    name: 'Pressure trend',
    support: 'A sign that the weather is changing. The few studies of game disagree.',
  },
  temp: {
    name: 'Temperature',
    support: 'Favours a day colder than normal. Findings differ by species and season.',
  },
  precip: {
    name: 'Rain and snow',
    support: 'About how it is to sit there. Findings on game are mixed.',
  },
  cloudLight: { name: 'Cloud and light', support: 'About how well you can see, and nothing more.' },
  moon: {
    name: 'Moon',
    support: 'About light to see by at night. Studies find little or no steady effect on movement.',
  },
};

const READINGS: Record<WeatherFactor, (conditions: Conditions, display: Display) => string> = {
  pressureTrend: ({ hour }, display) => `Pressure ${trendText(hour.pressure, display)}`,
  temp: ({ departureC }, display) =>
    `The day's mean is ${againstNormalText(departureC ?? 0, display)}`,
  precip: ({ hour: { readings } }, display) =>
    `Rain ${rainText(readings.precipMm, display)}, snow ${snowText(readings.snowCm, display)}`,
  cloudLight: ({ hour: { readings }, lighting }, display) =>
    lighting.dark
      ? 'Dark'
      : `Cloud ${percentText(readings.cloudPct)}, visibility ${distanceText(readings.visibilityM, display)}`,
  moon: ({ hour, lighting }) =>
    lighting.moonUp
      ? `Moon up, ${percentText(lighting.illumination * 100)} lit, cloud ${percentText(hour.readings.cloudPct)}`
      : 'Moon below the horizon',
};

export interface FactorEvidence {
  factor: Factor;
  name: string;
  subscore: number;
  weight: number;
  reading: string;
  support: string;
}

export function evidenceFor(
  scoring: Scoring,
  hour: Hour,
  verdict: Verdict,
  display: Display,
): FactorEvidence[] {
  const conditions = conditionsFor(scoring)(hour);
  const rated = (factor: Factor) => {
    if (factor === 'wind') {
      const reading = `${levelText(verdict)}: ${windText(hour.wind, display)}`;
      return { subscore: windSubscore(verdict.grade), reading };
    }
    const subscore = weatherSubscore(factor, conditions);
    if (subscore !== null) return { subscore, reading: READINGS[factor](conditions, display) };
    const cause = factor === 'moon' && !conditions.lighting.dark ? 'Daylight' : 'No data';
    return { subscore: NEUTRAL, reading: `${cause}, so neutral` };
  };
  return FACTORS.map((factor) => ({
    factor,
    weight: scoring.profile.weights[factor],
    ...ABOUT[factor],
    ...rated(factor),
  }));
}
