/** The plans that this user can still buy, at the store's own prices. */
import { TRIAL_DAYS, type Plan, type Product } from '@/core/tiers/billing';
import { offerText } from '@/core/tiers/entitlementText';
import { billing } from '@/state/tier';
import { Button } from '../components/Button';
import { Card, LabeledValue } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';

const PLAN_NAMES = { annual: 'Annual', lifetime: 'Lifetime' };

function Offer({ product, onBuy }: { product: Product; onBuy: (() => void) | null }) {
  const { id, price, trial } = product;
  const action = trial ? `Start ${TRIAL_DAYS}-day trial` : `Buy ${id}`;
  return (
    <Card>
      <LabeledValue
        name={PLAN_NAMES[id]}
        value={id === 'annual' && !billing.isTest ? `${price} a year` : price}
      />
      <Text kind="note">{offerText(product, billing.isTest)}</Text>
      <Button tone="primary" onPress={onBuy}>
        {billing.isTest ? `${action} (test)` : action}
      </Button>
    </Card>
  );
}

interface Props {
  plans: Plan[];
  /** Undefined until the store has answered. */
  products: Product[] | undefined;
  onBuy: ((plan: Plan) => void) | null;
  onRetry: () => void;
}

export function Offers({ plans, products, onBuy, onRetry }: Props) {
  if (plans.length === 0) return null;
  if (!products) return <Text>Asking the store for its prices…</Text>;
  const offered = plans.flatMap((plan) => products.filter(({ id }) => id === plan));
  const missing = plans.filter((plan) => !offered.some(({ id }) => id === plan));
  return (
    <>
      {missing.length > 0 && (
        <Notice
          text={`The store gave no price for the ${missing.join(' or ')} plan. Check your connection and that you are signed in to it.`}
        >
          <Button onPress={onRetry}>Retry</Button>
        </Notice>
      )}
      {offered.map((product) => (
        <Offer key={product.id} product={product} onBuy={onBuy && (() => onBuy(product.id))} />
      ))}
    </>
  );
}
