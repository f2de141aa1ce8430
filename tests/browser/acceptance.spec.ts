import { readFileSync } from 'node:fs';
import { DAWN, HOUR, PREMIUM, aSpot, aStand, isoOf, t } from '../support/builders';
import { ONE_STAND, drawnConeBearing, expect, steady, test } from './app';

async function addSpotAndStand(app) {
  await app.tap('Add your first spot');
  await app.id('name').fill('Home farm');
  await app.id('coordinates').fill('44.52345° N, 89.57456° W');
  await app.tap('Save');
  await app.id('add-stand').click();
  await app.id('name').fill('Oak');
  await app.tap('Add sector');
  await app.field('Sector 1 from').fill('270');
  await app.field('Sector 1 to').fill('360');
  await app.tap('Save');
  await app.tap('Save here');
}

test('1. Empty install', async ({ app, page }) => {
  await app.open('/', { build: 'sample' });
  await expect(page.getByRole('button', { name: 'Add your first spot' })).toBeVisible();
  await expect(app.id(/^spot-/)).toHaveCount(0);
  expect(await app.stored('spots')).toBeUndefined();
});

test('2. Free limit', async ({ app }) => {
  await app.open('/spots/farm', { data: ONE_STAND });
  await app.id('add-stand').click();
  await expect(app.id('upgrade')).toBeVisible();
  expect(await app.stored('stands')).toHaveLength(1);
  await app.tap('Back');
  await expect(app.id('stand-oak')).toBeVisible();
});

test('3. Good verdict', async ({ app }) => {
  await app.open('/', { forecast: steady({ windFromDeg: 315, windSpeedKmh: 10 }) });
  await addSpotAndStand(app);
  await expect(app.id('verdict')).toHaveText('Good inside your good sector 270–360°');
  await expect(app.id('wind')).toHaveText('from NW 315° 10 gusting 15 km/h');
  expect(app.requests).toEqual(['http://127.0.0.1:8787/forecast?lat=44.52&lon=-89.57']);
});

test('4. Calm wind', async ({ app }) => {
  await app.open('/', { forecast: steady({ windSpeedKmh: 2, gustKmh: 4 }) });
  await addSpotAndStand(app);
  await expect(app.id('verdict')).toHaveText('Marginal swirling: 2 km/h is below 3 km/h');
});

test('5. Cone direction', async ({ app }) => {
  const forecast = steady(0);
  for (const row of forecast.hours.slice(2)) row.windFromDeg = 45;
  const stands = [aStand({ goodSectors: [{ fromDeg: 170, toDeg: 190 }] })];
  await app.open('/stands/oak', { data: { ...ONE_STAND, stands }, forecast });
  await expect(app.id('cone')).toHaveText('Scent goes to S 180°, ±15°');
  await expect.poll(() => drawnConeBearing(app)).toBeCloseTo(180, -0.5);

  for (let step = 0; step < 3; step++) await app.id('next-hour').click();
  await expect(app.id('cone')).toHaveText('Scent goes to SW 225°, ±15°');
  await expect.poll(() => drawnConeBearing(app)).toBeCloseTo(225, -0.5);
});

test('6. Offline cache', async ({ app, page }) => {
  await app.open('/spots/farm', { data: ONE_STAND, forecast: steady(315) });
  await expect(app.id('data-age')).toHaveText('Updated just now');

  await app.airplaneMode();
  await app.setClock(DAWN + 3 * HOUR);
  await page.reload();
  await expect(app.text('No connection to the weather service.')).toBeVisible();
  await expect(app.id('data-age')).toHaveText('Updated 3 h ago');
  await expect(app.id('stand-oak')).toContainText('Good');
  await expect(app.id('sunrise')).toHaveText('07:20');

  await app.setClock(DAWN + 13 * HOUR);
  await expect(app.id('data-age')).toHaveText('Updated 13 h ago · old');
});

test('6. Offline cache, with nothing cached', async ({ app }) => {
  await app.open('/spots/farm', { data: ONE_STAND });
  await expect(app.id('data-age')).toHaveText('No forecast yet—connect to load');
  await app.tap('Light & Moon');
  await expect(app.id('selected-date')).toHaveText('Tue 20 Oct 2026');
  await expect(app.id('sunrise')).toHaveText('07:20');
  await expect(app.id('moonrise')).toHaveText(/^\d\d:\d\d$/);
});

test('7. Hunting hours', async ({ app }) => {
  const data = { spots: [aSpot({ lat: 41, lon: -93 })] };
  await app.open('/spots/farm/edit', { data, now: t('2026-11-01T05:00-06:00') });
  await app.id('coordinates').fill('41, -92.25');
  await app.field('Start, minutes from sunrise').fill('−30');
  await app.field('End, minutes from sunset').fill('+30');
  await app.tap('Save');
  await expect(app.id('countdown')).toHaveText('Starts in 1 h 10 min, at 06:10');
  await app.goto('/spots/farm/sky');
  await expect(app.id('sunrise')).toHaveText('06:40');
  await expect(app.id('hunting-hours')).toHaveText(/^06:10–/);
  await expect(app.text('not legal advice')).toBeVisible();
});

test('8. Premium date lock', async ({ app }) => {
  await app.open('/stands/oak', { data: ONE_STAND, forecast: steady(315) });
  await app.tap('Tomorrow', 'tab');
  await expect(app.id('verdict')).toContainText('Good');
  await app.tap('Thu 22 Oct', 'tab');
  await expect(app.id('locked')).toBeVisible();
  await expect(app.id(/^(verdict|cone|timeline-.*)$/)).toHaveCount(0);
  await expect(app.id('wind')).toContainText('from NW 315°');
  await app.text('Hourly Forecast').click();
  await expect(app.id('hour-2026-10-22T11')).toContainText('from NW 315°');
});

test('9. Score weights', async ({ app, page }) => {
  await app.open('/stands/oak/score', {
    data: { ...ONE_STAND, entitlement: PREMIUM },
    forecast: steady(315),
  });
  await expect(app.id('score')).not.toHaveText('100');
  const slideTo = async (name, share) => {
    const slider = page.getByRole('slider', { name: `${name} weight` });
    await slider.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await slider.click({
      position: { x: 4 + share * ((await slider.boundingBox()).width - 8), y: 24 },
    });
  };
  for (const name of [
    'Wind',
    'Pressure trend',
    'Temperature',
    'Rain and snow',
    'Cloud and light',
    'Moon',
  ])
    await slideTo(name, 0);
  await expect(app.id('score')).toHaveText('set at least one weight');
  await slideTo('Wind', 1);
  await expect(app.id('factor-wind')).toContainText('1.00 × weight 100');
  await expect(app.id('score')).toHaveText('100');

  await app.tap('Whitetail', 'radio');
  await expect(app.id('factor-wind')).toContainText('weight 50');
});

test('10. Downgrade', async ({ app, page }) => {
  const spots = ['a', 'b', 'c'].map((id) => aSpot({ id, name: `Spot ${id}` }));
  const stands = spots.map(({ id }) => aStand({ id: `${id}1`, spotId: id }));
  const entitlement = { ...PREMIUM, source: 'annual', expiresAt: isoOf(DAWN + HOUR) };
  await app.open('/spots/c', { data: { spots, stands, entitlement }, forecast: steady(315) });
  await expect(page.getByRole('button', { name: 'Edit spot' })).toBeVisible();

  await app.setClock(DAWN + 2 * HOUR);
  await expect(app.text('Read-only on the free tier')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit spot' })).toHaveCount(0);
  for (const { id } of spots) {
    await app.goto(`/spots/${id}`);
    await expect(app.id(`stand-${id}1`)).toContainText('Good');
  }
  for (const link of ['/spots/new', '/spots/b/edit', '/stands/c1/edit']) {
    await app.goto(link);
    await expect(app.id('upgrade')).toBeVisible();
  }
  expect([await app.stored('spots'), await app.stored('stands')]).toEqual([spots, stands]);
});

test('11. GPX export', async ({ app, page }) => {
  const stands = [
    aStand(),
    aStand({ id: 'two', name: `<b>"Bob's" & Žiar 🦌`, lat: 44.523456, lon: -89.561 }),
  ];
  await app.open('/settings', { data: { ...ONE_STAND, stands } });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.id('export-gpx').click(),
  ]);
  const waypoints = await page.evaluate(
    (xml) =>
      [...new DOMParser().parseFromString(xml, 'text/xml').querySelectorAll('wpt')].map((wpt) => ({
        name: wpt.querySelector('name').textContent,
        lat: +wpt.getAttribute('lat'),
        lon: +wpt.getAttribute('lon'),
      })),
    readFileSync(await download.path(), 'utf8'),
  );
  expect(waypoints).toEqual(stands.map(({ name, lat, lon }) => ({ name, lat, lon })));
});
