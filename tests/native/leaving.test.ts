/** The phone is locked while work is under way. Android then stops every timer. */
import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { NOTHING_STORED } from '@/core/library/format';
import { startApp } from '@/state/lifecycle';
import { openStorage } from '@/state/persistence';
import { getStored, useStored } from '@/state/stored';
import { DAWN, PREMIUM, aRule, aSpot, aStand } from '../support/builders';
import { passTime, setAppState } from './fakes/foreground';
import { centre } from './fakes/notifications';

const RULES = [aRule('huntHours', 'farm')];
let stop;

async function start(data) {
  await openStorage();
  const spots = [aSpot(), aSpot({ id: 'marsh', lat: 45 })];
  useStored.setState({
    ...NOTHING_STORED,
    entitlement: PREMIUM,
    spots,
    stands: [aStand()],
    ...data,
  });
  stop = startApp();
}

beforeEach(() => {
  jest.useFakeTimers({ now: DAWN });
  centre.pending.clear();
});

afterEach(async () => {
  stop();
  setAppState('active');
  await passTime(3000);
});

it('schedules a rule that was switched on just before', async () => {
  await start();
  await passTime(3000);
  useStored.setState({ alertRules: RULES });
  await passTime(100);
  setAppState('background');
  await passTime(3000);
  expect(centre.pending.size).toBe(60);
});

it('plans from a change that lands after the lock', async () => {
  await start();
  await passTime(3000);
  setAppState('background');
  await passTime(3000);
  useStored.setState({ alertRules: RULES });
  await passTime(3000);
  expect(centre.pending.size).toBe(60);
});

it("loads every spot's forecast and plans from it, when locked straight after opening", async () => {
  await start({ alertRules: [aRule('windShift', 'oak')] });
  await passTime(100);
  setAppState('background');
  await passTime(3000);
  expect(getStored().forecasts).toHaveLength(2);
  expect(centre.pending.size).toBeGreaterThan(0);
});
