import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ageText,
  isForecastCache,
  isStale,
  isCacheFor,
  packForecast,
  withCache,
} from '@/core/forecast/cache';
import { ForecastError } from '@/core/forecast/failure';
import { FIELDS } from '@/core/forecast/readings';
import { acceptReply, readReply } from '@/core/forecast/reply';
import { sampleForecast } from '@/core/forecast/sample';
import { timelineDates } from '@/core/forecast/spotTimeline';
import { timelineOf } from '@/core/forecast/timeline';
import { readStored, storedText } from '@/core/library/format';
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
  isoOf,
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

  const day = (hour) => ({ hours: rowsFrom(DAWN, repeat(24, hour)) });
  /** Five days, of which so many hours are `hour`, from `after` hours on. */
  const days = (count, hour, after = 0) => ({
    hours: rowsFrom(DAWN, repeat(120, 315).fill(hour, after, after + count)),
  });
  const outcome = (reply) => {
    try {
      return acceptReply(reply, DAWN);
    } catch (error) {
      if (error instanceof ForecastError) return `${error.message} ${error.detail}`;
      throw error;
    }
  };

  it.each([
    ['is no forecast', undefined, /not a forecast/],
    ['has no rows', { hours: [] }, /could not be read. hours/],
    ['has too many hours', { hours: rowsFrom(DAWN, repeat(1001, 0)) }, /too large.*1,000/],
    ['has too many alerts', { ...day(0), alerts: repeat(51, {}) }, /too large.*50/],
    ['has only past hours', { hours: rowsFrom(DAWN - 24 * HOUR, repeat(24, 0)) }, /not for today/],
    ['starts a day from now', { hours: rowsFrom(DAWN + 24 * HOUR, [0]) }, /not for today/],
    ['has directions as text', day({ windFromDeg: '135' }), /read. windFromDeg: not a number/],
    ['has negative directions', day(-135), /read. windFromDeg: not a number from 0 to 360/],
    ['misnames the direction', day({ windFromDeg: undefined, dir: 135 }), /windFromDeg: missing/],
    ['has gusts as text', day({ gustKmh: '45' }), /read. gustKmh: not a number/],
    [
      'has its few gusts as text',
      { hours: rowsFrom(DAWN, [{ gustKmh: '45' }, ...repeat(9, { gustKmh: null })]) },
      /gustKmh/,
    ],
    [
      'has most speeds as text',
      { hours: rowsFrom(DAWN, [315, ...repeat(2, { windSpeedKmh: '10' })]) },
      /windSpeedKmh: not a number/,
    ],
    ['has the gusts of two days in five as text', days(48, { gustKmh: '45' }), /gustKmh: not a/],
    ['has negative directions for two days in five', days(48, -135), /windFromDeg: not a/],
    ['has speeds as text for most of the next day', days(13, { windSpeedKmh: '9' }), /SpeedKmh/],
    ['has negative directions for most of the next two days', days(25, -135, 23), /windFromDeg/],
    ['misnames the speed', day({ windSpeedKmh: undefined }), /windSpeedKmh: missing/],
    ['has times without an offset', day({ time: '2026-10-20T14:00' }), /time: not an ISO/],
  ])('fails, and names the field, when it %s', (_, reply, words) =>
    expect(outcome(reply)).toMatch(words),
  );

  it.each([
    ['a calm without directions', day({ windFromDeg: null, windSpeedKmh: 2 })],
    ['no gusts', day({ gustKmh: undefined })],
    ['one bad row in three', { hours: rowsFrom(DAWN, [315, -135, 315]) }],
    ['a bad last day', days(24, -135, 96)],
    ['only the hour under way', { hours: [aRow(DAWN - HOUR / 2)] }],
    ['unreadable temperatures', day({ tempC: '5' })],
  ])('is accepted with %s', (_, reply) => expect(outcome(reply)).toEqual(readReply(reply)));

  it('is accepted from the sample, anywhere', () => {
    for (const place of [aSpot(), { lat: 89, lon: 179 }, { lat: -33.9, lon: 18.4 }]) {
      const sample = sampleForecast(place, DAWN);
      expect(outcome(sample).hours).toEqual(sample.hours);
    }
  });

  it('is either refused, or stored in a form that reads back whole', () => {
    const time = fc.oneof(
      fc.integer({ min: -3000, max: 3000 }).map((minutes) => isoOf(DAWN + minutes * 60_000)),
      fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
      fc.constantFrom('9999-12-31T23:59:59Z', '0000-01-01T00:00+14:00', '2199-12-31T23:59:59Z'),
      fc.jsonValue({ maxDepth: 1 }),
    );
    const value = fc.oneof(
      { weight: 4, arbitrary: fc.double({ min: 0, max: 360 }) },
      { weight: 1, arbitrary: fc.constantFrom(-0, 359.6, 360, 1013.25, 1e21, null, '5', true) },
    );
    const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 200 }), fc.constant(null));
    const rows = (fields) => fc.array(fc.record(fields, { requiredKeys: [] }), { maxLength: 6 });
    const reply = fc.record({
      hours: fc.array(
        fc.record({ time, ...Object.fromEntries(FIELDS.map((name) => [name, value])) }),
      ),
      days: rows({ date: fc.constantFrom('2026-10-20', '2026-02-30', 5), tempNormalC: value }),
      alerts: rows({ title: text, severity: text, start: time, end: time }),
    });
    let stored = 0;
    fc.assert(
      fc.property(
        fc.oneof({ weight: 9, arbitrary: reply }, { weight: 1, arbitrary: fc.anything() }),
        (each) => {
          const forecast = outcome(each);
          if (typeof forecast === 'string') return;
          const data = withCache([], packForecast(aSpot(), 'test', isoOf(DAWN), forecast));
          expect(readStored('forecasts', storedText('forecasts', data))).toEqual({
            data,
            damage: null,
          });
          stored++;
        },
      ),
      { seed: 13, numRuns: 400 },
    );
    expect(stored).toBeGreaterThan(50);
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

  const two = aCache({ hours: rowsFrom(DAWN, [315, 315]) });
  const column = (field, values) => ({ ...two, hours: { ...two.hours, [field]: values } });

  it.each([
    ['a direction as text', column('windFromDeg', [315, 'x'])],
    ['a direction past the compass', column('windFromDeg', [315, 360])],
    ['a gust as an object', column('gustKmh', [15, {}])],
    ['a negative speed', column('windSpeedKmh', [10, -10])],
    ['a missing speed', column('windSpeedKmh', [10, null])],
    ['a column that is text', column('tempC', 'ab')],
    ['a short column', column('cloudPct', [20])],
    ['rows out of order', { ...two, minutes: two.minutes.toReversed() }],
    ['a time off the calendar', { ...two, minutes: [two.minutes[0], 1e15] }],
  ])('is known to be damaged with %s', (_, damaged) =>
    expect([two, damaged].map(isForecastCache)).toEqual([true, false]),
  );

  it.each([25, 30])(
    'stays within what Android reads with the largest loads for %d spots',
    (count) => {
      const widest = {
        windSpeedKmh: 100.1,
        gustKmh: 200.1,
        pressureHpa: 1000.1,
        tempC: -10.1,
        precipMm: 100.11,
        snowCm: 10.11,
        cloudPct: null,
        visibilityM: 100_000,
      };
      const alert = {
        title: '風'.repeat(160),
        severity: '風'.repeat(20),
        start: isoOf(DAWN),
        end: isoOf(DAWN + HOUR),
      };
      const largest = aCache({
        hours: rowsFrom(DAWN - 500 * HOUR, repeat(1000, widest)),
        alerts: repeat(50, alert),
      });
      const caches = repeat(count).reduce(
        (all, _, n) => withCache(all, { ...largest, spotId: `spot-${n}` }),
        [],
      );
      const text = storedText('forecasts', caches);
      expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
      expect(readStored('forecasts', text).data).toHaveLength(count);
      for (const each of caches) {
        expect(each.alerts).toHaveLength(50);
        expect(
          timelineOf(each).during({ start: DAWN - 48 * HOUR, end: DAWN + 384 * HOUR }),
        ).toHaveLength(432);
      }
    },
  );

  it('keeps every hour while there is room', () => {
    const long = aCache({ hours: rowsFrom(DAWN - 500 * HOUR, repeat(1000, 315)) });
    expect(withCache([cache], long)).toEqual([long]);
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
