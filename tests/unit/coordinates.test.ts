import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { coordinatesText, hemispheresText, readCoordinates } from '@/core/geo/coordinates';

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
        fc.pre(lat !== 0 || lon !== 0);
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

const STAND = { lat: expect.closeTo(44.52345, 5), lon: expect.closeTo(-89.57456, 5) };
const GOOGLE = 'https://www.google.com/maps';

describe('a map link', () => {
  it.each([
    `${GOOGLE}/place/X/data=!8m2!3d44.5101!4d-89.5602!8m2!3d44.52345!4d-89.57456`,
    `${GOOGLE}/dir/44.1,-89.1/44.52345,-89.57456/@44.3,-89.3,10z`,
    `${GOOGLE}/dir/44.1,-89.1/44.2,-89.2/44.52345,+-89.57456`,
    `${GOOGLE}/dir//'44.52345,-89.57456'/@44.3,-89.3,10z/data=!4m2!4m1!3e0?entry=ttu`,
    `${GOOGLE}/dir/A/B/@44.3,-89.3,10z/data=!1m5!2m2!1d-89.1!2d44.1!1m5!2m2!1d-89.57456!2d44.52345!3e0`,
    `${GOOGLE}/dir/?api=1&origin=44.1,-89.1&destination=44.52345%2C-89.57456`,
    `${GOOGLE}/place/44%C2%B031'24.42%22N+89%C2%B034'28.42%22W/@44.3,-89.3,10z`,
    `${GOOGLE}/search/44.52345,+-89.57456/@44.3,-89.3,10z`,
    `${GOOGLE}?q=44.52345N,89.57456W`,
    `${GOOGLE}?q=44.52345,89.57456W`,
    `${GOOGLE}?q=44.52345, 89.57456 W`,
    `${GOOGLE}?q=44,52345%C2%B0+N,+89,57456%C2%B0+W`,
    `${GOOGLE}?ll=44.3,-89.3&q=loc:44.52345,-89.57456`,
    'maps.google.com/?saddr=44.1,-89.1&daddr=44.2,-89.2+to:44.52345,-89.57456',
    'google.navigation:q=44.52345,-89.57456',
    'geo:0,0?q=44.52345,-89.57456(Stand 1)',
    'https://maps.apple.com/?saddr=44.1,-89.1&daddr=44.52345,-89.57456',
    'https://maps.apple.com/place?address=1%20Main%20St&coordinate=44.52345,-89.57456&name=100%',
    'https://www.openstreetmap.org/#map=16/44.52345/-89.57456',
    'https://www.openstreetmap.org/?mlat=44.52345&mlon=-89.57456#map=9/44.3/-89.3',
    'https://www.openstreetmap.org/directions?route=44.1%2C-89.1%3B44.52345%2C-89.57456#map=9/44.3/-89.3',
    'https://www.bing.com/maps?cp=44.52345%7E-89.57456&lvl=16',
    'https://www.bing.com/maps?cp=44.3~-89.3&sp=point.44.52345_-89.57456_Oak',
    'https://www.waze.com/live-map/directions?to=ll.44.52345%2C-89.57456&from=ll.44.1,-89.1',
    'https://caltopo.com/map.html#ll=44.52345,-89.57456&z=15',
    'https://osmand.net/map?pin=44.52345,-89.57456#9/44.3/-89.3',
    'https://yandex.com/maps/?ll=-89.3,44.3&pt=-89.57456,44.52345',
    'https://maps.apple.com/?ll=44.52345,-89.57456&q=12,5',
    'https://mapy.cz/turisticka?source=coor&id=-89.57456%2C44.52345&x=-89.3&y=44.3&z=17',
    'https://www.geoportail.gouv.fr/carte?c=-89.57456,44.52345&z=15',
    'https://www.gaiagps.com/map/?loc=15.0/-89.57456/44.52345',
    'https://maps.example/?lng=-89.57456&z=3&lat=44.52345',
    'https://maps.example/l/44.52345,-89.57456?z=16#9/44.3/-89.3',
    'https://maps.google.com/maps?ll=44.52345,-89.57456&spn=0.012345,0.034567&t=h&z=16',
    'https://maps.google.com/maps?ll=44.52345,-89.57456&sll=37.0625,-95.6770&sspn=31.123,64.456',
    'https://maps.apple.com/frame?center=44.52345,-89.57456&span=0.012,0.034',
    'https://maps.apple.com/?sll=44.52345,-89.57456&sspn=0.012,0.034',
    'https://www.bing.com/maps/directions?rtp=~pos.44.52345_-89.57456&cp=44.51~-89.55',
    'https://www.bing.com/maps?rtp=pos.44.1_-89.1_Home~pos.44.52345_-89.57456_Oak&cp=44.3~-89.3',
    'https://www.windy.com/44.52345/-89.57456?44.300,-89.300,8',
    'https://www.windy.com/44.52345/-89.57456/wind?gfs,44.300,-89.300,8',
    'https://www.windy.com/?44.52345,-89.57456,8',
    'https://maps.example/#15.125/44.52345/-89.57456',
  ])('gives its pin or destination: %s', (link) =>
    expect(readCoordinates(link)).toEqual({ ok: true, value: STAND }),
  );

  it.each([
    `${GOOGLE}/place/Town+Hall/@44.3,-89.3,10z`,
    `${GOOGLE}/dir/44.1,-89.1/Town+Hall/@44.3,-89.3,10z`,
    `${GOOGLE}/dir/44.1,-89.1//@44.3,-89.3,10z`,
    `${GOOGLE}/dir/A/B/@44.3,-89.3,10z/data=!1m5!2m2!1d-89.1!2d44.1!1m0`,
    `${GOOGLE}?q=Town+Hall&ll=44.3,-89.3`,
    'https://maps.apple.com/?saddr=44.1234,-89.1234&daddr=Town+Hall',
    'https://www.openstreetmap.org/node/42#map=9/44.3/-89.3',
    'https://maps.example/?a=44.1234,-89.1234&b=44.5234,-89.5745',
    'geo:0,0?q=Town+Hall',
    'https://maps.google.com/maps?spn=0.012345,0.034567',
    'https://www.bing.com/maps/directions?rtp=pos.44.1234_-89.1234~adr.Town&cp=44.51~-89.55',
    'https://www.bing.com/maps?sp=point.44.1234_-89.1234~point.44.5234_-89.5745',
    'https://www.bing.com/maps?cp=44.3~-89.3&ppois=44.52345_-89.57456_Oak',
    'https://www.windy.com/?44.300,-89.300,8,m:eSjadBx',
    'https://maps.example/44.523/-89.574?44.300,-89.300,8',
    'https://maps.example/?center=44.52345,-89.57456&size=1.234,2.345',
  ])('never passes off its view or its start as the place: %s', (link) =>
    expect(readCoordinates(link).error).toContain('holds no coordinates'),
  );
});

describe('shared text', () => {
  it.each([
    'Look at this https://maps.example/x7 geo:44.52345,-89.57456',
    'Here (https://maps.example/?q=44.52345,-89.57456).',
    "Bob's stand is at 44.52345, -89.57456. Park by 5.30",
    'Stand 2\n44.52345, -89.57456\nhttps://maps.example/x7',
    'Stand 2: N 44.52345 W 89.57456',
    `44 deg 31' 24.42" N, 89 deg 34' 28.42" W`,
    `GPS Position : 44 deg 31' 24.42" N, 89 deg 34' 28.42" W`,
    `GPS Latitude : 44 deg 31' 24.42" N\nGPS Longitude : 89 deg 34' 28.42" W`,
    '44,52345 Nord 89,57456 Ouest',
    'Stand 2 44.52345, -89.57456',
    'Stand 2 - 44.52345, -89.57456',
    'Stand 2 N44.52345 W89.57456',
    `Stand 2 44°31'24.42"N 89°34'28.42"W`,
    'Oak - 44.52345, -89.57456',
    'Oak – 44.52345, -89.57456 - 2 ladders',
    'Oak N 44 31.407 W 89 34.4736',
    'Oak North 44.52345, -89.57456',
    'Park at 44.52345,-89.57456 N of the barn',
    'Park at 44.52345,-89.57456 east of the barn',
    'Be at 44.52345, -89.57456 5 am',
    'Meeting point (44.52345, -89.57456)',
    'POINT(-89.57456 44.52345)',
    'SRID=4326;Point Z (-89.57456 44.52345 320)',
    '{"type": "Point", "coordinates": [\n  -89.57456,\n  44.52345\n]}',
    '<Point><coordinates>-89.57456,44.52345,0</coordinates></Point>',
  ])('gives the position in %j', (text) =>
    expect(readCoordinates(text)).toEqual({ ok: true, value: STAND }),
  );

  it.each([
    'N 44 31.407',
    '44 31.407',
    '44° 31,407 N',
    '89 34.474 W',
    'N 44 31',
    '44.52345 N, 89.57456',
    '44.52345 W89.57456',
    '52.63012, 13.40123 west field',
    'Meet at 5.30, 6.15 at the latest',
    'From 44.1234, -89.1234 to 44.5234, -89.5745',
    'geo:44.1,-89.1 or geo:44.5,-89.5',
  ])('refuses %j, which is half a position or has two readings', (text) =>
    expect(readCoordinates(text).ok).toBe(false),
  );

  it.each([
    ['Oak-44.52345, -89.57456', 'minus sign'],
    ['Stand 2–44.52345, -89.57456', 'minus sign'],
    ['Oak —44.52345, -89.57456', 'minus sign'],
    ['Oak 44.52345, 89.57456 - W', 'Keep only the position'],
    ['- 44.52345, -89.57456', 'minus sign'],
    ['Oak: - 37.81400, 144.96332', 'minus sign'],
    ['Oak 44.52345 - 89.57456', 'minus sign'],
    ['52.63012-13.40123', 'minus sign'],
    ['[-89.57456, 44.52345]', 'longitude may come first'],
    ['LngLat(-89.57456, 44.52345)', 'longitude may come first'],
    ['Lon/Lat: -89.57456, 44.52345', 'longitude may come first'],
    ['MULTIPOINT((-89.57456 44.52345))', 'longitude may come first'],
    ['Meeting point (44.52345 -89.57456)', 'longitude may come first'],
    ['Oak South 44.52345, -89.57456', 'Keep only the position'],
    ['Park at 52.63012, 13.40123 W of the barn', 'Keep only the position'],
    ['Park at 44 31.407, -89.57456', 'Keep only the position'],
    ['0, 0', 'no position'],
    ['geo:0,0', 'no position'],
  ])('refuses %j, and names the cause', (text, cause) =>
    expect(readCoordinates(text).error).toContain(cause),
  );

  it('gives the same position whatever name comes before it', () => {
    const names = fc.constantFrom('Stand 2', 'Oak -', 'Stand 12 -', 'Stand #3,', 'Oak:');
    fc.assert(
      fc.property(names, micro(90), micro(180), (name, lat, lon) => {
        fc.pre(lat !== 0 || lon !== 0);
        const text = `${name} ${coordinatesText({ lat, lon })}`;
        expect(readCoordinates(text).value).toEqual({ lat, lon });
      }),
    );
  });
});

describe('the letter O', () => {
  const texts = ['45,50170° N, 73,56730° O', `${GOOGLE}?q=45.5017N,73.5673O`];

  it.each(Object.entries({ de: 1, nl: 1, fr: -1, es: -1, it: -1, pt: -1 }))(
    'follows a device in %s',
    (language, sign) => {
      for (const text of texts)
        expect(readCoordinates(text, language).value).toEqual({
          lat: 45.5017,
          lon: sign * 73.5673,
        });
    },
  );

  it('is refused in any other language, with the cause', () => {
    for (const text of texts) expect(readCoordinates(text, 'en').error).toContain('Write E or W');
  });
});
