/** Asks the store again what this account owns, which on iOS may ask the user to sign in. */
import { useState } from 'react';
import { billing } from '@/state/tier';
import { LinkRow } from '../components/Card';

export function RestoreRow() {
  const [outcome, setOutcome] = useState<string | null>();
  async function restore() {
    setOutcome(null);
    try {
      const { tier } = await billing.restore();
      setOutcome(
        tier === 'premium' ? 'Premium is active.' : 'The store lists no purchase for this account.',
      );
    } catch {
      setOutcome('The store could not be reached. Nothing has changed.');
    }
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
