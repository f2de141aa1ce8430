/** A real year of wind, with the app opened every few hours, as the phone would deliver it. */
import { expect, it } from 'vitest';
import { eventsAt } from '@/core/alerts/events';
import { planAlerts } from '@/core/alerts/plan';
import { timelineOf, unlockTimeline } from '@/core/forecast/timeline';
import { touchesHours } from '@/core/sky/huntingHours';
import { clockText } from '@/core/time/words';
import { dateAt, offsetMin } from '@/core/time/zone';
import { sectorFrom } from '@/core/wind/sectors';
import { judge } from '@/core/wind/verdict';
import { HOUR, METRIC, aRule, aSpot, aStand, everyHour } from '../support/builders';
import { twenthe } from '../support/reference';

const zone = 'Europe/Amsterdam';
const year = timelineOf(twenthe());
const stands = ['NE', 'SE', 'SW', 'NW'].map((name, n) =>
  aStand({ id: name, name: `Stand-${name}`, goodSectors: [sectorFrom(90 * n, 90 * n + 90)] }),
);
const rulesFor = (id) => (id === 'farm' ? [] : [aRule('windShift', id)]);

function alertsDelivered(spot, everyHours) {
  const delivered = [];
  let log = [];
  for (let now = year.start - HOUR / 2; now < year.end; now += everyHours * HOUR) {
    const timeline = unlockTimeline(year, now + 96 * HOUR);
    const events = eventsAt({ spot, stands, timeline }, rulesFor, now);
    const plan = planAlerts({
      events,
      log,
      now,
      display: METRIC,
      deviceOffsetMin: (at) => offsetMin(at, zone),
    });
    delivered.push(...plan.alerts.filter(({ sendAt }) => sendAt <= now + everyHours * HOUR));
    log = plan.log;
  }
  return delivered;
}

/** Each turn that the alerts name, as "Stand-NE 2023-01-05 14:00". */
const turnsTold = (alerts) =>
  alerts.flatMap(({ body, link }) => {
    const start = Date.parse(link.split('at=')[1]);
    return body.split('\n').flatMap((line) =>
      [
        ...line.matchAll(/turns? (?:Bad|Marginal \(wrong side\)) at (\d\d:\d\d)(?: \((\w+)\))?/g),
      ].flatMap(([, time, weekday]) => {
        const dates = [0, 1, 2, 3, 4].map((days) => dateAt(start + days * 24 * HOUR, zone));
        const date = dates.find((each) => new Date(each).toUTCString().startsWith(weekday ?? ''));
        return line.match(/Stand-\w+/g).map((name) => `${name} ${date} ${time}`);
      }),
    );
  });

function turnsInYear(isHunted) {
  const usable = ({ wind }, stand) => {
    const { level, wrongSide } = judge(wind, stand.goodSectors);
    return level !== 'bad' && !wrongSide;
  };
  return everyHour(year).flatMap((hour) => {
    const before = year.at(hour.start - HOUR);
    const when = `${dateAt(hour.start, zone)} ${clockText(hour.start, { ...METRIC, zone })}`;
    return stands
      .filter((stand) => before && isHunted(hour) && usable(before, stand) && !usable(hour, stand))
      .map(({ name }) => `${name} ${when}`);
  });
}

it.each([
  ['the hunting hours', ['morning', 'evening'], 5],
  ['the hunting hours', ['morning', 'evening'], 48],
  ['day and night', ['morning', 'evening', 'night'], 7],
])(
  'every turn to not usable at Twenthe in %s is told exactly once (sits %j, opened every %i h)',
  (_, sits, everyHours) => {
    const spot = aSpot({ lat: 52.27, lon: 6.89, timeZone: zone, sits });
    const turns = turnsInYear((hour) => sits.includes('night') || touchesHours(spot, hour));
    expect(turns.length).toBeGreaterThan(145);
    expect(turnsTold(alertsDelivered(spot, everyHours)).sort()).toEqual(turns.sort());
  },
);
