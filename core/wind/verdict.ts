/** Whether a wind is right for a stand. A verdict is data; `reason.ts` puts it into words. */
import { tenths } from '../util/numbers';
import type { Sector, Stand } from '../library/records';
import { fitOf, type SectorFit } from './sectors';
import { CALM_BELOW_KMH, type WindView } from './view';

const GUST_FACTOR = 2.5;
export const EDGE_DEG = 20;

export type Level = 'good' | 'marginal' | 'bad';

const RULES = {
  swirling: { level: 'marginal', limit: CALM_BELOW_KMH },
  gusty: { level: 'marginal', limit: GUST_FACTOR },
  inside: { level: 'good', limit: EDGE_DEG },
  edge: { level: 'marginal', limit: EDGE_DEG },
  outside: { level: 'bad', limit: EDGE_DEG },
} as const satisfies Record<string, { level: Level; limit: number }>;

type Rule = keyof typeof RULES;

export interface Verdict {
  level: Level;
  rule: Rule;
  /** The rule's threshold: km/h for swirling, a factor for gusty, otherwise degrees. */
  limit: number;
  wind: WindView;
  /** Null when the wind has no direction. */
  fit: SectorFit | null;
  /** Marginal only for being calm or gusty: by its direction it would be Bad. */
  wrongSide: boolean;
}

function firstRule({ calm, speedKmh, gustKmh }: WindView, fit: SectorFit | null): Rule {
  if (calm || !fit) return 'swirling';
  if (gustKmh !== null && tenths(gustKmh) > GUST_FACTOR * tenths(speedKmh)) return 'gusty';
  if (fit.depthDeg >= 0) return 'inside';
  return fit.depthDeg >= -EDGE_DEG ? 'edge' : 'outside';
}

export function judge(wind: WindView, goodSectors: readonly Sector[]): Verdict {
  const fit = wind.fromDeg === null ? null : fitOf(wind.fromDeg, goodSectors);
  const rule = firstRule(wind, fit);
  const { level, limit } = RULES[rule];
  const wrongSide = level === 'marginal' && fit !== null && fit.depthDeg < -EDGE_DEG;
  return { level, rule, limit, wind, fit, wrongSide };
}

/** Verdicts in order, with the wrong side below every other Marginal. */
export const GRADE = { bad: 0, wrongSide: 1, marginal: 2, good: 3 } as const;

export const gradeOf = ({ level, wrongSide }: Verdict) => GRADE[wrongSide ? 'wrongSide' : level];

/** Whether the hour may be suggested to the hunter. */
export const isUsable = (verdict: Verdict) => gradeOf(verdict) >= GRADE.marginal;

/** The stand that a wind suits best: by verdict, then by how deep inside its sector it lies. */
export const bestInWind = (wind: WindView, stands: readonly Stand[]) =>
  stands
    .map((stand) => ({ stand, verdict: judge(wind, stand.goodSectors) }))
    .sort(
      ({ verdict: a }, { verdict: b }) =>
        gradeOf(b) - gradeOf(a) || (b.fit?.depthDeg ?? 0) - (a.fit?.depthDeg ?? 0),
    )[0];
