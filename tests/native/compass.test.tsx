import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { aStand } from '../support/builders';
import { FARM, open, scrollViewsTo, settle } from './app';
import { setAppState } from './fakes/foreground';
import { resetSensors, sensors } from './fakes/sensors';

const size = (width, height) => ({ width, height, scale: 3, fontScale: 1 });
const UPRIGHT = size(390, 844);
const SIDEWAYS = size(844, 390);

/** Magnetic north lies 15° west of true north at this stand. */
async function showCompass() {
  await open('/stands/oak', { ...FARM, stands: [aStand({ lat: 45, lon: -69 })] });
  await scrollViewsTo(100);
}

const point = (magHeading) =>
  act(() => sensors.onHeading?.({ magHeading, trueHeading: -1, accuracy: 3 }));

async function hold(rotationDeg, display, window = display) {
  sensors.rotationDeg = rotationDeg;
  act(() => Dimensions.set({ screen: display, window }));
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetSensors();
});

describe('the compass', () => {
  it('turns with the true heading of the screen, and runs only while it is on screen', async () => {
    await hold(90, SIDEWAYS);
    await showCompass();
    point(285);
    act(() => sensors.onPosition({ coords: { latitude: 44.999, longitude: -69, accuracy: 5 } }));
    expect(screen.getByText(/N 0°, 111 m from you, straight ahead/)).toBeVisible();
    await scrollViewsTo(5000);
    expect([sensors.onHeading, sensors.onPosition]).toEqual([null, null]);
  });

  it('stays north up and says why, with no sensor or no permission', async () => {
    await showCompass();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByText(/reports no compass heading/)).toBeVisible();

    sensors.permission = { status: 'denied', granted: false, canAskAgain: false };
    await scrollViewsTo(5000);
    await scrollViewsTo(100);
    expect(screen.getByText(/location is not allowed/)).toBeVisible();
  });

  it('follows a flip from one landscape straight to the other', async () => {
    await hold(90, SIDEWAYS);
    await showCompass();
    point(285);
    sensors.rotationDeg = 270;
    await settle();
    point(105);
    expect(screen.getByText(/Facing N 0°/)).toBeVisible();
  });

  it('takes an unknown rotation for upright in a tall window, and does not guess in a wide one', async () => {
    await hold(null, UPRIGHT);
    await showCompass();
    point(15);
    expect(screen.getByText(/Facing N 0°/)).toBeVisible();

    await hold(null, SIDEWAYS);
    await scrollViewsTo(100);
    point(15);
    expect(screen.queryByText(/Facing/)).toBeNull();
    expect(screen.getByText(/which way the screen is turned/)).toBeVisible();
  });
});

if (Platform.OS === 'android')
  describe('on Android, the compass', () => {
    it('never opens the location dialog, whose refusal would start it again', async () => {
      sensors.networkProvider = false;
      sensors.refuseDialog = jest.fn(async () => {
        setAppState('background');
        await new Promise((resolve) => setTimeout(resolve, 2000));
        setAppState('active');
      });
      await showCompass();
      for (let refusal = 0; refusal < 5; refusal++) await settle();
      expect(sensors.refuseDialog).toHaveBeenCalledTimes(0);
      point(15);
      expect(screen.getByText(/Facing N 0°/)).toBeVisible();
    });

    it('stays north up in split screen, and turns again once it has the whole screen', async () => {
      await showCompass();
      await hold(0, UPRIGHT, size(390, 380));
      point(15);
      expect(screen.queryByText(/Facing/)).toBeNull();
      expect(screen.getByText(/split screen/)).toBeVisible();

      await hold(0, UPRIGHT);
      point(15);
      expect(screen.getByText(/Facing N 0°/)).toBeVisible();
      expect(screen.queryByText(/North is up/)).toBeNull();
    });

    it('stops turning when a foldable opens into a tablet', async () => {
      await showCompass();
      point(15);
      await hold(0, size(673, 841));
      expect(screen.queryByText(/Facing/)).toBeNull();
      expect(screen.getByText(/an Android tablet/)).toBeVisible();
    });
  });
