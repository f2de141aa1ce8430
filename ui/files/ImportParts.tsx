/** What the steps of Import stands share. */
import type { PlanContext } from '@/core/files/plan';
import { allowanceText } from '@/core/files/words';
import { Notice } from '../components/Notice';
import { Locked } from '../premium/Locks';

export const TITLE = 'Import stands';

/** Upgrade opens on top of this screen, so the list and its ticks are there on return. */
export function Allowance({ context }: { context: PlanContext }) {
  const text = allowanceText(context);
  return context.tier === 'free' ? <Locked text={text} /> : <Notice calm text={text} />;
}
