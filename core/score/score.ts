/** The conditions score of a stand and an hour: the weighted mean of its subscores, 0–100. */
import { memoizeBounded, memoizeWeak } from '../util/collections';
import type { Hour, Timeline } from '../forecast/timeline';
import { SAMPLE_SOURCE_ID } from '../forecast/types';
import { sum } from '../util/numbers';
import { FACTORS, type ScoreProfile, type Spot } from '../library/records';
import { darkParts } from '../sky/night';
import { dateAt } from '../time/zone';
import { meanAgainstNormal } from '../weather/facts';
import { GRADE, type Grade } from '../wind/verdict';
import { NEUTRAL, weatherSubscore, windSubscore, type Conditions } from './factors';

export const NO_WEIGHTS = 'set at least one weight';

const WEATHER_FACTORS = FACTORS.filter((factor) => factor !== 'wind');

export const hasWeights = ({ weights }: ScoreProfile) =>
  FACTORS.some((factor) => weights[factor] > 0);

export interface Scoring {
  spot: Spot;
  timeline: Timeline;
  profile: ScoreProfile;
}

export function conditionsFor({ spot, timeline }: Scoring): (hour: Hour) => Conditions {
  const departureOn = memoizeBounded(50, (date: string) =>
    meanAgainstNormal(timeline, date, spot.timeZone),
  );
  const isSample = timeline.cache?.source === SAMPLE_SOURCE_ID;
  const isWeatherKnown = ({ origin }: Hour) => !(isSample && origin === 'entered');
  return (hour) => ({
    hour,
    place: spot,
    dark: darkParts(spot, hour),
    departureC: isWeatherKnown(hour) ? departureOn(dateAt(hour.start, spot.timeZone)) : null,
  });
}

/** An hour's score for each verdict, by its grade. Null when every weight is zero. */
export type HourScores = [number, number, number, number] | null;

/** Stands of a spot differ only in their verdict, so each hour is scored once for all of them. */
export const scorerFor = memoizeWeak((scoring: Scoring) => {
  const { weights } = scoring.profile;
  const conditionsOf = conditionsFor(scoring);
  const totalWeight = sum(FACTORS.map((factor) => weights[factor]));
  const weighted = WEATHER_FACTORS.filter((factor) => weights[factor] > 0);

  return memoizeWeak((hour: Hour): HourScores => {
    if (!totalWeight) return null;
    const conditions = conditionsOf(hour);
    let shared = 0;
    for (const factor of weighted)
      shared +=
        Math.round((weatherSubscore(factor, conditions) ?? NEUTRAL) * 100) * weights[factor];
    const total = (grade: Grade) =>
      Math.round((shared + windSubscore(grade) * 100 * weights.wind) / totalWeight);
    const unusable = total(GRADE.bad);
    return [unusable, unusable, total(GRADE.marginal), total(GRADE.good)];
  });
});
