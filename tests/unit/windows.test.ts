import { FACTORS } from '@/core/library/records';
import { DEFAULT_PRESET, profileById, withWeights } from '@/core/score/presets';
import { scorerFor } from '@/core/score/score';
import { judge } from '@/core/wind/verdict';
import { bestWindows } from '@/core/score/windows';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAWN, HOUR, aSpotData, aStand, aTimeline, everyHour, repeat } from '../support/builders';

const weighted = (weights, preset = DEFAULT_PRESET) =>
  withWeights(preset, { ...Object.fromEntries(FACTORS.map((factor) => [factor, 0])), ...weights });
const verdictOf = (hour) => judge(hour.wind, aStand().goodSectors);
const scoreOf = (ground, hour) => scorerFor(ground)(hour)(verdictOf(hour));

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

describe('best windows', () => {
  it('are exactly the maximal runs of two or more qualifying hours', () =>
    fc.assert(
      fc.property(ground, (each) => {
        const qualifies = (at) => {
          const hour = each.timeline.at(at);
          return (
            !!hour &&
            scoreOf(each, hour) >= 70 &&
            verdictOf(hour).level !== 'bad' &&
            !verdictOf(hour).wrongSide
          );
        };
        const expected = [];
        for (const { start } of everyHour(each.timeline)) {
          if (qualifies(start - HOUR)) continue;
          let end = start;
          while (qualifies(end)) end += HOUR;
          if (end - start >= 2 * HOUR) expected.push([start, end]);
        }
        expect(
          bestWindows(each, DAWN)
            .map(({ start, end }) => [start, end])
            .sort(),
        ).toEqual(expected);
      }),
      { numRuns: 60 },
    ));

  it('list those outside the hunting hours last, except for wild boar', () => {
    const timeline = aTimeline(DAWN - 4 * HOUR, [
      315,
      315,
      ...repeat(22, 135),
      135,
      135,
      135,
      135,
      135,
      135,
      315,
      315,
    ]);
    const outside = (preset) =>
      bestWindows(
        aSpotData(timeline, { profile: weighted({ wind: 1 }, preset) }),
        timeline.start,
      ).map((each) => each.outsideHours);
    expect(outside(DEFAULT_PRESET)).toEqual([false, true]);
    expect(outside(profileById('wildBoar', []))).toEqual([true, false]);
  });

  it('are not in the past', () =>
    expect(bestWindows(aSpotData(aTimeline(DAWN, repeat(4, 315))), DAWN + 3 * HOUR)).toEqual([]));
});
