/** Alerts and widgets on the started app, in the default build. */
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { STORED_NAMES, keyOf, readStored } from '@/core/library/format';
import { changeSettings } from '@/state/settings';
import { useStored } from '@/state/stored';
import { useAlertStatus } from '@/state/alerts';
import {
  DAWN,
  HOUR,
  PREMIUM,
  aCache,
  aRule,
  aSpot,
  aStand,
  isoOf,
  repeat,
  rowsFrom,
  storageOf,
} from '../support/builders';
import { FARM, open, press, settle } from './app';
import { setAppState } from './fakes/foreground';
import { centre, deliverDue } from './fakes/notifications';
import { clearWidgets, pollWidget, system, widgetText } from './fakes/system';
import { launch } from './headlessApp';

/** A process cannot change its own zone under jest. */
const mockDevice = { zone: '' };
jest.mock('@/platform/device', () => ({
  ...jest.requireActual('@/platform/device'),
  openAlarmSettings() {},
  deviceOffsetMin: (at) => jest.requireActual('@/core/time/zone').offsetMin(at, mockDevice.zone),
}));

const MINUTE = 60_000;
const sampleOf = (hours, fetchedAt = DAWN) => [
  aCache({ hours: rowsFrom(DAWN, hours) }, { source: 'sample', fetchedAt }),
];
/** Oak turns Bad at 08:00, and its alert is due at 07:00. */
const TURNING = {
  ...FARM,
  alertRules: [aRule('windShift', 'oak')],
  forecasts: sampleOf([315, 315, ...repeat(70, 135)]),
};
/** The same, in a cache that will not be refreshed before 07:50. */
const KEPT = {
  ...TURNING,
  forecasts: sampleOf([315, 315, ...repeat(70, 135)], DAWN + 50 * MINUTE),
};

const pending = () => [...centre.pending.values()];
const bodies = () => pending().map(({ content }) => content.body);

async function sleepUntil(at) {
  act(() => setAppState('background'));
  await settle();
  jest.setSystemTime(at);
}

async function wake() {
  act(() => setAppState('active'));
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers({ now: DAWN });
  mockDevice.zone = 'America/Chicago';
  centre.pending.clear();
  clearWidgets();
});

afterEach(() => act(() => setAppState('active')));

describe('an alert', () => {
  it('is switched on, delivered and tapped, and opens its stand at its hour', async () => {
    await open('/alerts', { ...KEPT, alertRules: [] }, DAWN + 50 * MINUTE);
    await press(/^Wind shifts/, 'switch');
    await sleepUntil(DAWN + HOUR);
    const [request, ...others] = deliverDue();
    expect([request.content.body, others]).toEqual([
      expect.stringMatching(/^Oak turns Bad at 08:00/),
      [],
    ]);

    await wake();
    act(() => centre.tap({ notification: { request } }));
    await settle();
    expect(screen.getByRole('heading', { name: 'Oak' })).toBeVisible();
    expect(screen.getByTestId('selected-hour')).toHaveTextContent('Today 08:00');
    expect(screen.getByTestId('verdict')).toHaveTextContent(/^Bad/);
    expect(pending()).toEqual([]);
  });

  it('is not sent again by the next launch', async () => {
    jest.setSystemTime(DAWN + 50 * MINUTE);
    const first = launch(storageOf(KEPT));
    await settle();
    jest.setSystemTime(DAWN + 70 * MINUTE);
    expect(deliverDue()).toHaveLength(1);
    launch(Object.entries(first.disk));
    await settle();
    expect(pending()).toEqual([]);
  });

  it('that the phone is late with is not cancelled', async () => {
    await open('/', KEPT, DAWN + 50 * MINUTE);
    const late = pending();
    await sleepUntil(DAWN + 70 * MINUTE);
    await wake();
    expect(late).toHaveLength(1);
    expect(pending()).toEqual(late);
  });
});

describe('planning', () => {
  const BOTH = { ...TURNING, alertRules: [aRule('huntHours', 'farm'), aRule('windShift', 'oak')] };

  it('is not repeated for red mode, or for leaving and returning', async () => {
    await open('/', BOTH);
    const { upcoming } = useAlertStatus.getState();
    centre.requests = [];
    act(() => changeSettings({ redMode: true }));
    await sleepUntil(DAWN + 10 * MINUTE);
    await wake();
    expect(useAlertStatus.getState().upcoming).toBe(upcoming);
    expect([centre.requests, pending().length]).toEqual([[], 60]);
  });

  it('reschedules only what a change touches, and what the phone has lost', async () => {
    await open('/', BOTH);
    const [wind, lost] = centre.pending.keys();
    centre.pending.delete(lost);
    centre.requests = [];
    act(() => changeSettings({ windUnit: 'mph' }));
    await settle();
    expect(centre.requests).toEqual([wind, lost]);
    expect(centre.pending.get(wind).content.body).toContain('mph');
  });

  it('sets every alarm again after a visit to the exact-alarm setting', async () => {
    await open('/alerts', BOTH);
    centre.requests = [];
    await press(/^Allow exact alarms/);
    await sleepUntil(DAWN + MINUTE);
    await wake();
    expect(centre.requests).toEqual([...centre.pending.keys()]);
  });

  it('fills the place of a delivered alert while the app stays open', async () => {
    const hoursOnly = { ...KEPT, alertRules: [aRule('huntHours', 'farm')] };
    await open('/', hoursOnly, DAWN + 64 * MINUTE);
    jest.setSystemTime(DAWN + 65 * MINUTE);
    expect(deliverDue()).toHaveLength(1);
    await settle();
    expect(pending()).toHaveLength(60);
  });

  it('waits while storage cannot be read, and leaves alerts, widget and background task as they are', async () => {
    const before = launch(storageOf(BOTH));
    await settle();
    const [alerts, widget] = [pending(), widgetText()];
    const app = launch(Object.entries(before.disk), { unreadable: ['entitlement', 'stands'] });
    await settle();
    await pollWidget();
    expect([pending(), widgetText(), system.taskRegistered]).toEqual([alerts, widget, true]);

    centre.pending.clear();
    app.faults.unreadable = [];
    await app.retryStorage();
    await settle();
    expect(pending()).toEqual(alerts);
  });
});

describe('the widget', () => {
  it('follows a change to its stand', async () => {
    await open('/', TURNING);
    expect(widgetText()).toMatch(/^Sample data.*Oak · 06:00.*Good/s);
    act(() =>
      useStored.setState({ stands: [aStand({ goodSectors: [{ fromDeg: 90, toDeg: 180 }] })] }),
    );
    await settle();
    expect(widgetText()).toMatch(/Bad/);
  });

  it('shows a free user no verdict', async () => {
    await open('/', { ...TURNING, entitlement: { ...PREMIUM, tier: 'free' } });
    expect(widgetText()).toMatch(/Widgets are premium/);
    expect(pending()).toEqual([]);
  });

  it('draws no emoji in red mode', async () => {
    await open('/', {
      ...TURNING,
      stands: [aStand({ name: 'Oak 🦌' })],
      settings: { redMode: true },
    });
    expect(widgetText()).toMatch(/Oak • · 06:00/);
  });
});

it('a background refresh moves alerts and widgets, with no screen open', async () => {
  const data = { ...TURNING, forecasts: sampleOf(repeat(72, 0).with(5, 135)) };
  await open('/', data);
  const before = bodies();
  expect(before).toEqual([expect.stringMatching(/^Oak turns Bad at 11:00: from SE 135°/)]);
  screen.unmount();
  await sleepUntil(DAWN + 2 * HOUR);

  const app = launch(storageOf(data), { inBackground: true });
  const outcome = system.task();
  await settle();
  expect(await outcome).toBe(1);
  expect(bodies().length).toBeGreaterThan(1);
  expect(bodies()).not.toContain(before[0]);
  expect(widgetText()).toMatch(/Oak · 08:00.*Updated just now/s);
  expect(app.onDisk('forecasts')[0].fetchedAt).toBe(isoOf(DAWN + 2 * HOUR));
  expect(new Set(app.onDisk('alertLog').map(({ alertId }) => alertId))).toEqual(
    new Set(centre.pending.keys()),
  );
});

it("after a night's sleep in another zone, alerts and widget keep the spot's clock and name it", async () => {
  await open('/stands/oak', { ...FARM, alertRules: [aRule('huntHours', 'farm')] });
  expect(bodies().join()).not.toContain('Times in');
  await sleepUntil(DAWN + 24 * HOUR);
  expect(deliverDue()).toHaveLength(2);
  mockDevice.zone = 'America/Los_Angeles';
  await wake();

  const [next] = pending().sort((a, b) => a.trigger.date - b.trigger.date);
  expect(next.trigger.date).toBe(DAWN + 24 * HOUR + 66 * MINUTE);
  expect(next.content.body).toMatch(/start at 07:21.*\nTimes in America\/Chicago \(UTC−5\)$/);
  expect(pending()).toHaveLength(60);
  expect(widgetText()).toMatch(/Oak · 06:00.*Updated just now/s);
  expect(screen.getByTestId('selected-hour')).toHaveTextContent(/06:00/);
  expect(screen.getAllByText(/Times in America\/Chicago/)[0]).toBeVisible();
});

it("a wind entered at 20:00 for the morning's sit is the one answer at 5:00, after a restart", async () => {
  const bean = aStand({
    id: 'bean',
    name: 'Bean field',
    goodSectors: [{ fromDeg: 90, toDeg: 180 }],
  });
  const library = {
    entitlement: PREMIUM,
    spots: [aSpot()],
    stands: [aStand(), bean],
    alertRules: [aRule('windShift', 'oak'), aRule('windShift', 'bean')],
    settings: { widgetStandId: 'oak' },
  };
  await open('/', library, DAWN - 10 * HOUR);
  fireEvent.press(screen.getByTestId('enter-wind'));
  await settle();
  fireEvent.changeText(screen.getByTestId('wind-words'), 'Southeast wind 12 km/h');
  await press('Use this wind');

  screen.unmount();
  centre.pending.clear();
  clearWidgets();
  const disk = {};
  for (const name of STORED_NAMES)
    disk[name] = readStored(name, await AsyncStorage.getItem(keyOf(name))).data;
  await open('/', disk, DAWN - HOUR);

  const ENTERED = /Entered wind · (8|9) h ago/;
  async function visit(link) {
    act(() => router.navigate(link));
    await settle();
    expect(screen.queryByText(/^Sample data/)).toBeNull();
  }
  await visit('/');
  expect(screen.getByTestId('next-sit')).toHaveTextContent(
    /^Bean field · Good for the whole sit, from SE 135°/,
  );
  expect(screen.getByTestId('spot-farm')).toHaveTextContent(ENTERED);

  expect(widgetText()).toMatch(
    /^\n?Oak · next sit, 07:00\n.*Bad\nfrom SE 135°.*\nEntered wind · . h ago$/,
  );
  expect(pending().map(({ content }) => content)).toMatchObject([
    {
      title: 'Entered wind · Home farm · Wind shifts',
      body: 'Oak is Bad at 07:00: from SE 135°, 12 km/h',
    },
  ]);

  await visit('/alerts');
  expect(screen.getByTestId('upcoming')).toHaveTextContent(/Entered wind.*Oak is Bad at 07:00/s);

  await visit(pending()[0].content.data.link);
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Bad/);
  expect(screen.getByTestId('data-age')).toHaveTextContent(ENTERED);

  await visit(`/stands/oak/score?at=${isoOf(DAWN + HOUR)}`);
  expect(screen.getByTestId('factor-wind')).toHaveTextContent(/Bad/);
  expect(screen.getByText(ENTERED)).toBeVisible();

  act(() => router.navigate('/which-stand'));
  await settle();
  expect(screen.getByTestId('ranking')).toHaveTextContent(/Bean field · Good.*Entered wind/s);
});
