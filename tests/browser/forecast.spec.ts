import { DAWN, HOUR, aCache, repeat } from '../support/builders';
import { ONE_STAND, expect, steady, test } from './app';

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
    [{ status: 429 }, 'The weather service is down or busy.'],
    [{ body: '<html>Hotel wifi</html>' }, 'was not a forecast'],
    [{ json: steady({ windFromDeg: '135' }) }, 'could not be read. (windFromDeg: not a number'],
    [{ body: ' '.repeat(3e6) }, 'too large to use'],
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

test('fifty official alerts take the room of one, and unfold without opening the spot', async ({
  app,
}) => {
  const alerts = repeat(50).map((_, n) => ({ title: `Warning ${n}` }));
  await app.open('/', { data: ONE_STAND, forecast: { ...steady(315), alerts } });
  const banner = app.id('official-alert');
  await expect(banner).toContainText('In force until further notice · 49 more');
  expect((await banner.boundingBox()).height).toBeLessThanOrEqual(48);
  await banner.click();
  await expect(banner).toContainText('Warning 49');
  await expect(app.id('spot-farm')).toBeVisible();
});
