import { COLORS } from '../../theme/colors';
import { DAWN, PREMIUM, aSpot, repeat, rowsFrom } from '../support/builders';
import { ONE_STAND, expect, pixelsOf, test } from './app';

/** About a quarter of the morning sit is Good, the next third Marginal, and the rest Bad. */
const forecast = { hours: rowsFrom(DAWN, [315, 315, 255, ...repeat(300, 135)]) };
const openGrid = (app, more = {}) =>
  app.open('/which-stand', { data: { ...ONE_STAND, entitlement: PREMIUM, ...more }, forecast });
const MORNING = 'cell-oak-2026-10-20-morning';

async function coloursUp(cell) {
  const { height } = await cell.boundingBox();
  const { at } = pixelsOf(await cell.screenshot());
  return [0.15, 0.35, 0.5, 0.7].map(
    (share) =>
      `#${Buffer.from(at(4, Math.round((1 - share) * height)))
        .toString('hex')
        .toUpperCase()}`,
  );
}

for (const theme of ['light', 'red'])
  test(`a cell fills from below with its Good share, then its Marginal one, in ${theme}`, async ({
    app,
  }) => {
    await openGrid(app, { settings: { redMode: theme === 'red' } });
    await expect(app.id(MORNING)).toHaveText('1.7');
    const colours = await coloursUp(app.id(MORNING));
    const { goodFill, marginalFill } = COLORS[theme];
    expect(colours.slice(0, 3)).toEqual([goodFill, marginalFill, marginalFill]);
    expect(new Set(colours).size).toBe(3);
  });

test('a pressed cell shows it beyond the digit that the thumb covers', async ({ app, page }) => {
  await openGrid(app);
  await app.id(MORNING).hover();
  await page.mouse.down();
  await expect.poll(() => coloursUp(app.id(MORNING))).not.toContain(COLORS.light.goodFill);
});

test('with one sit a day, each heading stands over its own column', async ({ app }) => {
  await openGrid(app, { spots: [aSpot({ sits: ['evening'] })] });
  await expect(app.id(/^cell-/)).toHaveCount(8);
  const boxesOf = (all) =>
    all.evaluateAll((found) => found.map((each) => each.getBoundingClientRect().toJSON()));
  const headings = await boxesOf(app.id('stand-grid').getByText('PM', { exact: true }));
  const cells = await boxesOf(app.id(/^cell-/));
  expect(headings.map(({ x }) => Math.round(x))).toEqual(cells.map(({ x }) => Math.round(x)));
  expect(new Set(headings.map(({ y }) => y)).size).toBe(1);
});
