import { expect, it } from '@jest/globals';
import { Camera } from '@maplibre/maplibre-react-native';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { open, press, settle } from './app';

it("shows the pin's place all through a drag, and leaves the camera to the finger", async () => {
  await open('/stands/oak/edit');
  await press('Position: set a map pin');
  fireEvent(await screen.findByTestId('map-view'), 'layout', { nativeEvent: { layout: {} } });
  const centre = () => screen.UNSAFE_getByType(Camera.type).props.center;
  const before = centre();
  const nativeEvent = { center: [-89.57, 44.521], zoom: 14, userInteraction: true };
  fireEvent(screen.getByTestId('map'), 'regionIsChanging', { nativeEvent });
  expect(screen.getByTestId('pin-reading')).toHaveTextContent(/^111 m N 0° of Home farm/);
  expect(centre()).toEqual(before);
  fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent });
  expect(centre()).toEqual(nativeEvent.center);
});

it('leaves no screen of a deleted stand to go back to', async () => {
  await open('/');
  act(() => router.navigate('/stands/oak'));
  await settle();
  await press('Edit stand');
  await press('Delete stand');
  await press('Delete');
  expect(screen).toHavePathname('/spots/farm');
  await press('Back');
  expect(screen).toHavePathname('/');
});
