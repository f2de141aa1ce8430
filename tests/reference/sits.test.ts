import { expect, it } from 'vitest';
import { spotTimeline } from '@/core/forecast/spotTimeline';
import { timelineOf, unlockTimeline } from '@/core/forecast/timeline';
import { compassPoint } from '@/core/geo/angles';
import { SIT_KINDS } from '@/core/library/records';
import { rankSit } from '@/core/sits/ranking';
import { sitsOn } from '@/core/sits/sits';
import { addDays } from '@/core/time/zone';
import { entryFor } from '@/core/wind/period';
import { readWindText } from '@/core/wind/readText';
import { judge } from '@/core/wind/verdict';
import { IMPERIAL, aSpot, aSpotData, aStand, repeat } from '../support/builders';
import { recorded, twenthe } from '../support/reference';

const STANDS = [
  [250, 300],
  [293, 338],
  [330, 30],
  [200, 230],
  [130, 205],
  [45, 120],
].map(([fromDeg, toDeg]) =>
  aStand({ id: `${fromDeg}–${toDeg}`, goodSectors: [{ fromDeg, toDeg }] }),
);
const sitsOver = (spot, from, days) =>
  repeat(days).flatMap((_, n) => sitsOn(spot, addDays(from, n)));

it('picks the same stand as a search by the minute, for every sit of a year at Twenthe', () => {
  const spot = aSpot({ lat: 52.27, lon: 6.89, timeZone: 'Europe/Amsterdam', sits: [...SIT_KINDS] });
  const timeline = unlockTimeline(timelineOf(twenthe()), Infinity);
  // With no weights there is no score, so depth alone breaks a tie.
  const profile = {
    weights: { wind: 0, pressureTrend: 0, temp: 0, precip: 0, cloudLight: 0, moon: 0 },
  };

  function search(stand, sit) {
    let best = { worth: 0, minutes: 0, depth: -180 };
    let run = null;
    for (let at = sit.start; at < sit.end; at += 60_000) {
      const hour = timeline.at(at);
      const verdict = hour && judge(hour.wind, stand.goodSectors);
      if (!verdict || verdict.level === 'bad' || verdict.wrongSide) {
        run = null;
        continue;
      }
      run = {
        worth: (run?.worth ?? 0) + (verdict.level === 'good' ? 1 : 0.5),
        minutes: (run?.minutes ?? 0) + 1,
        depth: Math.min(run?.depth ?? 180, verdict.fit?.depthDeg ?? -180),
      };
      if (run.worth > best.worth) best = run;
    }
    return { id: stand.id, ...best };
  }

  const sits = sitsOver(spot, '2023-01-01', 364);
  const expected = sits.map(
    (sit) =>
      STANDS.map((stand) => search(stand, sit))
        .sort((a, b) => b.worth - a.worth || b.depth - a.depth)
        .find(({ minutes }) => minutes >= 60)?.id,
  );
  const data = [aSpotData(timeline, { spot, stands: STANDS, profile })];
  expect(sits.map((sit) => rankSit(data, sit, 0).picks[0]?.stand.id)).toEqual(expected);
  expect(sits).toHaveLength(4 * 364);
  expect([...new Set(expected)]).toEqual(expect.arrayContaining(STANDS.map(({ id }) => id)));
});

it("judges each of Lincoln's sit winds the same when it is worded as a forecast and entered", () => {
  const spot = aSpot({ lat: 40.851, lon: -96.748 });
  const forecast = timelineOf(recorded('lincoln'));
  const NAMES = { N: 'north', E: 'east', S: 'south', W: 'west' };
  const worded = ({ fromDeg, speedKmh, gustKmh }) => {
    if (!speedKmh) return 'Clear, with a low around 18. Calm wind.';
    const point =
      fromDeg !== null &&
      [...compassPoint(fromDeg)]
        .map((letter) => NAMES[letter])
        .join('')
        .replace(/^(north|south|east|west)(?=\w{9})/, '$1-');
    const gusts = gustKmh === null ? '' : `, with gusts as high as ${gustKmh} km/h`;
    return `Partly sunny, with a high near 34. ${point ? `Wind from the ${point} (${fromDeg}°) at` : 'Variable wind around'} ${speedKmh} km/h${gusts}. Chance of snow is 20%.`;
  };
  const essence = (hour) =>
    STANDS.map(({ goodSectors }) => judge(hour.wind, goodSectors)).map(({ grade, rule, fit }) => [
      grade,
      rule,
      fit,
    ]);

  const winds = sitsOver(spot, '2023-01-15', 16).flatMap((sit) =>
    forecast.during(sit).map((hour) => ({ sit, hour })),
  );
  expect(winds.length).toBeGreaterThan(120);
  for (const { sit, hour } of winds) {
    const read = readWindText(worded(hour.wind), IMPERIAL);
    expect(read, worded(hour.wind)).toMatchObject({ ok: true });
    const entry = entryFor(spot, sit, read.value, sit.start - 86_400_000);
    expect(essence(spotTimeline(spot, null, [entry]).at(hour.start))).toEqual(essence(hour));
  }
});
