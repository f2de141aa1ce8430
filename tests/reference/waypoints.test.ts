import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import { gpxText } from '@/core/files/gpx';
import { aSpot, aStand } from '../support/builders';
import { referenceText } from '../support/reference';
import { waypointsOf } from '../support/waypoints';

const PEAK = { name: 'Musquito Peak', lat: 47.040842, lon: -113.932856 };

describe.each([
  ['onx-backcountry-web.gpx', 5, PEAK],
  ['onx-backcountry-web.kml', 5, PEAK],
  ['caltopo.gpx', 10, { name: 'Main Wall- Lost horse canyon', lat: 46.105448, lon: -114.264604 }],
  ['google-mymaps.kml', 1, { name: 'place', lat: 45.514136, lon: -122.65347 }],
])('%s', (name, count, first) => {
  const text = referenceText(`waypoints/${name}`);

  it('gives the published count and first position', () => {
    const waypoints = waypointsOf(text);
    expect([waypoints.length, waypoints[0]]).toEqual([count, first]);
  });

  it.each([
    ['Windows line ends', text.replaceAll('><', '>\n<').replaceAll('\n', '\r\n')],
    ['old Mac line ends', text.replaceAll('><', '>\n<').replaceAll('\n', '\r')],
    ['a byte-order mark', `\uFEFF${text}`],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['a blank first line', `\n${text}`],
    ['single quotes', text.replace(/="([^"]*)"/g, "='$1'")],
    ['a zip around an upper-case name', zipSync({ [name.toUpperCase()]: strToU8(text) })],
  ])('gives the same with %s', (_, file) => {
    expect(waypointsOf(file)).toEqual(waypointsOf(text));
  });

  it.each(['utf8', 'latin1'])('keeps accents in a name, saved as %s', (encoding) => {
    const renamed = Buffer.from(text.replaceAll(`>${first.name}<`, '>Chêne à Größe<'), encoding);
    expect(waypointsOf(renamed)).toEqual(
      waypointsOf(text).with(0, { ...first, name: 'Chêne à Größe' }),
    );
  });
});

it('exports GPX that the schema accepts, with one waypoint for each stand', async () => {
  const whole = {
    lanes: [{ bearingDeg: 0, lengthM: 25.15 }],
    approachLat: 44.521,
    approachLon: -89.571,
    skips: ['morning'],
    downhillDeg: 0,
  };
  const stands = [
    aStand({ id: 'a', name: `<b>"Bob's" & ]]> Žiar 🦌`, ...whole }),
    aStand({ id: 'b', name: 'bell\u0007 half\ud83e', lat: 1e-7, lon: 180 }),
    aStand({ id: 'c', lat: -90, lon: 179.9999999 }),
  ];
  const xml = gpxText([aSpot({ name: 'A & <B> "C"', sits: ['evening', 'night'] })], stands);
  const { errors } = await validateXML({ xml, schema: referenceText('gpx.xsd') });
  expect(errors).toEqual([]);
  expect(xml.match(/<wpt /g)).toHaveLength(3);
});
