import { FACTORS } from '@/core/library/records';
import { evidenceFor } from '@/core/score/evidence';
import { DEFAULT_PRESET, PRESETS, profileById, withWeights } from '@/core/score/presets';
import { scorerFor } from '@/core/score/score';
import { judge } from '@/core/wind/verdict';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAWN, HOUR, METRIC, aSpotData, aStand, aTimeline, everyHour } from '../support/builders';

const weighted = (weights, preset = DEFAULT_PRESET) =>
  withWeights(preset, { ...Object.fromEntries(FACTORS.map((factor) => [factor, 0])), ...weights });
const verdictOf = (hour) => judge(hour.wind, aStand().goodSectors);
const scoreOf = (ground, hour) => scorerFor(ground)(hour)?.[verdictOf(hour).grade] ?? null;

const maybe = (value) => fc.option(value, { freq: 8 });
const row = fc.record({
  windFromDeg: maybe(fc.constantFrom(315, 300, 260, 135)),
  windSpeedKmh: fc.constantFrom(2, 10, 10, 20),
  gustKmh: maybe(fc.nat(35)),
  pressureHpa: maybe(fc.integer({ min: 1008, max: 1016 })),
  precipMm: maybe(fc.constantFrom(0, 0, 0.3, 9)),
  cloudPct: maybe(fc.nat(100)),
});
const ground = fc
  .tuple(
    fc.array(maybe(row), { minLength: 20, maxLength: 40 }),
    fc.record(
      Object.fromEntries(FACTORS.map((factor) => [factor, fc.integer({ min: 1, max: 100 })])),
    ),
  )
  .map(([rows, weights]) =>
    aSpotData(aTimeline(DAWN, [315, ...rows], { days: [{ date: '2026-10-20', tempNormalC: 8 }] }), {
      profile: weighted(weights),
    }),
  );

describe('the score', () => {
  it('is the wind subscore × 100 when only the wind has weight', () => {
    const timeline = aTimeline(DAWN, [315, 260, 135, { windFromDeg: 135, gustKmh: 40 }]);
    const only = aSpotData(timeline, { profile: weighted({ wind: 100 }) });
    expect(everyHour(timeline).map((hour) => scoreOf(only, hour))).toEqual([100, 50, 0, 0]);
  });

  it('is missing when every weight is zero', () => {
    const timeline = aTimeline(DAWN, [315]);
    expect(scoreOf(aSpotData(timeline, { profile: weighted({}) }), timeline.at(DAWN))).toBeNull();
  });

  it('is neutral for a factor with no data and for the moon by day, and says so', () => {
    const timeline = aTimeline(DAWN + 6 * HOUR, [315]);
    const [hour] = everyHour(timeline);
    const neutral = evidenceFor(aSpotData(timeline), hour, verdictOf(hour), METRIC).filter(
      ({ subscore }) => subscore === 0.5,
    );
    expect(neutral.map(({ factor, reading }) => `${factor}: ${reading}`)).toEqual([
      'pressureTrend: No data, so neutral',
      'temp: No data, so neutral',
      'moon: Daylight, so neutral',
    ]);
  });

  it('lies in 0–100 and is the weighted mean of the factors shown', () =>
    fc.assert(
      fc.property(ground, (each) => {
        for (const hour of everyHour(each.timeline)) {
          const shown = evidenceFor(each, hour, verdictOf(hour), METRIC);
          const total = (part) => shown.reduce((sum, factor) => sum + part(factor), 0);
          const exact = (100 * total((f) => f.subscore * f.weight)) / total((f) => f.weight);
          expect(scoreOf(each, hour)).toBe(Math.round(exact + 1e-9));
          expect(shown.every(({ subscore }) => subscore >= 0 && subscore <= 1)).toBe(true);
        }
      }),
      { numRuns: 40 },
    ));
});

describe('presets', () => {
  it.each(PRESETS)('weigh the wind heaviest for $name', ({ weights: { wind, ...rest } }) =>
    expect(wind).toBeGreaterThan(Math.max(...Object.values(rest))),
  );

  it("stay as they are when the user's own weights are saved", () => {
    const own = weighted({ moon: 9 });
    expect(profileById(own.id, [own])).toMatchObject({ name: 'My whitetail', builtIn: false });
    expect(profileById('whitetail', [own]).weights.moon).toBe(0);
  });
});
