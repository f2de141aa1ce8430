import { describe, expect, it } from 'vitest';
import { coneOf, timelineOf } from '@/core/forecast/timeline';
import { sectorFrom } from '@/core/wind/sectors';
import { judge } from '@/core/wind/verdict';
import { everyHour } from '../support/builders';
import { recorded, twenthe } from '../support/reference';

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
    expect(count((hour) => coneOf(hour).halfAngleDeg === 60)).toBe(cappedCones);
  });
});
