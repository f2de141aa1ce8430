import { describe, expect, it } from 'vitest';
import { eventsAt } from '@/core/alerts/events';
import { planAlerts } from '@/core/alerts/plan';
import { changedRules, settingOf } from '@/core/alerts/rules';
import { upsert } from '@/core/library/edits';
import { readStored, storedText } from '@/core/library/format';
import { offsetMin } from '@/core/time/zone';
import {
  DAWN,
  HOUR,
  IMPERIAL,
  aRule,
  aSpot,
  aStand,
  aTimeline,
  anEntry,
  repeat,
} from '../support/builders';

const deviceOffsetMin = (at) => offsetMin(at, 'America/Chicago');

function plan({
  rules,
  hours,
  spots = [aSpot()],
  stands = [aStand()],
  now = DAWN,
  log = [],
  ...options
}) {
  const timeline = aTimeline(DAWN, hours ?? [], { spot: spots[0], ...options });
  const rulesFor = (id) => rules.filter(({ targetId }) => targetId === id);
  const events = spots.flatMap((spot) => eventsAt({ spot, stands, timeline }, rulesFor, now));
  return planAlerts({ events, log, now, display: IMPERIAL, deviceOffsetMin });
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

const bodies = (input) => plan(input).alerts.map(({ body }) => body);
/** "turns Bad at 08:00" and the like, in order. */
const verdictsIn = (body) => body.match(/(turns?|stays?|is|are) [A-Z].*? at \d\d:\d\d( \(\w+\))?/g);
const NORTH = [aStand({ goodSectors: [{ fromDeg: 330, toDeg: 30 }] })];
const ONE_TURN = [0, 0, 120, 120, 120, ...repeat(12, 0)];
const TWO_TURNS = [0, 0, 120, 120, 120, 0, 0, 0, 0, ...repeat(6, 180), 0, 0];

describe('turns from usable to not usable', () => {
  const input = { rules: WIND, stands: NORTH, hours: TWO_TURNS };

  it('are each told with their time, in the one alert of their event', () =>
    expect(bodies(input).map(verdictsIn)).toEqual([['turns Bad at 08:00', 'turns Bad at 15:00']]));

  it('are not told again while the event goes on', () => {
    let { log } = plan(input);
    for (let now = DAWN + HOUR; now < DAWN + 14 * HOUR; now += HOUR / 2) {
      const again = plan({ ...input, now, log });
      expect(again.alerts).toEqual([]);
      log = again.log;
    }
  });

  it('get an alert of their own when a refresh adds one to an event that was told', () => {
    const { log } = plan({ ...input, hours: ONE_TURN });
    const later = plan({ ...input, now: DAWN + 3 * HOUR, log });
    expect(later.alerts.map(({ sendAt, body }) => [sendAt, verdictsIn(body)])).toEqual([
      [DAWN + 8 * HOUR, ['turns Bad at 15:00']],
    ]);
    expect(bodies({ ...input, now: DAWN + 8.5 * HOUR, log: later.log })).toEqual([]);
  });

  it('are told again when a refresh brings one forward', () => {
    const hours = TWO_TURNS.with(8, 180);
    const { log } = plan(input);
    expect(bodies({ ...input, hours, now: DAWN + 3 * HOUR, log }).map(verdictsIn)).toEqual([
      ['turns Bad at 14:00'],
    ]);
  });

  it('stay told once they have slipped, also after their first time has passed', () => {
    const slipped = { rules: WIND, hours: turnAfter(8) };
    const first = plan({ rules: WIND, hours: turnAfter(6) });
    const { log } = plan({ ...slipped, now: DAWN + 5.5 * HOUR, log: first.log });
    expect(bodies({ ...slipped, now: DAWN + 6.5 * HOUR, log })).toEqual([]);
  });

  it('are named for every stand, however many share the alert', () => {
    const stands = [...'ABCDE'].map((name) => aStand({ id: name, name }));
    const rules = stands.map(({ id }) => aRule('windShift', id));
    expect(bodies({ rules, stands, hours: turnAfter(6) })[0].split('\n')).toEqual([
      'A turns Bad at 12:00: from NNE 25°, 14 gusting 22 mph, veered 60°',
      'B, C, D, E turn Bad at 12:00',
    ]);
  });

  it('include a turn to the wrong side, but not a wrong-side gust that eases', () => {
    const gusty = { windFromDeg: 135, windSpeedKmh: 5, gustKmh: 14 };
    expect(bodies({ rules: WIND, hours: [...repeat(5, gusty), ...repeat(5, 135)] })).toEqual([]);
    expect(bodies({ rules: WIND, hours: [315, 315, gusty, 135] }).map(verdictsIn)).toEqual([
      ['turns Marginal (wrong side) at 08:00'],
    ]);
  });

  it('are told in a night sit, with its warning, unless the stand skips it', () => {
    const night = { rules: WIND, hours: turnAfter(15), spots: [aSpot({ sits: ['night'] })] };
    expect(bodies(night)).toEqual([
      expect.stringMatching(/^Oak turns Bad at 21:00.*\nOutside your hunting hours/),
    ]);
    expect(bodies({ ...night, stands: [aStand({ skips: ['night'] })] })).toEqual([]);
  });

  it('carry a day mark after midnight', () => {
    const hours = [...repeat(17, 315), 135, 315, 135];
    expect(
      bodies({ rules: WIND, hours, spots: [aSpot({ sits: ['night'] })] }).map(verdictsIn),
    ).toEqual([['turns Bad at 23:00', 'turns Bad at 01:00 (Wed)']]);
  });

  it('are not repeated from a version 1 log, which names none', () => {
    const start = DAWN + 2 * HOUR;
    const logged = {
      ruleId: 'windShift:oak',
      alertId: `windShift:farm:${start}`,
      start,
      end: DAWN + 11 * HOUR,
      sendAt: start - HOUR,
    };
    const { data, damage } = readStored('alertLog', JSON.stringify({ version: 1, data: [logged] }));
    const again = plan({ ...input, now: start - HOUR / 2, log: data });
    expect([damage, again.alerts, again.overdueIds]).toEqual([null, [], [logged.alertId]]);
    expect(readStored('alertLog', storedText('alertLog', again.log))).toEqual({
      data: again.log,
      damage: null,
    });
  });
});

describe('alerts on an entered wind', () => {
  const morning = (windFromDeg) => [anEntry(DAWN + HOUR, 4, { windFromDeg })];
  const sample = { rules: WIND, hours: TWO_TURNS, stands: NORTH, source: 'sample' };

  it('say that a stand is not usable in it, and that it was entered, with no sample beside it', () =>
    expect(plan({ ...sample, entered: morning(135) }).alerts).toMatchObject([
      {
        sendAt: DAWN + 10_000,
        title: 'Entered wind · Home farm · Wind shifts',
        body: 'Oak is Bad at 07:00: from SE 135°, 6 mph',
      },
    ]));

  it('stay silent for a stand that it suits, whatever the sample does', () =>
    expect(bodies({ ...sample, entered: morning(0) })).toEqual([]));

  it('tell of a whole day of it once, before the hours start', () =>
    expect(
      bodies({
        rules: WIND,
        hours: [],
        now: DAWN - 9 * HOUR,
        entered: [anEntry(DAWN - 6 * HOUR, 24, { windFromDeg: 135 })],
      }).map(verdictsIn),
    ).toEqual([['is Bad at 07:00']]));

  it('are not held back by a sample alert that was sent for the same hour', () => {
    const now = DAWN + 1.5 * HOUR;
    const entered = [anEntry(DAWN + 2 * HOUR, 3, { windFromDeg: 135 })];
    const { alerts, overdueIds } = plan({ ...sample, now, entered, log: plan(sample).log });
    expect([alerts.map(({ body }) => verdictsIn(body)), overdueIds]).toEqual([
      [['is Bad at 08:00']],
      [],
    ]);
  });

  it('follow it into a real forecast', () =>
    expect(
      plan({ rules: WIND, hours: repeat(12, 135), entered: morning(315) }).alerts,
    ).toMatchObject([
      { title: 'Home farm · Wind shifts', body: expect.stringMatching(/^Oak turns Bad at 11:00/) },
    ]));
});

describe("an alert gives its event's extreme", () => {
  const pressures = (...all) => all.map((pressureHpa) => ({ pressureHpa }));

  it('for pressure', () =>
    expect(
      bodies({
        rules: [aRule('pressure', 'farm')],
        hours: pressures(1015, 1015, 1015, 1012, 1010, 1008, 1008, 1008, 1008),
      }),
    ).toEqual(['Pressure change from 09:00, strongest at 11:00: falling, −0.21 inHg in 3 h']));

  it('and never one that is steady', () =>
    expect(
      bodies({
        rules: [aRule('pressure', 'farm', { thresholdNumber: 1 })],
        hours: pressures(1015, 1015, 1015, 1014, 1014),
      }),
    ).toEqual([]));

  it('for a shift that grows', () =>
    expect(
      bodies({
        rules: WIND,
        stands: [aStand({ goodSectors: [{ fromDeg: 0, toDeg: 200 }] })],
        hours: [20, 20, 20, 70, 150, 150],
      })[0],
    ).toMatch(/at 09:00.*veered 50°; then stays Good at 10:00.*veered 130°$/));
});

describe('switching a type of alert', () => {
  const ids = ['oak', 'pine', 'elm'];
  const read = (rules) => settingOf('windShift', rules, ids);
  const set = (rules, change) =>
    upsert(rules, changedRules('windShift', rules, ids, { ...read(rules), ...change }), DAWN);

  it('off and on keeps its stands and its threshold', () => {
    const before = [aRule('windShift', 'pine', { thresholdNumber: 60 })];
    const off = set(before, { on: false });
    expect(off.filter(({ enabled }) => enabled)).toEqual([]);
    expect(read(set(off, { on: true }))).toEqual(read(before));
  });

  it('leaves the rules of other stands untouched', () =>
    expect(
      changedRules('windShift', WIND, ids, { ...read(WIND), chosen: new Set(['oak', 'elm']) }),
    ).toMatchObject([{ targetId: 'elm', enabled: true }]));
});

describe('other alerts', () => {
  it('tell of pressure past the threshold, and of a front with its wind', () => {
    const hours = [...repeat(5, 200), ...repeat(6, { windFromDeg: 290, pressureHpa: 1011.5 })];
    const told = (...rules) => bodies({ rules, hours });
    expect(told(aRule('pressure', 'farm'), aRule('front', 'farm'))).toEqual([
      'Pressure at 11:00: falling, −0.10 inHg in 3 h',
      'Likely front at 11:00: from WNW 290°, 6 gusting 9 mph, veered 90°; pressure falling, −0.10 inHg in 3 h',
    ]);
    expect(told(aRule('pressure', 'farm', { thresholdNumber: 4 }))).toEqual([]);
  });

  it('tell of hunting hours with no forecast, by clock time and with the disclaimer', () =>
    expect(plan({ rules: [aRule('huntHours', 'farm')] }).alerts[0]).toMatchObject({
      sendAt: DAWN + 65 * 60_000,
      body: 'Your hunting hours start at 07:20. Your rule, not legal advice.',
    }));

  it('tell of hunting hours again once they have been corrected', () => {
    const rules = [aRule('huntHours', 'farm')];
    const sent = { rules, now: DAWN + 70 * 60_000, log: plan({ rules }).log };
    expect(bodies(sent)[0]).toMatch(/end at 18:05/);
    const corrected = plan({ ...sent, spots: [aSpot({ huntStartOffsetMin: 30 })] });
    expect(corrected.alerts[0].body).toMatch(/start at 07:50/);
    expect(corrected.overdueIds).toEqual([]);
  });

  it('say in the last one that the phone holds that no more will follow', () => {
    const { alerts, full } = plan({ rules: [aRule('huntHours', 'farm')] });
    expect(full).toBe(true);
    expect(alerts.filter(({ body }) => body.includes('No later alerts'))).toEqual([alerts[59]]);
    expect(plan({ rules: WIND, hours: turnAfter(6) }).full).toBe(false);
  });

  it('name no zone after the clocks change, when the device is in the same one', () =>
    expect(bodies({ rules: [aRule('huntHours', 'farm')] }).join()).not.toContain('Times in'));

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

describe('an alert from an old wind', () => {
  const fetchedAt = DAWN - 3 * HOUR;
  const lastLine = (options) => plan(options).alerts[0].body.split('\n').at(-1);
  const OLD = 'The forecast is from Tue 20 Oct, and old by the time of this alert.';

  it('says so when the forecast will be over 12 hours old as it is sent', () => {
    expect(lastLine({ rules: WIND, hours: turnAfter(10), fetchedAt })).toMatch(/^Oak turns Bad/);
    expect(lastLine({ rules: WIND, hours: turnAfter(11), fetchedAt })).toBe(OLD);
    const falling = [...repeat(12, 315), ...repeat(3, { pressureHpa: 1010 })];
    expect(lastLine({ rules: [aRule('pressure', 'farm')], hours: falling, fetchedAt })).toBe(OLD);
  });

  it('gives the age of an entered wind, and not that of the forecast beneath it', () => {
    const entry = anEntry(DAWN + 26 * HOUR, 2, { windFromDeg: 135 });
    const { alerts } = plan({ rules: WIND, hours: repeat(28, 315), entered: [entry] });
    expect(alerts[0].body.split('\n').slice(1)).toEqual([OLD.replace('forecast', 'entered wind')]);
  });

  it('is never one for hunting hours', () => {
    const { alerts } = plan({ rules: [aRule('huntHours', 'farm')], hours: turnAfter(11) });
    expect(alerts.at(-1).body).not.toContain('old by');
  });
});
