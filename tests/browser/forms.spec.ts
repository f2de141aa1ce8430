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

test("dragging a sector's edge changes its degrees", async ({ app, page }) => {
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
  await app.tap('Save');
  await expect.poll(async () => (await app.stored('stands'))[0].lon).toBeCloseTo(-89.5668, 3);
});
