/** The user's settings, and the defaults that the device's region gives them. */
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { InputLocale } from '@/core/forms/form';
import type { Spot } from '@/core/library/records';
import { displayFor, type Settings } from '@/core/library/settings';
import type { Display } from '@/core/text/units';
import type { SpotFormat } from '@/core/time/words';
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
  const region = useRegion(useShallow((state) => state));
  return useStored(useShallow(({ settings }) => displayFor(settings, region)));
}

export function useSpotFormat({ timeZone }: Spot): SpotFormat {
  const display = useDisplay();
  return { ...display, zone: timeZone };
}

export const useInputLocale = (): InputLocale => ({
  ...useDisplay(),
  language: useRegion((region) => region.language),
});
