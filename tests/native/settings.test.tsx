import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { FARM, open, press } from './app';

it('keeps the wind unit when the chosen system is tapped, and follows a new system', async () => {
  await open('/settings', { ...FARM, settings: { units: 'metric', windUnit: 'ms' } });
  await press('Metric', 'radio');
  expect(screen.getByRole('radio', { name: 'm/s' })).toBeChecked();
  await press('Imperial', 'radio');
  expect(screen.getByRole('radio', { name: 'mph' })).toBeChecked();
});
