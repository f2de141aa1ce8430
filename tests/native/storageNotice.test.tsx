/** What the user sees and hears of stored text that could not be read. */
import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { shareFile } from '@/platform/share';
import { open, press } from './app';

jest.mock('@/platform/share', () => ({ shareFile: jest.fn() }));

it('damage is announced, and the kept text is shared from Settings', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await AsyncStorage.setItem('standwind/stands', '[{"id"');
  await open('/settings');
  const told = /^Your stored stands could not be read/;
  expect(
    screen.UNSAFE_getAllByProps({ role: 'alert', 'aria-live': 'polite' }).at(-1),
  ).toHaveTextContent(told);
  if (Platform.OS === 'ios')
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(told), { queue: true });
  await press('OK');
  expect(screen.queryByText(told)).toBeNull();

  shareFile.mockRejectedValueOnce(new Error('disk'));
  await press(/Share kept-aside data/);
  expect(screen.getByText(/could not be shared/)).toBeVisible();
  await press(/Share kept-aside data/);
  expect(screen.queryByText(/could not be shared/)).toBeNull();
  expect(JSON.parse(shareFile.mock.lastCall[2])).toEqual({ 'standwind/stands/aside/1': '[{"id"' });
});
