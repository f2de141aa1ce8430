import { readFileSync } from 'node:fs';
import { PREMIUM, aSpot, aStand } from '../support/builders';
import { chooseFile, gpxOf, gpxWith } from '../support/waypoints';
import { ONE_STAND, expect, test } from './app';

const point = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}, from`) });
const importRow = (page) => page.getByRole('button', { name: /^Import stands/ });
const standRows = (page) => page.getByTestId(/^stand-/).filter({ visible: true });

test('a new free user takes twelve stands to their verdicts in 45 taps, with no typing', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.used = { pointerup: 0, keydown: 0 };
    for (const type of Object.keys(window.used))
      addEventListener(type, () => window.used[type]++, true);
  });
  await app.open('/', { build: 'sample' });
  await page.getByLabel('Settings').click();
  await importRow(page).click();
  await expect(app.text('The free tier holds 1 stand, so you can import 1.')).toBeVisible();
  await chooseFile(page, gpxWith(12));
  await app.tap('Tick all');
  await expect(app.id('start-import')).toHaveText('Import 1 of 12 stands');
  await expect(app.id('waypoint-1')).toContainText('Needs premium');

  await app.tap('Upgrade');
  await page.getByRole('button', { name: /^Start 14-day trial/ }).click();
  await expect(app.text('Premium is active')).toBeVisible();
  await app.tap('Back');
  await app.tap('Import 12 stands');
  for (let n = 1; n <= 12; n++) {
    await expect(app.text(`Stand ${n} of 12`)).toBeVisible();
    await point(page, 'NW').click();
    await point(page, 'W').click();
    await app.id('next-stand').click();
  }

  await expect(standRows(page).first()).toContainText(/Good|Marginal|Bad/);
  expect(await app.stored('stands')).toHaveLength(12);
  const { pointerup, keydown } = await page.evaluate('used');
  const inThePicker = 1;
  expect(pointerup + inThePicker).toBeLessThanOrEqual(45);
  expect(keydown).toBe(0);
  await app.tap('Back');
  await expect(page).toHaveURL(/:\d+\/$/);
});

test('stopping loses nothing, and the same file then marks what is a stand', async ({
  app,
  page,
}) => {
  await app.open('/import', { build: 'sample', data: { ...ONE_STAND, entitlement: PREMIUM } });
  await chooseFile(page, gpxWith(3));
  await app.id('waypoint-0').click();
  await app.id('waypoint-2').click();
  await expect(app.id('waypoint-0')).toHaveText(/Stand 1.*44\.5208.*-89\.57.*Joins: Home farm/);
  await app.id('start-import').click();
  await point(page, 'N').click();
  await app.id('next-stand').click();
  await expect.poll(() => app.stored('stands')).toHaveLength(2);

  await page.reload();
  await chooseFile(page, gpxWith(3));
  await expect(app.id('waypoint-0')).toContainText('Already a stand');
  await app.tap('Tick all');
  await expect(app.id('start-import')).toHaveText('Import 2 stands');
});

test('an export restores every spot and stand on an empty device, with no pass', async ({
  app,
  page,
}) => {
  const far = { lat: 52.5, lon: 13.35 };
  const data = {
    entitlement: PREMIUM,
    spots: [
      aSpot({ huntStartOffsetMin: -30, sits: ['night'], presetId: 'wildBoar' }),
      aSpot({ id: 'wald', name: 'Wald', ...far, timeZone: 'Europe/Berlin' }),
    ],
    stands: [
      aStand({ approachLat: 44.521, approachLon: -89.571, skips: ['night'], downhillDeg: 90 }),
      aStand({ id: 'b', spotId: 'wald', ...far, lanes: [{ bearingDeg: 0, lengthM: 25.15 }] }),
    ],
  };
  await app.open('/settings', { build: 'sample', data });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.id('export-gpx').click(),
  ]);
  await page.evaluate(() => {
    for (const name of ['spots', 'stands']) localStorage.removeItem(`standwind/${name}`);
  });
  await page.reload();
  await importRow(page).click();
  await chooseFile(page, readFileSync(await download.path()));
  await app.tap('Import 2 stands');

  await expect(app.id('next-sit').first()).toBeVisible();
  const bare = ({
    id: _a,
    spotId: _b,
    createdAt: _c,
    updatedAt: _d,
    addedFieldsAt: _e,
    ...fields
  }) => fields;
  for (const name of ['spots', 'stands'])
    expect((await app.stored(name)).map(bare)).toEqual(data[name].map(bare));
});

test('a refused file names its cause, and 5,000 waypoints list a screenful at a time', async ({
  app,
  page,
}) => {
  await app.open('/import', { build: 'sample' });
  await chooseFile(page, gpxOf('<trk/>'));
  await expect(page.getByRole('alert')).toContainText('only tracks');
  await chooseFile(page, gpxOf(' '.repeat(21 * 1024 * 1024)));
  await expect(page.getByRole('alert')).toContainText('over 20 MB');
  await chooseFile(page, gpxWith(5000));
  await expect(app.text('5000 waypoints')).toBeVisible();
  expect(await page.getByTestId(/^waypoint-/).count()).toBeLessThan(100);
});

test('the XML and zip libraries load only once a file is chosen', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (reply) => reply.url().endsWith('.js') && scripts.push(reply.text()));
  async function loaded() {
    const code = (await Promise.all(scripts)).join();
    return ['xmldom', 'gx:MultiTrack', 'invalid zip data'].map((mark) => code.includes(mark));
  }
  await app.open('/import', { build: 'sample' });
  await expect(app.id('choose-file')).toBeVisible();
  expect(await loaded()).toEqual([false, false, false]);
  await chooseFile(page, gpxWith(1));
  await expect(app.id('waypoint-0')).toBeVisible();
  expect(await loaded()).toEqual([true, true, true]);
});

test('a first run imports from Add Spot, and Back from the verdict leads home', async ({
  app,
  page,
}) => {
  await app.open('/', { build: 'sample' });
  await app.tap('Add your first spot');
  await importRow(page).click();
  await chooseFile(page, gpxWith(1));
  await app.id('waypoint-0').click();
  await app.id('start-import').click();
  await point(page, 'NW').click();
  await app.id('next-stand').click();
  await expect(standRows(page)).toContainText(/Good|Marginal|Bad/);
  await app.tap('Back');
  await expect(app.id('next-sit')).toBeVisible();
});

test('a name left in Add Spot is asked about before the import, and never holds up its end', async ({
  app,
  page,
}) => {
  await app.open('/', { build: 'sample' });
  await app.tap('Add your first spot');
  await app.id('name').fill('Home');
  await importRow(page).click();
  await app.tap('Discard');
  await chooseFile(page, gpxWith(1));
  await app.id('waypoint-0').click();
  await app.id('start-import').click();
  await point(page, 'NW').click();
  await app.id('next-stand').click();
  await expect(standRows(page)).toContainText(/Good|Marginal|Bad/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Back');
  await expect(app.id('next-sit')).toBeVisible();
});
