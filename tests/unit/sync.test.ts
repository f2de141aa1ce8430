import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deleteProfile, remove, upsert } from '@/core/library/edits';
import { EMPTY_LIBRARY, SIT_KINDS, libraryOf } from '@/core/library/records';
import { decodeCloud, encodeLibrary } from '@/core/sync/codec';
import { planSync } from '@/core/sync/plan';
import { DAWN, aRule, aSpot, aStand } from '../support/builders';

const FARM = {
  ...EMPTY_LIBRARY,
  spots: [aSpot()],
  stands: [aStand()],
  alertRules: [aRule('windShift', 'oak')],
};

/** Reads `seen`, which may lag behind the cloud. The last writer of a key wins. */
function exchange(library, cloud, seen = cloud) {
  const plan = planSync(library, { ...seen });
  for (const [key, value] of plan.writes) {
    if (value === null) delete cloud[key];
    else cloud[key] = value;
  }
  return plan.library;
}

describe('sync', () => {
  it('carries every field to an empty device, and deletes nothing for being absent', () => {
    const full = {
      ...FARM,
      stands: [aStand({ approachLat: 0, approachLon: 0, lanes: [{ bearingDeg: 0, lengthM: 9 }] })],
    };
    expect(exchange(EMPTY_LIBRARY, encodeLibrary(full))).toEqual(full);
    expect(exchange(full, encodeLibrary(EMPTY_LIBRARY))).toEqual(full);
  });

  it('deletes a spot everywhere, with its stands, its rules and its cloud key', () => {
    const cloud = encodeLibrary(FARM);
    exchange(remove(FARM, 'farm', DAWN), cloud);
    expect(exchange(FARM, cloud)).toMatchObject({ spots: [], stands: [], alertRules: [] });
    expect(JSON.stringify(cloud)).not.toContain('44.52');
  });

  it('changes nothing here while the cloud still holds a deleted stand', () => {
    const local = remove(FARM, 'oak', DAWN);
    expect(planSync(local, encodeLibrary(FARM)).library.stands).toBe(local.stands);
  });

  it('keeps an edit made after the clock went back', () => {
    const edited = { ...FARM, stands: upsert(FARM.stands, [aStand({ name: 'Ash' })], 0) };
    expect(exchange(edited, encodeLibrary(FARM)).stands[0].name).toBe('Ash');
  });

  it('neither takes nor overwrites a value that it cannot read', () =>
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string(),
          fc.json(),
          fc.json().map((json) => `[1,[${json}],[],[],[],[]]`),
        ),
        (garbage) => {
          const plan = planSync(FARM, { ...encodeLibrary(FARM), 'standwind/s/farm': garbage });
          expect(plan).toEqual({ library: FARM, writes: [], skippedUnreadable: true });
        },
      ),
    ));

  it.each([
    [16, 'on', {}],
    [8, 'paused', { enabled: false, paused: true, addedFieldsAt: DAWN }],
  ])(
    "fits 25 × 50 full stands of %i sectors, alerts %s, in iCloud's limits",
    (sectors, _, rule) => {
      const times = (count, build) => Array.from({ length: count }, (_, n) => build(n));
      const place = () => ({
        id: crypto.randomUUID(),
        name: 'Ž'.repeat(40),
        lat: -44.123456,
        lon: -189.123456 + 10,
      });
      const spots = times(25, () => aSpot({ ...place(), sits: SIT_KINDS, addedFieldsAt: DAWN }));
      const stands = spots.flatMap(({ id }) =>
        times(50, () =>
          aStand({
            ...place(),
            spotId: id,
            approachLat: -44.123456,
            approachLon: -179.123456,
            goodSectors: times(sectors, (n) => ({ fromDeg: 100 + n * 10, toDeg: 105 + n * 10 })),
            lanes: times(6, () => ({ bearingDeg: 359, lengthM: 1999.99 })),
            rings: times(6, () => 1999.99),
            skips: SIT_KINDS,
            downhillDeg: 359,
            addedFieldsAt: DAWN,
          }),
        ),
      );
      const alertRules = stands.map(({ id }) =>
        aRule('windShift', id, { thresholdNumber: 120, ...rule }),
      );
      const cloud = encodeLibrary({ ...EMPTY_LIBRARY, spots, stands, alertRules });
      expect(Buffer.byteLength(Object.entries(cloud).flat().join(''))).toBeLessThan(1_000_000);
      expect(Object.keys(cloud).map((key) => key.length <= 64)).toEqual(times(51, () => true));
      expect(decodeCloud(cloud).flatMap(({ records }) => records.stands)).toHaveLength(1250);
    },
  );

  it('converges on two devices, and loses no record that was not deleted', () => {
    const step = fc.record({
      device: fc.nat(1),
      act: fc.constantFrom(
        'addSpot',
        'addStand',
        'addStand',
        'edit',
        'delete',
        'sync',
        'sync',
        'staleSync',
      ),
      pick: fc.nat(),
      skew: fc.integer({ min: -5, max: 5 }),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 10, maxLength: 50 }), (steps) => {
        const [devices, lastSeen, cloud] = [[FARM, FARM], [{}, {}], {}];
        const expected = new Set(['farm', 'oak']);
        steps.forEach(({ device, act, pick, skew }, n) => {
          const library = devices[device];
          const now = DAWN + n + skew;
          const oneOf = (records) => records[pick % records.length];
          const write = (kind, record) =>
            (devices[device] = { ...library, [kind]: upsert(library[kind], [record], now) });
          const target = oneOf([...library.spots, ...library.stands]);
          const added = target?.spotId ? { downhillDeg: n } : { sits: [oneOf(SIT_KINDS)] };
          const change = pick % 3 ? { name: `edit ${n}` } : added;
          if (act === 'addSpot') write('spots', aSpot({ id: `n${n}` }));
          if (act === 'addStand' && target)
            write('stands', aStand({ id: `n${n}`, spotId: oneOf(library.spots).id }));
          if (act.startsWith('add') && devices[device] !== library) expected.add(`n${n}`);
          if (act === 'edit' && target)
            write(target.spotId ? 'stands' : 'spots', { ...target, ...change });
          if (act === 'delete' && target) {
            devices[device] = remove(library, target.id, now);
            for (const { id, spotId } of [target, ...library.stands])
              if ([id, spotId].includes(target.id)) expected.delete(id);
          }
          if (act === 'sync') lastSeen[device] = { ...cloud };
          if (/sync/i.test(act)) devices[device] = exchange(library, cloud, lastSeen[device]);
        });
        for (const device of [0, 1, 0, 1]) devices[device] = exchange(devices[device], cloud);

        expect(encodeLibrary(devices[0])).toEqual(encodeLibrary(devices[1]));
        expect(planSync(devices[0], cloud).writes).toEqual([]);
        const spotIds = devices[0].spots.map(({ id }) => id);
        const reachable = devices[0].stands
          .filter(({ spotId }) => spotIds.includes(spotId))
          .map(({ id }) => id);
        expect([...spotIds, ...reachable]).toEqual(expect.arrayContaining([...expected]));
      }),
      { numRuns: 300 },
    );
  });
});

const fixture = (name) => JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'));
const libraryIn = (store) => libraryOf((kind) => JSON.parse(store[`standwind/${kind}`]).data);
const [LIBRARY_1, LIBRARY_2] = ['store-v1', 'store-v2'].map(fixture).map(libraryIn);

const withOak = (library, change, now) => ({
  ...library,
  stands: upsert(library.stands, [{ ...library.stands[0], ...change }], now),
});

describe('the fields added since version 1', () => {
  it('reach another device', () =>
    expect(exchange(EMPTY_LIBRARY, encodeLibrary(LIBRARY_2))).toEqual(LIBRARY_2));

  it('are cleared on another device too', () => {
    const cloud = encodeLibrary(LIBRARY_2);
    exchange(withOak(LIBRARY_2, { skips: undefined, downhillDeg: undefined }, DAWN), cloud);
    const [oak] = exchange(LIBRARY_2, cloud).stands;
    expect([oak.skips, oak.downhillDeg]).toEqual([undefined, undefined]);
  });

  it('leave iCloud with their spot', () => {
    const cloud = encodeLibrary(LIBRARY_2);
    exchange(remove(LIBRARY_2, 'farm', DAWN), cloud);
    expect(Object.keys(cloud)).toEqual(['standwind/shared']);
  });

  it('are left as they are when a later release has added another', () => {
    const key = 'standwind.added/s/farm';
    const cloud = { ...encodeLibrary(FARM), [key]: '[1,[],[["oak",1,null,90,"more"]],[],[],[]]' };
    const plan = planSync(withOak(FARM, { downhillDeg: 180 }, DAWN), cloud);
    expect([plan.writes, plan.skippedUnreadable]).toEqual([[], true]);
  });
});

describe('beside version 1', () => {
  it('what it put in iCloud opens whole, and is left as it was', () =>
    expect(planSync(EMPTY_LIBRARY, fixture('icloud-v1'))).toEqual({
      library: LIBRARY_1,
      writes: [],
      skippedUnreadable: false,
    }));

  it('its keys are written as it writes them', () => {
    const cloud = fixture('icloud-v1');
    delete cloud['standwind.account'];
    const withAdded = { ...LIBRARY_1, spots: LIBRARY_2.spots };
    expect(encodeLibrary(withAdded)).toMatchObject(cloud);
  });

  it('a stand that it renames keeps the fields that it does not know', () => {
    const cloud = fixture('icloud-v1');
    const ours = exchange(withOak(LIBRARY_1, { downhillDeg: 90 }, DAWN), cloud);
    const key = 'standwind/s/farm';
    cloud[key] = encodeLibrary(withOak(LIBRARY_1, { name: 'Ash' }, DAWN + 1000))[key];
    for (const library of [ours, EMPTY_LIBRARY])
      expect(exchange(library, cloud).stands[0]).toMatchObject({ name: 'Ash', downhillDeg: 90 });
  });
});

describe('deleted weights', () => {
  const deleted = deleteProfile(LIBRARY_1, 'own-whitetail', 'whitetail', DAWN);

  it('go on every device, and their spot is back on its preset', () => {
    const cloud = encodeLibrary(LIBRARY_1);
    exchange(deleted, cloud);
    expect(exchange(LIBRARY_1, cloud)).toMatchObject({
      profiles: [],
      spots: [{ presetId: 'whitetail' }],
    });
  });

  it('are not fought over with version 1, which puts them back', () => {
    const cloud = encodeLibrary({ ...deleted, profiles: LIBRARY_1.profiles });
    expect(planSync(deleted, cloud)).toMatchObject({ library: { profiles: [] }, writes: [] });
  });
});
