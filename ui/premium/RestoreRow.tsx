/** Asks the store again what this account owns, which on iOS may ask the user to sign in. */
import { useState } from 'react';
import { billing } from '@/state/tier';
import { LinkRow } from '../components/Card';

const OUTCOMES = {
  premium: 'Premium is active.',
  free: 'The store lists no purchase for this account.',
};

export function RestoreRow() {
  const [outcome, setOutcome] = useState<string | null>();
  function restore() {
    setOutcome(null);
    billing.restore().then(
      ({ tier }) => setOutcome(OUTCOMES[tier]),
      () => setOutcome('The store could not be reached. Nothing has changed.'),
    );
  }
  return (
    <LinkRow
      icon="refresh"
      title="Restore purchases"
      detail={outcome === null ? 'Asking the store…' : outcome}
      onPress={outcome === null ? null : restore}
    />
  );
}
