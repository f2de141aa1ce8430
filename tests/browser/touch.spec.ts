import { PREMIUM, aSpot, aStand } from '../support/builders';
import { scaleText } from '../support/web';
import { ONE_STAND, expect, pixelsOf, steady, test } from './app';

test.use({ hasTouch: true });

async function centreOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps of a finger, which unlike a locator does not wait for its target. */
async function doubleTap(page, locator) {
  const { x, y } = await centreOf(locator);
  // Sent together, so that a slow machine cannot part them.
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
}

/** Moves a finger in steps of about 3 points, and calls `held` before it lifts. */
async function swipe(page, from, dx, dy, held = async () => {}) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const steps = Math.ceil(Math.hypot(dx, dy) / 3);
  await touch('touchStart', from);
  for (let step = 1; step <= steps; step++)
    await touch('touchMove', { x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps });
  await held();
  await touch('touchEnd');
}

const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

test('a double tap on Delete spot leaves its question open', async ({ app, page }) => {
  await app.open('/spots/farm', { data: ONE_STAND });
  await doubleTap(page, button(page, 'Delete spot'));
  await app.tap('Cancel');
  expect(await app.stored('spots')).toHaveLength(1);
});

test('a double tap on a bin removes one lane, and a script that waits removes the next', async ({
  app,
  page,
}) => {
  const lanes = [10, 20, 30].map((bearingDeg) => ({ bearingDeg, lengthM: 50 }));
  await app.open('/stands/oak/edit', { data: { ...ONE_STAND, stands: [aStand({ lanes })] } });
  const bins = page.getByRole('button', { name: /^Remove lane/ });
  await bins.first().evaluate((bin) => bin.scrollIntoView({ block: 'center' }));
  await doubleTap(page, bins.first());
  await expect(bins).toHaveCount(2);
  await bins.first().click();
  await bins.first().click();
  await expect(bins).toHaveCount(0);
});

test('both taps of a double tap on Next hour count', async ({ app, page }) => {
  await app.open('/stands/oak', { data: ONE_STAND, forecast: steady(315) });
  await doubleTap(page, app.id('next-hour'));
  await expect(app.id('selected-hour')).toContainText('08:00');
});

test('a slider ignores a scroll, and saves a drag only when the finger lifts', async ({
  app,
  page,
}) => {
  const data = { ...ONE_STAND, entitlement: PREMIUM };
  await app.open('/stands/oak/score', { data, forecast: steady(315) });
  const slider = page.getByRole('slider').first();
  const before = await slider.getAttribute('aria-valuenow');
  for (const dx of [0, 22, -22, 40]) {
    await slider.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await swipe(page, await centreOf(slider), dx, -60, () => page.waitForTimeout(200));
    await expect(slider).toHaveAttribute('aria-valuenow', before);
  }
  await swipe(page, await centreOf(slider), 110, 0, async () => {
    await expect(slider.locator('[style*="width: 100%"]')).toBeVisible();
    await expect(app.id('factor-wind')).toContainText('weight 100');
    expect(await app.stored('profiles')).toBeFalsy();
  });
  await expect(slider).toHaveAttribute('aria-valuenow', '20');
});

test('a sheet closes by a swipe or its scrim, but not by a drag inside or a double tap', async ({
  app,
  page,
}) => {
  await app.open('/stands/oak/edit', { data: ONE_STAND });
  const sheet = page.getByRole('dialog');
  await doubleTap(page, button(page, 'Position: set a map pin'));
  await swipe(page, await centreOf(sheet.locator('canvas')), 0, 120);
  await swipe(page, await centreOf(sheet.getByRole('heading')), 0, 120);
  await expect(sheet).toHaveCount(0);

  await app.tap('Delete stand');
  await app.id('scrim').tap({ position: { x: 195, y: 100 } });
  await expect(sheet).toHaveCount(0);
  expect(await app.stored('stands')).toHaveLength(1);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const)
  test(`a sheet ${moves ? 'slides in' : 'keeps still under Reduce Motion'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open('/stands/oak/edit', { data: ONE_STAND });
    const offset = await button(page, 'Delete stand').evaluate(async (open) => {
      open.click();
      await new Promise(requestAnimationFrame);
      const { bottom } = document.querySelector('[data-testid=sheet]').getBoundingClientRect();
      return Math.round(bottom - innerHeight);
    });
    expect(offset > 0).toBe(moves);
  });

for (const link of ['/', '/spots/farm', '/stands/oak', '/which-stand'])
  test(`a long one-word name wraps on ${link}`, async ({ app, page, context }) => {
    const name = 'W'.repeat(40);
    const data = { entitlement: PREMIUM, spots: [aSpot({ name })], stands: [aStand({ name })] };
    await scaleText(context, 2);
    await page.setViewportSize({ width: 320, height: 3000 });
    await app.open(link, { data, forecast: steady(315) });
    await expect(app.text('Good')).toBeVisible();
    const edges = await page
      .getByText(name)
      .filter({ visible: true })
      .evaluateAll((texts) => texts.map((text) => text.getBoundingClientRect().right));
    expect(edges.length).toBeGreaterThan(0);
    expect(Math.max(...edges)).toBeLessThanOrEqual(320);
  });

test('in red mode an emoji shows no colour, and stays in the stored name', async ({ app }) => {
  const name = 'Oak 🦌🌲';
  const data = { ...ONE_STAND, stands: [aStand({ name })], settings: { redMode: true } };
  await app.open('/stands/oak/edit', { data });
  // White stands in for an emoji's own colours, since the machine may have no colour font.
  await app.id('name').evaluate((field) => (field.style.color = 'white'));
  const { data: pixels } = pixelsOf(await app.id('name').screenshot());
  expect(pixels.findIndex((value, at) => (at % 4 === 1 || at % 4 === 2) && value > 8)).toBe(-1);
  await app.id('name').fill(`${name} 2`);
  await app.tap('Save');
  await expect.poll(() => app.stored('stands')).toMatchObject([{ name: `${name} 2` }]);
  await app.goto('/stands/oak');
  await expect(app.text('Oak • 2')).toBeVisible();
});
