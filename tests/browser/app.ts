/** The `app` fixture: a web build under a controlled clock, with the forecast source played by the test. */
import { test as base, expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { DAWN, aSpot, aStand, repeat, rowsFrom } from '../support/builders';
import { seed, serveBuild } from '../support/web';

export const ONE_STAND = { spots: [aSpot()], stands: [aStand()] };

/** The same hour for five days from 06:00. */
export const steady = (hour) => ({
  hours: rowsFrom(DAWN, repeat(120, hour)),
  days: [],
  alerts: [],
});

export const test = base.extend({
  sites: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
    async ({}, provide) => {
      const sites = { sample: await serveBuild('sample'), http: await serveBuild('http') };
      await provide(sites);
      Object.values(sites).forEach((site) => site.close());
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, sites }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    let site;
    const app = {
      /** What the source answers: a forecast, a function of the route, or null for no signal. */
      forecast: null,
      requests: [],
      async open(link, { build = 'http', data = {}, raw = [], now = DAWN, forecast = null } = {}) {
        site = sites[build];
        app.forecast = forecast;
        await seed(context, data, raw);
        await context.clock.setFixedTime(now);
        await context.route('http://127.0.0.1:8787/**', (route) => {
          app.requests.push(route.request().url());
          if (typeof app.forecast === 'function') return app.forecast(route);
          return app.forecast ? route.fulfill({ json: app.forecast }) : route.abort();
        });
        await app.goto(link);
      },
      goto: (link) => page.goto(site.url + link),
      setClock: (now) => context.clock.setFixedTime(now),
      /** A browser cannot reload offline, where a phone has the app's files on board. */
      async airplaneMode() {
        app.forecast = null;
        await context.route(`${site.url}/**`, (route) => {
          const { pathname } = new URL(route.request().url());
          const file = /\.\w+$/.test(pathname) ? decodeURIComponent(pathname) : '/index.html';
          return route.fulfill({ path: `build/http${file}` });
        });
        await context.setOffline(true);
      },
      id: (testId) => page.getByTestId(testId).filter({ visible: true }),
      text: (text) => page.getByText(text).filter({ visible: true }).first(),
      field: (label) => page.getByRole('textbox', { name: label }),
      tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
      stored: (name) =>
        page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `standwind/${name}`),
    };
    await provide(app);
    expect(crashes).toEqual([]);
  },
});

export function pixelsOf(screenshot) {
  const { data, width, height } = PNG.sync.read(screenshot);
  const at = (x, y) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];
  return { data, width, height, at };
}

/** The bearing from the map's centre to the middle of the area tinted as a Bad cone. */
export async function drawnConeBearing(app) {
  await app.id('map').evaluate((map) => map.scrollIntoView({ block: 'center' }));
  const { width, height, at } = pixelsOf(await app.id('map').screenshot());
  let [east, north, count] = [0, 0, 0];
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const [r, g, b] = at(x, y);
      if (r - g > 25 && g > 150 && r - b > 25)
        [east, north, count] = [
          east + x + 0.5 - width / 2,
          north + height / 2 - y - 0.5,
          count + 1,
        ];
    }
  return count > 1000 ? ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360 : NaN;
}

export { expect };
