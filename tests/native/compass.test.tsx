import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { aStand } from '../support/builders';
import { FARM, open, scrollViewsTo } from './app';
import { sensors } from './fakes/sensors';

describe('the compass', () => {
  it('turns with the true heading of the screen, and runs only while it is on screen', async () => {
    sensors.orientation = 4;
    await open('/stands/oak', { ...FARM, stands: [aStand({ lat: 45, lon: -69 })] });
    expect(sensors.onHeading).toBeNull();
    await scrollViewsTo(100);
    act(() => {
      sensors.onHeading({ magHeading: 285, trueHeading: -1, accuracy: 3 });
      sensors.onPosition({ coords: { latitude: 44.999, longitude: -69, accuracy: 5 } });
    });
    expect(screen.getByText(/N 0°, 111 m from you, straight ahead/)).toBeVisible();
    await scrollViewsTo(5000);
    expect([sensors.onHeading, sensors.onPosition]).toEqual([null, null]);
  });

  it('stays north up and says why, with no sensor or no permission', async () => {
    await open('/stands/oak');
    await scrollViewsTo(100);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByText(/reports no compass heading/)).toBeVisible();

    sensors.permission = { status: 'denied', granted: false, canAskAgain: false };
    await scrollViewsTo(5000);
    await scrollViewsTo(100);
    expect(screen.getByText(/location is not allowed/)).toBeVisible();
  });
});
