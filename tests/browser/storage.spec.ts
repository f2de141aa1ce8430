import { readFileSync } from 'node:fs';
import { aSpot, aStand } from '../support/builders';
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
  // Its entered wind has passed, and is dropped.
  delete store['standwind/enteredWinds'];
  expect(await everything(page)).toMatchObject(store);
});

test('a full disk is told, loses nothing, and Retry saves', async ({ app, page, context }) => {
  await breakStorage(context, 'setItem', ['standwind']);
  await app.open('/spots/farm/edit', { data: ONE_STAND });
  await app.id('name').fill('New name');
  await app.tap('Save');
  await expect(app.text('Could not save')).toBeVisible();
  await expect(app.text('New name')).toBeVisible();
  // Not before the tap, or a save that the app starts by itself could take Retry away.
  await page.evaluate(() => addEventListener('pointerup', () => (window.broken = []), true));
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

test('kept-aside text can be downloaded from Settings', async ({ app, page }) => {
  await app.open('/settings', { raw: [['standwind/stands', '[{"id"']] });
  await expect(page.getByRole('alert')).toContainText('Your stored stands could not be read');
  const download = page.waitForEvent('download');
  await app.tap(/^Share kept-aside data/);
  const file = readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(file)).toEqual({ 'standwind/stands/aside/1': '[{"id"' });
});

for (const [which, stands] of [
  ['without stands', []],
  ['with a stand', [aStand({ id: 'elm', spotId: 'old', name: 'Elm' })]],
])
  test(`on the free tier, deleting the oldest spot ${which} leaves the next one its pick`, async ({
    app,
  }) => {
    const old = aSpot({ id: 'old', name: 'Old lease', createdAt: '2025-01-01T00:00:00.000Z' });
    const data = { spots: [old, aSpot()], stands: [...stands, aStand()] };
    await app.open('/', { data, forecast: steady(315) });
    // A forecast that landed after the deletion would redraw the card anyway.
    await expect.poll(() => app.stored('forecasts')).toHaveLength(2);
    await app.text('Old lease').click();
    await app.tap('Delete spot');
    await app.tap('Delete');
    await expect(app.id('spot-old')).toHaveCount(0);
    await expect(app.id('spot-farm').getByTestId('next-sit')).toContainText('Oak');
  });
