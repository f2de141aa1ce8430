import { DAWN, HOUR } from '../support/builders';
import { ONE_STAND, expect, steady, test } from './app';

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
