/** Whether a wind is right for a stand. A verdict is data; `reason.ts` puts it into words. */
import type { Sector, Stand } from '../library/records';
import { memoizeWeak } from '../util/collections';
import { depthTable, fitOf, type SectorFit } from './sectors';
import { CALM_BELOW_KMH, GUST_FACTOR, type UnlockedWind, type WindView } from './view';

export const EDGE_DEG = 20;

export type Level = 'good' | 'marginal' | 'bad';

/** Verdicts in order. "Wrong side" is Marginal only for being calm or gusty: by direction it is Bad. */
export const GRADE = { bad: 0, wrongSide: 1, marginal: 2, good: 3 } as const;
export type Grade = (typeof GRADE)[keyof typeof GRADE];

const GRADE_NAMES = ['bad', 'wrongSide', 'marginal', 'good'] as const;
export type GradeName = keyof typeof GRADE;
export const gradeName = (grade: Grade): GradeName => GRADE_NAMES[grade];

export const levelOf = (grade: Grade): Level =>
  grade === GRADE.wrongSide ? 'marginal' : GRADE_NAMES[grade];

/** Whether the hour may be suggested to the hunter. */
export const isUsable = (grade: Grade) => grade >= GRADE.marginal;

/** The verdict rule for one stand, in the form that is cheap enough to run on every hour. */
export const graderFor = memoizeWeak((sectors: readonly Sector[]) => {
  const depths = depthTable(sectors);
  const { bad, wrongSide, marginal, good } = GRADE;
  return (wind: UnlockedWind): Grade => {
    if (wind.fromDeg === null) return marginal;
    const depthDeg = depths[wind.fromDeg] as number;
    if (depthDeg < -EDGE_DEG) return wind.steady ? bad : wrongSide;
    return wind.steady && depthDeg >= 0 ? good : marginal;
  };
});

const LIMITS = {
  swirling: CALM_BELOW_KMH,
  gusty: GUST_FACTOR,
  inside: EDGE_DEG,
  edge: EDGE_DEG,
  outside: EDGE_DEG,
};

type Rule = keyof typeof LIMITS;

export interface Verdict {
  level: Level;
  grade: Grade;
  rule: Rule;
  /** The rule's threshold: km/h for swirling, a factor for gusty, otherwise degrees. */
  limit: number;
  wind: WindView;
  /** Null when the wind has no direction. */
  fit: SectorFit | null;
  wrongSide: boolean;
}

function firstRule({ calm, gusty, fromDeg }: WindView, grade: Grade): Rule {
  if (calm || fromDeg === null) return 'swirling';
  if (gusty) return 'gusty';
  return grade === GRADE.good ? 'inside' : grade === GRADE.marginal ? 'edge' : 'outside';
}

export function judge(wind: UnlockedWind, goodSectors: readonly Sector[]): Verdict {
  const grade = graderFor(goodSectors)(wind);
  const rule = firstRule(wind, grade);
  return {
    level: levelOf(grade),
    grade,
    rule,
    limit: LIMITS[rule],
    wind,
    fit: wind.fromDeg === null ? null : fitOf(wind.fromDeg, goodSectors),
    wrongSide: grade === GRADE.wrongSide,
  };
}

/** The stands that a wind suits, best first: by verdict, then by how deep inside a sector it lies. */
export const rankInWind = (wind: UnlockedWind, stands: readonly Stand[]) =>
  stands
    .map((stand) => ({ stand, verdict: judge(wind, stand.goodSectors) }))
    .sort(
      ({ verdict: a }, { verdict: b }) =>
        b.grade - a.grade || (b.fit?.depthDeg ?? 0) - (a.fit?.depthDeg ?? 0),
    );
