/** The way to cancel. It stays after a lapse or a lifetime purchase, as a subscription may still be charging. */
import { billing, useEntitlement } from '@/state/tier';
import { Divider } from '../components/Card';
import { ExternalRow } from '../settings/ExternalRow';

export function ManageRow() {
  const { source } = useEntitlement();
  if (!source || !billing.manageSubscription) return null;
  return (
    <>
      <ExternalRow
        title="Manage subscription"
        detail="Change or cancel it in the store."
        open={billing.manageSubscription}
        failure="The store did not open. Open it yourself, and look under Subscriptions in your account."
      />
      <Divider />
    </>
  );
}
