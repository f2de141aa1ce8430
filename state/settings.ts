/** The user's settings, and the defaults that the device's region gives them. */
import { create } from 'zustand';
import type { InputLocale } from '@/core/forms/form';
import { displayFor, type Settings } from '@/core/library/settings';
import type { Display } from '@/core/text/units';
import { regionDefaults } from '@/platform/device';
import { getStored, useStored } from './stored';

const useRegion = create(regionDefaults);

/** The user may have changed the device's clock format or region while away. */
export const readRegion = () => useRegion.setState(regionDefaults());

export const useSetting = <K extends keyof Settings>(name: K) =>
  useStored(({ settings }) => settings[name]);

export const changeSettings = (change: Settings) =>
  useStored.setState(({ settings }) => ({ settings: { ...settings, ...change } }));

export const currentDisplay = () => displayFor(getStored().settings, useRegion.getState());

export function useDisplay(): Display {
  const [units, windUnit] = [useSetting('units'), useSetting('windUnit')];
  const regionUnits = useRegion((region) => region.units);
  const clock24 = useRegion((region) => region.clock24);
  return displayFor({ units, windUnit }, { units: regionUnits, clock24 });
}

export const useInputLocale = (): InputLocale => ({
  ...useDisplay(),
  language: useRegion((region) => region.language),
});
