/** What the steps of Import stands share. */
import type { PlanContext } from '@/core/files/plan';
import { allowanceText } from '@/core/files/words';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { makeStyles } from '../components/makeStyles';
import { Locked } from '../premium/Locks';

export const TITLE = 'Import stands';

const useStyles = makeStyles(() => ({ wide: { flexGrow: 1, flexShrink: 1 } }));

/** Upgrade opens on top of this screen, so the list and its ticks are there on return. */
export function Allowance({ context }: { context: PlanContext }) {
  const text = allowanceText(context);
  return context.tier === 'free' ? <Locked text={text} /> : <Notice calm text={text} />;
}

export const MainButton = (props: Parameters<typeof Button>[0]) => (
  <Button {...props} tone="primary" style={useStyles().wide} />
);
