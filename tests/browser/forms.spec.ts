import { PREMIUM, aSpot, aStand } from '../support/builders';
import { settledScreenshot } from '../support/tour';
import { ONE_STAND, expect, test } from './app';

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

test("dragging a sector's edge changes its degrees, as far as the other edge", async ({
  app,
  page,
}) => {
  await app.open('/stands/oak/edit', { data: ONE_STAND });
  const centreOf = async (id) => {
    const { x, y, width, height } = await app.id(id).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const [west, north] = [await centreOf('sector-0-fromDeg'), await centreOf('sector-0-toDeg')];
  await page.mouse.move(north.x, north.y);
  await page.mouse.down();
  await page.mouse.move(north.x + 90, west.y - 90, { steps: 30 });
  await page.mouse.up();
  await expect(app.field('Sector 1 to')).toHaveValue(/^4[3-7]$/);

  const northEast = await centreOf('sector-0-toDeg');
  await page.mouse.move(northEast.x, northEast.y);
  await page.mouse.down();
  await page.mouse.move(north.x, north.y, { steps: 10 });
  await page.mouse.move(west.x, west.y + 20, { steps: 30 });
  await page.mouse.up();
  await expect(app.field('Sector 1 to')).toHaveValue('270');
});

test('a stand is placed by map pin with location denied, within 5 km', async ({ app, page }) => {
  await app.open('/stands/oak/edit', { data: ONE_STAND });
  await app.tap('Position: use my position');
  await expect(app.text('Location is not allowed')).toBeVisible();
  await app.tap('Position: set a map pin');
  const map = page.getByRole('dialog').locator('canvas');
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 + 100, y: height / 2 } });
  await expect(app.id('pin-reading')).toContainText(/^2[45]\d m E (89|90|91)° of Home farm/);

  for (let step = 0; step < 7; step++)
    await page.getByRole('dialog').getByLabel('Zoom out').click();
  await app.tap('Move the pin north');
  await expect(app.text('past the limit of 5 km')).toBeVisible();
  await app.tap('Move the pin south');
  await app.tap('Use this pin');
  await expect(app.text('Location is not allowed')).toHaveCount(0);
  await app.tap('Save');
  await expect.poll(async () => (await app.stored('stands'))[0].lon).toBeCloseTo(-89.5668, 3);
});

test('Back after deleting a stand never shows "Not found"', async ({ app, page }) => {
  await app.open('/stands/oak', { data: ONE_STAND });
  await app.tap('Edit stand');
  await app.tap('Delete stand');
  await app.tap('Delete');
  await expect(app.id('add-stand')).toBeVisible();
  await app.tap('Back');
  await expect(app.id('spot-farm')).toBeVisible();
  await expect(page.getByText('Not found')).toHaveCount(0);
});

async function startStand(app, data = { spots: [aSpot()] }) {
  await app.open('/spots/farm/stands/new', { data });
  await app.id('name').fill('Bench');
  await app.tap('NW, from the north-west', 'checkbox');
}

test.describe('Save before the position has arrived', () => {
  test.beforeEach(async ({ app, page, context }) => {
    await context.grantPermissions(['geolocation']);
    await page.addInitScript(() => {
      navigator.geolocation.getCurrentPosition = (found) => {
        window.sendFix = (accuracy) =>
          found({
            coords: { latitude: 44.5268, longitude: -89.57, accuracy },
            timestamp: Date.now(),
          });
      };
    });
    await startStand(app);
    await app.tap('Position: use my position');
    await app.tap('Save');
    await expect(app.id('save')).toHaveText('Waiting for your position…');
  });

  test('stores the stand at the fix', async ({ app, page }) => {
    await page.evaluate(() => window.sendFix(5));
    await expect.poll(() => app.stored('stands')).toMatchObject([{ lat: 44.5268 }]);
  });

  test('stores nothing when the fix is too rough', async ({ app, page }) => {
    await page.evaluate(() => window.sendFix(900));
    await expect(app.text('Not saved. Your position was not found.')).toBeVisible();
    expect((await app.stored('stands')) ?? []).toEqual([]);
  });
});

test("a stand left on its spot's pin is confirmed first", async ({ app }) => {
  await startStand(app);
  await app.tap('Save');
  await app.tap('Keep editing');
  expect((await app.stored('stands')) ?? []).toEqual([]);
  await app.tap('Save');
  await app.tap('Save here');
  await expect.poll(() => app.stored('stands')).toMatchObject([{ name: 'Bench', lat: 44.52 }]);
});

test('a new stand takes over from the last, and gets its sits and slope by taps', async ({
  app,
}) => {
  const last = aStand({ rings: [20, 40], approachLat: 44.51, approachLon: -89.57 });
  await startStand(app, { spots: [aSpot()], stands: [last], entitlement: PREMIUM });
  await app.id('coordinates').fill('44.521, -89.571');
  await app.tap('Same as Oak');
  await app.tap('Morning', 'checkbox');
  await app.tap('Evening', 'checkbox');
  await expect(app.text('Resting.')).toBeVisible();
  await app.tap('Morning', 'checkbox');
  await app.tap('Downhill direction: pick');
  await app.tap('SE 135°', 'radio');
  await app.tap('Save');
  await expect
    .poll(() => app.stored('stands'))
    .toMatchObject([
      last,
      { rings: [20, 40], approachLat: 44.51, skips: ['evening'], downhillDeg: 135 },
    ]);
});

test('a pin on the untouched world map is confirmed first', async ({ app }) => {
  await app.open('/spots/new');
  await app.tap('Position: set a map pin');
  await app.tap('Zoom in');
  await app.tap('Use this pin');
  await app.tap('Move the pin');
  await expect(app.id('coordinates')).toHaveValue('');
  await app.tap('Use this pin');
  await app.tap('Use it anyway');
  await expect(app.id('coordinates')).toHaveValue(/^4\d\.\d+, -45\.0+$/);
});

test("the pin's reading follows a drag, in view, and the pin survives a fold", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open('/stands/oak/edit', { data: ONE_STAND });
  await app.tap('Position: set a map pin');
  const map = page.getByRole('dialog').locator('canvas');
  await map.waitFor();
  await settledScreenshot(page);
  await map.hover();
  const { x, y, width, height } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 80, y + height / 2, { steps: 8 });
  await expect(app.id('pin-reading')).toContainText(/^(19\d|20\d) m E /);
  await expect(app.id('pin-reading')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await page.setViewportSize({ width: 390, height: 844 });
  await app.tap('Use this pin');
  await expect(app.id('coordinates-reading')).toContainText(/\d{3} m E /);
});

test('a spot with a lost minus sign moves with its stands', async ({ app }) => {
  const data = { spots: [aSpot({ lon: 89.57 })], stands: [aStand({ lat: 44.521, lon: 89.57 })] };
  await app.open('/spots/farm/edit', { data });
  await app.id('coordinates').fill('44.52, -89.57');
  await app.tap('Save');
  await app.tap('Move stands');
  await expect.poll(() => app.stored('stands')).toMatchObject([{ lat: 44.521, lon: -89.57 }]);
  expect(await app.stored('spots')).toMatchObject([{ lon: -89.57 }]);
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('a boar spot is saved west of Greenwich, with night sits', async ({ app }) => {
    await app.open('/spots/new');
    await app.id('name').fill('Érablière');
    await app.id('coordinates').fill('45,50170° N, 73,56730° O');
    await app.tap('Wild boar', 'radio');
    await expect(app.text('outside your hours. Check the regulations')).toBeVisible();
    await app.tap('Morning', 'checkbox');
    await app.tap('Save');
    await expect
      .poll(() => app.stored('spots'))
      .toMatchObject([{ lon: -73.5673, presetId: 'wildBoar', sits: ['evening', 'night'] }]);
  });
});
