/** The started app, with the forecast source played by the test. */
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { ForecastError } from '@/core/forecast/failure';
import { forecastSource } from '@/platform/forecast';
import { refreshForecasts } from '@/state/forecasts';
import {
  DAWN,
  HOUR,
  aCache,
  aRule,
  aSpot,
  aStand,
  anEntry,
  isoOf,
  repeat,
  rowsFrom,
} from '../support/builders';
import { FARM, open, press, settle } from './app';
import { setAppState } from './fakes/foreground';

jest.mock('@/platform/forecast', () => ({
  forecastSource: { id: 'test', getForecast: jest.fn() },
}));

const MINUTE = 60_000;
const source = jest.mocked(forecastSource.getForecast);
const steady = (hour, alerts = []) => ({ hours: rowsFrom(DAWN, repeat(72, hour)), alerts });

/** Failures are remembered by position, so each test has its own. */
let lat = 44.52;
function farm({ ageHours = 0, alerts = [] } = {}) {
  const spot = aSpot({ lat: (lat += 0.00001) });
  const cache = aCache(steady(315, alerts), { spot, fetchedAt: DAWN - ageHours * HOUR });
  return { ...FARM, spots: [spot], stands: [aStand()], forecasts: [cache] };
}

/** The minutes after 06:00 in which the source was asked, while so many went by. */
async function askedWithin(minutes) {
  const asked = [];
  for (let minute = 1; minute <= minutes; minute++) {
    source.mockClear();
    jest.setSystemTime(DAWN + minute * MINUTE);
    await settle();
    if (source.mock.calls.length) asked.push(minute);
  }
  return asked;
}

beforeEach(() => {
  source.mockReset().mockResolvedValue(steady(135));
  setAppState('active');
});

describe('an app that stays open', () => {
  it('refreshes once its forecast is over an hour old', async () => {
    await open('/stands/oak', farm({ ageHours: 0.95 }));
    expect(screen.getByTestId('verdict')).toHaveTextContent(/^Good/);
    expect(await askedWithin(6)).toEqual([4]);
    expect(screen.getByTestId('verdict')).toHaveTextContent(/^Bad/);
  });

  it('tries a failed load again, waiting longer each time, until it loads', async () => {
    await open('/settings', farm({ ageHours: 0.99 }));
    source.mockRejectedValue(new ForecastError('unreachable'));
    expect(await askedWithin(46)).toEqual([1, 2, 4, 8, 16, 31, 46]);
  });

  it('says a failure once, and takes it down when a retry succeeds', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    await open('/stands/oak', farm());
    source.mockRejectedValue(new ForecastError('down', 'code 503'));
    await press('Refresh the forecast');
    expect(await askedWithin(2)).toEqual([1]);
    expect(screen.getByRole('alert')).toHaveTextContent(/^The weather service is down or busy\./);
    expect(announce.mock.calls.map(([words]) => words)).toEqual(
      Platform.OS === 'ios' ? ['The weather service is down or busy.'] : [],
    );
    source.mockResolvedValue(steady(135));
    jest.setSystemTime(DAWN + 3 * MINUTE);
    await settle();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByTestId('data-age')).toHaveTextContent('Updated just now');
  });

  it('leaves the source alone while it is out of sight', async () => {
    await open('/settings', farm({ ageHours: 0.99 }));
    act(() => setAppState('background'));
    expect(await askedWithin(3)).toEqual([]);
  });
});

it('refreshes in the background with every timer stopped', async () => {
  await open('/settings', farm());
  act(() => setAppState('background'));
  jest.setSystemTime(DAWN + 2 * HOUR);
  await act(() => refreshForecasts());
  expect(source).toHaveBeenCalledTimes(1);
});

it('keeps its cache when any source sends directions as text', async () => {
  source.mockResolvedValue(steady({ windFromDeg: '135' }));
  await open('/stands/oak', farm({ ageHours: 2 }));
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Good/);
  expect(screen.getByTestId('data-age')).toHaveTextContent('Updated 2 h ago');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read\. \(windFromDeg/);
});

it('shows moonlight with the age and failure of the cloud behind it', async () => {
  source.mockRejectedValue(new ForecastError('unreachable'));
  await open('/spots/farm/sky', farm({ ageHours: 72 }));
  expect(screen.getByTestId('moonlight-card')).toHaveTextContent(
    /Updated 3 days ago · old.*No connection/,
  );
});

it('dates the cloud behind a night’s moonlight on Which Stand, under an entered wind too', async () => {
  source.mockRejectedValue(new ForecastError('unreachable'));
  const data = farm({ ageHours: 72 });
  const spots = [{ ...data.spots[0], sits: ['night'] }];
  await open('/which-stand', { ...data, spots, enteredWinds: [anEntry(DAWN, 30)] });
  expect(screen.getByTestId('sit-2026-10-20-night')).toHaveTextContent(
    /moonlight.*Forecast: Updated 3 days ago · old · refresh failed/,
  );
});

describe.each(['/', '/spots/farm', '/stands/oak'])('on %s', (link) => {
  it('official alerts share one banner, which unfolds', async () => {
    const alerts = [
      { title: 'Frost', severity: 'minor', start: isoOf(DAWN), end: isoOf(DAWN + HOUR) },
      { severity: 'severe', start: isoOf(DAWN), end: '9999-12-31T23:59:59Z' },
      { title: 'Fog next week', start: isoOf(DAWN + 168 * HOUR) },
    ];
    await open(link, farm({ alerts }));
    const banner = () => screen.getByTestId('official-alert');
    expect(banner()).toHaveTextContent(
      'Weather alert (severe) Today 06:00 until further notice · 1 more',
    );
    await press(/^Weather alert/);
    expect(banner()).toHaveTextContent(/Frost \(minor\) Today 06:00–07:00$/);
  });
});

describe('the Alerts screen', () => {
  it('gives the age and the failure of the forecast that its alerts are planned from', async () => {
    source.mockRejectedValue(new ForecastError('unreachable'));
    const data = farm();
    const hours = rowsFrom(DAWN, [...repeat(4, 315), ...repeat(20, 135)]);
    const cache = aCache({ hours }, { spot: data.spots[0], fetchedAt: DAWN - 72 * HOUR });
    await open('/alerts', { ...data, forecasts: [cache], alertRules: [aRule('windShift', 'oak')] });
    expect(screen.getByTestId('upcoming')).toHaveTextContent(
      /planned until.*old · refresh failed.*Oak turns Bad at 10:00.*from Sat 17 Oct, and old/s,
    );
    expect(screen.getAllByText(/^Updated 3 d.* old · refresh failed$/)).toHaveLength(2);
  });
});
