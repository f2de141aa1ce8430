/** Sits and runs of hours in words: how long the wind holds, and what it turns into. */
import {
  hourAfter,
  type Hour,
  type Origin,
  type UnlockedHour,
  type UnlockedTimeline,
} from '../forecast/timeline';
import type { SitKind, Stand } from '../library/records';
import { clockText, dateText, dayText, spanText, type SpotFormat } from '../time/words';
import { addDays, dateAt, type Span } from '../time/zone';
import { runsOf } from '../util/collections';
import { gradeText } from '../wind/reason';
import { graderFor } from '../wind/verdict';
import { windText } from '../wind/words';
import { stretchHours, type RankedStand } from './ranking';
import type { SitId } from './sits';
import { endOfRun, isWhollyKnown } from './stretch';

const NO_STAND_IS_RIGHT = 'No stand is right for this sit';
const NO_WIND_FOR_SIT = 'No forecast for this sit';
const PARTLY_KNOWN = 'Part of this sit has no wind yet';
export const NIGHT_DISCLAIMER = 'Outside your hunting hours. Check the regulations.';

export const SIT_NAMES: Record<SitKind, string> = {
  morning: 'Morning',
  midday: 'Midday',
  evening: 'Evening',
  night: 'Night',
};

const SOURCE_NAMES: Record<Origin, string> = {
  entered: 'entered wind',
  forecast: 'forecast',
  sample: 'sample',
};

/** More turns than this within a stretch are summed up. */
const MOST_RUNS = 2;

/** "This evening", "Tomorrow morning", "Sat evening", and from a week on "Sat 31 Oct evening". */
export function sitName({ date, kind }: SitId, today: string): string {
  if (date <= today && kind === 'night') return date === today ? 'Tonight' : 'Rest of the night';
  if (date <= today) return `This ${kind}`;
  const thisWeek = date > addDays(today, 1) && date < addDays(today, 7);
  return `${thisWeek ? dateText(date).slice(0, 3) : dayText(date, today)} ${kind}`;
}

/** "from NW 315°, 10 gusting 15 km/h", and when it blows so, unless that is in all of these hours. */
export function firstWindText(hours: readonly Hour[], from: number, format: SpotFormat): string {
  const [first] = hours;
  if (!first) return '';
  const unchanging = new Set(hours.map(({ wind }) => windText(wind, format, null))).size === 1;
  const when = unchanging ? '' : ` at ${clockText(Math.max(first.start, from), format)}`;
  return windText(first.wind, format) + when;
}

/** What follows the hour at which a verdict ends: the turn and its wind, or the end of what is known. */
function turnText(
  timeline: UnlockedTimeline,
  stand: Stand,
  last: UnlockedHour,
  format: SpotFormat,
): string {
  const next = hourAfter(timeline, last);
  if (next)
    return `, then ${gradeText(graderFor(stand.goodSectors)(next.wind))}, ${windText(next.wind, format)}`;
  return last.end >= timeline.lockedFrom
    ? ' at least; later hours are premium'
    : ` at least, where the ${SOURCE_NAMES[last.origin]} stops`;
}

/** "Good until 17:00, then Bad, from NNE 25°, 14 gusting 22 mph, veered 60°" */
export function holdsText(
  timeline: UnlockedTimeline,
  stand: Stand,
  hour: UnlockedHour,
  today: string,
  format: SpotFormat,
): string {
  const last = endOfRun(timeline, stand, hour);
  const date = dateAt(last.end, format.zone);
  const sameDay = dateAt(last.start, format.zone) === dateAt(hour.start, format.zone);
  const day = sameDay ? '' : `${dayText(date, today).replace('Tomorrow', 'tomorrow')} `;
  const grade = graderFor(stand.goodSectors)(hour.wind);
  return `${gradeText(grade)} until ${day}${clockText(last.end, format)}${turnText(timeline, stand, last, format)}`;
}

/** A stand's best stretch, then its turn. Without a stretch, the first hours that are known. */
export function stretchText(ranked: RankedStand, format: SpotFormat): string {
  const { stand, stretch, wind } = ranked;
  if (ranked.skips) return 'Skips this sit';
  const hours = stretch
    ? stretchHours(ranked)
    : (runsOf(wind.hours, (a, b) => a.end === b.start)[0]?.items ?? []);
  const gradeOf = graderFor(stand.goodSectors);
  const runs = runsOf(hours, (a, b) => gradeOf(a.wind) === gradeOf(b.wind));
  const [first, final] = [runs[0], runs.at(-1)];
  if (!first || !final) return NO_WIND_FOR_SIT;

  const time = (at: number) => clockText(at, format);
  const word = ({ wind: each }: UnlockedHour) => gradeText(gradeOf(each));
  const since = first.first.start > wind.start ? ` from ${time(first.first.start)}` : '';
  const turns = runs.length > 1 && runs.length <= MOST_RUNS;
  const summary = stretch ? 'Good or Marginal' : 'Not usable';
  const lead = turns
    ? `${word(first.first)}${since} until ${time(first.last.end)}, then ${word(final.first)}`
    : `${runs.length > 1 ? summary : word(first.first)}${since}`;

  if (final.last.end < wind.end)
    return `${lead} until ${time(final.last.end)}${turnText(wind.timeline, stand, final.last, format)}`;
  if (turns) return `${lead}, ${windText(final.first.wind, format)}`;
  const begun = wind.start > wind.sit.start;
  const extent = since ? 'to the end of the' : `for the ${begun ? 'rest of the' : 'whole'}`;
  return `${lead} ${extent} sit, ${firstWindText(hours, wind.start, format)}`;
}

/** Why a sit has no pick, given its best stand. Hours that are unknown rule no stand out. */
export function noPickReason({ wind, skips }: RankedStand): string {
  if (skips) return 'Every stand skips this sit';
  if (!wind.hours.length) return NO_WIND_FOR_SIT;
  return isWhollyKnown(wind) ? NO_STAND_IS_RIGHT : PARTLY_KNOWN;
}

/** "Tomorrow 14:00–19:00", with the second day named when the run reaches it. */
export function runText(run: Span, today: string, format: SpotFormat): string {
  const [first, last] = [dateAt(run.start, format.zone), dateAt(run.end - 1, format.zone)];
  const day = dayText(first, today);
  return first === last
    ? `${day} ${spanText(run, format)}`
    : `${day} ${clockText(run.start, format)} to ${dayText(dateAt(run.end, format.zone), today)} ${clockText(run.end, format)}`;
}
