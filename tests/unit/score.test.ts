import { FACTORS } from '@/core/library/records';
import { evidenceFor } from '@/core/score/evidence';
import { DEFAULT_PRESET, PRESETS, copyOfPreset, presetOf, profileById } from '@/core/score/presets';
import { scorerFor } from '@/core/score/score';
import { judge } from '@/core/wind/verdict';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  DAWN,
  HOUR,
  METRIC,
  aSpot,
  aSpotData,
  aStand,
  aTimeline,
  anEntry,
  everyHour,
  repeat,
  t,
} from '../support/builders';

const weighted = (weights) => ({
  ...DEFAULT_PRESET,
  weights: { ...Object.fromEntries(FACTORS.map((factor) => [factor, 0])), ...weights },
});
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
      { seed: 11, numRuns: 40 },
    ));
});

/** Each factor of an hour as "subscore reading". */
function shownAt(at, data = aSpotData(aTimeline(at, [{ cloudPct: 0 }]))) {
  const hour = data.timeline.at(at);
  const shown = evidenceFor(data, hour, verdictOf(hour), METRIC);
  return Object.fromEntries(shown.map((each) => [each.factor, `${each.subscore} ${each.reading}`]));
}

describe('light in the score', () => {
  it('is not called dark before last light, and counts by its minutes', () =>
    expect(shownAt(t('2026-10-26T18:00-05:00'))).toMatchObject({
      cloudLight: '0.43 Light until 18:26. Cloud 0%, visibility 20 km',
      moon: '0.78 Light until 18:26. Moon up for 34 min of dark, 99% lit, cloud 0%',
    }));

  it('is not called daylight after last light, or before first light', () => {
    expect(shownAt(t('2026-10-15T18:00-05:00')).moon).toMatch(/^0\.\d+ Light until 18:4\d\. Moon/);
    expect(shownAt(DAWN)).toMatchObject({
      cloudLight: '0.17 Dark until 06:50. Cloud 0%, visibility 20 km',
      moon: '0.08 Dark until 06:50. No moon in the dark',
    });
  });

  it('counts the moon only until it sets, at 00:58', () =>
    expect([0, 1].map((hours) => shownAt(t('2026-10-20T00:00-05:00') + hours * HOUR).moon)).toEqual(
      ['0.62 Moon up for 58 min of dark, 65% lit, cloud 0%', '0 Moon below the horizon'],
    ));

  it('is dark at noon in the deep polar night, and light at midnight in the polar day', () => {
    const spot = aSpot({ lat: 78.2, lon: 15.6, timeZone: 'Arctic/Longyearbyen' });
    const light = (at) =>
      shownAt(at, aSpotData(aTimeline(at, [315], { spot }), { spot })).cloudLight;
    expect(light(t('2026-12-21T11:00+01:00'))).toBe('0 Dark');
    expect(light(t('2026-06-21T00:00+02:00'))).toBe('0.94 Cloud 20%, visibility 20 km');
  });
});

describe('the score of an entered wind', () => {
  const noon = DAWN + 6 * HOUR;
  const over = (source) => {
    const options = {
      source,
      entered: [anEntry(noon, 1)],
      days: [{ date: '2026-10-20', tempNormalC: 5 }],
    };
    return shownAt(noon, aSpotData(aTimeline(DAWN - 6 * HOUR, repeat(24, 135), options)));
  };

  it('says so, and takes none of the sample’s weather', () =>
    expect(over('sample')).toEqual({
      wind: '1 Good: from NW 315°, 10 km/h · Entered wind',
      pressureTrend: '0.5 No data, so neutral',
      temp: '0.5 No data, so neutral',
      precip: '0.5 No data, so neutral',
      cloudLight: '0.5 No data, so neutral',
      moon: '0.5 Daylight, so neutral',
    }));

  it('keeps the weather of a real forecast', () =>
    expect(Object.values(over('test')).join()).not.toContain('No data'));
});

it('leaves a missing reading out of a factor’s sentence', () => {
  const timeline = aTimeline(DAWN + 6 * HOUR, [{ precipMm: null, cloudPct: null }]);
  expect(shownAt(DAWN + 6 * HOUR, aSpotData(timeline))).toMatchObject({
    precip: '1 Snow 0 cm',
    cloudLight: '1 Visibility 20 km',
  });
});

describe('presets', () => {
  it.each(PRESETS)('weigh the wind heaviest for $name', ({ weights: { wind, ...rest } }) =>
    expect(wind).toBeGreaterThan(Math.max(...Object.values(rest))),
  );

  it('are copied under a name and an id of their own', () => {
    const own = ['a', 'b', 'c'].reduce(
      (all, id) => [...all, copyOfPreset(PRESETS[1], all, id)],
      [],
    );
    expect(own.map(({ name }) => name)).toEqual(['My turkey', 'My turkey 2', 'My turkey 3']);
    expect(own.map(({ id }) => profileById(id, own))).toEqual(own);
    expect(profileById('turkey', own)).toBe(PRESETS[1]);
  });

  it('stand in for own weights that are gone, those of version 1 too', () => {
    const { id } = copyOfPreset(presetOf('elkMoose'), [], '0b9e-4c1d');
    expect([id, 'own-wildBoar', 'unknown'].map((each) => profileById(each, []).name)).toEqual([
      'Elk and moose',
      'Wild boar',
      'Whitetail',
    ]);
  });
});
