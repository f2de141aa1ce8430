import { describe, expect, it, jest } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { DAWN, HOUR } from '../support/builders';
import { open, press, settle } from './app';

async function dateAfter(hours) {
  jest.setSystemTime(DAWN + hours * HOUR);
  await settle();
  return screen.getByTestId('selected-date').props.children;
}

describe('Light & Moon', () => {
  it('follows the calendar again after a step to tomorrow and back', async () => {
    await open('/spots/farm/sky');
    await press('Next day');
    await press('Previous day');
    expect(await dateAfter(24)).toBe('Wed 21 Oct 2026');
  });

  it('keeps a later date until it has come', async () => {
    await open('/spots/farm/sky?date=2026-10-22');
    expect([await dateAfter(24), await dateAfter(72)]).toEqual([
      'Thu 22 Oct 2026',
      'Fri 23 Oct 2026',
    ]);
  });

  it('keeps an earlier date until today ends', async () => {
    await open('/spots/farm/sky');
    await press('Previous day');
    expect([await dateAfter(17), await dateAfter(18)]).toEqual([
      'Mon 19 Oct 2026',
      'Wed 21 Oct 2026',
    ]);
  });

  it('marks a solunar period that began the evening before, and a moon that rises after midnight', async () => {
    await open('/spots/farm/sky?date=2026-10-26');
    expect(screen.getByText(/^23:39 \(Sun\)–01:39/)).toBeVisible();
    for (let day = 0; day < 3; day++) await press('Next day');
    expect(screen.getByText(/dark: 00:\d\d \(Tue\)–06:\d\d \(Tue\)/)).toBeVisible();
  });
});
