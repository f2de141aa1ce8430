import { DAWN, HOUR, PREMIUM, aSpot, aStand, repeat, rowsFrom, t } from '../support/builders';
import { ONE_STAND, expect, steady, test } from './app';

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 44.5, longitude: -89.5, accuracy: 7 },
    hasTouch: true,
  });

  test('a new user in red mode gets a true verdict in under 15 taps, asking no other host', async ({
    app,
    page,
    context,
  }) => {
    const hosts = new Set();
    context.on('request', (request) =>
      hosts.add(new URL(request.url().replace(/^blob:/, '')).host),
    );
    await app.open('/', { build: 'sample', now: Date.now() });
    await page.evaluate(() =>
      addEventListener('touchend', () => (window.taps = (window.taps ?? 0) + 1), true),
    );
    const tap = (name, role = 'button') => page.getByRole(role, { name }).last().tap();

    await tap('Red night mode', 'switch');
    await tap('Add your first spot');
    await tap('Name', 'textbox');
    await page.keyboard.type('Home farm');
    await tap('use my position');
    await expect(app.id('coordinates-reading')).toHaveText(
      '44.50000° N, 89.50000° W · accurate to ±7 m',
    );
    await tap('Save');
    await tap('Add stand');
    await tap('Name', 'textbox');
    await page.keyboard.type('Oak');
    await tap(/^NW,/, 'checkbox');
    await expect(app.text('Wind from NW 293–338° takes your scent to SE 113–158°.')).toBeVisible();
    await tap('Save');
    await tap('Save here');
    await expect(app.text('Sample data, not a forecast')).toBeVisible();
    await tap('Enter the wind');
    await tap(/^NW,/, 'radio');
    await tap('Light', 'radio');
    await tap('Use this wind');

    await expect(app.id('verdict')).toHaveText('Good inside your good sector 293–338°');
    expect(await page.evaluate(() => window.taps)).toBe(14);

    await tap('Back');
    await tap('Edit spot');
    await Promise.all([page.waitForResponse(/\.pmtiles$/), tap('set a map pin')]);
    await page.waitForLoadState('networkidle');
    expect([...hosts].filter(Boolean)).toEqual([new URL(page.url()).host]);
  });

  test('an approximate position is not taken for a pin', async ({ app, context }) => {
    await context.setGeolocation({ latitude: 44.5, longitude: -89.5, accuracy: 3000 });
    await app.open('/spots/new', { now: Date.now() });
    await app.tap('Position: use my position');
    await expect(app.text('only approximate')).toBeVisible();
    await expect(app.id('coordinates')).toHaveValue('');
  });
});

test('an hour that was stepped to never stands for the present later on', async ({ app }) => {
  const forecast = { hours: rowsFrom(DAWN - HOUR, [315, 315, 315, 135, 135]) };
  await app.open('/stands/oak', { data: ONE_STAND, forecast, now: DAWN - 40 * 60_000 });
  await app.id('next-hour').click();
  await app.id('previous-hour').click();
  await app.setClock(DAWN + 2.5 * HOUR);
  await expect(app.id('selected-hour')).toHaveText('Today 08:00');
  await expect(app.id('verdict')).toContainText('Bad');

  await app.id('previous-hour').click();
  await app.setClock(DAWN + 3 * HOUR);
  await expect(app.id('selected-hour')).toHaveText('Today 09:00');
});

test('the home card names the stand for the next sit, or says that none is right', async ({
  app,
}) => {
  const stands = [
    aStand({ id: 'pine', name: 'Pine', goodSectors: [{ fromDeg: 90, toDeg: 120 }] }),
    aStand(),
  ];
  const forecast = {
    hours: rowsFrom(DAWN, [...repeat(11, 325), ...repeat(6, 25), ...repeat(20, 200)]),
  };
  await app.open('/', {
    data: { ...ONE_STAND, stands, entitlement: PREMIUM },
    forecast,
    now: DAWN + 6 * HOUR,
  });
  await expect(app.id('next-sit')).toHaveText(
    'Oak · Good until 17:00, then Bad, from NNE 25°, 10 gusting 15 km/h, veered 60°',
  );
  await app.setClock(DAWN + 14 * HOUR);
  await expect(app.id('next-sit')).toContainText(
    'No stand is right for this sit. Wind from SSW 200°',
  );
  await app.tap('Home farm');
  await expect(app.id('stand-pine')).toContainText('Bad');
});

test("a free user's days roll over at the spot's midnight, and no link shows more", async ({
  app,
  page,
}) => {
  const thursday = '?at=2026-10-22T12:00:00Z';
  const data = { ...ONE_STAND, spots: [aSpot({ timeZone: 'America/New_York' })] };
  await app.open('/', { data, forecast: steady(315), now: t('2026-10-20T23:59-04:00') });
  for (const link of [
    '/which-stand',
    '/alerts',
    `/stands/oak/score${thursday}`,
    `/spots/farm${thursday}`,
    `/stands/oak${thursday}`,
  ]) {
    await app.goto(link);
    await expect(app.id('locked')).toBeVisible();
    await page.waitForLoadState('networkidle');
    expect(await page.locator('#root').innerText()).not.toMatch(/Good(?! winds|, half)|Scent goes/);
  }
  await app.setClock(t('2026-10-21T00:00-04:00'));
  await expect(app.id('verdict')).toContainText('Good');
});

test('a test purchase opens Which Stand, whose cells open that stand at that hour', async ({
  app,
}) => {
  await app.open('/which-stand', { data: ONE_STAND, forecast: steady(315) });
  await app.tap('Upgrade');
  await app.tap('Start 14-day trial (test)');
  await expect(app.text('Premium is active · free trial · test purchase')).toBeVisible();
  await app.tap('Back');
  await expect(app.id('ranking')).toContainText('Oak · Good for the whole sit');
  await expect(app.id('best-windows')).toContainText(/Oak · Good · score \d+/);
  await app.id('cell-oak-2026-10-23-evening').click();
  await expect(app.id('selected-hour')).toHaveText('Fri 23 Oct 15:00');
  await expect(app.id('verdict')).toContainText('Good');
});

test.describe('a bow hunter in the United States', () => {
  test.use({ locale: 'en-US' });

  test('reads mph, yards and AM, and steps through the hour that happens twice', async ({
    app,
  }) => {
    const now = t('2026-11-01T00:30-05:00');
    const stands = [aStand({ approachLat: 44.521, approachLon: -89.57 })];
    await app.open('/stands/oak', {
      data: { ...ONE_STAND, stands },
      now,
      forecast: { hours: rowsFrom(now - HOUR / 2, repeat(40, 315)) },
    });
    await expect(app.id('wind')).toContainText('6 gusting 9 mph');
    await expect(app.id('walk-in')).toContainText('122 yd');
    for (const hour of ['1:00 AM CDT', '1:00 AM CST', '2:00 AM']) {
      await app.id('next-hour').click();
      await expect(app.id('selected-hour')).toHaveText(`Today ${hour}`);
    }
    await expect(app.id(/^timeline-/)).toHaveCount(25 + 9);
  });
});

test('unfolding keeps the selected hour and a half-filled form', async ({ app, page }) => {
  await app.open('/stands/oak', { data: ONE_STAND, forecast: steady(315) });
  await app.id('next-hour').click();
  await page.setViewportSize({ width: 1114, height: 705 });
  await expect(app.id('selected-hour')).toHaveText('Today 07:00');
  await app.tap('Edit stand');
  await app.field('Ring 1').fill('33');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.field('Ring 1')).toHaveValue('33');
});
