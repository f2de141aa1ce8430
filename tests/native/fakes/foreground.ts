/** React Native's own mock of AppState never calls a listener. Importing this makes it do so. */
import { jest } from '@jest/globals';
import { AppState, Platform, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

AppState.currentState = 'active';
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

/** A paused Android app fires no timer, not even one of 0 ms. Promises still settle. */
export async function passTime(ms: number) {
  if (Platform.OS !== 'android' || AppState.currentState === 'active')
    return jest.advanceTimersByTimeAsync(ms);
  for (let turn = 0; turn < 10; turn++) {
    jest.runAllTicks();
    await new Promise(jest.requireActual('node:timers').setImmediate);
  }
  jest.setSystemTime(Date.now() + ms);
}
