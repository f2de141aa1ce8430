/** Small services of the device, each one library call. */
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openSettings, sendIntent } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { RegionDefaults } from '@/core/library/settings';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

export const newId = () => randomUUID();

export const copyText = (text: string) => setStringAsync(text).catch(() => false);

export const hapticTick = () => void selectionAsync().catch(() => {});

export const openSystemSettings = () => void openSettings();

/** Android 12 and later deliver up to an hour late unless exact alarms are allowed. */
export const openAlarmSettings =
  Platform.OS === 'android' && Platform.Version >= 31
    ? () => void sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings)
    : null;

export const deviceOffsetMin = (at: number) => -new Date(at).getTimezoneOffset();

/** A browser reports neither a measurement system nor its clock, so its locale decides. */
export function regionDefaults(): RegionDefaults & { language?: string } {
  const [{ measurementSystem, regionCode, languageCode }] = getLocales();
  const imperial = measurementSystem
    ? measurementSystem === 'us'
    : IMPERIAL_REGIONS.includes(regionCode ?? '');
  const clock24 =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
  return { units: imperial ? 'imperial' : 'metric', clock24, language: languageCode ?? undefined };
}

export const isInBackground = () => AppState.currentState === 'background';

/** Returns a function that stops listening. */
export function onForegroundChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
