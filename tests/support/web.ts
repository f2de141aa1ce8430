/** Opens a web build in Chromium with a given store, clock and forecast. */
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import serve from 'serve-handler';
import { sampleForecast } from '../../core/forecast/sample';
import { aCache, storageOf } from './builders';

const PHONE = { width: 390, height: 844 };
export const CONTEXT = { viewport: PHONE, locale: 'en-GB', timezoneId: 'America/Chicago' };

/** Serves a build on a free loopback port, falling back to index.html as a host would. */
export async function serveBuild(name) {
  if (!existsSync(`build/${name}/index.html`)) throw new Error('Run `npm run build:test` first.');
  const options = {
    public: `build/${name}`,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serve(request, response, options));
  await new Promise((ready) => server.listen(0, '127.0.0.1', ready));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Fills the store before the first page only, so that a reload finds what the app has saved. */
export const seed = (context, data, raw = []) =>
  context.addInitScript(
    (entries) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem('seeded')) return;
      for (const [key, text] of [...entries, ['seeded', 'yes']]) localStorage.setItem(key, text);
    },
    [...storageOf(data), ...raw],
  );

export const sampleCaches = (spots, now) =>
  spots.map((spot) =>
    aCache(sampleForecast(spot, now), { spot, source: 'sample', fetchedAt: now }),
  );

/** The browser's own font size setting, which the text primitive follows. */
export const scaleText = (context, scale) =>
  context.addInitScript(
    (percent) => {
      new MutationObserver(() =>
        document.documentElement?.style.setProperty('font-size', percent),
      ).observe(document, { childList: true });
    },
    `${scale * 100}%`,
  );
