/** Upgrade: what premium adds, and the two ways to buy it, at the store's own prices. */
import { useEffect, useState } from 'react';
import { links } from '@/core/navigation/links';
import { MOST_SPOTS, MOST_STANDS } from '@/core/tiers/access';
import type { Plan, Product } from '@/core/tiers/billing';
import { billing, useEntitlement, useTier } from '@/state/tier';
import { Card, Heading } from '../components/Card';
import { Notice } from '../components/Notice';
import { Screen } from '../page/Screen';
import { IconText } from '../components/IconText';
import { Text } from '../components/Text';
import { LegalCard } from '../settings/LegalCard';
import { ManageRow } from './ManageRow';
import { Offers } from './Offers';
import { RestoreRow } from './RestoreRow';
import { usePlanText } from './usePlanText';

const BENEFITS = [
  'Verdicts and cones for every forecast day',
  `Up to ${MOST_SPOTS} spots with ${MOST_STANDS} stands each`,
  'Which Stand: the ranking and best windows',
  'The conditions score',
  'Moonlight hours and solunar periods',
  'Alerts and widgets',
];

const OUTCOMES = {
  purchased: null,
  cancelled: null,
  pending:
    'The purchase is waiting for approval or payment. Premium starts when the store confirms it.',
  failed: 'The purchase did not go through. Check your connection and try again.',
};

export function UpgradeScreen() {
  const premium = useTier() === 'premium';
  const { source } = useEntitlement();
  const { status, term } = usePlanText();
  const [products, setProducts] = useState<Product[]>();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<keyof typeof OUTCOMES | 'buying'>();
  // Asked again when the tier changes, because a trial is offered only once.
  useEffect(
    () => void billing.getProducts().then(setProducts, () => setProducts([])),
    [attempt, premium],
  );

  const retry = () => {
    setProducts(undefined);
    setAttempt(attempt + 1);
  };
  const buy = (id: Plan) => {
    setState('buying');
    billing.purchase(id).then(setState, () => setState('failed'));
  };
  const subscribed = premium && (source === 'annual' || source === 'trial');
  const plans: Plan[] = !premium ? ['annual', 'lifetime'] : subscribed ? ['lifetime'] : [];
  const message = state && state !== 'buying' && OUTCOMES[state];

  return (
    <Screen
      title="Upgrade"
      parent={links.home}
      aside={
        <>
          {billing.isTest && (
            <Notice text="Test purchases: this build has no store and takes no money. Family sharing is for App Store purchases." />
          )}
          {!!message && <Notice role="alert" text={message} />}
          <Offers
            plans={plans}
            products={products}
            onBuy={state === 'buying' ? null : buy}
            onRetry={retry}
          />
          {subscribed && !billing.isTest && (
            <Text kind="note">
              Buying lifetime does not end a subscription. Cancel that in the store.
            </Text>
          )}
          <Card>
            <ManageRow />
            <RestoreRow />
          </Card>
          <LegalCard />
        </>
      }
    >
      {premium && <Notice calm icon="tick" role="alert" text={status} />}
      {!!term && <Text>{term}</Text>}
      <Card testID="upgrade">
        <Heading title="Premium adds" />
        {BENEFITS.map((text) => (
          <IconText key={text} icon="tick" text={text} />
        ))}
        <Text kind="note">
          Paid features never move behind a new paywall, and free features are never removed. If
          premium ends, nothing is deleted.
        </Text>
      </Card>
    </Screen>
  );
}
