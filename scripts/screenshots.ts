/**
 * Takes the README's pictures from the default web build. With --all it takes every screen and
 * sheet instead, into build/screenshots/, to be looked at:
 *
 *   npm run screenshots -- --all [--size 320x568] [--themes light,red] [--text 2] [--only spot,stand]
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { LAUNCH } from '../tests/support/chromium';
import { STOPS, THEMES, TOUR_DATA, TOUR_NOW, settledScreenshot } from '../tests/support/tour';
import { CONTEXT, scaleText, seed, serveBuild } from '../tests/support/web';

const README = ['spots-light', 'stand-light', 'which-stand-dark', 'spot-red'];

const { values } = parseArgs({
  options: {
    all: { type: 'boolean' },
    size: { type: 'string', default: '390x844' },
    themes: { type: 'string', default: 'light,dark,red' },
    text: { type: 'string', default: '1' },
    only: { type: 'string' },
  },
});
const [width, height] = values.size.split('x').map(Number);
const folder = values.all ? `build/screenshots/${values.size}` : 'docs/images';

async function takeAll() {
  mkdirSync(folder, { recursive: true });
  const [site, browser] = await Promise.all([serveBuild('sample'), chromium.launch(LAUNCH)]);
  const shots = STOPS.flatMap((stop) =>
    values.themes.split(',').map((theme) => ({ stop, theme })),
  ).filter(({ stop, theme }) =>
    values.all
      ? (values.only?.split(',').includes(stop.name) ?? true)
      : README.includes(`${stop.name}-${theme}`),
  );

  async function take({ stop, theme }) {
    const { colorScheme, settings } = THEMES[theme];
    const context = await browser.newContext({
      ...CONTEXT,
      viewport: { width, height },
      colorScheme,
      deviceScaleFactor: values.all ? 1 : 1.5,
    });
    await seed(context, { ...(stop.data ?? TOUR_DATA), settings });
    await scaleText(context, Number(values.text));
    await context.clock.setFixedTime(TOUR_NOW);
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(stop.name, error));
    await page.goto(site.url + stop.link);
    await stop.act?.(page);
    writeFileSync(`${folder}/${stop.name}-${theme}.png`, await settledScreenshot(page));
    await context.close();
  }
  const worker = async () => {
    while (shots.length) await take(shots.shift());
  };
  await Promise.all([worker(), worker(), worker()]);
  await browser.close();
  site.close();
}

void takeAll();
