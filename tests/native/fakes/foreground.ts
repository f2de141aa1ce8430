/** React Native's own mock of AppState never calls a listener. Importing this makes it do so. */
import { jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export const setAppState = (state: AppStateStatus) =>
  [...listeners].forEach((listener) => listener(state));
