/** Each factor's subscore, from 0 to 1. The curves are the app's own rules of thumb. */
import type { Hour } from '../forecast/timeline';
import { roundTo, sum } from '../util/numbers';
import type { Factor, Place } from '../library/records';
import { moonUpMs } from '../sky/heights';
import { illuminationAt } from '../sky/moon';
import { moonlightShare } from '../sky/moonlight';
import { HOUR, type Span } from '../time/zone';
import { GRADE, type Grade } from '../wind/verdict';

export const NEUTRAL = 0.5;

/** Straight lines between the points, level beyond the ends. */
function curve(...pairs: [number, number][]) {
  const points = pairs.map(([x, y]) => ({ x, y }));
  return (x: number) => {
    let from = points[0] ?? { x, y: NEUTRAL };
    if (x <= from.x) return from.y;
    for (let index = 1, to; (to = points[index]); index++) {
      if (x <= to.x) return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
      from = to;
    }
    return from.y;
  };
}

const byPressureChange = curve([0, 0.6], [3, 1]);
const byDeparture = curve([-5, 1], [0, 0.7], [8, 0.1]);
const byRain = curve([0, 1], [0.5, 0.7], [2.5, 0.3], [7.5, 0]);
const bySnow = curve([0, 1], [0.5, 0.8], [4, 0]);
const byCloud = curve([0, 1], [100, 0.7]);
const byVisibility = curve([100, 0], [2000, 1]);

/** What an hour offers every stand of a spot alike. */
export interface Conditions {
  hour: Hour;
  place: Place;
  /** The parts of the hour before first light or after last light. */
  dark: Span[];
  /** The day's mean temperature less its normal. */
  departureC: number | null;
}

export type WeatherFactor = Exclude<Factor, 'wind'>;

const rate = (reading: number | null, by: (x: number) => number) =>
  reading === null ? null : by(reading);

function lowest(...subscores: (number | null)[]) {
  const known = subscores.filter((subscore) => subscore !== null);
  return known.length ? Math.min(...known) : null;
}

/** How well one sees by day. */
export const bySeeing = ({ readings }: Hour) =>
  lowest(rate(readings.cloudPct, byCloud), rate(readings.visibilityM, byVisibility));

export const lightShare = ({ dark }: Conditions) =>
  1 - sum(dark.map(({ start, end }) => end - start)) / HOUR;

/** The share of the hour that is dark with the moon up, and how much of the moon is lit. */
export const moonInTheDark = ({ hour, place, dark }: Conditions) => ({
  share: sum(dark.map((part) => moonUpMs(place, part))) / HOUR,
  illumination: illuminationAt(hour.start + HOUR / 2),
});

/** Null where a factor has no data. The light and the dark of an hour each count by their minutes. */
const RATINGS: Record<WeatherFactor, (conditions: Conditions) => number | null> = {
  pressureTrend: ({ hour }) =>
    rate(hour.pressure.changeHpa, (hpa) => byPressureChange(Math.abs(hpa))),
  temp: ({ departureC }) => rate(departureC, byDeparture),
  precip: ({ hour: { readings } }) =>
    lowest(rate(readings.precipMm, byRain), rate(readings.snowCm, bySnow)),
  cloudLight: (conditions) => {
    const light = lightShare(conditions);
    return light && light * (bySeeing(conditions.hour) ?? NEUTRAL);
  },
  moon: (conditions) => {
    const light = lightShare(conditions);
    const { share, illumination } = moonInTheDark(conditions);
    const { cloudPct } = conditions.hour.readings;
    return (
      light * NEUTRAL +
      share * (cloudPct === null ? NEUTRAL : moonlightShare(illumination, cloudPct))
    );
  },
};

/** To two decimals, as shown, so that the total can be checked from the screen. */
export function weatherSubscore(factor: WeatherFactor, conditions: Conditions): number | null {
  const subscore = RATINGS[factor](conditions);
  return subscore === null ? null : roundTo(subscore, 2);
}

export const windSubscore = (grade: Grade) =>
  grade === GRADE.good ? 1 : grade === GRADE.marginal ? 0.5 : 0;
