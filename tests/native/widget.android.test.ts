/** Runs the headless task that Android starts, through the library's own tree builder. */
import { expect, it, jest } from '@jest/globals';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';
import { widgetHost } from '@/platform/widgets';
import { COLORS } from '@/theme/colors';
import { WIDGET_STATES, WRONG_SIDE } from './widgetStates';

jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/src'),
);
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn() },
}));

async function drawn(plan, height = 110) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  widgetHost.serve(async () => plan);
  await register.mock.lastCall[1]()({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: 'StandWind',
    height,
  });
  const { light } = AndroidWidget.drawWidgetById.mock.lastCall[0];
  return {
    ...light.props,
    lines: light.children,
    text: light.children.map(({ props }) => props.text).join('\n'),
  };
}

it.each(WIDGET_STATES)('shows %s', async (_, plan, expected) =>
  expect((await drawn(plan)).text).toMatch(expected),
);

it('adds the hunting hours where there is room, opens the stand, and speaks', async () => {
  const widget = await drawn(WIDGET_STATES[0][1], 200);
  expect(widget.text).toMatch(/Your hours.*not legal advice/s);
  expect(widget.clickActionData).toEqual({ uri: 'standwind://stands/oak' });
  expect(widget.accessibilityLabel).toContain('Good, from north-west, 315 degrees');
});

it('gives the wrong side its own shape and colour', async () => {
  const { lines } = await drawn(WRONG_SIDE[1]);
  expect(lines[1].props).toMatchObject({
    text: '⊘ Marginal (wrong side)',
    color: COLORS.light.wrongSide,
  });
});

it('is left as it is when there is no plan, as while storage cannot be read', async () => {
  await drawn(WIDGET_STATES[0][1]);
  expect((await drawn(null)).text).toMatch(/Good/);
});
