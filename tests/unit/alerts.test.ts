import { describe, expect, it } from 'vitest';
import { eventsAt } from '@/core/alerts/events';
import { planAlerts } from '@/core/alerts/plan';
import { DAWN, HOUR, IMPERIAL, aRule, aSpot, aStand, aTimeline, repeat } from '../support/builders';

function plan({
  rules,
  hours,
  spots = [aSpot()],
  stands = [aStand()],
  now = DAWN,
  log = [],
  source,
}) {
  const timeline = hours ? aTimeline(DAWN, hours, { source }) : null;
  const rulesFor = (id) => rules.filter(({ targetId }) => targetId === id);
  const events = spots.flatMap((spot) => eventsAt({ spot, stands, timeline }, rulesFor, now));
  return planAlerts({ events, log, now, display: IMPERIAL, deviceOffsetMin: -300 });
}

const WIND = [aRule('windShift', 'oak')];
/** The wind turns this many hours after 06:00. */
const turnAfter = (hours) => [
  ...repeat(hours, 325),
  ...repeat(8, { windFromDeg: 25, windSpeedKmh: 22.5, gustKmh: 35.4 }),
];

describe('a wind alert', () => {
  it('comes once, an hour before, and says what the shift does to the stand', () =>
    expect(plan({ rules: WIND, hours: turnAfter(11) }).alerts).toMatchObject([
      {
        sendAt: DAWN + 10 * HOUR,
        title: 'Home farm · Wind shifts',
        body: 'Oak turns Bad at 17:00: from NNE 25°, 14 gusting 22 mph, veered 60°',
        link: '/stands/oak?at=2026-10-20T22:00:00.000Z',
      },
    ]));

  it('comes for a worse verdict below the threshold, but not at night', () => {
    expect(
      plan({ rules: WIND, hours: [...repeat(5, 355), ...repeat(5, 5)] }).alerts[0].body,
    ).toContain('turns Marginal at 11:00');
    expect(plan({ rules: WIND, hours: turnAfter(15) }).alerts).toEqual([]);
  });

  it('is not repeated when a refresh moves the event', () => {
    const { log } = plan({ rules: WIND, hours: turnAfter(6) });
    const again = plan({ rules: WIND, hours: turnAfter(8), now: DAWN + 5.5 * HOUR, log });
    expect(again.alerts).toEqual([]);
    expect(again.overdueIds).toEqual([log[0].alertId]);
  });

  it('is sent at once when a refresh brings the event within the hour', () => {
    const { log } = plan({ rules: WIND, hours: turnAfter(8) });
    const now = DAWN + 5.5 * HOUR;
    expect(
      plan({ rules: WIND, hours: turnAfter(6), now, log }).alerts.map(({ sendAt }) => sendAt - now),
    ).toEqual([10_000]);
  });

  it('covers all the stands that one shift hits, the worst first', () => {
    const stands = [
      aStand({ id: 'pine', name: 'Pine', goodSectors: [{ fromDeg: 300, toDeg: 60 }] }),
      aStand(),
    ];
    const { alerts } = plan({
      rules: [...WIND, aRule('windShift', 'pine')],
      stands,
      hours: turnAfter(6),
    });
    expect(alerts.map(({ body }) => body.match(/^\w+ \w+ \w+/gm))).toEqual([
      ['Oak turns Bad', 'Pine stays Good'],
    ]);
  });

  it('starts with "Sample data" when it is made from the sample', () =>
    expect(plan({ rules: WIND, hours: turnAfter(6), source: 'sample' }).alerts[0].title).toMatch(
      /^Sample data/,
    ));
});

describe('other alerts', () => {
  it('tell of pressure past the threshold, and of a front with its wind', () => {
    const hours = [...repeat(5, 200), ...repeat(6, { windFromDeg: 290, pressureHpa: 1011.5 })];
    const bodies = (...rules) => plan({ rules, hours }).alerts.map(({ body }) => body);
    expect(bodies(aRule('pressure', 'farm'), aRule('front', 'farm'))).toEqual([
      'Pressure at 11:00: falling, −0.10 inHg in 3 h',
      'Likely front at 11:00: from WNW 290°, 6 gusting 9 mph, veered 90°; pressure falling, −0.10 inHg in 3 h',
    ]);
    expect(bodies(aRule('pressure', 'farm', { thresholdNumber: 4 }))).toEqual([]);
  });

  it('tell of hunting hours with no forecast, by clock time and with the disclaimer', () =>
    expect(plan({ rules: [aRule('huntHours', 'farm')] }).alerts[0]).toMatchObject({
      sendAt: DAWN + 65 * 60_000,
      body: 'Your hunting hours start at 07:20. Your rule, not legal advice.',
    }));

  it('are cut to the soonest 60 for 25 spots, and refilled on a later opening', () => {
    const spots = Array.from({ length: 25 }, (_, n) => aSpot({ id: `s${n}`, lon: -92 + n / 10 }));
    const rules = spots.map(({ id }) => aRule('huntHours', id));
    const first = plan({ rules, spots });
    const later = plan({ rules, spots, now: DAWN + 20 * HOUR, log: first.log });
    expect([first.alerts.length, later.alerts.length]).toEqual([60, 60]);
    expect(first.alerts.filter(({ sendAt }) => sendAt < DAWN + 18 * HOUR)).toHaveLength(50);
    expect(later.alerts[0]).toEqual(first.alerts[50]);
  });
});
