/** Upgrade: what premium adds, and the two ways to buy it, at the store's own prices. */
import { useEffect, useState } from 'react';
import { links } from '@/core/navigation/links';
import { MOST_SPOTS, MOST_STANDS } from '@/core/tiers/access';
import { TRIAL_DAYS, type Plan, type Product } from '@/core/tiers/billing';
import { billing, useEntitlement, useTier } from '@/state/tier';
import { Button } from '../components/Button';
import { Card, LabeledValue, Heading } from '../components/Card';
import { Notice } from '../components/Notice';
import { Screen } from '../page/Screen';
import { IconText } from '../stands/ScentFacts';
import { Text } from '../components/Text';
import { RestoreRow } from './RestoreRow';

const ADDS = [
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

const SOURCES = {
  annual: 'annual',
  lifetime: 'lifetime',
  family: 'shared by your family',
  trial: 'free trial',
};

export function useTierText() {
  const { source } = useEntitlement();
  if (useTier() === 'free') return 'Free tier';
  return ['Premium is active', source && SOURCES[source], billing.isTest && 'test purchase']
    .filter(Boolean)
    .join(' · ');
}

function Offer({
  product: { id, price, trial, familyShareable },
  onBuy,
}: {
  product: Product;
  onBuy: (() => void) | null;
}) {
  const annual = id === 'annual';
  const terms = [
    trial && `${TRIAL_DAYS}-day free trial first.`,
    annual ? 'Renews every year until you cancel it in the store.' : 'Pay once.',
    familyShareable && 'Includes Family Sharing.',
  ];
  const action = trial ? `Start ${TRIAL_DAYS}-day trial` : `Buy ${id}`;
  return (
    <Card>
      <LabeledValue
        name={annual ? 'Annual' : 'Lifetime'}
        value={annual && !billing.isTest ? `${price} a year` : price}
      />
      <Text kind="note">{terms.filter(Boolean).join(' ')}</Text>
      <Button tone="primary" onPress={onBuy}>
        {billing.isTest ? `${action} (test)` : action}
      </Button>
    </Card>
  );
}

export function UpgradeScreen() {
  const premium = useTier() === 'premium';
  const { source } = useEntitlement();
  const tierText = useTierText();
  const [products, setProducts] = useState<Product[]>();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<keyof typeof OUTCOMES | 'buying'>();
  useEffect(() => void billing.getProducts().then(setProducts, () => setProducts([])), [attempt]);

  const buy = (id: Plan) => {
    setState('buying');
    billing.purchase(id).then(setState, () => setState('failed'));
  };
  const subscribed = premium && (source === 'annual' || source === 'trial');
  const offered = products?.filter(({ id }) => !premium || (subscribed && id === 'lifetime')) ?? [];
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
          {!products && <Text>Asking the store for its prices…</Text>}
          {products?.length === 0 && (
            <Notice text="The store could not be reached.">
              <Button onPress={() => setAttempt(attempt + 1)}>Retry</Button>
            </Notice>
          )}
          {offered.map((product) => (
            <Offer
              key={product.id}
              product={product}
              onBuy={state === 'buying' ? null : () => buy(product.id)}
            />
          ))}
          {subscribed && (
            <Text kind="note">
              Buying lifetime does not end a subscription. Cancel that in the store.
            </Text>
          )}
          <Card>
            <RestoreRow />
          </Card>
        </>
      }
    >
      {premium && <Notice calm icon="tick" role="alert" text={tierText} />}
      <Card testID="upgrade">
        <Heading title="Premium adds" />
        {ADDS.map((text) => (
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
