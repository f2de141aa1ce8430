import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from 'expo-router/testing-library';
import { DAWN, HOUR, aRule, isoOf } from '../support/builders';
import { FARM, open, press } from './app';
import { centre } from './fakes/notifications';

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
