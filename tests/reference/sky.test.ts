import { expect, it } from 'vitest';
import { illuminationAt, moonCrossings, moonTransits } from '@/core/sky/moon';
import { daylight, twilight } from '@/core/sky/sun';
import { addDays, iso, zoneAt } from '@/core/time/zone';
import { referenceTable } from '../support/reference';

const EVENTS = {
  first_light: (site, date) => twilight(site, date).up,
  sunrise: (site, date) => daylight(site, date).up,
  sunset: (site, date) => daylight(site, date).down,
  last_light: (site, date) => twilight(site, date).down,
  moonrise: (site, date) => moonCrossings(site, date).rises,
  moonset: (site, date) => moonCrossings(site, date).sets,
  moon_overhead: (site, date) => moonTransits(site, date).overhead,
  moon_underfoot: (site, date) => moonTransits(site, date).underfoot,
};

/** What the app lists on the local dates around a UTC day. */
function listed({ event, lat, lon }, utcDay) {
  const place = { lat: +lat, lon: +lon };
  const site = { ...place, timeZone: zoneAt(place) };
  return [-1, 0, 1].flatMap((days) => EVENTS[event](site, addDays(utcDay, days)) ?? []);
}

it('finds every event of the US Naval Observatory within 60 s', () => {
  const errors = [...referenceTable('sky.csv'), ...referenceTable('sky-underfoot.csv')].map(
    (row) => {
      const gaps = listed(row, row.utc.slice(0, 10)).map((at) =>
        Math.abs(at - Date.parse(row.utc)),
      );
      return { ...row, seconds: Math.min(...gaps) / 1000 };
    },
  );
  const worst = Math.max(...errors.map(({ seconds }) => seconds));
  console.log(`${errors.length} events, largest error ${worst.toFixed(0)} s`);
  expect(errors.filter(({ seconds }) => seconds > 60)).toEqual([]);
});

it('finds no event on a day that has none', () => {
  const wrong = referenceTable('sky-none.csv').filter((row) =>
    listed(row, row.utc_day).some((at) => iso(at).startsWith(row.utc_day)),
  );
  expect(wrong).toEqual([]);
});

it('matches the illumination of JPL Horizons within 0.01', () => {
  const errors = referenceTable('moon-illumination.csv').map(({ utc, fraction }) =>
    Math.abs(illuminationAt(Date.parse(utc)) - fraction),
  );
  console.log(`${errors.length} illuminations, largest error ${Math.max(...errors).toFixed(5)}`);
  expect(Math.max(...errors)).toBeLessThan(0.01);
});
