import { beforeEach, describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getStored } from '@/state/stored';
import { DAWN, HOUR, aRule, aSpot, aStand, isoOf } from '../support/builders';
import { FARM, open, press, settle } from './app';
import { centre } from './fakes/notifications';

beforeEach(() => {
  centre.permission = { status: 'granted', granted: true, canAskAgain: true };
  centre.pending.clear();
});

describe('alerts', () => {
  it('show the banner that links to settings once permission is refused', async () => {
    centre.permission = { status: 'undetermined', granted: false, canAskAgain: true };
    centre.answer = { status: 'denied', granted: false, canAskAgain: true };
    await open('/alerts');
    expect(screen.queryByText('Open settings')).toBeNull();
    await press(/Hunting hours/, 'switch');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
    expect(centre.pending.size).toBe(0);
  });

  it('open the stand and the hour when one starts the app', async () => {
    const link = `/stands/oak?at=${isoOf(DAWN + HOUR)}`;
    centre.launchedBy = { notification: { request: { content: { data: { link } } } } };
    await open('/', { ...FARM, alertRules: [aRule('windShift', 'oak')] });
    await waitFor(() => expect(screen.getByTestId('verdict')).toHaveTextContent(/^Bad/));
  });
});

describe('the Alerts screen', () => {
  const TWO_SPOTS = {
    ...FARM,
    spots: [aSpot(), aSpot({ id: 'lease', name: 'River lease', lat: 44.6 })],
    stands: [
      aStand(),
      aStand({ id: 'elm', name: 'Elm' }),
      aStand({ id: 'cedar', name: 'Cedar', spotId: 'lease', lat: 44.6 }),
    ],
  };
  const card = () => screen.getByTestId('alert-windShift');
  const turn = (name) => press(new RegExp(`^${name}`), 'switch');
  const watched = () =>
    getStored()
      .alertRules.flatMap(({ enabled, targetId }) => (enabled ? targetId : []))
      .sort();

  it('lets stands be chosen before anything is on, and keeps them through off and on', async () => {
    await open('/alerts', TWO_SPOTS);
    await press('Choose: stands for Wind shifts');
    await turn('Oak');
    await turn('Cedar');
    expect([watched(), centre.pending.size]).toEqual([[], 0]);
    await turn('Wind shifts');
    expect(watched()).toEqual(['cedar', 'oak']);
    await turn('Wind shifts');
    expect([watched(), centre.pending.size]).toEqual([[], 0]);
    expect(card()).toHaveTextContent(/For 2 of 3 stands/);
    await turn('Wind shifts');
    expect(watched()).toEqual(['cedar', 'oak']);
  });

  it('stays on through None, and All takes the stands of the filtered spot', async () => {
    await open('/alerts', TWO_SPOTS);
    await turn('Wind shifts');
    expect(card()).toHaveTextContent(/For all 3 stands/);
    await press('Choose: stands for Wind shifts');
    await press('None for Wind shifts');
    expect(watched()).toEqual([]);
    expect(card()).toHaveTextContent(/No stand chosen/);
    await press('Filter: All spots');
    await press('Home farm', 'radio');
    await press('All for Wind shifts');
    expect(watched()).toEqual(['elm', 'oak']);
  });

  it('says that a threshold is for all stands, and saves it only on release', async () => {
    await open('/alerts', { ...TWO_SPOTS, alertRules: [aRule('windShift', 'oak')] });
    await press('Choose: stands for Wind shifts');
    fireEvent(within(card()).getByLabelText('Wind shifts threshold'), 'layout', {
      nativeEvent: { layout: { width: 226 } },
    });
    await settle();
    const drag = () => getByGestureTestId('Wind shifts threshold drag').handlers;
    act(() => drag().onUpdate({ x: 213 }));
    expect(card()).toHaveTextContent(/180° in 3 h.*One threshold for all your stands/);
    expect(getStored().alertRules).toEqual([aRule('windShift', 'oak')]);
    act(() => drag().onEnd({ x: 213 }, true));
    await settle();
    expect(getStored().alertRules.map((rule) => rule.thresholdNumber)).toEqual([180, 180, 180]);
    expect(watched()).toEqual(['oak']);
  });

  it('says until when alerts are planned: the end of the wind, or the 60th alert', async () => {
    await open('/alerts', { ...FARM, alertRules: [aRule('windShift', 'oak')] });
    expect(screen.getByTestId('upcoming')).toHaveTextContent(
      /Weather alerts for Home farm are planned until Fri 23 Oct 06:00/,
    );
    await turn('Hunting hours');
    expect(screen.getByTestId('upcoming')).toHaveTextContent(/Planned until Wed 18 Nov 06:\d\d/);
  });
});
