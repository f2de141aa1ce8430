/** What each tier sees in the started app, with the test billing. */
import { expect, it, jest } from '@jest/globals';
import { screen, within } from 'expo-router/testing-library';
import { DAWN, HOUR, aCache, aSpot, aStand, isoOf, repeat, rowsFrom } from '../support/builders';
import { FARM, open, settle } from './app';

it('moonlight and solunar periods are locked on the free tier, and the sun and moon are not', async () => {
  await open('/spots/farm/sky', { ...FARM, entitlement: { tier: 'free' } });
  expect(screen.getByText('Moonlight hours are premium.')).toBeVisible();
  expect(screen.getByText('Solunar periods are premium.')).toBeVisible();
  expect(screen.queryByTestId('moonlight')).toBeNull();
  expect(screen.getByTestId('moonrise')).toHaveTextContent(/\d\d:\d\d/);
});

it('a test trial ends while the app is open, and the user is told', async () => {
  const entitlement = { tier: 'premium', source: 'trial', expiresAt: isoOf(DAWN + HOUR) };
  await open('/', { ...FARM, entitlement });
  expect(screen.queryByTestId('premium-ended')).toBeNull();
  jest.setSystemTime(DAWN + HOUR);
  await settle();
  expect(screen.getByTestId('premium-ended')).toBeVisible();
});

it('Which Stand lists the best windows by day and soonest first, whatever their scores', async () => {
  // Rain takes points off the morning, so that the later window of each day is the better one.
  const wet = { windFromDeg: 135, precipMm: 3 };
  const day = [45, 45, 45, ...repeat(3, wet), 45, 45, ...repeat(3, 315), ...repeat(13, 45)];
  const hours = rowsFrom(DAWN, [315, 315, ...day.slice(2), ...day]);
  await open('/which-stand', {
    ...FARM,
    spots: [aSpot({ sits: ['morning', 'evening', 'night'] })],
    stands: [
      aStand(),
      aStand({ id: 'pine', name: 'Pine', goodSectors: [{ fromDeg: 90, toDeg: 180 }] }),
    ],
    forecasts: [aCache({ hours }, { source: 'sample' })],
  });
  const rows = within(screen.getByTestId('best-windows'))
    .getAllByRole('button', { name: /score \d+/ })
    .map((row) => row.props.accessibilityLabel.match(/^(\w+).*score (\d+).*?(\d\d:\d\d)/).slice(1));
  expect(rows.map(([name, , start]) => `${name} ${start}`)).toEqual([
    'Oak 06:00',
    'Pine 09:00',
    'Oak 14:00',
    'Pine 09:00',
    'Oak 14:00',
  ]);
  expect(Number(rows[1][1])).toBeLessThan(Number(rows[2][1]));
});
