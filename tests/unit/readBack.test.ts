/** Whatever the app accepts and stores, it reads back whole, from the disk and from iCloud. */
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readSpotDraft, spotDraft } from '@/core/forms/spotForm';
import { readStandDraft, standDraft } from '@/core/forms/standForm';
import { upsert } from '@/core/library/edits';
import { readStored, storedText } from '@/core/library/format';
import { EMPTY_LIBRARY, SIT_KINDS } from '@/core/library/records';
import { encodeLibrary } from '@/core/sync/codec';
import { planSync } from '@/core/sync/plan';
import {
  DAWN,
  HOUR,
  IMPERIAL,
  METRIC,
  aCache,
  aSpot,
  aStand,
  isoOf,
  repeat,
  rowsFrom,
} from '../support/builders';

const asJson = (data) => JSON.parse(JSON.stringify(data));

function expectReadBack(name, data) {
  expect(readStored(name, storedText(name, data))).toEqual({ data: asJson(data), damage: null });
}

function expectLibraryBack(changes) {
  const library = { ...EMPTY_LIBRARY, spots: [aSpot()], ...changes };
  for (const [name, data] of Object.entries(library)) expectReadBack(name, data);
  expect(planSync(EMPTY_LIBRARY, encodeLibrary(library)).library).toEqual(asJson(library));
}

const typed = (min, max, ...edges) =>
  fc.oneof(fc.integer({ min, max }).map(String), fc.constantFrom(...edges));
const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
const degrees = typed(0, 360, '0', '360', '359.6', '0,4');
const length = typed(2, 2000, '1', '1.1', '1,094', '27.5', '1999.999', '2187.2');
const sitKinds = fc.subarray([...SIT_KINDS]);
const locale = fc.constantFrom(METRIC, IMPERIAL);

it('every spot that its form accepts', () => {
  const draft = fc.record({
    name,
    coordinates: fc
      .tuple(typed(-90, 90, '90', '-90', '0.0000001'), typed(-180, 180, '180', '-179.9999999'))
      .map((pair) => pair.join(', ')),
    startOffset: typed(-120, 120, '-120', '-0', '0.5'),
    endOffset: typed(-120, 120, '120'),
    sits: sitKinds,
  });
  fc.assert(
    fc.property(draft, locale, (fields, display) => {
      const result = readSpotDraft({ ...spotDraft(), ...fields }, display);
      fc.pre(result.ok);
      expectLibraryBack({ spots: upsert([], [aSpot(result.value)], DAWN) });
    }),
  );
});

it('every stand that its form accepts', () => {
  const draft = fc.record({
    name,
    sectors: fc.array(fc.record({ from: degrees, to: degrees }), { minLength: 1, maxLength: 4 }),
    approach: fc.constantFrom('', '44.521, -89.571'),
    lanes: fc.array(fc.record({ bearing: degrees, length }), { maxLength: 2 }),
    rings: fc.array(length, { minLength: 1, maxLength: 3 }),
    skips: sitKinds,
    downhill: fc.oneof(degrees, fc.constant('')),
  });
  fc.assert(
    fc.property(draft, locale, (fields, display) => {
      const blank = standDraft(aSpot(), undefined, display);
      const { result } = readStandDraft({ ...blank, ...fields }, aSpot(), display);
      fc.pre(result.ok);
      expectLibraryBack({ stands: upsert([], [aStand(result.value)], DAWN) });
    }),
  );
});

it('every forecast that is accepted, whatever its official alerts say', () => {
  const time = fc.oneof(
    fc.constantFrom(isoOf(DAWN + HOUR), '9999-12-31T23:59:59Z', '9999-12-31T23:59:59-12:00'),
    fc.constantFrom('0000-01-01T00:00:00+14:00', null, undefined, 0, ''),
  );
  const words = fc.oneof(fc.string(), fc.jsonValue({ maxDepth: 1 }));
  const alert = fc.record({ id: words, title: words, severity: words, start: time, end: time });
  const odd = fc.oneof(fc.double(), fc.constantFrom(null, undefined, '1'));
  const hour = fc.record({ windFromDeg: odd, gustKmh: odd, tempC: odd, pressureHpa: odd });
  fc.assert(
    fc.property(fc.array(alert, { maxLength: 3 }), hour, (alerts, oddHour) => {
      const hours = rowsFrom(DAWN, [oddHour, ...repeat(30, 315)]);
      expectReadBack('forecasts', [aCache({ hours, alerts })]);
    }),
  );
});
