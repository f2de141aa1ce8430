/**
 * Best windows: two or more hours in a row that score 70 or more on a usable wind, cut at the edges
 * of the hunting hours. They are found one day at a time, so only the days that are shown cost.
 */
import { areComparable, type UnlockedHour } from '../forecast/timeline';
import { sitKindsOf, type Spot, type Stand } from '../library/records';
import type { SpotData } from '../sits/ranking';
import { isResting, sitOf, sitsDuring } from '../sits/sits';
import { huntingWindow } from '../sky/huntingHours';
import { HOUR, addDays, dateAt, daySpan, spanContains, type Span } from '../time/zone';
import { GRADE, graderFor, type Grade } from '../wind/verdict';
import { scorerFor, type HourScores } from './score';

const LEAST_SCORE = 70;
const FEWEST_HOURS = 2;
const BEST_FEW = 3;
const USABLE_GRADES = [GRADE.marginal, GRADE.good];

export interface BestWindow extends Span {
  spot: Spot;
  stand: Stand;
  hours: UnlockedHour[];
  /** The mean of its hours. */
  score: number;
  /** That of its worst hour. */
  grade: Grade;
  outsideHours: boolean;
}

type Side = 'inside' | 'outside';

/** A night belongs to its evening, but what is left of last night is listed under today. */
function partsOf(spot: Spot, date: string, side: Side, now: number): Span[] {
  const window = huntingWindow(spot, date);
  if (side === 'inside') return window ? [window] : [];
  const day = daySpan(date, spot.timeZone);
  if (!window) return [day];
  const night = sitOf(spot, date, 'night') ?? { start: window.end, end: day.end };
  const isToday = date === dateAt(now, spot.timeZone);
  const lastNight = sitOf(spot, addDays(date, -1), 'night');
  return isToday || !lastNight ? [{ start: day.start, end: window.start }, night] : [night];
}

/** The hours that a stand is not to be suggested for: all of them when it is resting. */
function skippedHours(spot: Spot, stand: Stand, part: Span, hours: UnlockedHour[]) {
  const { skips } = stand;
  if (!skips?.length) return null;
  if (isResting(spot, stand)) return hours;
  const kinds = sitKindsOf(spot).filter((kind) => skips.includes(kind));
  const sits = sitsDuring(spot, part, kinds);
  const middle = ({ start, end }: Span) =>
    (Math.max(start, part.start) + Math.min(end, part.end)) / 2;
  return hours.filter((hour) => sits.some((sit) => spanContains(sit, middle(hour))));
}

/** Null when even a Good wind leaves the hour short of the score. */
const leastGradeToQualify = (scores: HourScores) =>
  USABLE_GRADES.find((grade) => scores && scores[grade] >= LEAST_SCORE) ?? null;

const compareWindows = (a: BestWindow, b: BestWindow) =>
  b.score - a.score || b.end - b.start - (a.end - a.start) || a.start - b.start;

/** Adds a spot's windows within `part` to `best`, and keeps the best few. */
function collect(
  best: BestWindow[],
  data: SpotData,
  part: Span,
  hours: UnlockedHour[],
  side: Side,
) {
  const { spot, stands } = data;
  const scores = hours.map(scorerFor(data));
  const continues = hours.map((hour, index) => {
    const before = hours[index - 1];
    return before?.end === hour.start && areComparable(before, hour);
  });

  const leastGrades = scores.map(leastGradeToQualify);

  function close(stand: Stand, from: number, to: number) {
    const start = Math.max(hours[from]?.start ?? 0, part.start);
    const end = Math.min(hours[to - 1]?.end ?? 0, part.end);
    if (end - start < HOUR) return;
    // The hour on either side of the part counts towards the run, but is not shown.
    if ((hours[from]?.end ?? 0) <= start) from++;
    if ((hours[to - 1]?.start ?? 0) >= end) to--;
    const gradeOf = graderFor(stand.goodSectors);
    let points = 0;
    let grade: Grade = GRADE.good;
    for (let index = from, hour; index < to && (hour = hours[index]); index++) {
      const own = gradeOf(hour.wind);
      points += scores[index]?.[own] ?? 0;
      if (own < grade) grade = own;
    }
    const score = Math.round(points / (to - from));
    if (score < (best[BEST_FEW - 1]?.score ?? 0)) return;
    const outsideHours = side === 'outside';
    best.push({
      spot,
      stand,
      start,
      end,
      hours: hours.slice(from, to),
      score,
      grade,
      outsideHours,
    });
    best.sort(compareWindows).splice(BEST_FEW);
  }

  for (const stand of stands) {
    const gradeOf = graderFor(stand.goodSectors);
    const skipped = skippedHours(spot, stand, part, hours);
    let from = 0;
    for (let index = 0; index <= hours.length; index++) {
      const hour = hours[index];
      const least = leastGrades[index];
      const qualifies = hour && least && gradeOf(hour.wind) >= least && !skipped?.includes(hour);
      if (qualifies && continues[index]) continue;
      if (index - from >= FEWEST_HOURS) close(stand, from, index);
      from = qualifies ? index : index + 1;
    }
  }
}

/** The best few of a day inside or outside the hunting hours, soonest first. */
export function bestWindows(
  spots: readonly SpotData[],
  date: string,
  side: Side,
  now: number,
): BestWindow[] {
  const parts = spots.flatMap((data) =>
    partsOf(data.spot, date, side, now).flatMap((part) => {
      const around = { start: Math.max(now, part.start - 1), end: part.end + 1 };
      return part.end > now ? [{ data, part, hours: data.timeline.during(around) }] : [];
    }),
  );
  const anyEntered = parts.some(({ hours }) => hours.some(({ origin }) => origin === 'entered'));
  const best: BestWindow[] = [];
  for (const { data, part, hours } of parts) {
    const real = anyEntered ? hours.filter(({ origin }) => origin !== 'sample') : hours;
    collect(best, data, part, real, side);
  }
  return best.sort((a, b) => a.start - b.start);
}
