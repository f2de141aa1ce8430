import { expect, it } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import { readCoordinates } from '@/core/geo/coordinates';
import { bearingDeg, distanceM } from '@/core/geo/sphere';
import { gpxText } from '@/core/files/gpx';
import { aSpot, aStand } from '../support/builders';
import { referenceTable, referenceText } from '../support/reference';

it.each(referenceTable('coordinates.csv'))(
  'reads or refuses $text as listed, on a German device',
  ({ text, lat, lon }) => {
    expect(readCoordinates(text, 'de')).toEqual(
      lat
        ? { ok: true, value: { lat: +lat, lon: +lon } }
        : { ok: false, error: expect.any(String) },
    );
  },
);

it.each(referenceTable('bearings.csv').filter(({ model }) => model === 'sphere'))(
  'matches the published great circle $name',
  (row) => {
    const from = { lat: +row.lat1, lon: +row.lon1 };
    const to = { lat: +row.lat2, lon: +row.lon2 };
    const onTheirSphere = (distanceM(from, to) * row.radius_m) / 6_371_000;
    expect(Math.abs(bearingDeg(from, to) - row.bearing_deg)).toBeLessThanOrEqual(+row.tol_deg);
    expect(Math.abs(onTheirSphere - row.distance_m)).toBeLessThanOrEqual(+row.tol_m);
  },
);

it('writes GPX that the schema accepts, whatever the names and places', async () => {
  const stands = [
    aStand({ id: 'a', name: `<b>"Bob's" & ]]> Žiar 🦌` }),
    aStand({ id: 'b', name: 'bell\u0007 half\ud83e', lat: 1e-7, lon: 180 }),
    aStand({ id: 'c', lat: -90, lon: 179.9999999 }),
  ];
  const { errors } = await validateXML({
    xml: gpxText([aSpot({ name: 'A & <B>' })], stands),
    schema: referenceText('gpx.xsd'),
  });
  expect(errors).toEqual([]);
});
