/** Started apps that share an iCloud account. */
import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { EMPTY_LIBRARY } from '@/core/library/records';
import { encodeLibrary } from '@/core/sync/codec';
import { getStored } from '@/state/stored';
import { DAWN, HOUR, PREMIUM, aRule, aSpot, aStand, isoOf, storageOf } from '../support/builders';
import { FARM, open, press, settle } from './app';
import { icloud } from './fakes/cloud';
import { launch } from './headlessApp';

const ON = { entitlement: PREMIUM, settings: { sync: 'on' } };

/** iCloud's server: it takes the keys that each phone changed, and hands the result to them all. */
function anAccount(...phones) {
  let shared = {};
  return async function deliver() {
    await settle();
    const before = shared;
    shared = { ...before };
    for (const { values } of phones)
      for (const key of Object.keys({ ...before, ...values }))
        if (!(key in values)) delete shared[key];
        else if (values[key] !== before[key]) shared[key] = values[key];
    for (const phone of phones) {
      const changedKeys = Object.keys({ ...shared, ...phone.values }).filter(
        (key) => shared[key] !== phone.values[key],
      );
      phone.values = { ...shared };
      if (changedKeys.length) act(() => phone.announce({ reason: 'server_change', changedKeys }));
    }
    await settle();
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: DAWN });
  icloud.values = {};
});

it("two devices share each other's edits and a deletion", async () => {
  const spots = [aSpot({ sits: ['night'] })];
  const stands = [
    aStand({ skips: ['morning'], downhillDeg: 0 }),
    aStand({ id: 'elm', name: 'Elm' }),
  ];
  const alertRules = [aRule('windShift', 'oak')];
  await open('/stands/oak', { ...FARM, ...ON, spots, stands, alertRules });
  const tablet = launch(storageOf(ON));
  const deliver = anAccount(icloud, tablet.icloud);
  await deliver();
  expect(tablet.onDisk('spots')).toEqual(spots);
  expect(tablet.onDisk('stands')).toEqual([stands[1], stands[0]]);

  tablet.saveStand('oak', 'farm', { name: 'Old oak', downhillDeg: 90 });
  await deliver();
  expect(screen.getByRole('heading', { name: 'Old oak' })).toBeVisible();

  await press(/^Edit/);
  fireEvent.changeText(screen.getByTestId('name'), 'Split oak');
  await press('Save');
  await deliver();
  expect(tablet.onDisk('stands')[1]).toMatchObject({
    name: 'Split oak',
    skips: ['morning'],
    downhillDeg: 90,
  });

  await press('Delete stand');
  await press('Delete');
  await deliver();
  expect([tablet.onDisk('stands'), tablet.onDisk('alertRules')]).toEqual([[stands[1]], []]);
  expect(getStored().stands).toEqual([stands[1]]);
  expect(JSON.stringify(icloud.values)).not.toContain('Split oak');
});

it('two devices that turn sync on together are not told that the account has changed', async () => {
  const phones = ['farm', 'lease'].map((id) => launch(storageOf({ spots: [aSpot({ id })] })));
  const deliver = anAccount(...phones.map((phone) => phone.icloud));
  await settle();
  for (const phone of phones) phone.turnSync(true);
  await deliver();
  await deliver();
  for (const phone of phones)
    expect([phone.onDisk('settings').sync, phone.onDisk('spots').length]).toEqual(['on', 2]);
});

it('waits for stands that could not be read, and after Retry the newer copy on the disk wins', async () => {
  const newer = aStand({ name: 'Newer', updatedAt: isoOf(DAWN - HOUR) });
  const cloud = encodeLibrary({ ...EMPTY_LIBRARY, spots: [aSpot()], stands: [aStand()] });
  const phone = launch(storageOf({ ...ON, spots: [aSpot()], stands: [newer] }), {
    cloud,
    unreadable: ['stands'],
  });
  await settle();
  expect([phone.getStored().stands, phone.icloud.values]).toEqual([[], cloud]);

  phone.faults.unreadable = [];
  await phone.retryStorage();
  await settle();
  expect(phone.onDisk('stands')).toEqual([newer]);
  expect(phone.icloud.values['standwind/s/farm']).toContain('Newer');
});

it('syncs although the forecast cache cannot be read', async () => {
  const phone = launch(storageOf({ ...ON, spots: [aSpot()] }), { unreadable: ['forecasts'] });
  await settle();
  expect(phone.icloud.values['standwind/s/farm']).toContain('Home farm');
});
