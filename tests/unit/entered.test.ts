import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { timelineDates } from '@/core/forecast/spotTimeline';
import { coneOf } from '@/core/forecast/timeline';
import { destination } from '@/core/geo/sphere';
import { STORED_NAMES, keyOf, readStored } from '@/core/library/format';
import { SIT_KINDS } from '@/core/library/records';
import { evidenceFor } from '@/core/score/evidence';
import { rankNextSit, rankSit } from '@/core/sits/ranking';
import { endOfRun } from '@/core/sits/stretch';
import { holdsText, runText } from '@/core/sits/words';
import { SPEED_UNITS } from '@/core/text/units';
import { draftText, withDirection, withSpeed } from '@/core/wind/draft';
import { entryAgeText, isEntryFor, withEntry } from '@/core/wind/entered';
import { entryFor, periodAfter, periodAround, periodSpan } from '@/core/wind/period';
import { readWindParts, readWindText } from '@/core/wind/readText';
import { judge } from '@/core/wind/verdict';
import { windView } from '@/core/wind/view';
import {
  CHICAGO,
  DAWN,
  HOUR,
  IMPERIAL,
  METRIC,
  aSpot,
  aSpotData,
  aStand,
  aTimeline,
  anEntry,
  everyHour,
  repeat,
} from '../support/builders';

const [TODAY, TOMORROW] = ['2026-10-20', '2026-10-21'];
const verdictOf = (wind) => judge(wind, aStand().goodSectors);
const overSample = (entered, spot) =>
  aTimeline(DAWN, repeat(60, 135), { source: 'sample', entered, spot });
const origins = (timeline, count) =>
  repeat(count)
    .map((_, n) => timeline.at(DAWN + n * HOUR)?.origin[0] ?? '-')
    .join('');

describe('a period', () => {
  const hours = (period, now = DAWN) => {
    const span = periodSpan(aSpot(), period, now);
    return span && runText(span, TODAY, CHICAGO);
  };

  it('stands for every hour that it touches and that is left', () => {
    expect(hours({ kind: 'now' }, DAWN + HOUR / 2)).toBe('Today 06:00–08:00');
    expect(hours({ kind: 'morning', date: TOMORROW })).toBe('Tomorrow 07:00–11:00');
    expect(hours({ kind: 'morning', date: TODAY }, DAWN + 3.5 * HOUR)).toBe('Today 09:00–11:00');
    expect(hours({ kind: 'morning', date: TODAY }, DAWN + 4.5 * HOUR)).toBeNull();
  });

  it('reaches 14 days ahead, and is 25 hours on the day the clocks go back', () => {
    const day = (date) => periodSpan(aSpot(), { kind: 'day', date }, DAWN);
    expect((day('2026-11-01').end - day('2026-11-01').start) / HOUR).toBe(25);
    expect([day('2026-11-03') === null, day('2026-11-04') === null]).toEqual([false, true]);
  });

  it("is the picked hour's sit, and otherwise now or the picked day", () =>
    expect([0, 1, 28, 38].map((n) => periodAround(aSpot(), DAWN + n * HOUR, DAWN))).toMatchObject([
      { kind: 'now' },
      { kind: 'morning', date: TODAY },
      { kind: 'morning', date: TOMORROW },
      { kind: 'day', date: TOMORROW },
    ]));

  it('is followed by the next sit, or the next day', () =>
    expect(
      [{ kind: 'now' }, { kind: 'evening', date: TODAY }, { kind: 'day', date: TODAY }].map(
        (period) => periodAfter(aSpot(), period, DAWN),
      ),
    ).toMatchObject([
      { kind: 'morning', date: TODAY },
      { kind: 'morning', date: TOMORROW },
      { kind: 'day', date: TOMORROW },
    ]));
});

describe('an entry', () => {
  it('replaces what its hours held, at its own spot only', () => {
    const before = [anEntry(DAWN, 6), anEntry(DAWN, 6, { spotId: 'other' })];
    expect(
      withEntry(before, anEntry(DAWN + 2 * HOUR, 2, { windFromDeg: 90 })).map((each) =>
        [
          each.spotId,
          (each.start - DAWN) / HOUR,
          (each.end - DAWN) / HOUR,
          each.windFromDeg,
        ].join(),
      ),
    ).toEqual(['farm,0,2,315', 'farm,4,6,315', 'other,0,6,315', 'farm,2,4,90']);
  });

  it('holds until its spot has moved more than 5 km', () => {
    const entry = entryFor(aSpot(), { kind: 'now' }, anEntry(DAWN, 1), DAWN);
    expect(
      [4990, 5010].map((metres) => isEntryFor(entry, aSpot(destination(aSpot(), 0, metres)))),
    ).toEqual([true, false]);
  });

  it('tells its age, and is old after 12 hours', () =>
    expect([9, 13].map((hours) => entryAgeText(anEntry(DAWN, 24), DAWN + hours * HOUR))).toEqual([
      'Entered wind · 9 h ago',
      'Entered wind · 13 h ago · old',
    ]));

  it('is gusty exactly when the typed gust is over 2.5 times the typed speed, in any unit', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 3, max: 30 }),
        fc.integer({ min: -2, max: 2 }),
        fc.constantFrom(...Object.values(SPEED_UNITS)),
        (speed, off, { label }) => {
          const gust = Math.floor(2.5 * speed) + off;
          const { value } = readWindText(`315° at ${speed} gusting ${gust} ${label}`, METRIC);
          const timeline = aTimeline(DAWN, [], { entered: [anEntry(DAWN, 1, value)] });
          expect(verdictOf(timeline.at(DAWN).wind).rule).toBe(
            gust > 2.5 * speed ? 'gusty' : 'inside',
          );
        },
      ),
      { numRuns: 600 },
    ));

  it('of 4 gusting 10 mph is Good', () =>
    expect(
      verdictOf(windView(readWindText('315° at 4 gusting 10 mph', IMPERIAL).value)).level,
    ).toBe('good'));
});

describe('the dial and the speed buttons', () => {
  const after = (...changes) =>
    changes.reduce((text, change) => draftText(change(readWindParts(text, METRIC)), METRIC), '');
  const dial = (deg) => (parts) => withDirection(parts, deg);
  const speed = (kmh) => (parts) => withSpeed(parts, kmh);

  it('make a whole wind in either order', () => {
    expect([after(dial(315), speed(8)), after(speed(8), dial(315))]).toEqual(
      repeat(2, 'from NW 315°, 8 km/h'),
    );
    expect(after(dial(0))).toBe('from N 0°');
  });

  it('take no direction or speed over from a calm', () =>
    expect([after(speed(0)), after(speed(0), dial(90)), after(speed(0), speed(8))]).toEqual([
      'Calm, 0 km/h',
      'from E 90°',
      '8 km/h',
    ]));
});

describe('the timeline', () => {
  it('needs no forecast, and then reaches the days that can be entered', () => {
    const timeline = aTimeline(DAWN, [], { entered: [anEntry(DAWN + HOUR, 2)] });
    expect(origins(timeline, 4)).toBe('-ee-');
    expect(timelineDates(timeline, CHICAGO.zone, DAWN)).toHaveLength(15);
    expect(timelineDates(aTimeline(DAWN, repeat(30, 0)), CHICAGO.zone, DAWN)).toEqual([
      TODAY,
      TOMORROW,
    ]);
  });

  it('lays an entered wind over a real forecast, keeps its weather, and shows both when they differ', () => {
    const timeline = aTimeline(DAWN, [271, 270, 90, 90], { entered: [anEntry(DAWN, 2)] });
    expect(origins(timeline, 4)).toBe('eeff');
    expect(everyHour(timeline).map((hour) => hour.disagreeingForecast?.fromDeg)).toEqual([
      undefined,
      270,
      undefined,
      undefined,
    ]);
    expect(timeline.at(DAWN).readings.tempC).toBe(5);
    expect(timeline.cache.hours.windFromDeg).toEqual([271, 270, 90, 90]);
  });

  it("follows a provider's hours that start at half past", () => {
    const timeline = aTimeline(DAWN - HOUR / 2, repeat(5, 90), {
      entered: [anEntry(DAWN + HOUR, 1)],
    });
    expect(
      everyHour(timeline).map(({ start, origin }) => `${(start - DAWN) / HOUR}${origin[0]}`),
    ).toEqual(['-0.5f', '0.5e', '1.5e', '2.5f', '3.5f']);
  });

  it('compares only hours of the same origin, for shifts and for the cone', () => {
    const entered = [anEntry(DAWN + 3 * HOUR, 3), anEntry(DAWN + 6 * HOUR, 1, { windFromDeg: 20 })];
    const hours = everyHour(aTimeline(DAWN, repeat(11, 135), { entered }));
    expect(hours.flatMap(({ wind }, n) => (wind.shift ? n : []))).toEqual([6]);
    expect(hours.map((hour) => coneOf(hour).halfAngleDeg)).toEqual([
      15, 15, 15, 15, 15, 60, 60, 15, 15, 15, 15,
    ]);
  });
});

describe('sample weather', () => {
  const timeline = overSample([anEntry(DAWN, 2)]);

  it('is unknown in the rest of a sit that has an entered wind', () =>
    expect(origins(timeline, 7)).toBe('ee---ss'));

  it('does not carry "until" on past the entry', () =>
    expect(holdsText(timeline, aStand(), timeline.at(DAWN), TODAY, CHICAGO)).toBe(
      'Good until 08:00 at least, where the entered wind stops',
    ));

  it('gives the score of an entered hour no weather', () => {
    const days = [{ date: TOMORROW, tempNormalC: 8 }];
    const data = aSpotData(
      aTimeline(DAWN, repeat(60, 135), {
        source: 'sample',
        days,
        entered: [anEntry(DAWN + 30 * HOUR, 1)],
      }),
    );
    const hour = data.timeline.at(DAWN + 30 * HOUR);
    expect(
      evidenceFor(data, hour, verdictOf(hour.wind), METRIC)
        .slice(1, 5)
        .map(({ reading }) => reading),
    ).toEqual(repeat(4, 'No data, so neutral'));
  });

  it('is left out of a ranking that has an entered wind, and named', () => {
    const other = aSpot({ id: 'lease' });
    const bean = aStand({ id: 'bean', goodSectors: [{ fromDeg: 90, toDeg: 180 }] });
    const ranking = rankNextSit(
      [
        aSpotData(overSample([], other), { spot: other, stands: [bean] }),
        aSpotData(overSample([anEntry(DAWN + HOUR, 4)])),
      ],
      DAWN,
    );
    expect([ranking.stands.map(({ stand }) => stand.id), ranking.leftOut]).toEqual([
      ['oak'],
      [other],
    ]);
  });

  it('shares no sit, ranking or "until" with an entered wind', () => {
    const entry = fc
      .tuple(fc.nat(50), fc.integer({ min: 1, max: 6 }))
      .map(([at, hours]) => anEntry(DAWN + at * HOUR, hours, { windFromDeg: 135 }));
    const spot = fc
      .tuple(fc.array(entry, { maxLength: 3 }), fc.subarray([...SIT_KINDS], { minLength: 1 }))
      .map(([entries, sits]) => {
        const own = aSpot({ sits });
        return aSpotData(overSample(entries, own), { spot: own });
      });
    const kindsOf = (hours) => new Set(hours.map(({ origin }) => origin)).size;
    fc.assert(
      fc.property(fc.array(spot, { minLength: 1, maxLength: 3 }), fc.nat(30), (spots, later) => {
        const now = DAWN + later * HOUR;
        const rankings = [TODAY, TOMORROW].flatMap((date) =>
          SIT_KINDS.map((kind) => rankSit(spots, { date, kind }, now)),
        );
        for (const { stands } of [...rankings, rankNextSit(spots, now)])
          expect(kindsOf(stands.flatMap(({ wind }) => wind.hours))).toBeLessThan(2);
        const [{ timeline: own }] = spots;
        for (const hour of everyHour(own).slice(later, later + 4))
          expect(
            kindsOf(own.during({ start: hour.start, end: endOfRun(own, aStand(), hour).end })),
          ).toBe(1);
      }),
    );
  });
});

describe('stored entered winds', () => {
  const fixture = (version) =>
    JSON.parse(readFileSync(`tests/fixtures/store-v${version}.json`, 'utf8'));

  it('of version 1 open as a wind for the hour they were entered in, and the next', () =>
    expect(readStored('enteredWinds', fixture(1)['standwind/enteredWinds'])).toEqual({
      damage: null,
      data: [
        anEntry(1792476000000, 2, { enteredAt: 1792476000000, windFromDeg: 90, windSpeedKmh: 8 }),
      ],
    }));

  it.each(STORED_NAMES)('leave the %s of a version 2 store whole', (name) => {
    const text = fixture(2)[keyOf(name)];
    expect(readStored(name, text)).toEqual({ data: JSON.parse(text).data, damage: null });
  });
});
