import { readFileSync } from 'node:fs';
import { DAWN, HOUR, aCache, aSpot, aStand } from '../support/builders';
import { ONE_STAND, expect, steady, test } from './app';

const everything = (page) => page.evaluate(() => ({ ...localStorage }));

/** Makes storage calls throw for the keys in `window.broken`. */
const breakStorage = (context, method, keys) =>
  context.addInitScript(
    ([name, broken]) => {
      const real = Storage.prototype[name];
      window.broken = broken;
      Storage.prototype[name] = function (key, ...rest) {
        if (localStorage.seeded && window.broken.some((part) => key.includes(part)))
          throw new Error('disk');
        return real.call(this, key, ...rest);
      };
    },
    [method, keys],
  );

test('a version 1 store opens whole, and is left as it was', async ({ app, page }) => {
  const store = JSON.parse(readFileSync('tests/fixtures/store-v1.json', 'utf8'));
  await app.open('/stands/oak', { raw: Object.entries(store) });
  await expect(app.id('verdict')).toContainText('Good');
  await expect(app.id('wind')).toContainText('kn');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await everything(page)).toMatchObject(store);
});

test('a full disk is told, loses nothing, and Retry saves', async ({ app, page, context }) => {
  await breakStorage(context, 'setItem', ['standwind']);
  await app.open('/spots/farm/edit', { data: ONE_STAND });
  await app.id('name').fill('New name');
  await app.tap('Save');
  await expect(app.text('Could not save')).toBeVisible();
  await expect(app.text('New name')).toBeVisible();
  await page.evaluate(() => (window.broken = []));
  await app.tap('Retry');
  await expect.poll(async () => (await app.stored('spots'))[0].name).toBe('New name');
  await expect(app.text('Could not save')).toHaveCount(0);
});

test('a failed read is not taken for empty, and is never written over', async ({
  app,
  page,
  context,
}) => {
  await breakStorage(context, 'getItem', ['spots']);
  await app.open('/', { data: ONE_STAND });
  await expect(app.text('Could not open your spots')).toBeVisible();
  await expect(app.text('Add your first spot')).toHaveCount(0);

  await app.goto('/spots/new');
  await app.id('name').fill('Meanwhile');
  await app.id('coordinates').fill('45, -90');
  await app.tap('Save');
  await expect(app.id('add-stand')).toBeVisible();
  expect((await everything(page))['standwind/spots']).not.toContain('Meanwhile');
  await page.evaluate(() => (window.broken = []));
  await app.tap('Retry');
  await expect
    .poll(async () => (await app.stored('spots')).map(({ name }) => name))
    .toEqual(['Home farm', 'Meanwhile']);
});

for (const [fault, text, told, survivors] of [
  ['damaged text', '{"version":1,"data":[{"id":"oak"', 'Your stored stands could not be read', 0],
  [
    'one bad record',
    JSON.stringify({ version: 1, data: [aStand(), aStand({ id: 'x', lat: 'north' })] }),
    'Part of your stored stands',
    1,
  ],
  [
    'a newer version',
    JSON.stringify({ version: 2, data: { stands: 'new' } }),
    'A newer version',
    0,
  ],
])
  test(`${fault} is kept aside and told, and the rest opens`, async ({ app, page }) => {
    await app.open('/spots/farm', {
      data: { spots: [aSpot()] },
      raw: [['standwind/stands', text]],
    });
    await expect(app.text(told)).toBeVisible();
    await expect(app.id(/^stand-/)).toHaveCount(survivors);
    await page.reload();
    await app.tap('OK');
    const aside = Object.entries(await everything(page)).filter(([key]) => key.includes('/aside/'));
    expect(aside).toEqual([['standwind/stands/aside/1', text]]);
  });

test('a deletion that was cut short between two writes is finished on opening', async ({
  app,
  page,
}) => {
  await app.open('/spots/farm', { data: ONE_STAND, forecast: steady(315) });
  await expect(app.id('wind')).toBeVisible();
  await page.evaluate(() => {
    const write = Storage.prototype.setItem;
    Storage.prototype.setItem = function (key, text) {
      write.call(this, key, text);
      Storage.prototype.setItem = () => {};
    };
  });
  await app.tap('Delete spot');
  await app.tap('Delete');
  await expect(app.text('Add your first spot')).toBeVisible();
  expect(await app.stored('stands')).toHaveLength(1);

  await page.reload();
  await expect(app.text('Add your first spot')).toBeVisible();
  await expect
    .poll(() => Promise.all(['spots', 'stands', 'forecasts'].map(app.stored)))
    .toEqual([[], [], []]);
});

test('a forecast that lands after its spot has moved is not kept', async ({ app }) => {
  const held = [];
  await app.open('/spots/farm', { data: ONE_STAND, forecast: (route) => held.push(route) });
  await app.tap('Edit spot');
  await app.id('coordinates').fill('44.54, -89.57');
  await app.tap('Save');
  await expect.poll(() => held.length).toBe(2);
  await held[1].fulfill({ json: steady(90) });
  await held[0].fulfill({ json: steady(315) });
  await expect(app.id('wind')).toContainText('from E 90°');
  expect(await app.stored('forecasts')).toMatchObject([{ lat: 44.54 }]);
});

test('a forecast that lands after its spot was deleted is not kept', async ({ app, page }) => {
  const held = [];
  await app.open('/spots/farm', { data: ONE_STAND, forecast: (route) => held.push(route) });
  await app.tap('Delete spot');
  await app.tap('Delete');
  await Promise.all([page.waitForEvent('requestfinished'), held[0].fulfill({ json: steady(315) })]);
  await app.tap('Settings', 'tab');
  expect((await app.stored('forecasts')) ?? []).toEqual([]);
});

test('a source that fails leaves the cache and says why', async ({ app }) => {
  await app.open('/stands/oak', { data: ONE_STAND, forecast: steady(315) });
  await expect(app.id('verdict')).toContainText('Good');
  app.forecast = null;
  await app.setClock(DAWN + 2 * HOUR);
  for (const [answer, cause] of [
    [{ status: 429 }, 'refused (HTTP 429)'],
    [{ body: '<html>Hotel wifi</html>' }, 'did not answer with a forecast'],
    [{ json: { hours: [] } }, 'no usable hours'],
    [{ body: ' '.repeat(3e6) }, 'more than 2 MB'],
    [null, 'took too long'],
  ]) {
    app.forecast = (route) => answer && route.fulfill(answer);
    await app.tap('Refresh the forecast');
    await expect(app.text(cause)).toBeVisible({ timeout: 40_000 });
    await expect(app.id('data-age')).toHaveText('Updated 2 h ago');
    await expect(app.id('verdict')).toContainText('Good');
  }
});

test('sample data left by another build never passes for a forecast', async ({ app }) => {
  await app.open('/stands/oak', {
    data: { ...ONE_STAND, forecasts: [aCache(steady(315), { source: 'sample' })] },
  });
  await expect(app.id('data-age')).toHaveText('No forecast yet—connect to load');
  await expect.poll(() => app.stored('forecasts')).toEqual([]);
});

test('a clock that jumps days ahead or back gives no verdict it cannot stand by', async ({
  app,
}) => {
  await app.open('/stands/oak', { data: ONE_STAND, forecast: steady(315) });
  await expect(app.id('verdict')).toBeVisible();
  app.forecast = null;
  await app.setClock(DAWN + 200 * HOUR);
  await expect(app.id('data-age')).toHaveText('Updated 8 days ago · old');
  await expect(app.id('verdict')).toHaveCount(0);
  await app.setClock(DAWN - 48 * HOUR);
  await expect(app.id('data-age')).toContainText('the clock changed');
  await expect(app.id('verdict')).toHaveCount(0);
});

test('an invalid form names the field, keeps the text, and asks before it is discarded', async ({
  app,
}) => {
  await app.open('/');
  await app.tap('Add your first spot');
  await app.id('coordinates').fill('95.1, -89.5');
  await app.tap('Save');
  await expect(app.text('Not saved. Check: Name, Position.')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.id('coordinates')).toHaveValue('95.1, -89.5');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('Add your first spot')).toBeVisible();
});

test('Save tapped twice makes one spot', async ({ app }) => {
  await app.open('/spots/new');
  await app.id('name').fill('Once');
  await app.id('coordinates').fill('52,63 13,4');
  await app.id('save').evaluate((save) => [save.click(), save.click()]);
  await expect(app.id('add-stand')).toBeVisible();
  expect(await app.stored('spots')).toMatchObject([
    { name: 'Once', lat: 52.63, timeZone: 'Europe/Berlin' },
  ]);
});

test('a stand is deleted from its form, edited or not', async ({ app }) => {
  await app.open('/spots/farm', { data: ONE_STAND });
  await app.id('stand-oak').click();
  await app.tap('Edit stand');
  await app.id('name').fill('Half a thought');
  await app.tap('Delete stand');
  await app.tap('Delete');
  await expect(app.id('add-stand')).toBeVisible();
  expect(await app.stored('stands')).toEqual([]);
});

test('a map that fails to load leaves the verdict and the cone in words', async ({
  app,
  context,
}) => {
  await context.route(/MapHost/, (route) => route.abort());
  await app.open('/stands/oak', { data: ONE_STAND, forecast: steady(315) });
  await expect(app.text('The map could not be drawn')).toBeVisible();
  await expect(app.id('cone')).toHaveText('Scent goes to SE 135°, ±15°');
});

test('a crash in one screen, and an unknown link, leave a way home', async ({ app, page }) => {
  await app.open('/spots/farm', { data: ONE_STAND, forecast: steady(315) });
  await expect(app.id('wind')).toBeVisible();
  await page.evaluate(() => {
    Object.assign(String.prototype, { normalize: null });
  });
  await app.tap('Edit spot');
  await expect(app.text('This screen failed')).toBeVisible();
  await app.tap('Go to Spots');
  await expect(app.id('spot-farm')).toBeVisible();

  for (const link of ['/stands/nothing', '/no/such/page']) {
    await app.goto(link);
    await app.tap('Go to Spots');
    await expect(app.id('spot-farm')).toBeVisible();
  }
});
