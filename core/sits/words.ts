/** A sit in words: how long the wind holds, and what it turns into. */
import { runsOf } from '../util/collections';
import { clockText, dayText, spanText, type SpotFormat } from '../time/words';
import { dateAt, type Span } from '../time/zone';
import { levelText } from '../wind/reason';
import { gradeOf } from '../wind/verdict';
import { windText } from '../wind/words';
import type { SitOutlook } from './outlook';
import type { Sit } from './sits';

export const NO_STAND_IS_RIGHT = 'No stand is right for this sit';

export const sitName = ({ part }: Sit) => (part === 'morning' ? 'Morning sit' : 'Evening sit');

/** "Evening sit · Today 14:12–17:12" */
export const sitTitle = (sit: Sit, today: string, format: SpotFormat) =>
  `${sitName(sit)} · ${dayText(sit.date, today)} ${spanText(sit, format)}`;

/** "Good until 17:00, then Bad, from NNE 25°, 14 gusting 22 mph, veered 60°" */
export function outlookText(
  { sit, hours, verdicts, missingFrom }: SitOutlook,
  format: SpotFormat,
): string {
  const judged = verdicts.map((verdict, index) => ({ verdict, end: hours[index]?.end ?? sit.end }));
  const runs = runsOf(judged, (a, b) => gradeOf(a.verdict) === gradeOf(b.verdict));
  const final = runs.at(-1);
  if (!final) return 'No forecast for this sit';

  const course = runs.map((run) => {
    const level = levelText(run.first.verdict);
    if (run !== final) return `${level} until ${clockText(run.last.end, format)}`;
    if (missingFrom !== null) return `${level} until ${clockText(missingFrom, format)}`;
    if (runs.length > 1) return level;
    const begun = hours.every(({ start }) => start > sit.start);
    return `${level} for the ${begun ? 'rest of the' : 'whole'} sit`;
  });
  const text = `${course.join(', then ')}, ${windText(final.first.verdict.wind, format)}`;
  return missingFrom === null
    ? text
    : `${text}; no forecast after ${clockText(missingFrom, format)}`;
}

/** "Tomorrow 14:00–19:00", with the second day named when the run reaches it. */
export function runText(run: Span, today: string, format: SpotFormat): string {
  const [first, last] = [dateAt(run.start, format.zone), dateAt(run.end - 1, format.zone)];
  const day = dayText(first, today);
  return first === last
    ? `${day} ${spanText(run, format)}`
    : `${day} ${clockText(run.start, format)} to ${dayText(dateAt(run.end, format.zone), today)} ${clockText(run.end, format)}`;
}
