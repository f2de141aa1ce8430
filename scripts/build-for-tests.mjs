/** The two web builds that the browser tests run on: the default one, and one with a loopback source. */
import { expo } from './expo.mjs';

const BUILDS = { sample: '', http: 'http://127.0.0.1:8787/forecast' };

for (const [name, url] of Object.entries(BUILDS))
  expo(['export', '--platform', 'web', '--output-dir', `build/${name}`], {
    EXPO_PUBLIC_FORECAST_URL: url,
  });
