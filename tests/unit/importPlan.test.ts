import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gpxText } from '@/core/files/gpx';
import { additionsOf, knownStands, planImport } from '@/core/files/plan';
import { allowanceText } from '@/core/files/words';
import { readName } from '@/core/forms/fields';
import { destination, distanceM } from '@/core/geo/sphere';
import { SIT_KINDS } from '@/core/library/records';
import { PRESETS } from '@/core/score/presets';
import { oldestFirst, standsAt } from '@/core/tiers/access';
import { roundTo } from '@/core/util/numbers';
import { aSpot, aStand } from '../support/builders';
import { gpxWith, waypointsOf } from '../support/waypoints';

const FARM = aSpot();
const EMPTY = { tier: 'premium', spots: [], stands: [], rings: [45.72] };
const east = (metres, name = `${metres} m`) => ({ name, ...destination(FARM, 90, metres) });

const fates = (waypoints, context = {}) =>
  [...planImport(waypoints, { ...EMPTY, ...context }).values()].map(
    (outcome) => outcome.spot?.name ?? outcome,
  );

describe('a ticked waypoint', () => {
  it('joins the nearest spot within 5 km, or a proposed one', () => {
    const spots = [FARM, aSpot({ id: 'creek', ...east(3000, 'Creek') })];
    expect(
      fates(
        [1000, 2000, 7990, 8010, 13_000, 13_020].map((m) => east(m)),
        { spots },
      ),
    ).toEqual(['Home farm', 'Creek', 'Creek', 'Near 8010 m', 'Near 8010 m', 'Near 13020 m']);
  });

  it('gets the default rings, and its new spot the time zone of the place', () => {
    const [{ stand, spot }] = additionsOf(
      planImport([{ name: 'A', lat: 52.5, lon: 13.35 }], EMPTY),
    );
    expect([stand.rings, stand.spotId, spot.timeZone]).toEqual([[45.72], spot.id, 'Europe/Berlin']);
  });

  it('gives its new spot the hours of the last spot', () => {
    const last = { id: 'last', createdAt: '2026-02-01T00:00:00.000Z' };
    const hours = { huntStartOffsetMin: -30, huntEndOffsetMin: 20 };
    const spots = [aSpot({ ...last, ...hours }), FARM];
    expect(additionsOf(planImport([east(9000)], { ...EMPTY, spots }))[0].spot).toMatchObject(hours);
  });

  it('finds room for one stand on the free tier, as the screen says beforehand', () => {
    const waypoints = [east(9000), east(100), east(200)];
    const free = (holdings) => [
      fates(waypoints, { tier: 'free', ...holdings }),
      /so (.*?)\./.exec(allowanceText({ ...EMPTY, tier: 'free', ...holdings }))[1],
    ];
    const locked = 'needsUpgrade';
    expect(free({})).toEqual([['Near 9000 m', locked, locked], 'you can import 1']);
    expect(free({ spots: [FARM] })).toEqual([
      [locked, 'Home farm', locked],
      'you can import 1 near Home farm',
    ]);
    expect(free({ spots: [FARM], stands: [aStand()] })).toEqual([
      [locked, locked, locked],
      'there is no room for another',
    ]);
  });

  it('never passes 25 spots of 50 stands, nor 5 km from its spot', () => {
    const added = additionsOf(planImport(waypointsOf(gpxWith(5000, 3)), EMPTY));
    const stands = added.map(({ stand }) => stand);
    expect(Math.max(...added.map(({ spot }) => standsAt(stands, spot.id).length))).toBe(50);
    expect(Math.max(...added.map((each) => distanceM(each.spot, each.stand)))).toBeLessThan(5000);
    const apart = fates(Array.from({ length: 26 }, (_, n) => east(n * 6000)));
    expect(apart.slice(24)).toEqual(['Near 144000 m', 'limitReached']);
  });

  it('is known as a stand within 5 m, even a renamed one, but not as its neighbour', () => {
    const known = (waypoints) =>
      [...knownStands(waypoints, { spots: [FARM], stands: [aStand()] }).keys()].map(
        ({ name }) => name,
      );
    expect(known([east(4, 'Renamed'), east(6, 'Next tree')])).toEqual(['Renamed']);
    expect(known([east(0, 'Camera'), east(1, 'Oak')])).toEqual(['Oak']);
  });
});

describe('an export', () => {
  const maybe = (value) => fc.option(value, { nil: undefined });
  const name = fc
    .string({ unit: fc.constantFrom(...'ab <>&"\';]é鹿🦌'), minLength: 1, maxLength: 40 })
    .map((text) => readName(text).value ?? 'Oak');
  const degree = fc.integer({ min: 0, max: 359 });
  const length = fc.integer({ min: 100, max: 200_000 }).map((cm) => cm / 100);
  const offset = fc.integer({ min: -120, max: 120 });
  const sits = maybe(fc.subarray([...SIT_KINDS]));
  const step = fc.tuple(degree, fc.nat(4990));
  const moved = (from, by) => {
    const { lat, lon } = destination(from, ...by);
    return { lat: roundTo(lat, 6), lon: roundTo(((lon + 540) % 360) - 180, 6) };
  };

  const stand = fc.record({
    name,
    at: step,
    walk: maybe(step),
    goodSectors: fc.array(fc.record({ fromDeg: degree, toDeg: degree }), { minLength: 1 }),
    lanes: fc.array(fc.record({ bearingDeg: degree, lengthM: length }), { maxLength: 6 }),
    rings: fc.array(length, { minLength: 1, maxLength: 6 }),
    skips: sits,
    downhillDeg: maybe(degree),
  });
  const spot = fc.record({
    name,
    lat: fc.constantFrom(44.52, 44.521, -33.123456, 0),
    lon: fc.constantFrom(-89.57, 179.99, 0.1),
    timeZone: fc.constantFrom('America/Chicago', 'Europe/Berlin', 'Etc/GMT+3'),
    huntStartOffsetMin: offset,
    huntEndOffsetMin: offset,
    presetId: fc.constantFrom(...PRESETS.map(({ id }) => id)),
    sits,
    stands: fc.array(stand, { minLength: 1, maxLength: 5 }),
  });
  const library = fc.array(spot, { minLength: 1, maxLength: 4 }).map((drafts) => ({
    spots: drafts.map(({ stands: _, ...fields }, n) => aSpot({ ...fields, id: `${n}` })),
    stands: drafts.flatMap((draft, n) =>
      draft.stands.map(({ at, walk, ...fields }, m) => {
        const place = moved(draft, at);
        const start = walk && moved(place, walk);
        const approach = { approachLat: start?.lat, approachLon: start?.lon };
        return aStand({ ...fields, ...place, ...approach, id: `${n}-${m}`, spotId: `${n}` });
      }),
    ),
  }));

  const bare = ({ id: _a, spotId: _b, createdAt: _c, updatedAt: _d, ...fields }) => fields;
  const contents = ({ spots, stands }) =>
    oldestFirst(spots).map((each) => [bare(each), standsAt(stands, each.id).map(bare)]);
  const exported = (spots, stands) => waypointsOf(gpxText(spots, stands));

  it('imports as the same library, and a second time as nothing new', () => {
    fc.assert(
      fc.property(library, (before) => {
        const waypoints = exported(before.spots, before.stands);
        const added = additionsOf(planImport(waypoints, EMPTY));
        const stands = added.map((each) => each.stand);
        const spots = [...new Set(added.map((each) => each.spot))];
        expect(contents({ spots, stands })).toEqual(contents(before));
        expect(knownStands(waypoints, { spots, stands }).size).toBe(waypoints.length);
      }),
    );
  });

  it.each(['free', 'premium'])('gives stands their lost spot back, on the %s tier', (tier) => {
    const stands = ['a', 'b', 'c'].map((id, n) => aStand({ id, ...east(100 * n) }));
    const waypoints = exported([FARM], stands);
    const since = stands.map((stand) => ({ ...stand, rings: [10] }));
    const context = { ...EMPTY, tier, stands: since };
    expect(knownStands(waypoints, context).size).toBe(0);
    const added = additionsOf(planImport(waypoints, context));
    expect(added.map(({ stand }) => stand)).toEqual(since);
    for (const { spot } of added) expect(spot).toMatchObject({ id: 'farm', name: 'Home farm' });
  });

  it('moves a stand whose spot is lost to the spot made in its place', () => {
    const context = { ...EMPTY, tier: 'free', spots: [aSpot({ id: 'new' })], stands: [aStand()] };
    const [{ stand }] = additionsOf(planImport(exported([FARM], [aStand()]), context));
    expect(stand).toEqual(aStand({ spotId: 'new' }));
  });

  it('keeps apart two spots that share a name and a pin, but not their hours', () => {
    const spots = [FARM, aSpot({ id: 'night', huntEndOffsetMin: 60 })];
    const waypoints = exported(spots, [aStand(), aStand({ id: 'elm', spotId: 'night' })]);
    const added = additionsOf(planImport(waypoints, EMPTY));
    expect(added.map((each) => each.spot.huntEndOffsetMin)).toEqual([0, 60]);
  });

  it('carries the species of adjusted weights', () => {
    const [waypoint] = exported([aSpot({ presetId: 'own-turkey' })], [aStand()]);
    expect(waypoint.exported.spot.presetId).toBe('turkey');
  });

  it('has a time zone that this release does not know looked up again', () => {
    const [waypoint] = exported([aSpot({ timeZone: 'America/New_Town' })], [aStand()]);
    expect(waypoint.exported.spot.timeZone).toBe('America/Chicago');
  });

  it('joins its spot where that exists, and the nearest where the tier allows no other', () => {
    const waypoints = exported([FARM], [aStand()]);
    const other = aSpot({ id: 'other', name: 'Other' });
    const spotOf = (context) => additionsOf(planImport(waypoints, { ...EMPTY, ...context }))[0];
    expect(spotOf({ spots: [other, FARM] }).spot).toBe(FARM);
    expect(spotOf({ spots: [other] })).toMatchObject({
      isNewSpot: true,
      spot: { name: FARM.name },
    });
    expect(spotOf({ spots: [other], tier: 'free' }).spot).toBe(other);
  });

  it.each([
    ['fromDeg="270"', 'fromDeg=""'],
    ['rings="50', 'rings="5000'],
    ['<wpt lat="44.52', '<wpt lat="44.62'],
    ['</extensions>', '<sw:approach lat="1" lon="2"/></extensions>'],
  ])('is a plain waypoint, marked so, once %s has become %s', (before, after) => {
    const [waypoint] = waypointsOf(gpxText([FARM], [aStand()]).replace(before, after));
    expect([waypoint.exported, waypoint.damagedExtension]).toEqual([undefined, true]);
  });
});
