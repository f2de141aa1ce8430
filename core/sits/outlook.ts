/** How a stand's wind holds through a sit, and when it next comes good. */
import { runsOf } from '../util/collections';
import type { Hour, Timeline } from '../forecast/timeline';
import type { Stand } from '../library/records';
import { HOUR, spanContains, type Span } from '../time/zone';
import { GRADE, gradeOf, judge, type Level, type Verdict } from '../wind/verdict';
import type { Sit } from './sits';

/** What is left of a sit, and the forecast for it up to the first missing hour. */
export interface SitWeather {
  sit: Sit;
  hours: Hour[];
  /** Where the forecast stops short of the sit's end. */
  missingFrom: number | null;
  /** Hours the sit touches, known or not. */
  length: number;
}

export interface SitOutlook extends SitWeather {
  stand: Stand;
  verdicts: Verdict[];
  /** The worst hour's. Null when the forecast cannot vouch for the sit. */
  level: Level | null;
  grade: number;
  goodShare: number;
  /** How far inside the sector the wind stays. */
  depthDeg: number;
}

/** A sit under way is judged on what is left of it. */
export function sitWeather(sit: Sit, timeline: Timeline, now: number): SitWeather {
  const start = spanContains(sit, now) ? now : sit.start;
  const [run] = runsOf(timeline.during({ start, end: sit.end }), (a, b) => a.end === b.start);
  const hours = run && run.first.start <= start ? run.items : [];
  const known = hours.at(-1)?.end ?? start;
  return {
    sit,
    hours,
    missingFrom: known < sit.end ? known : null,
    length: hours.length + Math.max(0, Math.ceil((sit.end - known) / HOUR)),
  };
}

export function sitOutlook(weather: SitWeather, stand: Stand): SitOutlook {
  const { sit, hours, missingFrom, length } = weather;
  const verdicts = hours.map(({ wind }) => judge(wind, stand.goodSectors));
  let worst: Verdict | undefined;
  let [good, depthDeg] = [0, 180];
  for (const verdict of verdicts) {
    if (!worst || gradeOf(verdict) < gradeOf(worst)) worst = verdict;
    if (verdict.level === 'good') good++;
    depthDeg = Math.min(depthDeg, verdict.fit?.depthDeg ?? -180);
  }
  // A missing hour never counts as Good.
  const unproven = missingFrom !== null && worst?.level === 'good';
  const level = unproven ? null : (worst?.level ?? null);
  const grade = !worst ? -1 : unproven ? GRADE.marginal : gradeOf(worst);
  const goodShare = good / length;
  return { sit, hours, missingFrom, length, stand, verdicts, level, grade, goodShare, depthDeg };
}

export interface GoodRun extends Span {
  first: Hour;
}

/** The first unbroken run of Good hours after an instant. */
export function nextGoodRun(stand: Stand, timeline: Timeline, after: number): GoodRun | null {
  const isGood = (hour: Hour | null) =>
    !!hour && judge(hour.wind, stand.goodSectors).level === 'good';
  const first = timeline.during({ start: after, end: timeline.end }).find(isGood);
  if (!first) return null;
  let { end } = first;
  while (isGood(timeline.at(end))) end += HOUR;
  return { start: first.start, end, first };
}
