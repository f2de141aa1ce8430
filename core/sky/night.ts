/** When it is dark: from last light to first light. A night is named by its evening. */
import { addDays, dateAt, nearestMinute, overlap, type Span } from '../time/zone';
import { lightingAt } from './heights';
import { memoizeBySiteAndDate, solarNoon, twilight, type Site } from './sun';

/** From noon to noon in a polar night. Null when it never gets dark. */
export function nightOf(site: Site, date: string): Span | null {
  const morrow = addDays(date, 1);
  const darkNoon = (day: string) =>
    lightingAt(site, solarNoon(site, day)).dark ? solarNoon(site, day) : null;
  const start = twilight(site, date).down ?? darkNoon(date);
  const end = twilight(site, morrow).up ?? darkNoon(morrow);
  return start === null || end === null ? null : { start, end };
}

/** To the minute, as Light & Moon shows them. */
const nightsAround = memoizeBySiteAndDate((site, date) =>
  [addDays(date, -1), date]
    .flatMap((evening) => nightOf(site, evening) ?? [])
    .map(({ start, end }) => ({ start: nearestMinute(start), end: nearestMinute(end) })),
);

/** The parts of an hour that are dark. */
export const darkParts = (site: Site, hour: Span): Span[] =>
  nightsAround(site, dateAt(hour.start, site.timeZone))
    .map((night) => overlap(night, hour))
    .filter((part) => part !== null);
