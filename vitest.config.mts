import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const suite = (name: string) => ({
  extends: true as const,
  test: { name, include: [`tests/${name}/**/*.test.ts`] },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    setupFiles: ['tests/support/seed.ts'],
    testTimeout: 60_000,
    projects: [suite('unit'), suite('reference')],
  },
});
