/** The conditions score of a stand and an hour: the weighted mean of its subscores, 0–100. */
import { memoizeBounded } from '../util/collections';
import type { Hour, Timeline } from '../forecast/timeline';
import { sum } from '../util/numbers';
import { FACTORS, type ScoreProfile, type Spot } from '../library/records';
import { lightingAt } from '../sky/heights';
import { HOUR, dateAt } from '../time/zone';
import { meanAgainstNormal } from '../weather/facts';
import type { Verdict } from '../wind/verdict';
import { NEUTRAL, weatherSubscore, windSubscore, type Conditions } from './factors';

export const NO_WEIGHTS = 'set at least one weight';

export interface Scoring {
  spot: Spot;
  timeline: Timeline;
  profile: ScoreProfile;
}

/** Light is taken at the middle of the hour. */
export function conditionsFor({ spot, timeline }: Scoring): (hour: Hour) => Conditions {
  const departureOn = memoizeBounded(2, String, (date: string) =>
    meanAgainstNormal(timeline, date, spot.timeZone),
  );
  return (hour) => ({
    hour,
    lighting: lightingAt(spot, hour.start + HOUR / 2),
    departureC: departureOn(dateAt(hour.start, spot.timeZone)),
  });
}

/**
 * Stands of a spot differ only in their wind, so the rest of the sum is made once an hour.
 * The total is null when every weight is zero.
 */
export function scorerFor(scoring: Scoring) {
  const { weights } = scoring.profile;
  const conditionsOf = conditionsFor(scoring);
  const totalWeight = sum(FACTORS.map((factor) => weights[factor]));
  const points = (subscore: number | null, weight: number) =>
    Math.round((subscore ?? NEUTRAL) * 100) * weight;

  return (hour: Hour) => {
    const conditions = conditionsOf(hour);
    const shared = sum(
      FACTORS.map((factor) =>
        factor === 'wind' ? 0 : points(weatherSubscore(factor, conditions), weights[factor]),
      ),
    );
    return (verdict: Verdict) =>
      totalWeight
        ? Math.round((shared + points(windSubscore(verdict), weights.wind)) / totalWeight)
        : null;
  };
}
