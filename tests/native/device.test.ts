import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';
import { NOTHING_STORED } from '@/core/library/format';
import { currentFix } from '@/platform/position';
import { deleteRecord } from '@/state/library';
import { exportGpx } from '@/state/files';
import { defineBackgroundTasks, startApp } from '@/state/lifecycle';
import { openStorage } from '@/state/persistence';
import { changeSettings } from '@/state/settings';
import { getStored, useStored } from '@/state/stored';
import { DAWN, HOUR, PREMIUM, aRule, aSpot, aStand, isoOf } from '../support/builders';
import { centre } from './fakes/notifications';
import { sensors } from './fakes/sensors';
import { system } from './fakes/system';

const mockShared = {};
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) => Object.assign(mockShared, { uri, ...options }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create = (options) => Object.assign(mockShared, options);
    write = (text) => Object.assign(mockShared, { text });
  },
}));

const settle = () => jest.advanceTimersByTimeAsync(3000);
const pending = () => [...centre.pending.values()];

beforeEach(async () => {
  jest.useFakeTimers({ now: DAWN });
  centre.pending.clear();
  await openStorage();
  useStored.setState({
    ...NOTHING_STORED,
    entitlement: PREMIUM,
    spots: [aSpot()],
    stands: [aStand()],
    alertRules: [aRule('huntHours', 'farm'), aRule('windShift', 'oak')],
  });
});

describe('notifications', () => {
  async function running(steps) {
    const stop = startApp();
    await settle();
    await steps().finally(stop);
  }

  it('are the soonest 60, each on a date and its own channel', () =>
    running(async () => {
      expect(pending()).toHaveLength(60);
      expect(pending()[0].trigger).toEqual({
        type: 'date',
        date: DAWN + 65 * 60_000,
        channelId: 'huntHours',
      });
      expect([...centre.channels]).toEqual(
        Platform.OS === 'android' ? ['huntHours', 'windShift'] : [],
      );
      expect(system.taskRegistered).toBe(true);
    }));

  it('of a deleted stand are cancelled', () =>
    running(async () => {
      const forOak = () => pending().filter(({ content }) => content.data.link.includes('oak'));
      expect(forOak()[0].content.title).toMatch(/^Sample data/);
      deleteRecord('oak');
      await settle();
      expect(forOak()).toEqual([]);
    }));

  it('are all cancelled when premium runs out, and their rules are kept', () =>
    running(async () => {
      useStored.setState({ entitlement: { ...PREMIUM, expiresAt: isoOf(DAWN + 60_000) } });
      await settle();
      expect(pending()).toHaveLength(60);
      await jest.advanceTimersByTimeAsync(60_000);
      expect([pending().length, getStored().alertRules.length, system.taskRegistered]).toEqual([
        0,
        2,
        false,
      ]);
    }));

  it('raise no banner over the app in red mode', () =>
    running(async () => {
      changeSettings({ redMode: true });
      await settle();
      expect((await centre.handler.handleNotification()).shouldShowBanner).toBe(false);
    }));

  it('are planned from a new forecast by the background task, with no screen open', async () => {
    defineBackgroundTasks();
    const outcome = system.task();
    await settle();
    expect([await outcome, getStored().forecasts.length, pending().length]).toEqual([1, 1, 60]);
  });
});

it('gives up on a position after 15 s, and falls back to the last one known', async () => {
  sensors.permission = { status: 'granted', android: { accuracy: 'coarse' } };
  sensors.lastFix = {
    coords: { latitude: 44, longitude: -89, accuracy: 9 },
    timestamp: DAWN - HOUR,
  };
  const fix = currentFix();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await fix).toEqual({
    lat: 44,
    lon: -89,
    accuracyM: 9,
    at: DAWN - HOUR,
    approximate: true,
  });
});

it('shares the GPX as a file with its extension and type', async () => {
  await exportGpx();
  expect(mockShared).toMatchObject({
    uri: 'file:///cache/stands.gpx',
    mimeType: 'application/gpx+xml',
    overwrite: true,
    text: expect.stringContaining('<name>Oak</name>'),
  });
});
