import moment from 'moment-timezone/moment-timezone';
import full from 'moment-timezone/data/packed/latest.json';
import { expect, it } from 'vitest';
import {
  DAY,
  HOUR,
  MINUTE,
  instantAt,
  iso,
  offsetMin,
  zoneAbbreviation,
  zoneNames,
} from '@/core/time/zone';
import bundled from '@/core/time/zones.json';

const [FIRST, LAST] = [Date.UTC(1900, 0, 1) - 2 * DAY, Date.UTC(2200, 0, 1) + 9 * DAY];

// Built apart from the library's registry, which holds the app's data.
const rules = new Map(
  full.zones.map((packed) => [packed.split('|')[0], new moment.tz.Zone(packed)]),
);
for (const [zone, alias] of full.links.map((link) => link.split('|')))
  rules.set(alias, rules.get(zone));

const changesOf = (zone) => zone.untils.filter((at) => at > FIRST && at < LAST);

it('bundles every zone of the installed moment-timezone (else run build:zones)', () => {
  expect(bundled.version).toBe(full.version);
  expect(zoneNames()).toEqual([...rules.keys()].sort());
});

it('gives the full data’s offset and name on both sides of every change, 1900 to 2199', () => {
  const wrong = [...rules].flatMap(([name, zone]) =>
    [FIRST, LAST, ...changesOf(zone).flatMap((at) => [at - 1, at])]
      .filter(
        (at) =>
          Math.abs(offsetMin(at, name) + zone.utcOffset(at)) > 1e-6 ||
          zoneAbbreviation(at, name) !== zone.abbr(at),
      )
      .map((at) => `${name} ${iso(at)}`),
  );
  expect(wrong).toEqual([]);
}, 60_000);

it('reads skipped and repeated clock times as the library does', () => {
  const zones = ['America/Chicago', 'America/Havana', 'Australia/Lord_Howe', 'Pacific/Apia'];
  const wrong = zones.flatMap((name) => {
    const zone = rules.get(name);
    return changesOf(zone).flatMap((change) => {
      const midnight = Math.floor(change / DAY) * DAY - DAY;
      return Array.from({ length: 72 }, (_, hour) => hour).filter((hour) => {
        const wall = midnight + hour * HOUR;
        const expected = wall + zone.parse(wall) * MINUTE;
        return Math.abs(instantAt(iso(midnight).slice(0, 10), hour, name) - expected) > 1;
      });
    });
  });
  expect(wrong).toEqual([]);
}, 60_000);
