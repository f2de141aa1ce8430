/**
 * The React Compiler gives up silently, on a whole function or on a value that is still being built
 * when a hook is called. One such value in a shared hook redraws every screen on every tap.
 * To mend it, call the hook on a line of its own, before the value is begun or after its last use.
 */
import { readdirSync } from 'node:fs';
import { transformFileSync } from '@babel/core';
import reactCompiler from 'babel-plugin-react-compiler';
import { expect, test } from 'vitest';

function compilerEvents(file) {
  const events = [];
  const logger = { logEvent: (_, event) => events.push({ file, ...event }) };
  transformFileSync(file, {
    configFile: false,
    code: false,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [[reactCompiler, { logger }]],
  });
  return events;
}

test.each(['state', 'ui'])('every hook and component in %s/ is memoized whole', (folder) => {
  const events = readdirSync(folder, { recursive: true })
    .filter((name) => /(?<!\.d)\.tsx?$/.test(name))
    .flatMap((name) => compilerEvents(`${folder}/${name}`));
  const givenUp = events.filter((each) => each.kind !== 'CompileSuccess' || each.prunedMemoBlocks);

  expect(events.length).toBeGreaterThan(10);
  expect(givenUp.map(({ file, fnName, detail }) => `${file}: ${fnName ?? detail?.reason}`)).toEqual(
    [],
  );
});
