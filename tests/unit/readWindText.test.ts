import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SPEED_UNITS } from '../../core/text/units';
import { readWindParts, readWindText } from '../../core/wind/readText';
import { windView } from '../../core/wind/view';
import { directionText, shiftText, speedFigures, windText } from '../../core/wind/words';

const displayIn = (windUnit) => ({ units: 'imperial', windUnit, clock24: true });
const MPH = displayIn('mph');
const UNITS = Object.keys(SPEED_UNITS);
const SEEDED = { seed: 315, numRuns: 500 };

const reading = (windFromDeg, speed, gust = null, unit = 'mph') => ({
  windFromDeg,
  windSpeedKmh: speed * SPEED_UNITS[unit].metric,
  gustKmh: gust === null ? null : gust * SPEED_UNITS[unit].metric,
});

const readsAs = (rows) =>
  it.each(rows)('reads %j', (text, ...wind) =>
    expect(readWindText(text, MPH)).toEqual({ ok: true, value: reading(...wind) }),
  );

const refuses = (cause, texts) =>
  it.each(texts)(`refuses %j with ${cause}`, (text) =>
    expect(readWindText(text, MPH)).toEqual({ ok: false, error: expect.stringMatching(cause) }),
  );

describe('a typed wind', () => {
  readsAs([
    ['nw 10', 315, 10],
    ['10 nw', 315, 10],
    ['N.W. 10', 315, 10],
    ['315 10', 315, 10],
    ['90 10', 90, 10],
    ['10 from 90', 90, 10],
    ['270/10', 270, 10],
    ['360 10', 0, 10],
    ['359.6° 10', 0, 10],
    ['NW 320 10', 320, 10],
    ['N 10', 0, 10],
    ['315° at 4 gusting 10 mph', 315, 4, 10],
    ['10 mph from the north-west', 315, 10],
    ['10 miles an hour out of the south', 180, 10],
    ['NW10G20', 315, 10, 20],
    ['WNW @ 8', 293, 8],
    ['W-NW 10 mph', 293, 10],
    ['n-ne 10', 23, 10],
    ['38° Wind NW 6 mph', 315, 6],
    ['NW 10-20 mph', 315, 15],
    ['NW 10 mph to 20 mph', 315, 15],
    ['NW between 5 and 10', 315, 7.5],
    ['Northwesterly 5–10 km/h', 315, 7.5, null, 'kmh'],
    ['north northwest around 5 mph', 338, 5],
    ['SW 4', 225, 4],
    ['S 3,5 m/s', 180, 3.5, null, 'ms'],
    ['e 12 knots gusts to 25', 90, 12, 25, 'kn'],
    ['W 10 gusts 20-25', 270, 10, 25],
    ['W 10 w/ 25 mph gusts', 270, 10, 25],
    ['W 12 km/h, gust 8', 270, 12, null, 'kmh'],
    ['W 10 mph (16 km/h), gusts 20 mph (32 km/h)', 270, 10, 20],
    ['tomorrow morning nw 10', 315, 10],
    ["it's 315 at 10 right now", 315, 10],
    ['calm', null, 0],
    ['1 mph', null, 1],
    ['NW 0', null, 0],
    ['Variable 9 kt', null, 9, null, 'kn'],
  ]);

  it('takes the user’s own unit when none is written', () => {
    for (const unit of UNITS)
      expect(readWindText('nw 7 g 9', displayIn(unit)).value).toEqual(reading(315, 7, 9, unit));
  });

  it('keeps a gust in its own unit', () => {
    expect(readWindText('W 5 m/s, gusts 40 km/h', MPH).value).toEqual({
      windFromDeg: 270,
      windSpeedKmh: 18,
      gustKmh: 40,
    });
  });

  it.each([
    ['SW force 4', 20, 28],
    ['SW 4 Bft', 20, 28],
    ['SW Bft 3-4', 19, 20],
    ['southwesterly gale 8', 62, 74],
    ['light and variable', 3, 5],
  ])('reads %j within its band of the Beaufort scale', (text, low, high) => {
    const { windSpeedKmh } = readWindText(text, MPH).value;
    expect(windSpeedKmh).toBeGreaterThanOrEqual(low);
    expect(windSpeedKmh).toBeLessThanOrEqual(high);
  });
});

describe('a METAR', () => {
  readsAs([
    ['31015G25KT 280V350', 310, 15, 25, 'kn'],
    ['VRB09G23KT', null, 9, 23, 'kn'],
    ['00000KT', null, 0],
    ['27005MPS', 270, 5, null, 'ms'],
    [
      'METAR KLNK 061154Z 04012G20KT 1 1/2SM -SN BKN008 M02/M04 A2992 RMK PK WND 28045/15 CB NW',
      ...[40, 12, 20, 'kn'],
    ],
    ['EHTW 061125Z AUTO 22008KT 190V250 4000 1200NE BR 07/06 Q1013 NOSIG', 220, 8, null, 'kn'],
  ]);
});

describe('a pasted forecast', () => {
  readsAs([
    ['Northwest wind 10 to 20 mph, with gusts as high as 30 mph.', 315, 15, 30],
    [
      "Tonight: It's clear, lows in the lower 40s. Wind chill values as low as -5. South\nsoutheast winds 5 to\n10 mph. Chance of rain 20 percent.",
      ...[158, 7.5],
    ],
    [
      'Becoming sunny after 10am. High near 61, with temperatures falling to around 57. West wind around 10 mph.',
      ...[270, 10],
    ],
    ['Showers in the north. Winds SSW at 10 to 15 mph. Winds could gust to 40 mph.', 203, 12.5, 40],
    ['Wind northwest 20 km/h gusting to 40. High plus 3. UV index 2 or low.', 315, 20, 40, 'kmh'],
    ['Storms moving east at 35 mph. South wind 10 mph.', 180, 10],
    [
      'Lincoln, NE\nWed 10/26 6:00 AM\n45°\nFeels like 38°\nWind\n12 mph NW\nGusts\n20 mph\nHumidity\n60%\nPressure\n29.92 in\nVisibility\n10 mi',
      ...[315, 12, 20],
    ],
    ['Cloudy H:52° L:31°\nWind 9 mph\nGusts 17 mph\nDirection 48° NE', 48, 9, 17],
    ['Sunny 45° NW 10 mph', 315, 10],
    ['N wind 10 kt. Seas 3 to 5 ft. W swell 4 ft at 9 seconds.', 0, 10, null, 'kn'],
  ]);
});

describe('text that is not one wind', () => {
  refuses(/two winds/, [
    'NW 10 becoming SW 5',
    'Calm wind becoming south around 5 mph.',
    'West wind 5 to 10 mph becoming light in the evening.',
    'SW 4 veering later',
    'NW 10 increasing to 20',
    'NW 10 mph in the morning, SW in the afternoon',
    'Today: north wind 5 mph. Tonight: north wind 15 mph.',
    'North to northwest winds 10 mph',
    'NW 10 20',
    '31015KT BECMG 18005KT',
  ]);
  refuses(/No wind/, ['', 'Sunny, high near 45.', "it's in the lower 40s", 'Wind chill 20']);
  refuses(/no speed/, ['NW', '315', 'from NW 315°', 'NW gusts 25']);
  refuses(/speed/, ['NW 10 km', 'NW 45°F']);
  refuses(/no direction/, [
    '10 mph',
    'Sunny, 45°, wind 10 mph',
    'Cloudy\n45°\n10 mph',
    '400° 10',
    '38° Wind 6 mph',
  ]);
  refuses(/no wind speed/, ['NW 500 mph', 'NW -5', 'NW force 13', 'NW 10 gusting 900']);
  refuses(/no range/, ['NW 20-10']);
  refuses(/two ways/, ['NW 1,000 mph']);
  refuses(/disagree/, ['NW 135° 10 mph']);
  refuses(/comes from/, ['10 mph to the SE']);

  it('refuses over 2,000 characters unread', () => {
    expect(readWindText('NW 10'.padEnd(2000), MPH).ok).toBe(true);
    expect(readWindText('NW 10'.padEnd(2001), MPH).error).toMatch(/2,000 characters/);
  });
});

describe('a half-typed wind', () => {
  it.each([
    ['from NW 315°', { windFromDeg: 315 }],
    ['Variable', { windFromDeg: null }],
    ['10 km/h', { windSpeedKmh: 10, gustKmh: null }],
    ['10 gusting 15 km/h', { windSpeedKmh: 10, gustKmh: 15 }],
    ['from N 0°, 0 km/h', { windFromDeg: 0, windSpeedKmh: 0, gustKmh: null }],
    ['NW 10 becoming SW', {}],
  ])('gives what %j holds so far', (text, parts) => {
    expect(readWindParts(text, MPH)).toStrictEqual(parts);
  });
});

describe('any text', () => {
  const tenths = (max) => fc.integer({ min: 0, max }).map((value) => value / 10);
  const wind = fc.record({
    windFromDeg: fc.option(fc.integer({ min: 0, max: 359 })),
    windSpeedKmh: fc.oneof(tenths(60), tenths(1900)),
    extra: fc.option(tenths(1000)),
  });
  const unit = fc.constantFrom(...UNITS).map(displayIn);

  it('reads back what the app prints, whatever unit the reader has', () => {
    fc.assert(
      fc.property(wind, wind, unit, unit, ({ extra, ...row }, earlier, printedIn, readIn) => {
        const gustKmh = extra === null ? null : row.windSpeedKmh + extra;
        const view = windView({ ...row, gustKmh }, earlier.windFromDeg);
        const { speed, gust } = speedFigures(view, printedIn);
        const shown = reading(
          Number(speed) ? view.fromDeg : null,
          Number(speed),
          gustKmh === null ? null : Number(gust),
          printedIn.windUnit,
        );
        const marker = view.shift ? shiftText(view.shift) : '';
        const texts = [windText(view, printedIn), `${windText(view, printedIn, null)} ${marker}`];
        for (const text of texts) expect(readWindText(text, readIn).value, text).toEqual(shown);
        expect(readWindParts(directionText(view), readIn).windFromDeg).toBe(view.fromDeg);
      }),
      SEEDED,
    );
  });

  it('never throws, and gives only a possible wind', () => {
    const pieces = 'nw|north|315|10|0|,5|°|-|to|g|mph|force|calm|vrb|from|wind|then|.|\n|31015KT';
    const jumble = fc.array(fc.constantFrom(...pieces.split('|'), ' ', ' ', ' '), { maxLength: 9 });
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      jumble.map((parts) => parts.join('')),
    );
    fc.assert(
      fc.property(text, unit, (typed, display) => {
        const read = readWindText(typed, display);
        if (!read.ok) return read.error.length > 0;
        const { windFromDeg: deg, windSpeedKmh: speed, gustKmh: gust } = read.value;
        const possible = deg === null || (Number.isInteger(deg) && deg >= 0 && deg < 360);
        return possible && speed >= 0 && speed <= 300 && (gust === null || gust >= speed);
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });
});
