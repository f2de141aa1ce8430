import { describe, expect, it } from 'vitest';
import { SIT_KINDS } from '@/core/library/records';
import { openingTime, rankNextSit, rankSit } from '@/core/sits/ranking';
import { lastBoundary, nextSit, sitOf, sitsOn } from '@/core/sits/sits';
import { nextGoodRun, usableMinutes } from '@/core/sits/stretch';
import { holdsText, runText, sitName, stretchText } from '@/core/sits/words';
import { clockText } from '@/core/time/words';
import {
  CHICAGO,
  DAWN,
  HOUR,
  aSpot,
  aSpotData,
  aStand,
  aTimeline,
  repeat,
} from '../support/builders';

const TODAY = '2026-10-20';
/** Its morning sit is 07:08–10:08, which touches 07:00, 08:00, 09:00 and 10:00. */
const spot = aSpot({ huntStartOffsetMin: -12 });
const [MORNING, EVENING] = sitsOn(spot, TODAY);
const [GOOD, MARGINAL, BAD, UNKNOWN] = [315, 260, 135, null];
const morning = (...hours) => aTimeline(DAWN + HOUR, hours);
const stand = (id, fromDeg, toDeg, fields) =>
  aStand({ id, goodSectors: [{ fromDeg, toDeg }], ...fields });
const rank = (timeline, stands = [aStand()], now = DAWN) =>
  rankSit([aSpotData(timeline, { spot, stands })], MORNING, now);
const ids = ({ stands }) => stands.map((ranked) => ranked.stand.id);

describe('the sits of a day', () => {
  it('are the first and last three hours, what lies between, and the night that follows', () =>
    expect(
      sitsOn(spot, TODAY, SIT_KINDS).map(({ kind, start, end }) =>
        [kind, clockText(start, CHICAGO), clockText(end, CHICAGO)].join(' '),
      ),
    ).toEqual([
      'morning 07:08 10:08',
      'midday 10:08 15:05',
      'evening 15:05 18:05',
      'night 18:05 07:09',
    ]));

  it('are morning and evening until the hunter chooses others', () => {
    expect([MORNING.kind, EVENING.kind]).toEqual(['morning', 'evening']);
    expect(sitsOn({ ...spot, sits: ['night', 'midday'] }, TODAY).map(({ kind }) => kind)).toEqual([
      'midday',
      'night',
    ]);
  });

  it('have no midday when the hours are six or fewer', () =>
    expect(
      sitOf(aSpot({ lat: 64, lon: 20, timeZone: 'Europe/Stockholm' }), '2026-12-20', 'midday'),
    ).toBeNull());

  it('are next while under way, and until they end', () => {
    expect(nextSit(spot, MORNING.end - 1)).toEqual(MORNING);
    expect(nextSit(spot, lastBoundary(spot, MORNING.end))).toEqual(EVENING);
    expect(nextSit(spot, EVENING.end)).toMatchObject({ kind: 'morning', date: '2026-10-21' });
  });

  it('name a night by its evening, also in the small hours', () =>
    expect(nextSit({ ...spot, sits: ['night'] }, DAWN - 3 * HOUR).date).toBe('2026-10-19'));

  it('are named as a hunter would', () =>
    expect(
      [
        [TODAY, 'evening'],
        [TODAY, 'night'],
        ['2026-10-21', 'morning'],
        ['2026-10-24', 'evening'],
        ['2026-10-27', 'midday'],
      ].map(([date, kind]) => sitName({ date, kind }, TODAY)),
    ).toEqual(['This evening', 'Tonight', 'Tomorrow morning', 'Sat evening', 'Tue 27 Oct midday']));
});

describe('the best stretch of 07:08–10:08', () => {
  it.each([
    [
      [GOOD, GOOD, GOOD, BAD],
      172,
      true,
      'Good until 10:00, then Bad, from SE 135°, 10 gusting 15 km/h, veered 180°',
    ],
    [repeat(4, MARGINAL), 90, true, 'Marginal for the whole sit, from W 260°, 10 gusting 15 km/h'],
    [
      [GOOD, BAD, GOOD, GOOD],
      68,
      true,
      'Good from 09:00 to the end of the sit, from NW 315°, 10 gusting 15 km/h',
    ],
    [[GOOD, UNKNOWN, BAD, BAD], 52, false, 'Good until 08:00 at least, where the forecast stops'],
    [
      [BAD, BAD, BAD, GOOD],
      8,
      false,
      'Good from 10:00 to the end of the sit, from NW 315°, 10 gusting 15 km/h, veered 180°',
    ],
    [
      [UNKNOWN, GOOD, GOOD, 300],
      128,
      true,
      'Good from 08:00 to the end of the sit, from NW 315°, 10 gusting 15 km/h at 08:00',
    ],
    [
      [GOOD, GOOD, MARGINAL, MARGINAL],
      146,
      true,
      'Good until 09:00, then Marginal, from W 260°, 10 gusting 15 km/h',
    ],
    [
      [GOOD, MARGINAL, GOOD, BAD],
      142,
      true,
      'Good or Marginal until 10:00, then Bad, from SE 135°, 10 gusting 15 km/h, veered 180°',
    ],
    [repeat(4, BAD), 0, false, 'Bad for the whole sit, from SE 135°, 10 gusting 15 km/h'],
  ])('over %j is worth %d', (hours, worth, suggested, words) => {
    const [ranked] = rank(morning(...hours)).stands;
    expect([ranked.worth, ranked.suggested, stretchText(ranked, CHICAGO)]).toEqual([
      worth,
      suggested,
      words,
    ]);
  });

  it('is weighed by the minutes that are left, and suggested when it fills them', () => {
    const [ranked] = rank(
      morning(BAD, BAD, GOOD, GOOD),
      undefined,
      MORNING.end - 20 * 60_000,
    ).stands;
    expect([ranked.worth, ranked.suggested]).toEqual([20, true]);
    expect(stretchText(ranked, CHICAGO)).toMatch(/^Good for the rest of the sit/);
  });

  it('is where the stand opens, while its cell counts every usable minute', () => {
    const [ranked] = rank(morning(MARGINAL, BAD, GOOD, GOOD)).stands;
    expect(openingTime(ranked)).toBe(DAWN + 3 * HOUR);
    expect(usableMinutes(ranked.wind, aStand())).toEqual({ good: 68, marginal: 52 });
  });
});

describe('how long a verdict holds', () => {
  const holds = (timeline) => holdsText(timeline, aStand(), timeline.at(DAWN), TODAY, CHICAGO);

  it('names the turn and its wind, on another day too', () => {
    expect(holds(aTimeline(DAWN, [GOOD, 25]))).toBe(
      'Good until 07:00, then Bad, from NNE 25°, 10 gusting 15 km/h',
    );
    expect(holds(aTimeline(DAWN, [...repeat(20, BAD), { windFromDeg: BAD, gustKmh: 30 }]))).toMatch(
      /^Bad until tomorrow 02:00, then Marginal \(wrong side\)/,
    );
  });

  it('does not read as a turn at the end of the data or at the lock', () => {
    expect(holds(aTimeline(DAWN, [GOOD, GOOD]))).toBe(
      'Good until 08:00 at least, where the forecast stops',
    );
    expect(holds(aTimeline(DAWN, [GOOD, BAD], { lockedFrom: DAWN + HOUR }))).toBe(
      'Good until 07:00 at least; later hours are premium',
    );
  });

  it('is followed by the next Good run, which a gap ends', () => {
    const timeline = morning(BAD, BAD, GOOD, GOOD, UNKNOWN, GOOD);
    expect(runText(nextGoodRun(timeline, aStand(), timeline.at(DAWN + HOUR)), TODAY, CHICAGO)).toBe(
      'Today 09:00–11:00',
    );
  });
});

describe('the ranking', () => {
  it('goes by the worth of the stretch, then by depth in the sector', () => {
    const stands = [
      stand('bad', 90, 100),
      stand('brief', 322, 340),
      stand('edge', 300, 330),
      stand('deep', 270, 0),
      stand('mostly', 280, 301),
    ];
    expect(ids(rank(morning(300, 300, 300, 325), stands))).toEqual([
      'deep',
      'edge',
      'mostly',
      'brief',
      'bad',
    ]);
  });

  it('lets the score break a tie between spots', () => {
    const spots = [
      aSpotData(morning(...repeat(4, { precipMm: 5 })), { stands: [stand('wet', 270, 0)] }),
      aSpotData(morning(...repeat(4, GOOD)), { stands: [stand('dry', 310, 320)] }),
    ];
    expect(ids(rankNextSit(spots, DAWN))).toEqual(['dry', 'wet']);
  });

  it('never suggests the wrong side', () => {
    const { picks } = rank(morning(...repeat(4, { gustKmh: 40 })), [
      stand('wrong', 90, 100),
      stand('right', 270, 0),
    ]);
    expect(ids({ stands: picks })).toEqual(['right']);
  });

  it('lists a stand that skips the sit last, and does not suggest it', () => {
    const ranking = rank(morning(...repeat(4, GOOD)), [
      stand('skips', 270, 0, { skips: ['morning'] }),
      stand('bad', 90, 100),
    ]);
    expect([ids(ranking), ranking.picks]).toEqual([['bad', 'skips'], []]);
  });

  it('takes the soonest next sit that has a suggestion, and compares no two sits', () => {
    const day = (deg) => aTimeline(DAWN, repeat(14, deg));
    const evenings = aSpotData(day(GOOD), {
      spot: aSpot({ id: 'late', sits: ['evening'] }),
      stands: [stand('late', 270, 0)],
    });
    expect(ids(rankNextSit([evenings, aSpotData(day(MARGINAL))], DAWN))).toEqual(['oak']);
    expect(ids(rankNextSit([evenings, aSpotData(day(BAD))], DAWN))).toEqual(['late', 'oak']);
  });
});
