/** How a stand's wind holds through a sit, weighed by the minute. */
import {
  areComparable,
  hourAfter,
  type UnlockedHour,
  type UnlockedTimeline,
} from '../forecast/timeline';
import type { Stand } from '../library/records';
import { MINUTE, type Span } from '../time/zone';
import { sum } from '../util/numbers';
import { GRADE, graderFor } from '../wind/verdict';
import type { Sit } from './sits';

/** What is left of a sit, and the hours of it that are known. All of a spot's stands share it. */
export interface SitWind extends Span {
  sit: Sit;
  timeline: UnlockedTimeline;
  hours: UnlockedHour[];
  /** How many of each hour's minutes lie in it. */
  minutes: number[];
}

export function sitWind(sit: Sit, timeline: UnlockedTimeline, now: number): SitWind {
  const [start, end] = [Math.max(sit.start, now), sit.end];
  const hours = timeline.during({ start, end });
  const minutes = hours.map(
    (hour) => (Math.min(hour.end, end) - Math.max(hour.start, start)) / MINUTE,
  );
  return { sit, timeline, start, end, hours, minutes };
}

/** Whether every minute that is left of the sit has a wind. */
export const isWhollyKnown = ({ minutes, start, end }: SitWind) =>
  Math.round(sum(minutes) * MINUTE) >= end - start;

/** An unbroken run of usable minutes, over `hours[from]` up to but not including `hours[to]`. */
export interface Stretch {
  from: number;
  to: number;
  minutes: number;
  /** Its minutes, with a Marginal one counting half. */
  worth: number;
}

/** The stretch that is worth most, and of equals the first. An unknown hour ends a stretch. */
export function bestStretch({ hours, minutes }: SitWind, stand: Stand): Stretch | null {
  const gradeOf = graderFor(stand.goodSectors);
  let best: Stretch | null = null;
  let run: Stretch | null = null;
  let runEnd = 0;
  for (let index = 0, hour; (hour = hours[index]); index++) {
    const grade = gradeOf(hour.wind);
    if (grade < GRADE.marginal) continue;
    if (!run || runEnd !== hour.start) run = { from: index, to: index, minutes: 0, worth: 0 };
    const length = minutes[index] ?? 0;
    runEnd = hour.end;
    run.to = index + 1;
    run.minutes += length;
    run.worth += grade === GRADE.good ? length : length / 2;
    if (!best || run.worth > best.worth) best = run;
  }
  return best;
}

/** The Good minutes of a sit and its usable Marginal ones, broken or not. */
export function usableMinutes({ hours, minutes }: SitWind, stand: Stand) {
  const gradeOf = graderFor(stand.goodSectors);
  const total = { good: 0, marginal: 0 };
  hours.forEach(({ wind }, index) => {
    const grade = gradeOf(wind);
    if (grade === GRADE.good) total.good += minutes[index] ?? 0;
    if (grade === GRADE.marginal) total.marginal += minutes[index] ?? 0;
  });
  return total;
}

/** The last hour of the run that starts at `first` and keeps its verdict. */
export function endOfRun(timeline: UnlockedTimeline, stand: Stand, first: UnlockedHour) {
  const gradeOf = graderFor(stand.goodSectors);
  let last = first;
  for (let next; (next = hourAfter(timeline, last)); last = next)
    if (gradeOf(next.wind) !== gradeOf(first.wind)) break;
  return last;
}

/** The first run of Good hours after an hour. Sample weather does not answer for a real wind. */
export function nextGoodRun(timeline: UnlockedTimeline, stand: Stand, after: UnlockedHour) {
  const gradeOf = graderFor(stand.goodSectors);
  const first = timeline
    .during({ start: after.end, end: timeline.end })
    .find((hour) => areComparable(hour, after) && gradeOf(hour.wind) === GRADE.good);
  return first && { first, start: first.start, end: endOfRun(timeline, stand, first).end };
}
