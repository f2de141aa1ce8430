import { describe, expect, it } from 'vitest';
import { coneOf } from '@/core/forecast/timeline';
import { pinFromFix } from '@/core/geo/fix';
import { declinationAt, dialAngle, steeringText, trueHeading } from '@/core/geo/heading';
import { bearingDeg, distanceM, destination } from '@/core/geo/sphere';
import { fitted, metresPerPoint, scaleBar } from '@/core/map/camera';
import { standOverlay } from '@/core/map/overlay';
import { coneText, lanesText } from '@/core/wind/cone';
import { thermalAt, thermalText } from '@/core/wind/thermal';
import { GRADE } from '@/core/wind/verdict';
import { walkIn, walkInText } from '@/core/wind/walkIn';
import { DAWN, HOUR, METRIC, aSpot, aStand, aTimeline, anEntry, t } from '../support/builders';

const hour = (windFromDeg, windSpeedKmh = 10) =>
  aTimeline(DAWN, [], { entered: [anEntry(DAWN, 1, { windFromDeg, windSpeedKmh })] }).at(DAWN);
const cone = (...wind) => coneOf(hour(...wind));
const coneOver = (...directions) => coneOf(aTimeline(DAWN, directions).at(DAWN + HOUR));

describe('the scent cone', () => {
  it.each([
    [[0, 0, 0], 'Scent goes to S 180°, ±15°'],
    [[45, 45, 45], 'Scent goes to SW 225°, ±15°'],
    [[350, 0, 10], 'Scent goes to S 180°, ±35°'],
    [[270, 315, 0], 'Scent goes to SE 135°, ±60°'],
    [[null, 0, { windFromDeg: null }], 'Scent goes to S 180°, ±15°'],
  ])('over %j reads "%s"', (directions, text) =>
    expect(coneText(coneOver(...directions))).toBe(text),
  );

  it('is dashed in a calm, and a full circle with no direction', () => {
    expect(cone(90, 2)).toEqual({ axisDeg: 270, halfAngleDeg: 15, uncertain: true });
    expect(lanesText(cone(null), [{ bearingDeg: 77, lengthM: 30 }])).toContain('Lane 1');
  });

  it('names the lanes in it, a lane at 0° among them', () => {
    const lanes = [0, 15, 16].map((bearingDeg) => ({ bearingDeg, lengthM: 40 }));
    expect(lanesText(cone(180), lanes)).toBe('In the cone: Lane 1 (N 0°), Lane 2 (NNE 15°)');
    expect(lanesText(cone(0), lanes)).toBe('Every lane is clear of your scent');
  });
});

describe.each([
  ['at 44° N', { lat: 44.52, lon: -89.57 }],
  ['at 70° N', { lat: 70, lon: 25 }],
  ['across the 180° meridian', { lat: -16.8, lon: -179.9995 }],
])('the drawing %s', (_, place) => {
  const stand = aStand({ ...place, approachLat: place.lat, approachLon: 179.999 });
  const { features } = standOverlay(stand, { cone: cone(45), grade: GRADE.bad }, METRIC).shapes;
  const drawn = (kind) =>
    features
      .filter(({ properties }) => properties.kind === kind)
      .map(({ geometry }) => (kind === 'cone' ? geometry.coordinates[0] : geometry.coordinates))
      .map((line) => line.map(([lon, lat]) => ({ lat, lon })));

  it('has a wind from 45° blow the cone south-west, out to the last ring', () => {
    const rim = drawn('cone')[0].slice(1, -1);
    expect(bearingDeg(stand, rim[0])).toBeCloseTo(210);
    expect(bearingDeg(stand, rim.at(-1))).toBeCloseTo(240);
    for (const point of rim) expect(distanceM(stand, point)).toBeCloseTo(200);
  });

  it('keeps each ring round, to size and in one piece', () =>
    drawn('ring').forEach((ring, index) => {
      for (const point of ring) {
        expect(distanceM(stand, point)).toBeCloseTo(stand.rings[index]);
        expect(Math.abs(point.lon - stand.lon)).toBeLessThan(0.01);
      }
    }));

  it('draws the approach the short way round', () =>
    expect(Math.abs(drawn('approach')[0][0].lon - stand.lon)).toBeLessThanOrEqual(180));

  it('fits the outer ring, under a scale bar of true length', () => {
    const camera = fitted(stand, 200, 100);
    expect(metresPerPoint(camera)).toBeCloseTo(2);
    expect(scaleBar(camera, 80, METRIC)).toEqual({ widthPt: expect.closeTo(50), text: '100 m' });
  });
});

describe('the approach, with the wind from 0°', () => {
  const from = (deg, metres = 3000) => {
    const { lat, lon } = destination(aStand(), deg, metres);
    return walkInText(walkIn(aStand({ approachLat: lat, approachLon: lon }), hour(0)), METRIC);
  };

  it('warns of a start due south, however far away', () =>
    expect(from(180)).toBe(
      'Approach heading N 0° for 3 km, wind in your face. Your approach is in the scent cone: once you sit, your scent lies on your own trail',
    ));

  it('does not warn of a start due north or east', () => {
    expect(from(0, 300)).toBe(
      'Approach heading S 180° for 300 m, wind at your back: your scent reaches the stand before you do',
    );
    expect(from(90, 300)).toBe('Approach heading W 270° for 300 m, wind across your path');
  });
});

describe('the compass', () => {
  it('puts a stand due north straight ahead at a magnetic 15° in Maine', () => {
    const heading = trueHeading(15, declinationAt({ lat: 45, lon: -69 }, DAWN), 0);
    expect(steeringText(heading, 0)).toBe('straight ahead');
  });

  it('keeps headings within 0–360, and adds the turn of the screen', () =>
    expect([trueHeading(365, 0, 0), trueHeading(-5, 0, 0), trueHeading(300, 0, 90)]).toEqual([
      5, 355, 30,
    ]));

  it('turns the dial 2° from 359 to 1', () => expect(dialAngle(359, 1) - 359).toBe(2));
});

describe('a position from the device', () => {
  const fix = { lat: 44, lon: -89, accuracyM: 8, at: DAWN, approximate: false };

  it('places a pin when it is fresh and precise', () =>
    expect(pinFromFix(fix, DAWN, METRIC).ok).toBe(true));

  it.each([
    [{ ...fix, at: DAWN - HOUR }, 'stale'],
    [{ ...fix, accuracyM: 1500 }, 'approximate'],
    [{ ...fix, approximate: true }, 'approximate'],
    ['denied', 'not allowed'],
  ])('is refused with its cause: %j', (bad, cause) =>
    expect(pinFromFix(bad, DAWN, METRIC).error).toContain(cause),
  );
});

describe('thermals on ground that falls to the south', () => {
  const stand = aStand({ downhillDeg: 180, lanes: [{ bearingDeg: 205, lengthM: 40 }] });
  const thermal = (clock, windSpeedKmh = 5, on = stand) => {
    const at = t(`2026-10-20T${clock}-05:00`);
    return thermalAt(aSpot(), on, aTimeline(at, [{ windSpeedKmh }]).at(at));
  };

  it('sink from an hour before sunset until two after sunrise, and otherwise rise', () =>
    expect(
      ['02:00', '08:00', '09:00', '16:00', '17:00'].map((clock) => thermal(clock).axisDeg),
    ).toEqual([180, 180, 0, 0, 180]));

  it('need a slope and a wind below 8 km/h', () => {
    expect([thermal('02:00', 8), thermal('02:00', 5, aStand())]).toEqual([null, null]);
    expect(thermal('02:00', 7.9, aStand({ downhillDeg: 0 })).axisDeg).toBe(0);
  });

  it('are told in one line with their lanes, and drawn as a second cone', () => {
    expect(thermalText(thermal('02:00'), stand.lanes)).toBe(
      'Thermals may take scent downhill to S 180°, ±30°, over Lane 1 (SSW 205°). A rule of thumb',
    );
    const scent = { cone: cone(180), grade: GRADE.good, thermal: thermal('02:00') };
    const drawn = standOverlay(stand, scent, METRIC).shapes.features.find(
      ({ properties }) => properties.kind === 'thermal',
    );
    const [lon, lat] = drawn.geometry.coordinates[0];
    expect(bearingDeg(stand, { lat, lon })).toBeCloseTo(150);
  });
});
