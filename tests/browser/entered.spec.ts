import { DAWN, HOUR, PREMIUM, aSpot, aStand, anEntry, t } from '../support/builders';
import { ONE_STAND, expect, steady, test } from './app';

const EVENING_BEFORE = t('2026-10-20T20:00-05:00');
const SOUTH_EAST = [{ fromDeg: 90, toDeg: 180 }];
const TWO_SPOTS = {
  entitlement: PREMIUM,
  spots: [aSpot(), aSpot({ id: 'lease', name: 'River lease', lat: 44.6 })],
  stands: [
    aStand({ id: 'bean', name: 'Bean field', goodSectors: SOUTH_EAST }),
    aStand(),
    aStand({ id: 'bench', spotId: 'lease', name: 'Bench', lat: 44.6, goodSectors: SOUTH_EAST }),
    aStand({
      id: 'cedar',
      spotId: 'lease',
      name: 'Cedar',
      lat: 44.6,
      goodSectors: [{ fromDeg: 300, toDeg: 340 }],
    }),
  ],
};
const inSample = (app, link, data = TWO_SPOTS) =>
  app.open(link, { build: 'sample', data, now: EVENING_BEFORE });

test("five taps at 20:00 give tomorrow morning's stand at every spot, and at 5:00 every screen agrees", async ({
  app,
  page,
}) => {
  await inSample(app, '/');
  await app.id('enter-wind').first().click();
  await page.getByRole('radio', { name: /^NW,/ }).click();
  await app.tap('Breezy', 'radio');
  await app.tap('All spots', 'radio');
  await expect(app.id('wind-preview')).toContainText(/Oak · Good\s*from NW 315°, 16 km\/h/);
  await app.id('use-wind').click();
  const picks = ['Oak', 'Cedar'].map(
    (name) => `${name} · Good for the whole sit, from NW 315°, 16 km/h`,
  );
  await expect(app.id('next-sit')).toHaveText(picks);

  await app.setClock(EVENING_BEFORE + 9 * HOUR);
  await page.reload();
  await expect(app.id('next-sit')).toHaveText(picks);
  await expect(app.id('spot-farm')).toContainText('Entered wind · 9 h ago');
  await expect(page.locator('#root')).not.toContainText('Sample');

  await app.id('next-sit').first().click();
  await expect(app.id('selected-hour')).toHaveText('Today 07:00');
  await expect(app.id('verdict')).toContainText('Good');
  await expect(app.id('holds')).toHaveText(
    'Good until 11:00 at least, where the entered wind stops',
  );
  await expect(app.id('data-age')).toHaveText('Entered wind · 9 h ago');

  await app.goto('/stands/bean/score?at=2026-10-21T13:00:00Z');
  await expect(app.id('score')).toHaveText('25');
  await expect(app.text('Entered wind')).toBeVisible();

  await app.goto('/which-stand');
  await expect(app.id('ranking')).toContainText(/Oak · Good.*Entered wind/s);
  await expect(app.id('sit-2026-10-21-morning')).toContainText(/Entered wind\s+Oak, then Cedar/);
  await expect(app.id('cell-bean-2026-10-21-morning')).toHaveText('0');
});

test('a spot with only sample weather is left out of an entered sit, and its row offers to enter one', async ({
  app,
}) => {
  await inSample(app, '/which-stand', {
    ...TWO_SPOTS,
    enteredWinds: [anEntry(t('2026-10-21T07:00-05:00'), 4)],
  });
  await expect(app.id('ranking')).toContainText('Left out, with only sample weather: River lease');
  await app.id('sit-2026-10-21-morning').getByTestId('enter-wind').click();
  await app.id('wind-words').fill('Southeast wind 5 to 10 mph');
  await app.id('use-wind').click();
  await expect(app.id('sit-2026-10-21-morning')).toContainText(/(Oak, then Bench|Bench, then Oak)/);
});

test('the sheet opens on the picked sit with no forecast, and the sit after it is one tap', async ({
  app,
}) => {
  await app.open('/stands/oak', { data: ONE_STAND, now: DAWN + 2 * HOUR });
  await app.tap('Tomorrow', 'tab');
  await app.id('enter-wind').click();
  await expect(app.id('wind-period')).toHaveText('Tomorrow 07:00–11:00');
  await app.id('wind-words').fill('315° at 4 gusting 10 mph');
  await app.id('use-wind-next').click();
  await expect(app.id('wind-period')).toHaveText('Tomorrow 15:00–19:00');
  await app.id('wind-words').fill('VRB09G23KT');
  await app.id('use-wind').click();
  await expect(app.id('verdict')).toContainText('swirling');
  await app.goto('/stands/oak?at=2026-10-21T13:00:00Z');
  await expect(app.id('verdict')).toContainText('Good');
  expect(await app.stored('forecasts')).toBeUndefined();
});

test('nothing is saved or erased until the wind is used, and an entry can be changed or removed', async ({
  app,
}) => {
  const enteredWinds = [anEntry(DAWN, 2)];
  await app.open('/stands/oak', { data: { ...ONE_STAND, enteredWinds } });
  for (const [text, told] of [
    ['SE 10', 'Oak · Bad'],
    ['', 'Tap where the wind comes from'],
    ['NW 10 mph becoming south 5 mph', /two winds/i],
    ['1'.repeat(20_000), '2,000'],
  ]) {
    await app.id('enter-wind').click();
    await app.id('wind-words').fill(text);
    await expect(app.id('wind-preview')).toContainText(told);
    await app.tap('Close');
    await expect(app.id('wind-words')).toHaveCount(0);
    expect(await app.stored('enteredWinds')).toEqual(enteredWinds);
  }

  await app.id('enter-wind').click();
  await app.tap('Change Today 06:00–08:00');
  await expect(app.id('wind-words')).toHaveValue('from NW 315°, 10 km/h');
  await app.id('wind-words').fill('SE 10');
  await app.id('use-wind').click();
  await expect(app.id('verdict')).toContainText('Bad');
  await app.id('enter-wind').click();
  await app.tap('Remove Today 06:00–08:00');
  await expect.poll(() => app.stored('enteredWinds')).toEqual([]);
});

test('a wind for now gives a cone and a walk-in, hides the sample pick, and is dropped when it has passed', async ({
  app,
  page,
}) => {
  const stands = [
    aStand({
      approachLat: 44.51,
      approachLon: -89.57,
      lanes: [{ bearingDeg: 180, lengthM: 40 }],
      downhillDeg: 90,
    }),
  ];
  await inSample(app, '/stands/oak', { ...ONE_STAND, stands });
  await app.id('enter-wind').click();
  await app.id('wind-dial').click({ position: { x: 62, y: 10 } });
  await app.id('wind-words').fill(`${await app.id('wind-words').inputValue()}, 5,5`);
  await app.id('use-wind').click();
  await expect(app.id('wind')).toContainText('from N 0°');
  await expect(app.id('walk-in')).toContainText('in the scent cone');
  await expect(app.id('thermal')).toContainText('downhill to E 90°');

  await app.goto('/');
  await expect(app.id('pick-now')).toContainText('Oak · Good');
  await expect(app.id('next-sit')).toHaveText('Tomorrow morning: enter the wind to get a stand.');
  await app.setClock(EVENING_BEFORE + 2 * HOUR);
  await expect(page.getByText('Sample data, not a forecast')).toBeVisible();
  await expect.poll(() => app.stored('enteredWinds')).toEqual([]);
});

test('an entered wind is shown with a real forecast that differs from it', async ({ app }) => {
  await app.open('/stands/oak', {
    data: { ...ONE_STAND, enteredWinds: [anEntry(DAWN, 2)] },
    forecast: steady(135),
  });
  await expect(app.id('verdict')).toContainText('Good');
  await expect(app.text('The forecast says from SE 135°')).toBeVisible();
  await expect(app.id('holds')).toContainText('Good until 08:00, then Bad, from SE 135°');
});

test("a free user's wind for the day after tomorrow is kept, and its verdict is locked", async ({
  app,
}) => {
  await app.open('/stands/oak?at=2026-10-22T13:00:00Z', { data: ONE_STAND });
  await app.id('enter-wind').click();
  await app.id('wind-words').fill('NW 10');
  await expect(app.id('wind-preview')).not.toContainText('Good');
  await app.id('use-wind').click();
  await expect(app.id('wind')).toContainText('from NW 315°');
  await expect(app.id('locked')).toBeVisible();
  await expect(app.id('verdict')).toHaveCount(0);
});

const MORNING_ENTERED = { ...TWO_SPOTS, enteredWinds: [anEntry(t('2026-10-21T07:00-05:00'), 4)] };

test('before an entered sit, its spot, stand and score open on it and not on the sample', async ({
  app,
}) => {
  const now = t('2026-10-21T05:00-05:00');
  await app.open('/stands/oak', { build: 'sample', data: MORNING_ENTERED, now });
  await expect(app.id('verdict')).toContainText('Good');
  for (const link of ['/stands/oak', '/stands/oak/score', '/spots/farm']) {
    await app.goto(link);
    await expect(app.id('selected-hour')).toHaveText('Today 07:00');
    await expect(app.id('data-age')).toContainText('Entered wind');
  }
  await app.tap('Now', 'radio');
  await app.id('stand-oak').click();
  await expect(app.id('verdict')).toBeVisible();
  await expect(app.id('selected-hour')).toHaveText('Today 05:00');
});

test('a sit that an entry only touches rules no stand out, and asks for its wind', async ({
  app,
}) => {
  const data = { ...ONE_STAND, entitlement: PREMIUM, enteredWinds: [anEntry(DAWN, 2)] };
  await app.open('/', { build: 'sample', data, now: DAWN + HOUR / 2 });
  await expect(app.id('next-sit')).toHaveText(
    'Part of this sit has no wind yet. Enter the wind to get a stand.',
  );
  await app.goto('/which-stand');
  await expect(app.id('sit-2026-10-20-morning').getByTestId('enter-wind')).toBeVisible();
});

test('a forecast that disagrees with an entry shows wherever a stand is chosen', async ({
  app,
  page,
}) => {
  const says = 'The forecast says from SE 135°';
  await app.open('/', { data: MORNING_ENTERED, now: EVENING_BEFORE, forecast: steady(135) });
  await expect(app.id('spot-farm')).toContainText(says);
  await app.id('enter-wind').first().click();
  await expect(app.id('wind-preview')).toContainText(says);
  await app.goto('/stands/oak/score?at=2026-10-21T13:00:00Z');
  await expect(page.locator('#root')).toContainText(says);
  await app.goto('/spots/farm/hourly?at=2026-10-21T13:00:00Z');
  await expect(app.id('hour-2026-10-21T13')).toContainText(says);
});

test('a resting stand is not picked for a wind entered for now', async ({ app }) => {
  const stands = [
    aStand({ skips: ['morning', 'evening'] }),
    aStand({ id: 'bench', name: 'Bench' }),
  ];
  await inSample(app, '/', { ...ONE_STAND, entitlement: PREMIUM, stands });
  await app.id('enter-wind').click();
  await app.tap('Now', 'radio');
  await app.id('wind-words').fill('NW 10');
  await expect(app.id('wind-preview')).toContainText('Bench · Good');
  await app.id('use-wind').click();
  await expect(app.id('pick-now')).toContainText('Bench');
});

test('a link to an hour that is over says so', async ({ app }) => {
  await app.open('/stands/oak?at=2026-10-20T11:00:00Z', {
    data: ONE_STAND,
    now: DAWN + 3 * HOUR,
    forecast: steady(315),
  });
  await expect(app.text('This hour has passed')).toBeVisible();
});
