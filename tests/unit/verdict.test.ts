import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { a11yLabel } from '@/core/text/a11yLabel';
import { reasonText } from '@/core/wind/reason';
import { fitOf, mergeSectors, sectorFrom, sectorText, togglePoint } from '@/core/wind/sectors';
import { judge } from '@/core/wind/verdict';
import { isStrong, windView } from '@/core/wind/view';
import { directionText, shiftText, windText } from '@/core/wind/words';
import { DAWN, HOUR, IMPERIAL, METRIC, aTimeline } from '../support/builders';

const wind = (windFromDeg, windSpeedKmh = 10, gustKmh = 15) =>
  windView({ windFromDeg, windSpeedKmh, gustKmh });
const NORTH_WEST = [sectorFrom(270, 360)];
const degree = fc.integer({ min: 0, max: 359 });
const sectors = fc.array(fc.record({ fromDeg: degree, toDeg: degree }), {
  minLength: 1,
  maxLength: 5,
});

describe('the wind view', () => {
  it.each([
    [315, 'from NW 315°'],
    [348, 'from NNW 348°'],
    [349, 'from N 349°'],
    [351, 'from N 351°'],
    [360, 'from N 0°'],
    [359.6, 'from N 0°'],
    [0, 'from N 0°'],
  ])('writes %d° as "%s"', (deg, text) => expect(directionText(wind(deg))).toBe(text));

  it('calls a wind with no direction Calm or Variable, never north', () => {
    expect(directionText(wind(0, 0))).toBe('Calm');
    expect(directionText(wind(null, 2.9))).toBe('Calm');
    expect(directionText(wind(null, 3))).toBe('Variable');
  });

  it('leaves out a gust that is missing, or below the speed', () => {
    expect(windText(wind(315, 10, null), METRIC)).toBe('from NW 315°, 10 km/h');
    expect(windText(wind(315, 12, 8), METRIC)).toBe('from NW 315°, 12 km/h');
  });

  it('is strong from 50 km/h, in speed or gust', () =>
    expect([wind(0, 20, 49.9), wind(0, 20, 50), wind(0, 50, null)].map(isStrong)).toEqual([
      false,
      true,
      true,
    ]));

  it('shows figures that agree with its verdict', () => {
    expect(windText(wind(315, 4.4, 11), METRIC)).toBe('from NW 315°, 4.4 gusting 11 km/h');
    expect(windText(wind(315, 9.6, 24.4), METRIC)).toBe('from NW 315°, 9.6 gusting 24.4 km/h');
  });

  it('marks a shift from 45°, and says which way', () => {
    const after = (was, now) => aTimeline(DAWN, [was, 0, 0, now]).at(DAWN + 3 * HOUR).wind.shift;
    expect(after(160, 204)).toBeNull();
    expect(shiftText(after(160, 230))).toBe('Shift: veered 70°, was SSE 160°');
    expect(shiftText(after(20, 335))).toBe('Shift: backed 45°, was NNE 20°');
  });

  it('finds the earlier row by its time, not its position', () => {
    const timeline = aTimeline(DAWN, [90, null, 90, 270, 270]);
    expect(timeline.at(DAWN + 3 * HOUR).wind.shift).toEqual({ turnDeg: 180, wasDeg: 90 });
    expect(timeline.at(DAWN + 4 * HOUR).wind.shift).toBeNull();
  });

  it('is spoken in whole words', () =>
    expect(a11yLabel('17:00', 'Bad', windText(wind(25, 22.5, 35.4), IMPERIAL))).toBe(
      '17:00, Bad, from north-north-east, 25 degrees, 14 gusting 22 miles an hour',
    ));
});

describe('the verdict for sector 270–360', () => {
  it.each([
    [315, 10, 15, 'good', 'inside your good sector 270–360°'],
    [315, 10, 25, 'good', 'inside your good sector 270–360°'],
    [315, 3, 5, 'good', 'inside your good sector 270–360°'],
    [315, 10, null, 'good', 'inside your good sector 270–360°'],
    [315, 4.6, 11.5, 'good', 'inside your good sector 270–360°'],
    [270, 10, 15, 'good', 'inside your good sector 270–360°, on its edge'],
    [280, 10, 15, 'good', 'inside your good sector 270–360°, 10° from its edge'],
    [0, 10, 15, 'good', 'inside your good sector 270–360°, on its edge'],
    [360, 10, 15, 'good', 'inside your good sector 270–360°, on its edge'],
    [315, 10, 26, 'marginal', 'gusty: 26 km/h is over 2.5 times the speed of 10 km/h'],
    [315, 10, 25.1, 'marginal', 'gusty: 25.1 km/h is over 2.5 times the speed of 10 km/h'],
    [315, 2, 8, 'marginal', 'swirling: 2 km/h is below 3 km/h'],
    [315, 2.9, 4, 'marginal', 'swirling: 2.9 km/h is below 3 km/h'],
    [315, 0, 0, 'marginal', 'swirling: 0 km/h is below 3 km/h'],
    [null, 9, null, 'marginal', 'swirling: 9 km/h with no steady direction'],
    [250, 10, 15, 'marginal', '20° outside your good sector 270–360°, near its edge'],
    [20, 10, 15, 'marginal', '20° outside your good sector 270–360°, near its edge'],
    [249, 10, 15, 'bad', '21° outside your good sector 270–360°'],
    [21, 10, 15, 'bad', '21° outside your good sector 270–360°'],
    [135, 10, 15, 'bad', '135° outside your good sector 270–360°'],
  ])('from %s at %s gusting %s is %s: %s', (from, speed, gust, level, reason) => {
    const verdict = judge(wind(from, speed, gust), NORTH_WEST);
    expect([verdict.level, verdict.wrongSide]).toEqual([level, false]);
    expect(reasonText(verdict, METRIC)).toBe(reason);
  });

  it.each([
    [5, 14, 'gusty'],
    [2, 4, 'swirling'],
  ])('from 135 at %s gusting %s is Marginal on the wrong side, and %s', (speed, gust, rule) => {
    const verdict = judge(wind(135, speed, gust), NORTH_WEST);
    expect(verdict).toMatchObject({ level: 'marginal', rule, wrongSide: true });
    expect(reasonText(verdict, METRIC)).toMatch(new RegExp(`^135° outside .*wrong side.*${rule}`));
  });

  it('adds decimals where rounding would hide the reason', () =>
    expect(reasonText(judge(wind(315, 2.9), NORTH_WEST), { ...METRIC, windUnit: 'ms' })).toBe(
      'swirling: 0.8 m/s is below 0.83 m/s',
    ));
});

describe('sectors', () => {
  it('read 0–360 as every wind, and equal ends as one bearing', () => {
    expect(sectorFrom(0, 360)).toEqual({ fromDeg: 0, toDeg: 359 });
    expect([sectorFrom(0, 360), sectorFrom(90, 90)].map(sectorText)).toEqual(['0–360°', '90°']);
    expect(reasonText(judge(wind(0), [sectorFrom(0, 360)]), METRIC)).not.toContain('edge');
    expect(judge(wind(200), [sectorFrom(90, 90)]).level).toBe('bad');
  });

  it('have no edge where they touch or overlap', () => {
    const parts = [sectorFrom(270, 300), sectorFrom(301, 350), sectorFrom(340, 30)];
    expect(mergeSectors(parts)).toEqual([{ fromDeg: 270, toDeg: 30 }]);
  });

  it('hold the same winds after joining', () =>
    fc.assert(
      fc.property(sectors, degree, (all, deg) => {
        const inOne = all.some(
          (s) => (deg - s.fromDeg + 360) % 360 <= (s.toDeg - s.fromDeg + 360) % 360,
        );
        expect(fitOf(deg, all).depthDeg >= 0 && !Object.is(fitOf(deg, all).depthDeg, -0)).toBe(
          inOne,
        );
      }),
    ));

  it('give the verdict that their distance from the wind calls for', () =>
    fc.assert(
      fc.property(sectors, degree, (all, deg) => {
        const { level, fit } = judge(wind(deg), all);
        expect(level).toBe(fit.depthDeg >= 0 ? 'good' : fit.depthDeg >= -20 ? 'marginal' : 'bad');
      }),
      { numRuns: 2000 },
    ));

  it('give the same verdict when wind and sectors turn together', () =>
    fc.assert(
      fc.property(sectors, degree, degree, fc.nat(30), fc.nat(60), (all, from, by, speed, gust) => {
        const turned = all.map((s) => ({
          fromDeg: (s.fromDeg + by) % 360,
          toDeg: (s.toDeg + by) % 360,
        }));
        const essence = ({ level, rule, wrongSide, fit }) => [
          level,
          rule,
          wrongSide,
          fit?.depthDeg,
        ];
        expect(essence(judge(wind((from + by) % 360, speed, gust), turned))).toEqual(
          essence(judge(wind(from, speed, gust), all)),
        );
      }),
    ));

  it('grow and shrink by an eighth when a point is tapped', () => {
    const tap = (...points) => points.reduce(togglePoint, []).map(sectorText);
    expect(tap(315)).toEqual(['293–338°']);
    expect(tap(315, 0, 270)).toEqual(['248–23°']);
    expect(tap(315, 0, 270, 315)).toEqual(['248–293°', '338–23°']);
    expect(tap(315, 315)).toEqual([]);
    expect(tap(0, 45, 90, 135, 180, 225, 270, 315)).toEqual(['0–360°']);
    expect(tap(0, 45, 90, 135, 180, 225, 270, 315, 0)).toEqual(['23–338°']);
  });
});
