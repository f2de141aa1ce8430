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
import { clockText, durationText, type SpotFormat } from '../time/words';
import { HOUR } from '../time/zone';
import { trendText } from '../weather/pressure';
import { ENTERED_LABEL } from '../wind/entered';
import { levelText } from '../wind/reason';
import type { Verdict } from '../wind/verdict';
import { windText } from '../wind/words';
import {
  NEUTRAL,
  bySeeing,
  lightShare,
  moonInTheDark,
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

const NO_DATA = 'No data, so neutral';

/** Opens a reading with first or last light, where the hour holds one. */
function withTwilight(conditions: Conditions, format: SpotFormat, reading: string): string {
  const { hour, dark } = conditions;
  if (!lightShare(conditions)) return reading;
  const turns = dark.flatMap(({ start, end }) => [
    start > hour.start && `Light until ${clockText(start, format)}.`,
    end < hour.end && `Dark until ${clockText(end, format)}.`,
  ]);
  return [...turns, reading].filter(Boolean).join(' ');
}

function lightReading(conditions: Conditions, format: SpotFormat): string {
  const { hour, dark } = conditions;
  const { cloudPct, visibilityM } = hour.readings;
  if (!lightShare(conditions)) return 'Dark';
  if (bySeeing(hour) === null) return dark.length ? `${NO_DATA} in the light` : NO_DATA;
  return listed(
    cloudPct !== null && `cloud ${percentText(cloudPct)}`,
    visibilityM !== null && `visibility ${distanceText(visibilityM, format)}`,
  );
}

function moonReading(conditions: Conditions): string {
  if (!conditions.dark.length) return 'Daylight, so neutral';
  const { share, illumination } = moonInTheDark(conditions);
  const { cloudPct } = conditions.hour.readings;
  if (!share) return lightShare(conditions) ? 'No moon in the dark' : 'Moon below the horizon';
  const part = share < 1 ? ` for ${durationText(share * HOUR)} of dark` : '';
  const moon = `Moon up${part}, ${percentText(illumination * 100)} lit`;
  return cloudPct === null
    ? `${moon}. No data on cloud, so neutral`
    : `${moon}, cloud ${percentText(cloudPct)}`;
}

/** The readings that are known, as a sentence. */
function listed(...readings: (string | false)[]): string {
  const text = readings.filter(Boolean).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const READINGS: Record<WeatherFactor, (conditions: Conditions, format: SpotFormat) => string> = {
  pressureTrend: ({ hour }, format) => `Pressure ${trendText(hour.pressure, format)}`,
  temp: ({ departureC }, format) =>
    `The day's mean is ${againstNormalText(departureC ?? 0, format)}`,
  precip: ({ hour: { readings } }, format) =>
    listed(
      readings.precipMm !== null && `rain ${rainText(readings.precipMm, format)}`,
      readings.snowCm !== null && `snow ${snowText(readings.snowCm, format)}`,
    ),
  cloudLight: (conditions, format) =>
    withTwilight(conditions, format, lightReading(conditions, format)),
  moon: (conditions, format) => withTwilight(conditions, format, moonReading(conditions)),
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
  const format = { ...display, zone: scoring.spot.timeZone };
  const rated = (factor: Factor) => {
    if (factor === 'wind') {
      const origin = hour.origin === 'entered' ? ` · ${ENTERED_LABEL}` : '';
      const reading = `${levelText(verdict)}: ${windText(hour.wind, format)}${origin}`;
      return { subscore: windSubscore(verdict.grade), reading };
    }
    const subscore = weatherSubscore(factor, conditions);
    return subscore === null
      ? { subscore: NEUTRAL, reading: NO_DATA }
      : { subscore, reading: READINGS[factor](conditions, format) };
  };
  return FACTORS.map((factor) => ({
    factor,
    weight: scoring.profile.weights[factor],
    ...ABOUT[factor],
    ...rated(factor),
  }));
}
