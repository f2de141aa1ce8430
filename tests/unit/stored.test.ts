import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NOTHING_STORED, STORED_NAMES, keyOf, readStored, storedText } from '@/core/library/format';
import { aStand } from '../support/builders';

const VERSION_1 = JSON.parse(readFileSync('tests/fixtures/store-v1.json', 'utf8'));

describe.each(STORED_NAMES)('the stored %s', (name) => {
  it('of version 1 opens whole', () => {
    const text = VERSION_1[keyOf(name)];
    expect(readStored(name, text)).toEqual({ data: JSON.parse(text).data, damage: null });
  });

  it('is empty when absent, and says so when it is newer', () => {
    expect(readStored(name, null)).toEqual({ data: NOTHING_STORED[name], damage: null });
    expect(readStored(name, '{"version":99,"data":[]}').damage).toBe('newer');
  });

  it('never loses anything of garbage without saying so', () => {
    const text = VERSION_1[keyOf(name)];
    const cut = fc
      .tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 3 }))
      .map(([at, gone, put]) => text.slice(0, at) + put + text.slice(at + gone));
    fc.assert(
      fc.property(
        fc.oneof(
          cut,
          fc.string(),
          fc.jsonValue().map((value) => storedText(name, value)),
        ),
        (garbage) => {
          const { data, damage } = readStored(name, garbage);
          if (!damage) expect(data).toEqual(JSON.parse(garbage).data);
          expect(readStored(name, storedText(name, data)).damage).toBeNull();
        },
      ),
    );
  });
});

it('keeps the fields of a record and the settings that it does not know', () => {
  const stands = [aStand({ note: 'from a later release' })];
  expect(readStored('stands', storedText('stands', stands)).data).toEqual(stands);
  expect(
    readStored('settings', storedText('settings', { later: 1, units: 'cubits', redMode: true })),
  ).toEqual({
    data: { later: 1, redMode: true },
    damage: 'partial',
  });
});
