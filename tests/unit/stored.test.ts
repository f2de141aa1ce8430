import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  NOTHING_STORED,
  STORED_NAMES,
  joinLateRead,
  keyOf,
  readStored,
  storedText,
} from '@/core/library/format';
import { DAWN, HOUR, aSpot, aStand, anEntry, isoOf } from '../support/builders';

const fixture = (name) => JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'));
const [VERSION_1, VERSION_2] = ['store-v1', 'store-v2'].map(fixture);

const readBack = (name, data) => readStored(name, storedText(name, data));

describe.each(STORED_NAMES)('the stored %s', (name) => {
  it.each([
    [1, VERSION_1],
    [2, VERSION_2],
  ])('of version %i opens whole', (_, store) => {
    const text = store[keyOf(name)];
    expect(readStored(name, text)).toMatchObject({ data: JSON.parse(text).data, damage: null });
  });

  it('is empty when absent, and says so when it is newer', () => {
    expect(readStored(name, null)).toEqual({ data: NOTHING_STORED[name], damage: null });
    expect(readStored(name, '{"version":99,"data":[]}').damage).toBe('newer');
  });

  it('never loses anything of garbage without saying so', () => {
    const text = VERSION_2[keyOf(name)];
    const cut = fc
      .tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 3 }))
      .map(([at, gone, put]) => text.slice(0, at) + put + text.slice(at + gone));
    const anyData = fc.jsonValue().map((value) => storedText(name, value));
    // A zone is looked up again, and a wind of version 1 gains its hours.
    const kept = (data) =>
      JSON.stringify(data, (key, value) =>
        ['timeZone', 'start', 'end'].includes(key) ? undefined : value,
      );
    fc.assert(
      fc.property(fc.oneof(cut, fc.string(), anyData), (garbage) => {
        const { data, damage } = readStored(name, garbage);
        if (!damage)
          expect(JSON.parse(kept(data))).toEqual(JSON.parse(kept(JSON.parse(garbage).data)));
        expect(readBack(name, data).damage).toBeNull();
      }),
    );
  });
});

it('gives a wind of version 1 the hour in which it was entered, and the next', () => {
  const [entry] = readStored('enteredWinds', VERSION_1[keyOf('enteredWinds')]).data;
  expect([entry.start, entry.end]).toEqual([entry.enteredAt, entry.enteredAt + 2 * HOUR]);
});

it('keeps the fields of a record and the settings that it does not know', () => {
  const stands = [aStand({ note: 'from a later release' })];
  expect(readBack('stands', stands).data).toEqual(stands);
  expect(readBack('settings', { later: 1, units: 'cubits', redMode: true })).toEqual({
    data: { later: 1, redMode: true },
    damage: 'partial',
  });
});

it.each(['Mars/Olympus', 'constructor', 7, undefined])(
  'looks the time zone %s up again, and keeps the spot',
  (timeZone) =>
    expect(readBack('spots', [aSpot({ timeZone })])).toEqual({ data: [aSpot()], damage: null }),
);

it('opens the later of two records with one id, and says that it left one out', () => {
  const later = aStand({ name: 'Ash', updatedAt: isoOf(DAWN) });
  for (const stands of [
    [later, aStand()],
    [aStand(), later],
  ])
    expect(readBack('stands', stands)).toEqual({ data: [later], damage: 'partial' });
});

describe('a key that is read late', () => {
  it('keeps the later copy of a record, whichever side holds it', () => {
    const [later, added] = [aStand({ name: 'Ash', updatedAt: isoOf(DAWN) }), aStand({ id: 'elm' })];
    expect(joinLateRead('stands', [later], [aStand(), added])).toEqual([later, added]);
    expect(joinLateRead('stands', [aStand()], [later, added])).toEqual([later, added]);
  });

  it('lets a wind entered meanwhile replace the hours that it covers', () => {
    const meanwhile = anEntry(DAWN, 2, { windFromDeg: 90 });
    expect(joinLateRead('enteredWinds', [anEntry(DAWN, 4)], [meanwhile])).toEqual([
      anEntry(DAWN + 2 * HOUR, 2),
      meanwhile,
    ]);
  });
});
