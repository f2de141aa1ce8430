/** Best windows: two or more hours in a row that score 70 or more on a usable wind. */
import type { Stand } from '../library/records';
import type { SpotData } from '../sits/ranking';
import { touchesHours } from '../sky/huntingHours';
import { HOUR, type Span } from '../time/zone';
import { gradeOf, isUsable, judge, type Verdict } from '../wind/verdict';
import { huntsAtNight } from './presets';
import { scorerFor } from './score';

const LEAST_SCORE = 70;
const SHORTEST = 2 * HOUR;

export interface BestWindow extends Span {
  ground: SpotData;
  stand: Stand;
  /** The mean of its hours. */
  score: number;
  /** That of its worst hour. */
  verdict: Verdict;
  /** No part of it lies in the hunting hours. */
  outsideHours: boolean;
}

const listedLast = ({ outsideHours, ground }: BestWindow) =>
  Number(outsideHours && !huntsAtNight(ground.profile));

export const compareWindows = (a: BestWindow, b: BestWindow) =>
  listedLast(a) - listedLast(b) || b.score - a.score || a.start - b.start;

export function bestWindows(ground: SpotData, now: number): BestWindow[] {
  const { spot, stands, timeline } = ground;
  const scorer = scorerFor(ground);
  const hours = timeline
    .during({ start: now, end: timeline.end })
    .map((hour) => ({ hour, inHours: touchesHours(spot, hour), scoreOf: scorer(hour) }));

  const runs: BestWindow[] = [];
  for (const stand of stands) {
    let run: BestWindow | undefined;
    let points = 0;
    for (const { hour, inHours, scoreOf } of hours) {
      const verdict = judge(hour.wind, stand.goodSectors);
      const score = isUsable(verdict) ? (scoreOf(verdict) ?? 0) : 0;
      if (score < LEAST_SCORE) continue;
      if (run?.end !== hour.start) {
        run = {
          ground,
          stand,
          start: hour.start,
          end: hour.end,
          score,
          verdict,
          outsideHours: true,
        };
        points = 0;
        runs.push(run);
      }
      points += score;
      run.end = hour.end;
      run.score = Math.round(points / ((run.end - run.start) / HOUR));
      run.outsideHours &&= !inHours;
      if (gradeOf(verdict) < gradeOf(run.verdict)) run.verdict = verdict;
    }
  }
  return runs.filter(({ start, end }) => end - start >= SHORTEST).sort(compareWindows);
}
