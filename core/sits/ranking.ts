/** Which stand to take. Stands compete within one date and kind of sit, by their best stretch. */
import type { UnlockedHour, UnlockedTimeline } from '../forecast/timeline';
import {
  SIT_KINDS,
  sitKindsOf,
  type ScoreProfile,
  type Spot,
  type Stand,
} from '../library/records';
import { scorerFor, type HourScores } from '../score/score';
import { MINUTE } from '../time/zone';
import { depthTable } from '../wind/sectors';
import { GRADE, graderFor, type Grade } from '../wind/verdict';
import { nextSit, sitOf, type SitId } from './sits';
import { bestStretch, sitWind, type SitWind, type Stretch } from './stretch';

const WORTH_THE_WALK_MIN = 60;

/** A spot with all that its stands are judged by. */
export interface SpotData {
  spot: Spot;
  stands: readonly Stand[];
  timeline: UnlockedTimeline;
  profile: ScoreProfile;
}

export interface RankedStand {
  spot: Spot;
  stand: Stand;
  wind: SitWind;
  /** Null with no usable minute, and for a stand that skips the sit. */
  stretch: Stretch | null;
  skips: boolean;
  suggested: boolean;
  /** The stretch's worth. A stand that skips the sit has less than none. */
  worth: number;
  /** The mean over the stretch. Null without one, or when every weight is zero. */
  score: number | null;
  /** Worth, score and depth inside the sector as one figure, to sort by. */
  merit: number;
}

export interface SitRanking extends SitId {
  /** Best first. */
  stands: RankedStand[];
  /** The first two that are suggested. */
  picks: RankedStand[];
  /** Spots with only sample weather, when another has an entered wind. */
  leftOut: Spot[];
  /** What was judged, over all the spots that take part. */
  hours: UnlockedHour[];
}

function rankStand(spot: Spot, stand: Stand, wind: SitWind, scores: HourScores[]): RankedStand {
  const { hours, minutes } = wind;
  const skips = stand.skips?.includes(wind.sit.kind) ?? false;
  const stretch = skips ? null : bestStretch(wind, stand);
  const depths = depthTable(stand.goodSectors);
  let depthDeg = 180;
  let score = null;
  if (stretch) {
    const gradeOf = graderFor(stand.goodSectors);
    let points = 0;
    for (let index = stretch.from, hour; index < stretch.to && (hour = hours[index]); index++) {
      const depth = depths[hour.wind.fromDeg ?? NaN] ?? -180;
      if (depth < depthDeg) depthDeg = depth;
      points += (scores[index]?.[gradeOf(hour.wind)] ?? NaN) * (minutes[index] ?? 0);
    }
    if (points >= 0) score = Math.round(points / stretch.minutes);
  } else depthDeg = depths[hours[0]?.wind.fromDeg ?? NaN] ?? -180;

  const worth = stretch?.worth ?? (skips ? -2 : hours.length ? 0 : -1);
  const suggested =
    stretch !== null &&
    (stretch.minutes >= WORTH_THE_WALK_MIN || stretch.minutes * MINUTE >= wind.end - wind.start);
  const merit = worth * 1e6 + (score ?? 0) * 1e3 + depthDeg;
  return { spot, stand, wind, stretch, skips, suggested, worth, score, merit };
}

const hasOrigin = (hours: readonly UnlockedHour[], origin: UnlockedHour['origin']) =>
  hours.some((hour) => hour.origin === origin);

/** The wind of one sit at each spot that has it ahead. Sample weather never meets an entered wind. */
export function windsForSit(spots: readonly SpotData[], { date, kind }: SitId, now: number) {
  const all = spots.flatMap((data) => {
    const sit = sitKindsOf(data.spot).includes(kind) && sitOf(data.spot, date, kind);
    return sit && sit.end > now ? [{ data, wind: sitWind(sit, data.timeline, now) }] : [];
  });
  const anyEntered = all.some(({ wind }) => hasOrigin(wind.hours, 'entered'));
  const leftOut = all.filter(({ wind }) => anyEntered && hasOrigin(wind.hours, 'sample'));
  return {
    winds: all.filter((each) => !leftOut.includes(each)),
    leftOut: leftOut.map(({ data }) => data.spot),
  };
}

export function rankSit(spots: readonly SpotData[], id: SitId, now: number): SitRanking {
  const { winds, leftOut } = windsForSit(spots, id, now);
  const stands: RankedStand[] = [];
  for (const { data, wind } of winds) {
    const scores = wind.hours.map(scorerFor(data));
    for (const stand of data.stands) stands.push(rankStand(data.spot, stand, wind, scores));
  }
  stands.sort((a, b) => b.merit - a.merit);
  return {
    date: id.date,
    kind: id.kind,
    stands,
    picks: stands.filter(({ suggested }) => suggested).slice(0, 2),
    leftOut,
    hours: winds.flatMap(({ wind }) => wind.hours),
  };
}

/** Of the spots' next sits, the soonest that has a suggestion, or else the soonest. */
export function rankNextSit(spots: readonly SpotData[], now: number): SitRanking | null {
  const sits = spots.flatMap(({ spot }) => nextSit(spot, now) ?? []);
  sits.sort((a, b) => a.start - b.start);
  const ids = [...new Map(sits.map((sit) => [sit.date + sit.kind, sit])).values()];
  const all = ids.map((id) => rankSit(spots, id, now));
  const anyEntered = all.some(({ hours }) => hasOrigin(hours, 'entered'));
  const rankings = all.filter(({ hours }) => !anyEntered || !hasOrigin(hours, 'sample'));
  return rankings.find(({ picks }) => picks.length) ?? rankings[0] ?? null;
}

/** The kinds of sit that any of the spots has, in the order of the day. */
export const sitKindsAmong = (spots: readonly SpotData[]) =>
  SIT_KINDS.filter((kind) => spots.some(({ spot }) => sitKindsOf(spot).includes(kind)));

/** The hours of a stand's stretch. */
export const stretchHours = ({ wind, stretch }: RankedStand) =>
  stretch ? wind.hours.slice(stretch.from, stretch.to) : [];

/** The instant at which to show a stand for its sit: where its stretch begins. */
export const openingTime = (ranked: RankedStand) =>
  stretchHours(ranked)[0]?.start ?? ranked.wind.hours[0]?.start ?? ranked.wind.start;

/** The verdict of most of the stretch. Without one, the sit's best. Null with nothing to judge. */
export function gradeForSit({ stand, stretch, wind, skips }: RankedStand): Grade | null {
  if (stretch) return stretch.worth > 0.75 * stretch.minutes ? GRADE.good : GRADE.marginal;
  const grades = wind.hours.map((hour) => graderFor(stand.goodSectors)(hour.wind));
  return skips ? null : (grades.sort().at(-1) ?? null);
}
