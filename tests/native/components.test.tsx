import { COLORS } from '@/theme/colors';
import { Button, IconButton } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Notice } from '@/ui/components/Notice';
import { Dialog, Sheet } from '@/ui/components/Sheet';
import { Slider } from '@/ui/components/Slider';
import { Text } from '@/ui/components/Text';
import { Screen } from '@/ui/page/Screen';
import { afterEach, describe, expect, it } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  StyleSheet,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// The preset's Modal vanishes at once, where the real one waits for iOS to dismiss it.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('react-native/Libraries/Modal/Modal'),
);
jest.mock('react-native/Libraries/LogBox/LogBoxNotificationContainer', () => () => null);

const IOS = Platform.OS === 'ios';

function show(element, name = 'light') {
  const theme = { name, colors: COLORS[name], textScale: 1, ownTextScale: 1 };
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </SafeAreaInsetsContext>
  );
  render(element, { wrapper });
}

const button = (name) => screen.getByRole('button', { name });
const scrim = () => screen.getByTestId('scrim', { includeHiddenElements: true });

let timestamp = 0;
const tap = (element, afterMs = 1000, pageX = 100) =>
  fireEvent.press(element, {
    nativeEvent: { pageX, pageY: 500, timestamp: (timestamp += afterMs) },
  });

const drag = (id, end, event) =>
  act(() =>
    fireGestureHandler(getByGestureTestId(id), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...event },
      event,
      { state: end, ...event },
    ]),
  );

afterEach(() => void jest.restoreAllMocks());

describe('a second tap', () => {
  function showButtons() {
    const pressed = [];
    show(
      ['trash', 'edit', 'next'].map((icon) => (
        <IconButton key={icon} icon={icon} label={icon} onPress={() => pressed.push(icon)} />
      )),
    );
    return pressed;
  }

  it.each([
    ['is dropped on the same button', 'trash', 'trash', 150, 100, 1],
    ['is dropped on a button that has taken its place', 'trash', 'edit', 150, 110, 1],
    ['is dropped on a stepper that has taken its place', 'trash', 'next', 150, 100, 1],
    ['is dropped on a button that has replaced a stepper', 'next', 'trash', 150, 100, 1],
    ['counts on a stepper', 'next', 'next', 80, 100, 2],
    ['counts on the neighbouring button', 'trash', 'edit', 80, 148, 2],
    ['counts after a pause', 'trash', 'trash', 400, 100, 2],
  ])('%s', (_, first, second, afterMs, pageX, count) => {
    const pressed = showButtons();
    tap(button(first));
    tap(button(second), afterMs, pageX);
    expect(pressed).toEqual([first, second].slice(0, count));
  });

  it('counts when it has no position, as from a screen reader', async () => {
    const pressed = showButtons();
    tap(button('trash'));
    fireEvent.press(button('trash'));
    fireEvent.press(button('trash'), { nativeEvent: {} });
    await userEvent.press(button('trash'));
    await userEvent.press(button('trash'));
    expect(pressed).toHaveLength(5);
  });
});

describe('a slider', () => {
  async function showSlider(props = {}) {
    const calls = { onChange: jest.fn(), onPreview: jest.fn() };
    show(
      <Slider label="Wind" value={40} valueText="40" most={100} step={5} {...calls} {...props} />,
    );
    fireEvent(screen.getByLabelText('Wind'), 'layout', { nativeEvent: { layout: { width: 126 } } });
    // Gesture Handler takes up new callbacks a moment after the render.
    await act(() => new Promise(setImmediate));
    return calls;
  }

  it('previews a drag, and changes once when the finger lifts', async () => {
    const { onChange, onPreview } = await showSlider();
    drag('Wind drag', State.END, { x: 93 });
    expect(onChange.mock.calls).toEqual([[80]]);
    expect(onPreview.mock.calls).toEqual([[80], [null]]);
  });

  it('changes nothing when the drag is cancelled', async () => {
    const { onChange, onPreview } = await showSlider();
    drag('Wind drag', State.CANCELLED, { x: 93 });
    expect(onChange).not.toHaveBeenCalled();
    expect(onPreview).toHaveBeenLastCalledWith(null);
  });

  it('follows the finger as a timeline', async () => {
    const { onChange } = await showSlider({ timeline: true });
    drag('Wind drag', State.CANCELLED, { x: 93 });
    expect(onChange.mock.calls).toEqual([[80]]);
  });

  it('can be adjusted by a screen reader', async () => {
    const { onChange } = await showSlider();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(onChange.mock.calls).toEqual([[45]]);
  });
});

describe('a sheet', () => {
  function showSheet() {
    const onClose = jest.fn();
    show(
      <Sheet title="Pick" onClose={onClose}>
        <Text>Content</Text>
      </Sheet>,
    );
    return onClose;
  }

  it.each([
    ['closes after a long swipe', State.END, { translationY: 120, velocityY: 0 }, 1],
    ['closes after a flick', State.END, { translationY: 30, velocityY: 900 }, 1],
    ['stays after a short pull', State.END, { translationY: 30, velocityY: 0 }, 0],
    ['stays after a cancelled swipe', State.CANCELLED, { translationY: 120, velocityY: 0 }, 0],
  ])('%s', (_, end, event, closes) => {
    const onClose = showSheet();
    drag('sheet-swipe', end, event);
    expect(onClose).toHaveBeenCalledTimes(closes);
  });

  it('closes by its scrim, which first puts an open keyboard away', () => {
    const onClose = showSheet();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    tap(scrim());
    expect([dismiss.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 0]);
    tap(scrim());
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['slides in', false],
    ['does not move under Reduce Motion', true],
  ])('%s', (_, reduced) => {
    jest
      .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
      .mockReturnValue(reduced);
    showSheet();
    expect(screen.getByText('Content')).toBeVisible();
    expect('animationName' in StyleSheet.flatten(screen.getByTestId('sheet').props.style)).toBe(
      !reduced,
    );
  });
});

it('a dialog confirms once, and only when its Modal has been dismissed', () => {
  const calls = [];
  show(
    <Dialog
      title="Sure?"
      text="It goes."
      confirm="Delete"
      cancel="Cancel"
      onConfirm={() => calls.push(screen.queryByText('It goes.') ? 'too early' : 'confirm')}
      onClose={() => calls.push('close')}
    />,
  );
  tap(button('Delete'));
  if (IOS) {
    tap(button('Delete'));
    expect(calls).toEqual([]);
    act(() => screen.UNSAFE_getByType('RCTModalHostView').props.onDismiss());
  }
  expect(calls).toEqual(['close', 'confirm']);
});

it('errors and alerts are announced on iOS, once each, and are live regions on Android', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  announce.mockClear();
  const form = (error) => (
    <>
      <Field label="Ring 1" error="Enter a number." />
      <Field label="Ring 2" error={error} />
      <Notice role="alert" testID="alert" text="Not saved." />
      <Notice text="Sample weather." />
    </>
  );
  show(form('Enter a number.'));
  screen.rerender(form('Enter a number.'));
  screen.rerender(form('At most 500 m.'));
  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    IOS ? ['Enter a number.', 'Not saved.', 'At most 500 metres.'] : [],
  );
  expect(screen.getByTestId('alert')).toHaveProp('aria-live', 'polite');
});

it('the floating bar stops overlapping the page while the keyboard is up', () => {
  show(<Screen title="Add spot" footer={<Button onPress={null}>Save</Button>} />);
  const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
  act(() => DeviceEventEmitter.emit(IOS ? 'keyboardWillShow' : 'keyboardDidShow', keyboard));
  expect(screen.getByTestId('footer')).not.toHaveStyle({ marginTop: -30 });
  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByTestId('footer')).toHaveStyle({ marginTop: -30 });
});

it.each([
  ['red', 'Oak • at 7', true],
  ['dark', 'Oak 🦌 at 7', false],
])('in the %s theme a name reads "%s", and its field keeps the emoji', (theme, text, tinted) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(IOS ? '18.0' : 29);
  const name = 'Oak 🦌';
  show(
    <>
      <Text>
        {name} at {7}
      </Text>
      <Field label="Name" value={name} />
    </>,
    theme,
  );
  expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  expect(!!screen.queryByTestId('emoji-tint')).toBe(tinted);
});
