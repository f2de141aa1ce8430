/** A weather service's warnings: which of them apply, and for how long. */
import type { ForecastCache } from '../forecast/cache';
import type { AlertRow } from '../forecast/types';
import type { Spot } from '../library/records';
import { nextSit } from '../sits/sits';
import { runText } from '../sits/words';
import { clockText, dayText, type SpotFormat } from '../time/words';
import { DAY, dateAt, daySpan, overlap, spanContains, type Span } from '../time/zone';

/** Those of the Common Alerting Protocol, mildest first. Any other word counts below them. */
const SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'];
/** Services write "no end" as a far-off date, and a date is shown without its year. */
const NO_END_BEYOND = 180 * DAY;

const spanOf = ({ start, end }: AlertRow): Span => ({
  start: start ? Date.parse(start) : -Infinity,
  end: end ? Date.parse(end) : Infinity,
});

const rankOf = ({ severity }: AlertRow) => SEVERITIES.indexOf(severity.toLowerCase());

export const alertsDuring = (cache: ForecastCache | null, span: Span) =>
  cache?.alerts.filter((alert) => overlap(spanOf(alert), span)) ?? [];

/** Those in force, or touching what is left of the next sit. The most severe comes first. */
export function alertsThatApply(spot: Spot, cache: ForecastCache | null, now: number): AlertRow[] {
  const sit = nextSit(spot, now);
  const applies = (span: Span) =>
    spanContains(span, now) || (sit !== null && span.end > now && overlap(span, sit) !== null);
  return (cache?.alerts ?? [])
    .filter((alert) => applies(spanOf(alert)))
    .sort((a, b) => rankOf(b) - rankOf(a));
}

export const alertTitle = ({ title, severity }: AlertRow) =>
  severity ? `${title} (${severity})` : title;

/** "Today 06:00–15:00". A start before today no longer matters: "In force until today 15:00". */
export function alertTimeText(alert: AlertRow, today: string, format: SpotFormat): string {
  const { start, end } = spanOf(alert);
  const midnight = daySpan(today, format.zone).start;
  const time = (at: number) =>
    `${dayText(dateAt(at, format.zone), today)} ${clockText(at, format)}`;
  const endless = end > midnight + NO_END_BEYOND;
  if (start >= midnight)
    return endless ? `${time(start)} until further notice` : runText({ start, end }, today, format);
  return `In force until ${endless ? 'further notice' : time(end).replace(/^To/, 'to')}`;
}
