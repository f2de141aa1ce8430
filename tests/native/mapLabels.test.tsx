import { expect, it } from '@jest/globals';
import { Layer } from '@maplibre/maplibre-react-native';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { StyleSheet, View } from 'react-native';
import { aStand } from '../support/builders';
import { FARM, open, press } from './app';

/** Labels are hidden from a screen reader, which hears the map's description instead. */
const HIDDEN = { includeHiddenElements: true };

async function layOutMap() {
  const layout = { persist() {}, nativeEvent: { layout: { width: 340, height: 340 } } };
  View.prototype.measureInWindow.mockImplementation((report) => report(0, 100, 340, 340));
  fireEvent(screen.getByRole('img', { name: /^Map/ }), 'layout', layout);
  fireEvent(await screen.findByTestId('map-view'), 'layout', layout);
  const labels = screen.getByTestId('map-labels', HIDDEN);
  fireEvent(labels, 'layout', layout);
  return (text) => within(labels).queryByText(text, HIDDEN);
}

const named = (name, settings = {}) => ({ ...FARM, settings, stands: [aStand({ name })] });

it("writes a stand's name in any script as the app's own text, and gives MapLibre none", async () => {
  await open('/spots/farm', named('Дуб 樫の木'));
  await press('Map');
  const label = await layOutMap();
  expect(label('Дуб 樫の木\nGood')).not.toBeNull();
  const layers = screen.UNSAFE_getAllByType(Layer).map(({ props }) => props.type);
  expect(new Set(layers)).toEqual(new Set(['fill', 'line', 'circle']));
});

it('draws no emoji on the map in red mode', async () => {
  await open('/spots/farm', named('Oak 🦌', { redMode: true }));
  await press('Map');
  expect((await layOutMap())('Oak •\nGood')).not.toBeNull();
});

it('keeps a name beside its pin all through a drag', async () => {
  await open('/spots/farm/edit');
  await press('Position: set a map pin');
  const label = await layOutMap();
  const left = () => {
    let view = label('Home farm');
    while (StyleSheet.flatten(view.props.style)?.left === undefined) view = view.parent;
    return StyleSheet.flatten(view.props.style).left;
  };
  // At zoom 8 a degree of longitude is 364 points.
  for (const zoom of [9, 8.5]) {
    const nativeEvent = { center: [-89.47, 44.42], zoom, userInteraction: true };
    fireEvent(screen.getByTestId('map'), 'regionIsChanging', { nativeEvent });
    expect(left()).toBeCloseTo(170 - 36.4 * 2 ** (zoom - 8), 1);
  }
});
