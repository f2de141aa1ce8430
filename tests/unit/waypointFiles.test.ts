import fc from 'fast-check';
import { Zip, ZipDeflate, strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readWaypoints } from '@/core/files/read';
import { MAX_FILE_BYTES } from '@/core/files/waypoints';
import { gpxOf, gpxWith, kmlOf, placemark, read, waypointsOf, wpt } from '../support/waypoints';

const OAK = { name: 'Oak', lat: 44.52, lon: -89.57 };
const TRACK = '<trk><trkseg><trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/></trkseg></trk>';
const LINE = '<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>';
const LINK = '<NetworkLink><Link><href>https://maps.example/a.kml</href></Link></NetworkLink>';

/** As Java writes it: the sizes follow the data, so the header gives none. */
function streamedZip(name, text) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const file = new ZipDeflate(name, { level: 1 });
  zip.add(file);
  file.push(strToU8(text), true);
  zip.end();
  return Buffer.concat(chunks);
}

describe('a file of waypoints', () => {
  const kml = kmlOf(LINE + LINK + placemark('Oak'));
  it.each([
    ['GPX with a track', gpxOf(TRACK + wpt('Oak'))],
    ['KML with a line and a link', kml],
    ['KMZ', zipSync({ 'DOC.KML': strToU8(kml), '__MACOSX/._DOC.KML': strToU8('x') })],
    ['KMZ written as a stream', streamedZip('doc.kml', kml)],
    [
      'KMZ that links to its own second file',
      zipSync({ 'doc.kml': strToU8(kmlOf(LINK)), 'files/a.kml': strToU8(kml) }),
    ],
    ['a waypoint in a comment', gpxOf(`<!-- ${wpt('Old')} -->${wpt('Oak')}`)],
    [
      'tags in CDATA',
      kmlOf(placemark('Oak').replace('<name>', '<a><![CDATA[</Placemark>]]></a><name>')),
    ],
    [
      'prefixed tags',
      kmlOf(placemark('Oak'))
        .replace(/<(\/?)/g, '<$1k:')
        .replace('xmlns', 'xmlns:k'),
    ],
    [
      'a point in a MultiGeometry',
      kmlOf(placemark('Oak').replace(/<Point>.*<\/Point>/, '<MultiGeometry>$&</MultiGeometry>')),
    ],
  ])('gives only its waypoints: %s', (_, file) => {
    expect(waypointsOf(file)).toEqual([OAK]);
  });

  it.each([
    ['a GPX of tracks', gpxOf(TRACK), /only tracks/],
    ['a KML of lines', kmlOf(LINE), /only tracks/],
    ['a link to a map', kmlOf(LINK), /fetches nothing/],
    ['no waypoints', gpxOf(''), /has no waypoints/],
    ['an empty file', '', /not a GPX, KML or KMZ/],
    ['a table', 'name,lat,lon\nOak,44.52,-89.57', /not a GPX, KML or KMZ/],
    ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /not a GPX, KML or KMZ/],
    ['another archive', zipSync({ 'word/document.xml': strToU8('<a/>') }), /not a GPX/],
    ['half a file', gpxWith(4).slice(0, -60), /ends early/],
    ['half an archive', zipSync({ 'doc.kml': strToU8(gpxWith(99)) }).slice(0, 900), /damaged/],
    ['a lost tag', gpxWith(3).replace('2</name>', '2'), /damaged at waypoint 2/],
    ['a lost end', gpxWith(3).replace('</wpt>', ''), /damaged at waypoint 1/],
    ['5,001 waypoints', gpxWith(5001), /over 5,000 waypoints/],
    ['only bad positions', gpxOf(wpt('Oak', 91)), /has a position that can be read/],
  ])('is refused with the cause: %s', (_, file, cause) => {
    expect(read(file)).toEqual({ ok: false, error: expect.stringMatching(cause) });
  });

  it('is refused past 20 MB unpacked, whatever its header says', () => {
    const text = kmlOf(placemark('Oak') + ' '.repeat(MAX_FILE_BYTES));
    const honest = zipSync({ 'doc.kml': strToU8(text) }, { level: 1 });
    const lying = Buffer.from(honest);
    lying.writeUInt32LE(1000, 22);
    for (const file of [honest, lying, streamedZip('doc.kml', text)])
      expect(read(file).error).toMatch(/Unpacked, this file is over 20 MB/);
    expect([...readWaypoints(honest)]).toHaveLength(0);
  });

  it('is read in small steps, up to 5,000 waypoints', () => {
    const bytes = strToU8(gpxWith(5000));
    expect(waypointsOf(bytes)).toHaveLength(5000);
    expect([...readWaypoints(bytes)].length).toBeGreaterThan(5000);
  });

  it('pauses within a long track', () => {
    const steps = (text) => [...readWaypoints(strToU8(text))].length;
    const gpxTrack = `<trk>${'<trkpt lat="1" lon="2"/>'.repeat(1000)}</trk>`;
    const kmlTrack = `<Placemark>${'<gx:coord>1 2 3</gx:coord>'.repeat(1000)}</Placemark>`;
    expect(Math.min(steps(gpxOf(gpxTrack)), steps(kmlOf(kmlTrack)))).toBeGreaterThan(1000);
  });

  it('leaves out, by name, a position that would be misread', () => {
    const gpx = [
      wpt('Comma', '44,52'),
      wpt('South', '44.52 S'),
      wpt('Blank', ''),
      wpt('Far', 1, 181),
      wpt('No fix', 0, 0),
    ];
    expect(read(gpxOf(gpx.join('') + wpt('Oak'))).value).toEqual({
      waypoints: [OAK],
      unplaced: ['Comma', 'South', 'Blank', 'Far', 'No fix'],
    });
    const marks = [placemark('Comma', '-89,57,44,52'), placemark('Gap', '-89.57,,44.52')];
    expect(read(kmlOf(marks.join('') + placemark('Oak', ' -89.57, 44.52 '))).value).toEqual({
      waypoints: [OAK],
      unplaced: ['Comma', 'Gap'],
    });
  });

  it('expands no entity of its own, and keeps markup as text', () => {
    const dtd = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b SYSTEM "secret.txt">]>';
    const file = gpxOf(wpt('&a;&b;') + wpt('&lt;b>R&amp;D &#233;') + wpt('Tom & Al'));
    expect(waypointsOf(file.replace('<gpx', `${dtd}<gpx`)).map(({ name }) => name)).toEqual([
      '&a;&b;',
      '<b>R&D é',
      'Tom & Al',
    ]);
  });

  it('has each name mended, with a note of how', () => {
    const long = 'Hang-on behind the old homestead, easterly side';
    const file = gpxOf(
      `<wpt lat="1" lon="2"/>${wpt('🦌'.repeat(41))}${wpt(long)}${wpt('\n Oak\n tree ')}`,
    );
    expect(waypointsOf(file).map(({ name, nameNote }) => [name, nameNote])).toEqual([
      ['Waypoint 1', 'It had no name.'],
      ['🦌'.repeat(40), 'Its name was too long.'],
      ['Hang-on behind the old homestead', 'Its name was too long.'],
      ['Oak tree', undefined],
    ]);
  });

  it('keeps the letters of a name in UTF-16 and in Windows text', () => {
    const wide = Buffer.from(`\uFEFF${gpxOf(' '.repeat(5000) + wpt('Chêne 🦌'))}`, 'utf16le');
    const windows = Buffer.from(gpxOf(wpt('\x80 Bob\x92s Ch\xeane \x8eiar \x9f')), 'latin1');
    const names = [wide, Buffer.from(wide).swap16(), windows].map(
      (file) => waypointsOf(file)[0].name,
    );
    expect(names).toEqual(['Chêne 🦌', 'Chêne 🦌', '€ Bob’s Chêne Žiar Ÿ']);
  });

  it('stays UTF-8 despite one bad byte, and says which name has it', () => {
    const file = Buffer.from(gpxOf(wpt('Chêne') + wpt('O#k')));
    expect(waypointsOf(file.fill(0xff, file.indexOf('#'), file.indexOf('#') + 1))).toEqual([
      { ...OAK, name: 'Chêne' },
      { ...OAK, name: 'O\uFFFDk', nameNote: 'Some letters could not be read.' },
    ]);
  });

  it('is read or refused, and never throws, wherever it is cut', () => {
    const files = [gpxWith(3), kml].map((text) => strToU8(text));
    const damaged = fc.constantFrom(...files, zipSync({ 'doc.kml': files[1] }));
    fc.assert(
      fc.property(damaged, fc.nat(400), fc.nat(30), (bytes, at, length) => {
        const result = read(Buffer.concat([bytes.slice(0, at), bytes.slice(at + length)]));
        expect(result.ok ? result.value.waypoints : result.error).not.toHaveLength(0);
      }),
    );
  });
});
