import { describe, expect, it } from 'vitest';
import { nextGoodRun, sitOutlook, sitWeather } from '@/core/sits/outlook';
import { rankStands, suggestion } from '@/core/sits/ranking';
import { lastTurningPoint, nextSit, sitsOn } from '@/core/sits/sits';
import { outlookText, runText, sitTitle } from '@/core/sits/words';
import { CHICAGO, DAWN, HOUR, aSpotData, aSpot, aStand, aTimeline } from '../support/builders';

const [MORNING, EVENING] = sitsOn(aSpot(), '2026-10-20');
/** The morning sit touches 07:00, 08:00, 09:00 and 10:00. */
const morning = (...hours) => aTimeline(DAWN + HOUR, hours);
const outlook = (timeline, now = DAWN) => sitOutlook(sitWeather(MORNING, timeline, now), aStand());

describe('a sit', () => {
  it('is the first or the last three hours of the window', () =>
    expect([MORNING, EVENING].map((sit) => sitTitle(sit, '2026-10-20', CHICAGO))).toEqual([
      'Morning sit · Today 07:20–10:20',
      'Evening sit · Today 15:05–18:05',
    ]));

  it('is next while under way, and until it ends', () => {
    expect(nextSit(aSpot(), MORNING.end - 1)).toEqual(MORNING);
    expect(nextSit(aSpot(), lastTurningPoint(aSpot(), null, MORNING.end))).toEqual(EVENING);
    expect(nextSit(aSpot(), EVENING.end)).toMatchObject({ part: 'morning', date: '2026-10-21' });
  });

  it('takes the verdict of its worst hour, and says when it changes', () => {
    const sit = outlook(morning(315, 315, 315, 25));
    expect(sit.level).toBe('bad');
    expect(outlookText(sit, CHICAGO)).toBe(
      'Good until 10:00, then Bad, from NNE 25°, 10 gusting 15 km/h, veered 70°',
    );
  });

  it('is judged on what is left of it', () => {
    const sit = outlook(morning(135, 315, 315, 315), DAWN + 2 * HOUR);
    expect(outlookText(sit, CHICAGO)).toMatch(/^Good for the rest of the sit, from NW 315°/);
  });

  it('is never Good across a missing hour', () => {
    const sit = outlook(morning(315, 315, null, 315));
    expect([sit.level, sit.goodShare]).toEqual([null, 0.5]);
    expect(outlookText(sit, CHICAGO)).toMatch(/^Good until 09:00.*no forecast after 09:00$/);
    expect(outlookText(outlook(morning(null, 315)), CHICAGO)).toBe('No forecast for this sit');
  });

  it('is followed by the next Good run, which a gap ends', () => {
    const run = nextGoodRun(aStand(), morning(135, 135, 315, 315, null, 315), DAWN);
    expect(runText(run, '2026-10-20', CHICAGO)).toBe('Today 09:00–11:00');
  });
});

describe('the ranking', () => {
  const stand = (id, fromDeg, toDeg) => aStand({ id, goodSectors: [{ fromDeg, toDeg }] });
  const rank = (timeline, ...stands) => rankStands([aSpotData(timeline, { stands })], DAWN);
  const ids = (ranking) => ranking.map(({ outlook }) => outlook.stand.id);

  it('goes by worst hour, then share of Good hours, then depth in the sector', () => {
    const stands = [
      stand('bad', 90, 100),
      stand('once', 310, 315),
      stand('edge', 300, 330),
      stand('deep', 270, 0),
      stand('mostly', 295, 310),
    ];
    expect(
      ids(rank(morning(300, 300, 300, 315), stand('mostly', 295, 310), ...stands.slice(0, 4))),
    ).toEqual(['deep', 'edge', 'mostly', 'once', 'bad']);
  });

  it('lets the score break a tie between spots', () => {
    const wet = { precipMm: 5 };
    const grounds = [
      aSpotData(morning(wet, wet, wet, wet), { stands: [stand('wet', 270, 0)] }),
      aSpotData(morning(315, 315, 315, 315), { stands: [stand('dry', 310, 320)] }),
    ];
    expect(ids(rankStands(grounds, DAWN))).toEqual(['dry', 'wet']);
  });

  it('puts the wrong side below any other Marginal, and never suggests it', () => {
    const gusty = { gustKmh: 40 };
    const timeline = morning(gusty, gusty, gusty, gusty);
    expect(ids(rank(timeline, stand('wrong', 90, 100), stand('right', 270, 0)))).toEqual([
      'right',
      'wrong',
    ]);
    expect(suggestion(rank(timeline, stand('wrong', 90, 100)))).toBeNull();
  });

  it('suggests a stand that is Good for part of the sit', () =>
    expect(suggestion(rank(morning(315, 315, 135, 135), stand('oak', 270, 0)))).not.toBeNull());
});
