/** Which stand to take for the next sit. */
import type { Timeline } from '../forecast/timeline';
import { sum } from '../util/numbers';
import type { ScoreProfile, Spot, Stand } from '../library/records';
import { scorerFor } from '../score/score';
import { GRADE } from '../wind/verdict';
import { sitOutlook, sitWeather, type SitOutlook } from './outlook';
import { nextSit } from './sits';

/** A spot with all that its stands are judged by. */
export interface SpotData {
  spot: Spot;
  stands: readonly Stand[];
  timeline: Timeline;
  profile: ScoreProfile;
}

export interface Ranked {
  ground: SpotData;
  outlook: SitOutlook;
  /** The mean over the sit. Null when every weight is zero. */
  score: number | null;
}

/** Worst verdict, then share of Good hours, then score, then depth inside the sector. */
const byMerit = (a: Ranked, b: Ranked) =>
  b.outlook.grade - a.outlook.grade ||
  b.outlook.goodShare - a.outlook.goodShare ||
  (b.score ?? 0) - (a.score ?? 0) ||
  b.outlook.depthDeg - a.outlook.depthDeg;

function entriesOf(ground: SpotData, now: number): Ranked[] {
  const sit = nextSit(ground.spot, now);
  if (!sit) return [];
  const weather = sitWeather(sit, ground.timeline, now);
  const scorers = weather.hours.map(scorerFor(ground));
  return ground.stands.map((stand) => {
    const outlook = sitOutlook(weather, stand);
    const totals = outlook.verdicts
      .map((verdict, index) => scorers[index]?.(verdict) ?? null)
      .filter((total) => total !== null);
    return {
      ground,
      outlook,
      score: totals.length ? Math.round(sum(totals) / totals.length) : null,
    };
  });
}

/** Best first, each stand on its own spot's next sit. */
export const rankStands = (grounds: readonly SpotData[], now: number): Ranked[] =>
  grounds.flatMap((ground) => entriesOf(ground, now)).sort(byMerit);

/** The best stand that is worth the walk: usable throughout, or Good for a part of the sit. */
export const suggestion = (ranking: readonly Ranked[]) =>
  ranking.find(({ outlook }) => outlook.grade >= GRADE.marginal || outlook.goodShare > 0) ?? null;
