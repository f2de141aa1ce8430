/** How the tier's limits look. What they are is decided in `core/tiers`. */
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { links } from '@/core/navigation/links';
import { MOST_SPOTS, MOST_STANDS, type Access } from '@/core/tiers/access';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ErrorScreen } from '../page/ErrorScreens';
import { goTo } from '../page/navigation';

export const FULL_TEXT = `The limit is ${MOST_SPOTS} spots of ${MOST_STANDS} stands each. Delete one to make room.`;
export const DAY_LOCKED = 'Verdicts and cones after tomorrow are premium. The forecast stays free.';

export const Locked = ({ text, testID }: { text: string; testID?: string }) => (
  <Notice calm icon="lock" text={text} testID={testID}>
    <Button onPress={() => goTo(links.upgrade)}>Upgrade</Button>
  </Notice>
);

export const ReadOnly = () => (
  <Locked text="Read-only on the free tier. Nothing has been deleted." />
);

/** Asked once, as the form opens. Saving the free tier's one record must not then turn it away. */
export function RequireAccess({ access, children }: { access: Access; children: ReactNode }) {
  const [room] = useState(access);
  if (room === 'needsUpgrade') return <Redirect href={links.upgrade} />;
  return room === 'limitReached' ? (
    <ErrorScreen title="No room for more" text={FULL_TEXT} />
  ) : (
    children
  );
}
