/** The device's position. */
import * as Location from 'expo-location';
import type { Fix, FixFailure } from '@/core/geo/fix';

/** The library has no time-out of its own. */
const TIMEOUT_MS = 15_000;
/** `maximumAge` reaches only the browser, which would otherwise answer from a cache of any age. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export const askForLocation = () => Location.requestForegroundPermissionsAsync().catch(() => null);

export async function currentFix(): Promise<Fix | FixFailure> {
  const permission = await askForLocation();
  if (permission?.status !== 'granted') return 'denied';

  let timer: ReturnType<typeof setTimeout> | undefined;
  const fresh = await Promise.race([
    Location.getCurrentPositionAsync(FRESH).catch(() => null),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  const found = fresh ?? (await Location.getLastKnownPositionAsync().catch(() => null));
  if (!found) return 'unavailable';
  return {
    lat: found.coords.latitude,
    lon: found.coords.longitude,
    accuracyM: found.coords.accuracy,
    at: found.timestamp,
    approximate:
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
  };
}
