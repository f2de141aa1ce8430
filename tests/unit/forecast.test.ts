import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ageText, isForecastCache, isStale, isCacheFor } from '@/core/forecast/cache';
import { readReply } from '@/core/forecast/reply';
import { sampleForecast } from '@/core/forecast/sample';
import { timelineDates } from '@/core/forecast/spotTimeline';
import { timelineOf } from '@/core/forecast/timeline';
import { againstNormalText, rainText } from '@/core/text/units';
import { weatherFacts } from '@/core/weather/facts';
import {
  CHICAGO,
  DAWN,
  HOUR,
  IMPERIAL,
  aCache,
  aRow,
  aSpot,
  aTimeline,
  everyHour,
  repeat,
  rowsFrom,
} from '../support/builders';

describe('a reply', () => {
  it('may be unsorted and doubled', () => {
    const [a, b] = rowsFrom(DAWN, [10, 20]);
    expect(readReply({ hours: [b, a, b] }).hours).toEqual([a, b]);
  });

  it.each(['2026-10-20 11:00:00Z', '2026-10-20T06:00:00-0500', '2026-10-20T16:30+05:30'])(
    'may write a time as %s',
    (time) => expect(readReply({ hours: [aRow(DAWN, { time })] }).hours).toEqual([aRow(DAWN)]),
  );

  it('has impossible values turned into null, and useless rows dropped', () => {
    const hours = [
      aRow(DAWN, { windFromDeg: 999, cloudPct: 101, gustKmh: -1, tempC: '5' }),
      aRow(DAWN + HOUR, { windSpeedKmh: null }),
      aRow(DAWN, { time: '2026-10-20T14:00' }),
    ];
    expect(readReply({ hours }).hours).toEqual([
      aRow(DAWN, { windFromDeg: null, cloudPct: null, gustKmh: null, tempC: null }),
    ]);
  });

  it.each([
    [undefined, 'did not answer with a forecast'],
    [{ hours: [] }, 'no usable hours'],
    [{ hours: rowsFrom(DAWN, repeat(1001, 0)) }, '1,000 hours'],
    [{ hours: [aRow(DAWN)], alerts: repeat(51, {}) }, '50 alerts'],
  ])('fails with its cause (%#)', (reply, cause) => expect(() => readReply(reply)).toThrow(cause));

  it('of garbage gives a sound cache or a plain failure', () => {
    const field = fc.oneof(fc.anything(), fc.double(), fc.nat(400));
    const row = fc.record({
      time: fc.date({ noInvalidDate: true }).map((d) => d.toISOString()),
      windSpeedKmh: field,
      windFromDeg: field,
      tempC: field,
    });
    const reply = fc.oneof(
      fc.anything(),
      fc.record({ hours: fc.array(row), days: fc.anything(), alerts: fc.array(fc.anything()) }),
    );
    fc.assert(
      fc.property(reply, (garbage) => {
        let outcome;
        try {
          outcome = isForecastCache(JSON.parse(JSON.stringify(aCache(garbage))));
        } catch (error) {
          outcome = error.message.startsWith('The source');
        }
        expect(outcome).toBe(true);
      }),
    );
  });
});

describe('the cache', () => {
  const cache = aCache({ hours: [aRow(DAWN)] });

  it('tells its age, and says "old" after 12 hours', () =>
    expect([0, 3.5, 12, 12.1].map((hours) => ageText(cache, DAWN + hours * HOUR))).toEqual([
      'Updated just now',
      'Updated 3 h ago',
      'Updated 12 h ago',
      'Updated 12 h ago · old',
    ]));

  it('is stale after an hour, or when the clock has gone back', () => {
    expect([1, 1.1, -5].map((hours) => isStale(cache, DAWN + hours * HOUR))).toEqual([
      false,
      true,
      true,
    ]);
    expect(ageText(cache, DAWN - 5 * HOUR)).toContain('clock changed');
  });

  it('serves neither a moved spot nor another source', () => {
    expect(isCacheFor(cache, aSpot(), 'test')).toBe(true);
    expect([
      isCacheFor(cache, aSpot({ lat: 44.6 }), 'test'),
      isCacheFor(cache, aSpot(), 'sample'),
    ]).toEqual([false, false]);
  });

  it('has no hour past its last row', () => {
    expect(timelineOf(cache).at(DAWN + HOUR - 1)).not.toBeNull();
    expect(timelineOf(cache).at(DAWN + HOUR)).toBeNull();
  });

  it('stays well under 2 MB for 25 spots', () =>
    expect(25 * JSON.stringify(aCache(sampleForecast(aSpot(), DAWN))).length).toBeLessThan(
      700_000,
    ));
});

describe('the sample', () => {
  it('gives an hour the same weather whenever it is asked', () => {
    const later = sampleForecast(aSpot(), DAWN + 48 * HOUR).hours[30];
    expect(sampleForecast(aSpot(), DAWN).hours).toContainEqual(later);
  });

  it('covers the present and 16 days, with every kind of weather', () => {
    const now = Date.parse('2027-01-06T12:00:00Z');
    const timeline = timelineOf(aCache(sampleForecast(aSpot({ lat: 40 }), now)));
    const hours = everyHour(timeline);
    expect(timeline.at(now)).not.toBeNull();
    expect(timelineDates(timeline, 'America/Chicago', timeline.start + 3 * HOUR).at(-1)).toBe(
      '2027-01-22',
    );
    const kinds = {
      shift: ({ wind }) => wind.shift,
      calm: ({ wind }) => wind.calm,
      gusty: ({ wind }) => wind.gustKmh > 2.5 * wind.speedKmh,
      front: ({ pressure }) => pressure.likelyFront,
      rain: ({ readings }) => readings.precipMm > 0,
      snow: ({ readings }) => readings.snowCm > 0,
    };
    expect(Object.keys(kinds).filter((kind) => !hours.some(kinds[kind]))).toEqual([]);
    expect(timeline.cache.alerts.map(({ title }) => title)).toEqual(['Sample alert: strong gusts']);
  });
});

describe('weather', () => {
  const after = (hpa, windFromDeg = 315) =>
    aTimeline(DAWN, [{ pressureHpa: 1015.1 }, 315, 315, { pressureHpa: hpa, windFromDeg }]).at(
      DAWN + 3 * HOUR,
    ).pressure;

  it('is steady within exactly 1 hPa', () =>
    expect([1016.1, 1014.1, 1016.2, 1014].map((hpa) => after(hpa).trend)).toEqual([
      'steady',
      'steady',
      'rising',
      'falling',
    ]));

  it('has a likely front at −3 hPa with a shift, and only then', () =>
    expect(
      [after(1012.1, 0), after(1012.2, 0), after(1010)].map((each) => each.likelyFront),
    ).toEqual([true, false, false]));

  it('converts a difference in temperature without adding 32', () => {
    const timeline = aTimeline(DAWN, [{ tempC: 5, cloudPct: null }], {
      days: [{ date: '2026-10-20', tempNormalC: 10 }],
    });
    expect(
      weatherFacts(timeline.at(DAWN), timeline.cache, { ...CHICAGO, ...IMPERIAL }),
    ).toMatchObject({
      temperature: '41 °F',
      againstNormal: '9 °F below normal',
      pressure: '29.97 inHg',
      trend: '3 h change –',
      cloud: '–',
    });
    expect(againstNormalText(0.2, IMPERIAL)).toBe('near normal');
  });

  it('never rounds drizzle down to dry', () => expect(rainText(0.1, IMPERIAL)).toBe('<0.01 in'));
});
