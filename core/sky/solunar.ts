/** Solunar periods. They are a tradition, and the app labels them as one. */
import { HOUR, nearestMinute, type Span } from '../time/zone';
import { moonCrossings, moonTransits } from './moon';
import type { Site } from './sun';

const around = (events: number[], reach: number): Span[] =>
  events
    .map(nearestMinute)
    .sort((a, b) => a - b)
    .map((at) => ({ start: at - reach, end: at + reach }));

export function solunarPeriods(site: Site, date: string) {
  const { overhead, underfoot } = moonTransits(site, date);
  const { rises, sets } = moonCrossings(site, date);
  return {
    major: around([...overhead, ...underfoot], HOUR),
    minor: around([...rises, ...sets], HOUR / 2),
  };
}
