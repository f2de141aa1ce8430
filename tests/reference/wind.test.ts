import { describe, expect, it } from 'vitest';
import { timelineOf } from '@/core/forecast/timeline';
import { packForecast } from '@/core/forecast/cache';
import { readReply } from '@/core/forecast/reply';
import { sectorFrom } from '@/core/wind/sectors';
import { judge } from '@/core/wind/verdict';
import { aCache, aSpot, everyHour } from '../support/builders';
import { referenceTable, referenceText } from '../support/reference';

const recorded = (name) => aCache(JSON.parse(referenceText(`weather-${name}.json`)));

/** A year is more than one reply may hold, so it is read in parts. */
function twenthe() {
  const rows = referenceTable('weather-year-twenthe-2023.csv').map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([key, text]) => [key, key === 'time' ? text : text ? +text : null]),
    ),
  );
  const hours = [];
  while (rows.length) hours.push(...readReply({ hours: rows.splice(0, 1000) }).hours);
  return packForecast(aSpot(), 'test', '2024-01-01T00:00:00Z', { hours, days: [], alerts: [] });
}

describe.each([
  ['Twenthe', twenthe, ['1161/1911/5688', '423/1453/6884', '909/1705/6146'], 1053, 7, 1050],
  ['Deelen', () => recorded('deelen'), ['17/36/331', '9/31/344', '7/28/349'], 31, 3, 28],
  ['Lincoln', () => recorded('lincoln'), ['154/115/115', '88/100/196', '127/113/144'], 37, 2, 38],
])('the wind recorded at %s', (_, load, verdicts, shifts, fronts, cappedCones) => {
  const hours = everyHour(timelineOf(load()));
  const count = (test) => hours.filter(test).length;

  it('gives the reference verdicts for three sectors', () => {
    const tally = (sector) =>
      ['good', 'marginal', 'bad']
        .map((level) => count(({ wind }) => judge(wind, [sector]).level === level))
        .join('/');
    const sectors = [sectorFrom(270, 360), sectorFrom(293, 338), sectorFrom(330, 30)];
    expect(sectors.map(tally)).toEqual(verdicts);
  });

  it('gives the reference shift markers, fronts and widest cones', () => {
    expect(count(({ wind }) => wind.shift)).toBe(shifts);
    expect(count(({ pressure }) => pressure.likelyFront)).toBe(fronts);
    expect(count(({ cone }) => cone.halfAngleDeg === 60)).toBe(cappedCones);
  });
});
