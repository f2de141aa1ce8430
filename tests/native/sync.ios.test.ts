import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { NOTHING_STORED } from '@/core/library/format';
import { EMPTY_LIBRARY } from '@/core/library/records';
import { encodeLibrary } from '@/core/sync/codec';
import { openStorage } from '@/state/persistence';
import { getStored, useStored } from '@/state/stored';
import { listenToCloud, syncNow, turnSync, useSyncStatus } from '@/state/sync';
import { PREMIUM, aSpot, aStand } from '../support/builders';
import { icloud } from './fakes/cloud';

let status;
const after = async (step) => {
  await act(async () => {
    void step();
    await jest.advanceTimersByTimeAsync(100);
  });
  return status.current;
};
const announce = (reason) => after(() => icloud.announce({ reason, changedKeys: [] }));
const uploaded = () => JSON.stringify(icloud.values).includes('Oak');

beforeEach(async () => {
  jest.useFakeTimers();
  await openStorage();
  Object.assign(icloud, { values: {}, full: false, signedIn: true });
  useStored.setState({
    ...NOTHING_STORED,
    entitlement: PREMIUM,
    spots: [aSpot()],
    stands: [aStand()],
  });
  listenToCloud();
  status = renderHook(useSyncStatus).result;
});

it('sends nothing until it is turned on, and never the entitlement', async () => {
  expect([await after(syncNow), icloud.values]).toEqual(['off', {}]);
  expect([await after(() => turnSync(true)), uploaded()]).toEqual(['handedOver', true]);
  expect(JSON.stringify(icloud.values)).not.toContain('lifetime');
});

it("takes in another device's records", async () => {
  await after(() => turnSync(true));
  Object.assign(
    icloud.values,
    encodeLibrary({ ...EMPTY_LIBRARY, spots: [aSpot({ id: 'lease' })] }),
  );
  await announce('server_change');
  expect(getStored().spots.map(({ id }) => id)).toEqual(['farm', 'lease']);
});

it.each([
  ['announced', () => announce('account_change')],
  ['made while the app was closed', () => after(syncNow)],
])('asks before uploading after a change of account, %s', async (_, notice) => {
  await after(() => turnSync(true));
  icloud.values = {};
  expect([await notice(), await after(syncNow), uploaded()]).toEqual(['ask', 'ask', false]);
  expect([await after(() => turnSync(true)), uploaded()]).toEqual(['handedOver', true]);
});

it("holds its writes back during iCloud's first download", async () => {
  await after(() => turnSync(true));
  await after(() => useStored.setState({ spots: [aSpot(), aSpot({ id: 'lease' })] }));
  expect([await announce('initial_sync'), 'standwind/s/lease' in icloud.values]).toEqual([
    'downloading',
    false,
  ]);
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  expect([status.current, 'standwind/s/lease' in icloud.values]).toEqual(['handedOver', true]);
});

it('does not stay on "downloading" after it was off while the download ended', async () => {
  await after(() => turnSync(true));
  expect(await announce('initial_sync')).toBe('downloading');
  await after(() => turnSync(false));
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(await after(() => turnSync(true))).toBe('handedOver');
});

it('knows the account that version 1 marked', async () => {
  icloud.values = { 'standwind.account': 'ours' };
  await after(() => useStored.setState({ settings: { sync: 'on', syncAccount: 'ours' } }));
  expect([await after(syncNow), uploaded()]).toEqual(['handedOver', true]);
});

it('shows a full quota and a signed-out device in its status', async () => {
  icloud.full = true;
  expect(await after(() => turnSync(true))).toBe('full');
  Object.assign(icloud, { full: false, signedIn: false });
  expect(await after(syncNow)).toBe('signedOut');
  expect(await announce('quota_violation')).toBe('full');
});
