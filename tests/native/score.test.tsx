import { describe, expect, it } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { DEFAULT_PRESET } from '@/core/score/presets';
import { saveWeight } from '@/state/profiles';
import { getStored } from '@/state/stored';
import { DAWN, aSpot, anEntry } from '../support/builders';
import { FARM, open, press } from './app';

/** As version 1 saved it. */
const TUNED = {
  ...DEFAULT_PRESET,
  id: 'own-whitetail',
  name: 'My whitetail',
  builtIn: false,
  weights: { ...DEFAULT_PRESET.weights, wind: 90, moon: 40 },
};

/** The lease is on the tuned weights, and the farm on these. */
const openFarm = (presetId) =>
  open('/stands/oak/score', {
    ...FARM,
    spots: [aSpot({ presetId }), aSpot({ id: 'lease', name: 'Lease', presetId: TUNED.id })],
    profiles: [TUNED],
  });
const saved = () =>
  getStored().profiles.map(({ name, weights }) => [name, weights.wind, weights.moon]);

describe('saved weights', () => {
  it('stay when a slider moves at a spot that is on the preset', async () => {
    await openFarm('whitetail');
    await press('Wind weight: more');
    await press('Wind weight: more');
    expect(saved()).toEqual([
      ['My whitetail', 90, 40],
      ['My whitetail 2', 60, 0],
    ]);
    expect(screen.getByText('Weights: My whitetail 2')).toBeVisible();
  });

  it('stay when a slider moves on a preset that was tapped to compare', async () => {
    await openFarm(TUNED.id);
    expect(screen.getByText('Weights: My whitetail, shared with Lease')).toBeVisible();
    await press('Whitetail', 'radio');
    await press('Moon weight: more');
    await press('My whitetail', 'radio');
    expect(screen.getByTestId('factor-moon')).toHaveTextContent(/weight 40/);
  });

  it('are copied once by two steps between two draws', async () => {
    await openFarm('turkey');
    await act(async () => [40, 45].forEach((weight) => saveWeight('farm', 'wind', weight)));
    expect(saved().slice(1)).toEqual([['My turkey', 45, 0]]);
  });

  it('are reset only after a question', async () => {
    await openFarm(TUNED.id);
    await press('Reset weights');
    await press('Keep my weights');
    expect(saved()).toEqual([['My whitetail', 90, 40]]);
    await press('Reset weights');
    await press('Reset');
    expect(saved()).toEqual([['My whitetail', 50, 0]]);
  });

  it('can be deleted, which puts their spots back on the preset', async () => {
    await openFarm(TUNED.id);
    await press('Delete weights');
    await press('Delete');
    const { spots, profiles, deletions } = getStored();
    expect(spots.map(({ presetId }) => presetId)).toEqual(['whitetail', 'whitetail']);
    expect([profiles, deletions]).toMatchObject([[], [{ id: TUNED.id }]]);
  });
});

it('names an entered wind at the top and in the wind factor', async () => {
  await open('/stands/oak/score', { ...FARM, enteredWinds: [anEntry(DAWN, 2)] });
  expect(screen.getByTestId('data-age')).toHaveTextContent(/^Entered wind/);
  expect(screen.getByTestId('factor-wind')).toHaveTextContent(/Entered wind/);
  expect(screen.getByTestId('factor-precip')).toHaveTextContent(/No data, so neutral/);
});
