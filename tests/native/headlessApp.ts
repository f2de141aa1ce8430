/**
 * Starts the app without its screens, in modules of its own: one more phone, or a fresh launch. It
 * has its own disk and its own copy of iCloud's store.
 */
import { afterEach, jest } from '@jest/globals';

const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** Reads and writes fail for the keys that `faults` names, for as long as it names them. */
function storageOn(disk, faults) {
  const refuse = (parts, key) => {
    if (parts.some((part) => key.includes(part))) throw new Error('disk');
  };
  return {
    keys: async () => Object.keys(disk),
    remove: async (keys) => keys.forEach((key) => delete disk[key]),
    async read(key) {
      refuse(faults.unreadable, key);
      return disk[key] ?? null;
    },
    async write(key, text) {
      refuse(faults.unwritable, key);
      disk[key] = text;
    },
  };
}

const syncStoreOn = (icloud) => ({
  available: true,
  signedIn: async () => true,
  readAll: async () => ({ ...icloud.values }),
  async write(key, value) {
    if (value === null) delete icloud.values[key];
    else icloud.values[key] = value;
  },
  listen(listener) {
    icloud.announce = () => listener('changed');
    return () => {};
  },
});

/** `entries` is what the disk holds. In the background the system starts only the app's tasks. */
export function launch(
  entries,
  { cloud = {}, unreadable = [], unwritable = [], inBackground = false } = {},
) {
  const disk = Object.fromEntries(entries);
  const app = {
    disk,
    faults: { unreadable, unwritable },
    icloud: { values: { ...cloud } },
    onDisk: (name) => JSON.parse(disk[`standwind/${name}`]).data,
  };
  // The libraries' own mocks are shared with the app that has screens, so the adapters are replaced.
  jest.doMock('@/platform/storage', () => ({ storage: storageOn(disk, app.faults) }));
  jest.doMock('@/platform/sync', () => ({ syncStore: syncStoreOn(app.icloud) }));
  jest.isolateModules(() => {
    for (const name of ['keptAside', 'library', 'persistence', 'stored', 'sync'])
      Object.assign(app, jest.requireActual(`@/state/${name}`));
    const { defineBackgroundTasks, startApp } = jest.requireActual('@/state/lifecycle');
    defineBackgroundTasks();
    if (!inBackground) stops.push(startApp());
  });
  jest.dontMock('@/platform/storage').dontMock('@/platform/sync');
  return app;
}
