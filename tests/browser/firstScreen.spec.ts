/** What each main screen shows with no scrolling, at 390 × 844 in default text. */
import {
  DAWN,
  HOUR,
  PREMIUM,
  aCache,
  aSpot,
  aStand,
  isoOf,
  repeat,
  rowsFrom,
} from '../support/builders';
import { expect, test } from './app';

const NOW = DAWN + 2 * HOUR;
/** Twenty stands of 18° each, around the compass, and an oak whose wind turns at 10:00. */
const stands = [
  ...repeat(19).map((_, n) =>
    aStand({
      id: `s${n}`,
      name: `Stand ${n}`,
      goodSectors: [{ fromDeg: 10 + n * 12, toDeg: 40 + n * 12 }],
    }),
  ),
  aStand({ createdAt: '2026-02-01T00:00:00.000Z' }),
];
const gustyFromTheWrongSide = { windFromDeg: 141, windSpeedKmh: 5, gustKmh: 14 };
const forecast = {
  hours: rowsFrom(DAWN, [
    ...repeat(4, 315),
    25,
    gustyFromTheWrongSide,
    { windSpeedKmh: 40, gustKmh: 76 },
    ...repeat(200, 225),
  ]),
  alerts: [
    {
      id: 'a',
      title: 'Wind advisory',
      severity: 'moderate',
      start: isoOf(DAWN),
      end: isoOf(DAWN + 9 * HOUR),
    },
  ],
};
const open = (app, link, data = {}) =>
  app.open(link, {
    data: { entitlement: PREMIUM, spots: [aSpot()], stands, ...data },
    forecast,
    now: NOW,
  });

/** How many lie wholly on the screen and above its floating bar. */
const countInView = (locator, bottom = 770) =>
  locator.evaluateAll(
    (elements, limit) =>
      elements
        .map((element) => element.getBoundingClientRect())
        .filter(
          (box) =>
            box.height &&
            box.top >= 0 &&
            box.bottom <= limit &&
            box.left >= 20 - 8 &&
            box.right <= 375,
        ).length,
    bottom,
  );
const expectInView = (locator, least = 1, bottom = undefined) =>
  expect.poll(() => countInView(locator, bottom)).toBeGreaterThanOrEqual(least);

test('Stand Detail holds the verdict, its turn, the wind, the ribbon and the whole cone', async ({
  app,
}) => {
  await open(app, '/stands/oak');
  await expect(app.id('holds')).toHaveText(
    'Good until 10:00, then Bad, from NNE 25°, 10 gusting 15 km/h, veered 70°',
  );
  for (const id of ['official-alert', 'verdict', 'holds', 'wind', 'ribbon', 'map'])
    await expectInView(app.id(id));
  await expectInView(app.id('countdown'), 1, 844 + 100);
  await expect(app.id('timeline-2026-10-21T06')).toContainText('01:00');
});

test("Stand Detail's controls stay put through every kind of verdict", async ({ app, page }) => {
  await open(app, '/stands/oak');
  await expect(app.id('map')).toBeVisible();
  const places = () =>
    Promise.all(
      [
        app.id('next-hour'),
        app.id('enter-wind'),
        page.getByLabel('Zoom in'),
        page.getByRole('slider'),
        page.getByRole('tab').first(),
      ].map((each) => each.boundingBox()),
    );
  const before = await places();
  for (const words of ['Good', 'Bad', 'on the wrong side', 'Good']) {
    await app.id('next-hour').click();
    await expect(app.id('verdict')).toContainText(words);
    expect(await places()).toEqual(before);
  }
  await expect(app.text('Strong wind')).toBeVisible();
});

test('Spot Detail holds 5 days, 6 hours and 5 stands, the usable ones first', async ({
  app,
  page,
}) => {
  await open(app, '/spots/farm');
  await expect(app.id('good-count')).toHaveText('1 of 20 Good');
  await expect(app.id(/^stand-/).first()).toContainText(/Oak\s*Good/);
  await expectInView(app.id('official-alert'));
  await expectInView(page.getByRole('tab'), 5);
  await expectInView(app.id(/^strip-/), 6);
  await expectInView(app.id(/^stand-/), 5);
  await expect(app.id('strip-2026-10-20T15')).toContainText(/from NNE\s25°\s10 G15\s◆ 70°/);

  await app.tap('Evening', 'radio');
  await expect(app.id('selected-hour')).toHaveText('Today 15:00');
  await expect(app.id('good-count')).toHaveText('2 of 20 Good');
  await app.tap('Map');
  await expectInView(app.id('map'));
});

test('Hourly Forecast holds 6 hours under the chart, each with its day', async ({ app, page }) => {
  await open(app, '/spots/farm/hourly');
  await expectInView(app.id(/^hour-/), 6, 844);
  await expect(app.id('hour-2026-10-20T15')).toContainText(/10:00\s+Tue 20.*Shift: veered 70°/s);
  await expect(page.getByRole('img', { name: /^Wind chart/ })).toContainText(/◆ \d+°/);
});

test('home holds the alert, the pick and the runner-up, and the pick opens that stand at that sit', async ({
  app,
}) => {
  await open(app, '/', { spots: [aSpot({ sits: ['evening'] })] });
  for (const id of ['official-alert', 'next-sit', 'runner-up', 'countdown'])
    await expectInView(app.id(id));
  await expect(app.id('next-sit')).toContainText('Stand 17 · Good for the whole sit');
  await app.id('next-sit').click();
  await expect(app.id('selected-hour')).toHaveText('Today 15:00');
  await expect(app.id('verdict')).toContainText('Good');
});

test('the best stand for any sit of the week is one tap from home, and every stand two', async ({
  app,
}) => {
  await open(app, '/', { spots: [aSpot({ sits: ['morning', 'evening', 'night'] })] });
  await app.tap('Which Stand', 'tab');
  await expectInView(app.id(/^sit-/), 3);
  await expect(app.id('sit-2026-10-24-evening')).toContainText(
    /Sat evening\s+Stand 17, then Stand 16\s+from SW 225°, 10 gusting 15 km\/h/,
  );
  await expect(app.id('sit-2026-10-24-night')).toContainText(
    /moonlight \d.*Check the regulations/s,
  );
  await app.id('sit-2026-10-27-morning').click();
  await expect(app.id('sit-ranking').getByRole('button').first()).toContainText('Stand 17 · Good');
});

test("Which Stand shows each spot's own age and failure", async ({ app }) => {
  const lease = aSpot({ id: 'lease', name: 'River lease', lat: 45 });
  const old = aCache(forecast, {
    spot: lease,
    source: 'http://127.0.0.1:8787/forecast',
    fetchedAt: NOW - 72 * HOUR,
  });
  const cedar = aStand({
    id: 'cedar',
    spotId: 'lease',
    name: 'Cedar',
    lat: 45,
    goodSectors: [{ fromDeg: 180, toDeg: 270 }],
  });
  await app.open('/which-stand', {
    data: {
      entitlement: PREMIUM,
      spots: [aSpot(), lease],
      stands: [aStand(), cedar],
      forecasts: [old],
    },
    forecast: (route) =>
      route.request().url().includes('lat=45') ? route.abort() : route.fulfill({ json: forecast }),
    now: NOW,
  });
  const stale = 'Updated 3 days ago · old · refresh failed';
  await expect(app.id('ranking')).toContainText(/Oak.*Updated just now/s);
  for (const id of ['sit-2026-10-21-morning', 'stand-grid', 'best-windows'])
    await expect(app.id(id)).toContainText(stale);
});
