/** What the started app does with a disk that fails, or that holds what it cannot read. */
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { DAWN, PREMIUM, aSpot, aStand, storageOf } from '../support/builders';
import { launch } from './headlessApp';

const mockShare = jest.fn();
jest.mock('@/platform/share', () => ({ shareFile: mockShare }));

const FARM = storageOf({ entitlement: PREMIUM, spots: [aSpot()], stands: [aStand()] });
const NEWER = '{"version":9,"data":{"stands":"new"}}';

const settle = () => jest.advanceTimersByTimeAsync(3000);
const asideKeys = ({ disk }) => Object.keys(disk).filter((key) => key.includes('/aside/'));

async function started(entries, faults) {
  const app = launch([...FARM, ...entries], faults);
  await settle();
  return app;
}

async function sharedText(app) {
  await app.shareKeptText();
  return JSON.parse(mockShare.mock.lastCall[2]);
}

beforeEach(() => void jest.useFakeTimers({ now: DAWN }));

it("never writes a newer version's key, and says so again at each change", async () => {
  const app = await started([['standwind/stands', NEWER]]);
  app.acknowledgeDamage();
  app.saveStand('elm', 'farm', aStand({ id: 'elm' }));
  await settle();
  expect(app.disk['standwind/stands']).toBe(NEWER);
  expect(app.useStorageHealth.getState().damaged).toEqual([{ name: 'stands', damage: 'newer' }]);
});

it('keeps the stands of a spot whose time zone it does not know', async () => {
  const app = await started(storageOf({ spots: [aSpot({ timeZone: 'Mars/Olympus' })] }));
  expect(app.getStored()).toMatchObject({ spots: [aSpot()], stands: [aStand()] });
  expect(app.useStorageHealth.getState().damaged).toEqual([]);
});

describe('text that is kept aside', () => {
  it('holds both records with one id, and can be shared after a later launch', async () => {
    const [[key, text]] = storageOf({ stands: [aStand(), aStand({ name: 'Twin' })] });
    const first = await started([[key, text]]);
    first.acknowledgeDamage();
    await settle();
    expect(first.onDisk('stands')).toHaveLength(1);

    const second = await started(Object.entries(first.disk));
    expect(second.useStorageHealth.getState().damaged).toEqual([]);
    expect(second.useHasKeptText.getState()).toBe(true);
    expect(await sharedText(second)).toEqual({ 'standwind/stands/aside/1': text });
  });

  it('is not written over while it cannot be copied, and can be shared even so', async () => {
    const app = await started([['standwind/stands', '[{"id"']], { unwritable: ['/aside/'] });
    app.saveStand('elm', 'farm', aStand({ id: 'elm' }));
    await settle();
    expect(app.disk['standwind/stands']).toBe('[{"id"');
    expect(await sharedText(app)).toEqual({ 'standwind/stands': '[{"id"' });
  });
});

describe('the forecast cache', () => {
  it.each([
    ['damaged', '{"version":1,"data":[{"spotId"', []],
    ['of the wrong shape', '{"version":1,"data":[{"spotId":"farm"}]}', []],
    ['unreadable', 'too big for Android', ['forecasts']],
  ])(
    'is replaced when %s, untold and uncopied, and holds nothing up',
    async (_, text, unreadable) => {
      const app = await started([['standwind/forecasts', text]], { unreadable });
      expect(app.onDisk('forecasts').map(({ fetchedAt }) => typeof fetchedAt)).toEqual(['string']);
      expect(app.useStorageHealth.getState()).toMatchObject({ unread: [], damaged: [] });
      expect([app.isStorageReady(), asideKeys(app)]).toEqual([true, []]);
    },
  );

  it('is left alone while a locked phone refuses every read', async () => {
    const before = (await started([])).disk;
    const app = await started(Object.entries(before), { unreadable: ['standwind'] });
    expect([app.isStorageReady(), app.disk]).toEqual([false, before]);
    app.faults.unreadable = [];
    await app.retryStorage();
    expect(app.getStored().forecasts).toEqual(app.onDisk('forecasts'));
    expect(app.getStored().forecasts).toHaveLength(1);
  });

  it("loses the copies that version 1 kept aside, while the user's stay", async () => {
    const app = await started([
      ['standwind/forecasts/aside/1', 'cache'],
      ['standwind/spots/aside/1', 'spots'],
    ]);
    expect(asideKeys(app)).toEqual(['standwind/spots/aside/1']);
  });
});
