import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scorerFor } from '@/core/score/score';
import { bestWindows } from '@/core/score/windows';
import { huntingWindow } from '@/core/sky/huntingHours';
import { spanText } from '@/core/time/words';
import { isUsable, judge } from '@/core/wind/verdict';
import {
  CHICAGO,
  DAWN,
  HOUR,
  aSpot,
  aSpotData,
  aStand,
  aTimeline,
  anEntry,
  everyHour,
  repeat,
} from '../support/builders';

const TODAY = '2026-10-20';
const windOnly = {
  weights: { wind: 1, pressureTrend: 0, temp: 0, precip: 0, cloudLight: 0, moon: 0 },
};
const times = (data, side, now = DAWN) =>
  bestWindows([data].flat(), TODAY, side, now).map(({ start, end }) =>
    [start, end].map((at) => spanText({ start: at, end: at }, CHICAGO).slice(0, 5)).join('–'),
  );
const withWind = (hours, fields) =>
  aSpotData(aTimeline(DAWN, hours), { profile: windOnly, ...fields });

describe('best windows', () => {
  it('are the best three runs of two or more qualifying hours, cut to the hunting hours', () => {
    const row = fc.record({
      windFromDeg: fc.constantFrom(315, 315, 300, 260, 135),
      gustKmh: fc.nat(30),
      precipMm: fc.constantFrom(0, 0, 0.3, 9),
    });
    fc.assert(
      fc.property(
        fc.array(fc.option(row, { freq: 10 }), { minLength: 14, maxLength: 14 }),
        fc.constantFrom(-20, 0, 25),
        (rows, offset) => {
          const spot = aSpot({ huntStartOffsetMin: offset });
          const data = aSpotData(aTimeline(DAWN, [315, ...rows]), { spot });
          const hours = huntingWindow(spot, TODAY);
          const scoreAt = (at) => {
            const hour = data.timeline.at(at);
            const grade = hour && judge(hour.wind, aStand().goodSectors).grade;
            return hour && isUsable(grade) ? scorerFor(data)(hour)[grade] : 0;
          };
          const pieces = everyHour(data.timeline).flatMap(({ start }) => {
            let end = start;
            while (scoreAt(start - HOUR) < 70 && scoreAt(end) >= 70) end += HOUR;
            const piece = [Math.max(start, hours.start), Math.min(end, hours.end)];
            return end - start >= 2 * HOUR && piece[1] - piece[0] >= HOUR ? [piece] : [];
          });
          const found = bestWindows([data], TODAY, 'inside', DAWN).map(({ start, end }) => [
            start,
            end,
          ]);
          expect(found).toHaveLength(Math.min(3, pieces.length));
          expect(pieces).toEqual(expect.arrayContaining(found));
        },
      ),
    );
  });

  it('split a run at the edges of the hours, and drop a piece under an hour', () => {
    const data = withWind([315, 315, 135, ...repeat(8, 135), ...repeat(4, 315), 135]);
    expect(times(data, 'inside')).toEqual(['17:00–18:05']);
    expect(times(data, 'outside')).toEqual(['06:00–07:20', '18:05–21:00']);
  });

  it('keep the best few of a day, soonest first', () => {
    const wet = { precipMm: 1 };
    const data = aSpotData(
      aTimeline(DAWN + HOUR, [315, 315, 135, wet, wet, 135, 315, 315, 135, 315, 315]),
    );
    expect(times(data, 'inside')).toEqual(['07:20–09:00', '13:00–15:00', '16:00–18:00']);
  });

  it('are not in the past', () =>
    expect(times(withWind(repeat(4, 315)), 'inside', DAWN + 3 * HOUR)).toEqual([]));

  it('leave out the sits that a stand skips, and a resting stand', () => {
    const skipping = (...skips) =>
      times(withWind(repeat(13, 315), { stands: [aStand({ skips })] }), 'inside');
    expect(skipping('evening')).toEqual(['07:20–15:00']);
    expect(skipping('morning', 'evening')).toEqual([]);
  });

  it('hold no sample weather on a day with an entered wind', () => {
    const sample = (entered) =>
      aSpotData(aTimeline(DAWN, repeat(14, 315), { source: 'sample', entered }));
    expect(times([sample([]), sample([anEntry(DAWN + HOUR, 4)])], 'inside')).toEqual([
      '07:20–11:00',
    ]);
  });
});
