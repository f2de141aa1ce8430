import { expect, it } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { applyStoreAnswer } from '@/core/tiers/storeAnswer';
import { useStored } from '@/state/stored';
import { Themes } from '@/ui/page/Themes';
import { PremiumEndedNotice } from '@/ui/premium/PremiumEndedNotice';
import { DAWN, HOUR } from '../support/builders';

const OWNED = { owned: { source: 'annual' }, revoked: false, online: true };
const NOTHING = { ...OWNED, owned: null };

function storeAnswers(answer, day) {
  const now = DAWN + day * 24 * HOUR;
  act(() =>
    useStored.setState(({ entitlement }) => ({
      entitlement: applyStoreAnswer(entitlement, answer, now),
    })),
  );
  return screen.queryByText(/^Premium has ended, so alerts and widgets have stopped/) !== null;
}

it('tells of each lapse until it is acknowledged, and never tells someone who had no premium', () => {
  render(<PremiumEndedNotice />, { wrapper: Themes });
  expect([storeAnswers(NOTHING, 0), storeAnswers(OWNED, 1)]).toEqual([false, false]);
  expect([2, 3, 4].map((day) => storeAnswers(NOTHING, day))).toEqual([false, true, true]);

  fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
  expect([storeAnswers(NOTHING, 5), storeAnswers(OWNED, 6)]).toEqual([false, false]);
  expect([7, 8].map((day) => storeAnswers(NOTHING, day))).toEqual([false, true]);
});
