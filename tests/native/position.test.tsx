/** The device's position through the Add Spot form of the started app. */
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { getStored } from '@/state/stored';
import { DAWN, HOUR } from '../support/builders';
import { open, press, settle } from './app';
import { resetSensors, sensors } from './fakes/sensors';

const TYPED = { lat: 44.5, lon: -89.5 };
const HERE = { lat: 44.52345, lon: -89.57456 };
const onApple = Platform.OS === 'ios';

const reading = (accuracy, timestamp = Date.now()) => ({
  coords: { latitude: HERE.lat, longitude: HERE.lon, accuracy },
  timestamp,
});
const savedPlaces = () => getStored().spots.map(({ lat, lon }) => ({ lat, lon }));
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const locate = () => press('Position: use my position');
const typePosition = () => fireEvent.changeText(screen.getByTestId('coordinates'), '44.5, -89.5');

async function save() {
  fireEvent.press(screen.getByTestId('save'));
  await settle();
}

async function startSpot() {
  await open('/spots/new', {});
  fireEvent.changeText(screen.getByTestId('name'), 'Home farm');
}

/** The form says why it has no pin, saves nothing, and still takes a typed position. */
async function expectRefusal(reason) {
  expect(screen.getByText(reason)).toBeVisible();
  await save();
  expect(savedPlaces()).toEqual([]);
  typePosition();
  expect(screen.queryByText(reason)).toBeNull();
  await save();
  expect(savedPlaces()).toEqual([TYPED]);
}

beforeEach(resetSensors);

describe('a slow position', () => {
  it('holds Save back until it arrives, so the position it replaces is not stored', async () => {
    let arrive;
    sensors.fix = new Promise((resolve) => (arrive = resolve));
    await startSpot();
    typePosition();
    await locate();
    await save();
    await wait(5);
    expect(screen.getByTestId('save')).toHaveTextContent('Waiting for your position…');
    expect(savedPlaces()).toEqual([]);

    arrive(reading(8));
    await settle();
    expect(savedPlaces()).toEqual([HERE]);
  });

  it('that comes after it was given up does not replace what was typed since', async () => {
    let arrive;
    sensors.fix = new Promise((resolve) => (arrive = resolve));
    await startSpot();
    await locate();
    await wait(15);
    typePosition();
    arrive(reading(8));
    await settle();
    await save();
    expect(savedPlaces()).toEqual([TYPED]);
  });

  it.each([
    [null, /^No position came in/],
    [reading(8, DAWN - HOUR), /^The last position is stale/],
  ])('that never arrives is given up, with %j last known', async (lastFix, reason) => {
    sensors.lastFix = lastFix;
    await startSpot();
    await locate();
    await wait(15);
    await expectRefusal(reason);
  });
});

describe('an approximate position is not taken for the pin', () => {
  it('when only that is allowed', async () => {
    const reduced = onApple
      ? { ios: { accuracy: 'reduced' } }
      : { android: { accuracy: 'coarse' } };
    Object.assign(sensors.permission, reduced);
    await startSpot();
    sensors.fix = Promise.resolve(reading(2000));
    await locate();
    await expectRefusal(/^Only your approximate location is allowed/);
  });

  it('when the signal is poor', async () => {
    await startSpot();
    sensors.fix = Promise.resolve(reading(400));
    await locate();
    await expectRefusal(/^The position is only approximate \(±400 m\)/);
  });
});

describe('a refusal leaves the form usable', () => {
  it('when it is of the permission', async () => {
    sensors.permission = { status: 'denied', granted: false, canAskAgain: false };
    await startSpot();
    await locate();
    await expectRefusal(/^Location is not allowed/);
  });

  if (!onApple)
    it("when it is of Android's dialog, which is shown once", async () => {
      Object.assign(sensors, { networkProvider: false, refuseDialog: jest.fn() });
      await startSpot();
      await locate();
      await expectRefusal(/^No position came in/);
      expect(sensors.refuseDialog).toHaveBeenCalledTimes(1);
    });
});
