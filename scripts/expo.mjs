/**
 * Runs the Expo CLI with its telemetry and its look-ups off, so that it needs no account and no
 * network. It first puts MapLibre's worker where the web build serves it from.
 */
import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const WORKER = 'maplibre-gl-worker.mjs';

export function expo(args, env = {}) {
  cpSync(`node_modules/maplibre-gl/dist/${WORKER}`, `public/maplibre/${WORKER}`);
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      ...env,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) expo(process.argv.slice(2));
