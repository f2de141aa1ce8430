/** When things happen: on opening, on returning, on a change, and in the background. */
import { allows } from '@/core/tiers/access';
import { defineBackgroundRefresh, wantBackgroundRefresh } from '@/platform/background';
import { onForegroundChange } from '@/platform/device';
import { isPlanCurrent, noteReturn, updateAlerts } from './alerts';
import { readClock, runClock, useClock } from './clock';
import { dropSpentWinds } from './enteredWinds';
import { dropLeftovers, keepForecastsFresh, refreshForecasts } from './forecasts';
import { isStorageReady, openStorage, saveChanges, useStorageHealth } from './persistence';
import { readRegion } from './settings';
import { onStoredChange } from './stored';
import { listenToCloud, syncNow } from './sync';
import { yieldToUi, oneAtATime } from './tasks';
import { currentTier, verifyEntitlement } from './tier';
import { serveWidgets, updateWidgets } from './widgets';

/** Work that no screen waits for starts this long after what caused it. */
const SETTLE_MS = 400;

const publish = () => Promise.all([updateAlerts(), updateWidgets(), syncNow()]);

const publishSoon = oneAtATime(async () => {
  await yieldToUi(SETTLE_MS);
  await publish();
  if (!isStorageReady()) return;
  // The system may have background work switched off. Opening the app does the same job.
  await wantBackgroundRefresh(allows(currentTier(), 'alerts')).catch(() => {});
});

async function catchUp() {
  readClock();
  readRegion();
  noteReturn();
  await openStorage();
  dropSpentWinds();
  await yieldToUi(SETTLE_MS);
  dropLeftovers();
  void verifyEntitlement();
  void publishSoon();
  await refreshForecasts();
}

/** Returns a function that stops everything it started. */
export function startApp(): () => void {
  const stops = [
    runClock(),
    keepForecastsFresh(),
    listenToCloud(),
    // A phone may stop the app as soon as it is out of sight, so leaving does not wait.
    onForegroundChange((inFront) => void (inFront ? catchUp() : publish())),
    onStoredChange(['spots'], () => queueMicrotask(dropLeftovers)),
    onStoredChange(['spots'], () => queueMicrotask(dropSpentWinds)),
    useClock.subscribe(dropSpentWinds),
    onStoredChange(
      [
        'spots',
        'stands',
        'profiles',
        'alertRules',
        'entitlement',
        'settings',
        'forecasts',
        'enteredWinds',
      ],
      () => void publishSoon(),
    ),
    useStorageHealth.subscribe((now, before) => {
      if (now.unread !== before.unread) void publishSoon();
    }),
    // Time alone can end premium, change the device's offset, or make room for another alert.
    useClock.subscribe(() => void (isPlanCurrent() || publishSoon())),
  ];
  void catchUp();
  return () => stops.forEach((stop) => stop());
}

export function defineBackgroundTasks() {
  serveWidgets();
  defineBackgroundRefresh(async () => {
    await openStorage();
    await refreshForecasts();
    await Promise.all([updateAlerts(), updateWidgets()]);
    await saveChanges();
  });
}
