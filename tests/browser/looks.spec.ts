import AxeBuilder from '@axe-core/playwright';
import { DAWN, rowsFrom } from '../support/builders';
import { STOPS, THEMES, TOUR_DATA, TOUR_NOW, settledScreenshot } from '../support/tour';
import { scaleText } from '../support/web';
import { ONE_STAND, expect, pixelsOf, test } from './app';

/** Tall enough to hold a whole screen without scrolling. */
const WHOLE = { width: 390, height: 3200 };

async function visit({ app, page }, stop, settings = {}) {
  await app.open(stop.link, {
    build: 'sample',
    now: TOUR_NOW,
    data: { ...(stop.data ?? TOUR_DATA), settings },
  });
  await stop.act?.(page);
  return settledScreenshot(page);
}

/** Text that is cut off, sticks out sideways, or lies across `hinge`. */
const misplacedText = (page, hinge) =>
  page.evaluate((gap) => {
    const faults = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const owner = node.parentElement;
      if (
        !node.data.trim() ||
        !owner.checkVisibility() ||
        owner.closest('svg, [aria-label="Hour"], [role=tab]')
      )
        continue;
      const range = document.createRange();
      range.setStart(node, 0);
      range.setEnd(node, node.data.trimEnd().length);
      // A wrapped line may end in a hanging space.
      const lines = [...range.getClientRects()].filter(({ width }) => width > 12);
      const box = owner.closest('div, h1, h2, button').parentElement.getBoundingClientRect();
      const out = lines.some(
        ({ left, right, top, bottom }) =>
          left < Math.max(0, box.left - 9) ||
          right > Math.min(innerWidth, box.right + 9) ||
          top < box.top - 9 ||
          bottom > box.bottom + 9,
      );
      if (out || lines.some(({ left, right }) => gap && left < gap[1] && right > gap[0]))
        faults.push(node.data);
    }
    return faults;
  }, hinge);

for (const stop of STOPS) {
  for (const [theme, { colorScheme, settings }] of Object.entries(THEMES))
    test(`${stop.name} in ${theme} has nothing serious for axe${theme === 'red' ? ', and no green or blue' : ''}`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      if (!stop.act) await page.setViewportSize(WHOLE);
      const { data } = pixelsOf(await visit({ app, page }, stop, settings));
      if (theme === 'red')
        expect(data.findIndex((value, at) => (at % 4 === 1 || at % 4 === 2) && value > 8)).toBe(-1);

      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      ).toEqual([]);
    });

  test(`${stop.name} holds text at 200% on a small phone`, async ({ app, page, context }) => {
    await scaleText(context, 2);
    await page.setViewportSize({ width: 320, height: 568 });
    await visit({ app, page }, stop);
    expect(await misplacedText(page)).toEqual([]);
  });

  test(`${stop.name} keeps clear of a hinge`, async ({ app, page }) => {
    await page.setViewportSize({ width: 1114, height: 705 });
    await visit({ app, page }, stop);
    expect(await misplacedText(page, [540, 574])).toEqual([]);
  });
}

for (const scale of [1, 1.5, 2])
  test(`a long spot name in the filter breaks no word of the title, with text at ${scale}×`, async ({
    app,
    page,
    context,
  }) => {
    const name = 'The long lease beyond the old mill pond';
    const spots = TOUR_DATA.spots.with(0, { ...TOUR_DATA.spots[0], name });
    await scaleText(context, scale);
    await page.setViewportSize({ width: 320, height: 568 });
    await visit({ app, page }, { link: '/which-stand', data: { ...TOUR_DATA, spots } });
    await app.tap('Filter: All spots');
    await app.tap(name, 'radio');
    await expect(page.getByRole('button', { name: `Filter: ${name}` })).toBeVisible();
    const { height } = await page.getByRole('heading', { name: 'Which Stand' }).boundingBox();
    expect(height).toBeLessThanOrEqual(2 * 37 * scale);
    const filter = await page.getByRole('button', { name: `Filter: ${name}` }).boundingBox();
    expect(filter.height).toBeLessThan(568 / 4);
  });

test('the first paint is black, whatever the theme turns out to be', async ({
  app,
  page,
  context,
}) => {
  await context.route(/\/index-.*\.js$/, (route) => route.abort());
  await app.open('/');
  expect(pixelsOf(await page.screenshot()).at(100, 100)).toEqual([0, 0, 0]);
});

test('in red mode each verdict has its own shape', async ({ app }) => {
  await app.open('/stands/oak', {
    data: { ...ONE_STAND, settings: { redMode: true } },
    forecast: { hours: rowsFrom(DAWN, [315, 260, { windFromDeg: 135, gustKmh: 40 }, 135]) },
  });
  const rows = app.id(/^timeline-/);
  await expect(rows).toHaveCount(4);
  const shapes = await rows.evaluateAll((all) =>
    all.map((row) => row.querySelector('path').getAttribute('d')),
  );
  expect(new Set(shapes).size).toBe(4);
});
