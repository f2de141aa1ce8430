/** Starts the whole app under fake timers, with a given store. */
import { NOTHING_STORED } from '@/core/library/format';
import { readClock } from '@/state/clock';
import { openStorage } from '@/state/persistence';
import { useStored } from '@/state/stored';
import { beforeEach, jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions, View } from 'react-native';
import { DAWN, PREMIUM, aCache, aSpot, aStand, repeat, rowsFrom } from '../support/builders';
import { passTime } from './fakes/foreground';

export const FARM = {
  entitlement: PREMIUM,
  spots: [aSpot()],
  stands: [aStand()],
  forecasts: [
    aCache({ hours: rowsFrom(DAWN, [315, 135, ...repeat(70, 315)]) }, { source: 'sample' }),
  ],
};

export const settle = () => act(() => passTime(1500));

export async function open(link, data = FARM, now = DAWN) {
  jest.useFakeTimers({ now });
  await openStorage();
  useStored.setState({ ...NOTHING_STORED, ...data });
  readClock();
  renderRouter('./app', { initialUrl: link });
  jest.setSystemTime(now);
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Views have no layout under jest, so the test says where they all are. */
export async function scrollViewsTo(y) {
  View.prototype.measureInWindow.mockImplementation((report) => report(0, y, 300, 300));
  act(() => screen.UNSAFE_getAllByProps({ scrollEventThrottle: 100 }).at(-1).props.onScroll());
  await settle();
}

beforeEach(() => {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  View.prototype.measureInWindow.mockReset();
});
