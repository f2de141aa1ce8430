import { describe, expect, it } from 'vitest';
import { alertTimeText, alertTitle, alertsThatApply } from '@/core/weather/officialAlerts';
import { CHICAGO, DAWN, HOUR, aCache, aRow, aSpot, isoOf } from '../support/builders';

/** From and to so many hours after 06:00. The next sit is 07:20–10:20. */
const anAlert = (from, to, fields = {}) => ({
  title: 'Wind advisory',
  start: isoOf(DAWN + from * HOUR),
  end: isoOf(DAWN + to * HOUR),
  ...fields,
});

const shown = (alerts, now = DAWN) =>
  alertsThatApply(aSpot(), aCache({ hours: [aRow(DAWN)], alerts }), now).map(
    (alert) => `${alertTitle(alert)}: ${alertTimeText(alert, '2026-10-20', CHICAGO)}`,
  );

describe('an official alert', () => {
  it.each([undefined, null, 'soon', '9999-12-31T23:59:59Z', '2099-12-31T00:00:00Z', isoOf(0)])(
    'that ends %s holds until further notice',
    (end) =>
      expect(shown([anAlert(0, 1, { end })])).toEqual([
        'Wind advisory: Today 06:00 until further notice',
      ]),
  );

  it.each([undefined, '', '  ', 5])('titled %j is a weather alert', (title) =>
    expect(shown([anAlert(0, 3, { title })])).toEqual(['Weather alert: Today 06:00–09:00']),
  );

  it.each([
    [{ title: 'Tornado' }],
    [['Tornado', null, '']],
    ['Tornado'],
    [[[{ title: 'Tornado' }]]],
    [{ a1: { title: 'Tornado' } }],
  ])('is kept when the list is written as %j', (alerts) =>
    expect(shown(alerts)).toEqual(['Tornado: In force until further notice']),
  );

  it.each([[null], [false], [''], [{}], [{ features: [] }]])('is not made of %j', (alerts) =>
    expect(shown(alerts)).toEqual([]),
  );

  it('that began before today, or at no known time, is in force', () =>
    expect(shown([anAlert(-300, 24), anAlert(0, 3, { start: null }), {}])).toEqual([
      'Wind advisory: In force until tomorrow 06:00',
      'Wind advisory: In force until today 09:00',
      'Weather alert: In force until further notice',
    ]));

  it('applies while in force, or when it touches what is left of the next sit', () => {
    const applies = (from, to, now) => shown([anAlert(from, to)], now).length === 1;
    expect([applies(-1, 0.5), applies(4, 9), applies(2, 3, DAWN + 2.5 * HOUR)]).toEqual([
      true,
      true,
      true,
    ]);
    expect([applies(-1, 0), applies(5, 9), applies(2, 3, DAWN + 3 * HOUR)]).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('comes before the milder ones', () =>
    expect(
      shown(['minor', undefined, 'Extreme'].map((severity) => anAlert(0, 3, { severity })))[0],
    ).toMatch(/Extreme/));
});
