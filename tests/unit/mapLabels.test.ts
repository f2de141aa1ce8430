import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { destination } from '@/core/geo/sphere';
import { fitted, pointOf } from '@/core/map/camera';
import { overlaps, placeLabels } from '@/core/map/labels';
import { spotOverlay, standOverlay } from '@/core/map/overlay';
import { GRADE } from '@/core/wind/verdict';
import { METRIC, aSpot, aStand, repeat } from '../support/builders';

const FRAME = { width: 340, height: 340 };
const cone = { axisDeg: 180, halfAngleDeg: 15, uncertain: false };

/** Each stand is [name, grade, bearing from the spot, metres]. */
function spotLabels(stands, controls = []) {
  const overlay = spotOverlay(
    aSpot(),
    stands.map(([name, grade, deg, metres]) =>
      aStand({ name, grade, ...destination(aSpot(), deg, metres) }),
    ),
    ({ grade }) => ({ cone, grade }),
  );
  return placeLabels(overlay, fitted(aSpot(), 1000, 150), FRAME, 12, controls);
}
const names = (labels) => labels.map(({ text }) => text.split('\n')[0]);

it.each([aSpot(), { lat: -60, lon: 179.9999 }])(
  'a place on the fitted circle around $lat, $lon is drawn on its rim',
  (centre) => {
    const at = (deg) => pointOf(destination(centre, deg, 200), fitted(centre, 200, 150), FRAME);
    expect(at(0)).toEqual({ x: expect.closeTo(170, 1), y: expect.closeTo(20, 1) });
    expect(at(90)).toEqual({ x: expect.closeTo(320, 1), y: expect.closeTo(170, 1) });
  },
);

describe("the names on a spot's map", () => {
  it('lie upwind of their pins, clear of the cone', () => {
    const [{ top, height }] = spotLabels([['Oak', GRADE.good, 0, 0]]);
    expect(top + height).toBeLessThan(170);
  });

  it('favour the usable stands in a crowd', () => {
    const crowd = [0, 90, 180, 270].flatMap((deg) => repeat(5, ['Bad', GRADE.bad, deg, 150]));
    const shown = spotLabels([...crowd, ['Edge', GRADE.marginal, 0, 0], ['Oak', GRADE.good, 0, 0]]);
    expect(names(shown).slice(0, 2)).toEqual(['Oak', 'Edge']);
    expect(shown.length).toBeLessThan(crowd.length);
  });

  it('never overlap each other or a button, nor leave the map', () => {
    const button = { left: 288, top: 0, width: 52, height: 52 };
    const stand = fc.tuple(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 }),
      fc.constantFrom(...Object.values(GRADE)),
      fc.nat(359),
      fc.nat(1600),
    );
    fc.assert(
      fc.property(fc.array(stand, { maxLength: 20, size: 'max' }), (stands) => {
        const shown = spotLabels(stands, [button]);
        for (const box of shown) {
          expect([button, ...shown].filter((other) => overlaps(box, other))).toEqual([box]);
          expect(Math.min(box.left, box.top)).toBeGreaterThanOrEqual(0);
          expect(Math.max(box.left + box.width, box.top + box.height)).toBeLessThanOrEqual(340);
        }
      }),
    );
  });

  it('leave out a stand that lies beyond the edge', () =>
    expect(spotLabels([['Far', GRADE.good, 90, 1200]])).toEqual([]));
});

it("a stand's smallest map has room for its rings and lanes", () => {
  const lanes = [90, 180].map((bearingDeg) => ({ bearingDeg, lengthM: 120 }));
  const stand = aStand({ lanes });
  const overlay = standOverlay(stand, { cone, grade: GRADE.good }, METRIC);
  const shown = placeLabels(overlay, fitted(stand, 200, 88), { width: 270, height: 220 }, 12);
  expect(shown.map(({ text }) => text).sort()).toEqual([
    '100 m',
    '200 m',
    '50 m',
    'Lane 1',
    'Lane 2\nin cone',
  ]);
});
