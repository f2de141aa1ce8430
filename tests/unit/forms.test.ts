import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  chooseSpecies,
  draftZone,
  moveStands,
  readSpotDraft,
  spotDraft,
  standLeftBehind,
} from '@/core/forms/spotForm';
import { isLeftOnSpot, lastApproach, readStandDraft, standDraft } from '@/core/forms/standForm';
import { bearingDeg, distanceM } from '@/core/geo/sphere';
import { dragEdge } from '@/core/forms/sectorDraft';
import { linkedInstant } from '@/core/navigation/links';
import { editableText, readDegrees, readLength, readName, readOffset } from '@/core/forms/fields';
import { LENGTH_UNITS } from '@/core/text/units';
import { IMPERIAL, METRIC, aSpot, aStand, repeat, t } from '../support/builders';

describe('typed values', () => {
  it('take a decimal comma or point, and a unit', () =>
    expect(
      ['37,5', '37.5', ' 37.5 m', '41 yd', '123ft'].map((text) => readLength(text, METRIC).value),
    ).toEqual([37.5, 37.5, 37.5, 37.49, 37.49]));

  it('say why 1,200 cannot be read', () =>
    expect(readLength('1,200', METRIC).error).toContain('two ways'));

  it('read back any length typed to a tenth, in any unit', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 33, max: 20_000 }),
        fc.constantFrom(...Object.values(LENGTH_UNITS)),
        fc.constantFrom(METRIC, IMPERIAL),
        (tenths, unit, display) => {
          const stored = readLength(`${tenths / 10} ${unit.label}`, display).value;
          expect(editableText(stored, unit)).toBe(`${tenths / 10}`);
        },
      ),
      { numRuns: 2000, examples: [[275, LENGTH_UNITS.yd, IMPERIAL]] },
    ));

  it('show whole yards that were stored to 0.1 m as they were typed', () =>
    expect([36.6, 37.5].map((m) => editableText(m, LENGTH_UNITS.yd))).toEqual(['40', '41']));

  it('refuse overlong text unread, even where it would trim to a value', () => {
    const padded = `${' '.repeat(20_000)}30`;
    for (const read of [readName, readDegrees, readOffset, (text) => readLength(text, METRIC)])
      expect([read('30').ok, read(padded).ok]).toEqual([true, false]);
    expect(readLength(`${'1'.repeat(20_000)}!`, METRIC).error).toContain('too long');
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

  it('keeps a picked zone until the look-up gives another answer', () => {
    const draft = spotDraft(aSpot({ timeZone: 'America/Denver' }));
    expect(draftZone({ ...draft, coordinates: '44.52001, -89.57' }).zone).toBe('America/Denver');
    expect(draftZone({ ...draft, coordinates: '52.5, 13.3' }).zone).toBe('Europe/Berlin');
  });

  it("reads O by the device's language", () => {
    const draft = { ...spotDraft(aSpot()), coordinates: '45,5 N 73,5 O' };
    expect(readSpotDraft(draft, { ...METRIC, language: 'fr' }).value.lon).toBe(-73.5);
  });

  it('lets a lost minus sign be corrected, and brings the stands along', () => {
    const [wrong, right] = [aSpot({ lon: 89.57 }), aSpot()];
    const stand = aStand({ lat: 44.525, lon: 89.574, approachLat: 44.51, approachLon: 89.57 });
    expect(readSpotDraft(spotDraft(right), METRIC, wrong).value.lon).toBe(-89.57);
    expect(standLeftBehind(wrong, right, [stand])).toBe(stand);
    const [moved] = moveStands(wrong, right, [stand]);
    expect(moved).toEqual({ ...stand, lon: -89.566, approachLon: -89.57 });
  });

  it('keeps distance and bearing when stands move across the 180° meridian', () => {
    const [from, to, stand] = [aSpot(), { lat: 66, lon: 179.999 }, aStand({ lon: -89.55 })];
    const [moved] = moveStands(from, to, [stand]);
    expect(moved.lon).toBeLessThan(-179);
    expect(distanceM(to, moved)).toBeCloseTo(distanceM(from, stand), 0);
    expect(bearingDeg(to, moved)).toBeCloseTo(bearingDeg(from, stand), 1);
  });

  it('leaves the stands alone while they stay in reach', () =>
    expect(standLeftBehind(aSpot(), aSpot({ lat: 44.53 }), [aStand()])).toBeUndefined());

  it("starts with the last spot's hours", () => {
    const last = aSpot({ createdAt: '2026-02-01T00:00:00Z', huntStartOffsetMin: -30 });
    expect(spotDraft(undefined, [last, aSpot()])).toMatchObject({ name: '', startOffset: '-30' });
  });

  const choose = (draft, ...ids) =>
    ids.reduce((before, id) => ({ ...before, ...chooseSpecies(before, id) }), draft);

  it("keeps the user's own weights until another species is chosen", () => {
    const spot = aSpot({ presetId: 'own-turkey' });
    const saved = (...ids) => readSpotDraft(choose(spotDraft(spot), ...ids), METRIC, spot).value;
    expect(spotDraft(spot).species).toBe('turkey');
    expect(saved('waterfowl', 'turkey').presetId).toBe('own-turkey');
    expect(saved('waterfowl').presetId).toBe('waterfowl');
  });

  it('proposes night for wild boar, and takes back only what it proposed', () => {
    expect(choose(spotDraft(), 'wildBoar').sits).toEqual(['morning', 'evening', 'night']);
    expect(choose(spotDraft(), 'wildBoar', 'turkey').sits).toEqual(['morning', 'evening']);
    const atNight = spotDraft(aSpot({ sits: ['night'] }));
    expect(choose(atNight, 'wildBoar', 'turkey').sits).toEqual(['night']);
  });

  it('needs a sit', () =>
    expect(readSpotDraft({ ...spotDraft(aSpot()), sits: [] }, METRIC).errors).toEqual({
      Sits: 'Choose at least one sit.',
    }));
});

describe("dragging a sector's edge", () => {
  const sector = { fromDeg: 350, toDeg: 20 };

  it('follows the finger across north', () =>
    expect(dragEdge(sector, 'fromDeg', 5)).toEqual({ fromDeg: 5, toDeg: 20 }));

  it('stops at the other edge, from either side', () => {
    expect(dragEdge(sector, 'fromDeg', 23)).toEqual({ fromDeg: 20, toDeg: 20 });
    expect(dragEdge(sector, 'toDeg', 347)).toEqual({ fromDeg: 350, toDeg: 350 });
    expect(dragEdge({ fromDeg: 20, toDeg: 10 }, 'toDeg', 25)).toEqual({ fromDeg: 20, toDeg: 19 });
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
    expect({ ...stand, ...read({}, IMPERIAL).value }).toEqual(stand));

  it('keeps skipped sits and the downhill direction, and clears them', () => {
    expect(read({ skips: ['night', 'morning'], downhill: '360' }).value).toMatchObject({
      skips: ['morning', 'night'],
      downhillDeg: 0,
    });
    expect(standDraft(aSpot(), aStand({ downhillDeg: 0 }), METRIC).downhill).toBe('0');
    const saved = { skips: ['night'], downhillDeg: 90, ...read({}).value };
    expect([saved.skips, saved.downhillDeg]).toEqual([undefined, undefined]);
  });

  it("starts with round rings in the user's unit, or with the last stand's", () => {
    const rings = (...stands) => standDraft(aSpot(), undefined, IMPERIAL, stands).rings;
    const elsewhere = aStand({
      spotId: 'other',
      rings: [18.29],
      createdAt: '2026-03-01T00:00:00Z',
    });
    expect([rings(), rings(aStand())]).toEqual(repeat(2, ['50', '100', '200']));
    expect(rings(elsewhere)).toEqual(['20']);
    expect(rings(elsewhere, aStand({ rings: [25.15] }))).toEqual(['27.5']);
  });

  it('offers the last approach start of its own spot', () => {
    expect(lastApproach(aSpot(), [stand, aStand()])).toEqual({
      standName: 'Oak',
      text: '44.521112, -89.57000',
    });
    expect(lastApproach(aSpot({ id: 'other' }), [stand])).toBeNull();
  });

  it("asks about a stand on its spot's pin, but not again once it is saved there", () => {
    const [spot, away] = [aSpot(), aStand({ lat: 44.521 })];
    expect([isLeftOnSpot(spot, spot), isLeftOnSpot(spot, spot, away)]).toEqual([true, true]);
    expect([isLeftOnSpot(away, spot), isLeftOnSpot(spot, spot, stand)]).toEqual([false, false]);
  });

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
