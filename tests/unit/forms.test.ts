import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftZone, readSpotDraft, spotDraft } from '@/core/forms/spotForm';
import { readStandDraft, standDraft } from '@/core/forms/standForm';
import { coordinatesText, hemispheresText, readCoordinates } from '@/core/geo/coordinates';
import { linkedInstant } from '@/core/navigation/links';
import { editableText, readDegrees, readLength, readName, readOffset } from '@/core/forms/fields';
import { LENGTH_UNITS } from '@/core/text/units';
import { IMPERIAL, METRIC, aSpot, aStand, t } from '../support/builders';

const micro = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);

describe('coordinates', () => {
  it.each([
    '52,63 13,4',
    '52.63 13.4',
    '52,63; 13.4',
    '52,63,13,4',
    'Longitude: 13.4 Latitude: 52.63',
    '52.63 north, 13.4 east',
    '52.63 / 13.4',
    '52.63\n13.4\n',
    'https://maps.example/place/X/@50.1,10.2,9z/data=!3d52.63!4d13.4',
    'https://maps.example/?query=52.63%2C13.4',
  ])('read %j as 52.63, 13.4', (text) =>
    expect(readCoordinates(text).value).toEqual({ lat: 52.63, lon: 13.4 }),
  );

  it('keep the sign of a longitude under one degree', () =>
    expect(readCoordinates(`51°30', -0°30'`).value).toEqual({ lat: 51.5, lon: -0.5 }));

  it.each([
    '52,63',
    '51,16,10',
    '44.5,89,320',
    '44.5 -89.6 320',
    '-44.5 N 89.6 W',
    '44.5 31 89.6 34',
  ])('refuse %j, which has no single reading', (text) =>
    expect(readCoordinates(text).ok).toBe(false),
  );

  it('read back what the app prints', () =>
    fc.assert(
      fc.property(micro(90), micro(180), (lat, lon) => {
        for (const print of [coordinatesText, hemispheresText])
          expect(readCoordinates(print({ lat, lon })).value).toEqual({ lat, lon });
      }),
    ));

  it('never throw, and never leave the globe', () => {
    const pieces = fc.constantFrom(...`0 9 45 181 . , - ° ' " N W O geo: @ ; LAT`.split(' '), ' ');
    const garbage = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces }));
    fc.assert(
      fc.property(garbage, (text) => {
        const read = readCoordinates(text);
        expect(
          read.ok
            ? Math.abs(read.value.lat) <= 90 && Math.abs(read.value.lon) <= 180
            : !!read.error,
        ).toBe(true);
      }),
      { numRuns: 3000 },
    );
  });
});

describe('typed values', () => {
  it('take a decimal comma or point, and a unit', () =>
    expect(
      ['37,5', '37.5', ' 37.5 m', '41 yd', '123ft'].map((text) => readLength(text, METRIC).value),
    ).toEqual([37.5, 37.5, 37.5, 37.5, 37.5]));

  it('say why 1,200 cannot be read', () =>
    expect(readLength('1,200', METRIC).error).toContain('two ways'));

  it('show every whole number of yards as it was typed', () => {
    for (let yards = 2; yards <= 2187; yards++)
      expect(editableText(readLength(`${yards}`, IMPERIAL).value, LENGTH_UNITS.yd)).toBe(
        `${yards}`,
      );
  });

  it('take a direction as degrees, a point, or as the app writes it', () => {
    for (const text of ['315', '315°', 'nw', 'from NW 315°', '314,6'])
      expect(readDegrees(text).value).toBe(315);
    for (const text of ['361', '-1', 'NS', 'SE 315', '']) expect(readDegrees(text).ok).toBe(false);
  });

  it('take an offset with any minus sign, within two hours', () => {
    expect(['−30', '+30 min', '-0'].map((text) => readOffset(text).value)).toEqual([-30, 30, 0]);
    expect(readOffset('121').ok).toBe(false);
  });

  it('count a name in characters, after trimming', () => {
    expect(readName(`  ${'🦌'.repeat(40)} `).value).toBe('🦌'.repeat(40));
    expect(['x'.repeat(41), ' ', '\u200b'].map((text) => readName(text).ok)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('take the hour of a link only with its offset', () => {
    expect(linkedInstant('2026-11-01T08:00:00 01:00')).toBe(t('2026-11-01T07:00:00Z'));
    expect([linkedInstant('2026-11-01T08:00'), linkedInstant('soon')]).toEqual([null, null]);
  });
});

describe('the spot form', () => {
  it('saves 52,63 as 52.63, and again unchanged', () => {
    const first = readSpotDraft(
      { ...spotDraft(), name: 'Heide', coordinates: '52,63 13,4' },
      METRIC,
    ).value;
    expect(first).toMatchObject({ lat: 52.63, lon: 13.4, timeZone: 'Europe/Berlin' });
    expect(readSpotDraft(spotDraft(aSpot(first)), METRIC, aSpot(first)).value).toEqual(first);
  });

  it('keeps a picked zone until the spot moves', () => {
    const draft = spotDraft(aSpot({ timeZone: 'America/Denver' }));
    expect(draftZone({ ...draft, coordinates: '44.52 N 89.57 W' })).toBe('America/Denver');
    expect(draftZone({ ...draft, coordinates: '52.5, 13.3' })).toBe('Europe/Berlin');
  });

  it('refuses a move that strands a stand, and names it', () => {
    const moved = { ...spotDraft(aSpot()), coordinates: '44.62, -89.57' };
    expect(readSpotDraft(moved, METRIC, aSpot(), [aStand()]).errors.Position).toMatch(
      /^Oak would be 11 km/,
    );
  });
});

describe('the stand form', () => {
  const stand = aStand({
    lanes: [{ bearingDeg: 0, lengthM: 37.5 }],
    approachLat: 44.5211119,
    approachLon: -89.57,
  });
  const read = (change, display = METRIC) =>
    readStandDraft({ ...standDraft(aSpot(), stand, display), ...change }, aSpot(), display, stand)
      .result;

  it('changes nothing when opened and saved in yards, a lane at 0° included', () =>
    expect(stand).toMatchObject(read({}, IMPERIAL).value));

  it('names every field that is wrong', () => {
    const wrong = {
      name: '',
      sectors: [],
      coordinates: '45, -89',
      rings: ['0'],
      lanes: [{ bearing: 'x', length: '9' }],
    };
    expect(Object.keys(read(wrong).errors)).toEqual([
      'Name',
      'Good wind',
      'Position',
      'Approach start',
      'Lane 1 bearing',
      'Ring 1',
    ]);
  });
});
