/** Says once that premium has ended, since nobody notices an alert that does not come. */
import { links } from '@/core/navigation/links';
import { lapseId } from '@/core/tiers/entitlementText';
import { changeSettings, useSetting } from '@/state/settings';
import { useEntitlement } from '@/state/tier';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';

export function PremiumEndedNotice() {
  const lapse = lapseId(useEntitlement());
  const acknowledged = useSetting('premiumEndNoticeFor');
  if (!lapse || lapse === acknowledged) return null;
  return (
    <Notice
      role="alert"
      icon="lock"
      testID="premium-ended"
      text="Premium has ended, so alerts and widgets have stopped. Nothing has been deleted."
    >
      <Button onPress={() => goTo(links.upgrade)}>Upgrade</Button>
      <Button onPress={() => changeSettings({ premiumEndNoticeFor: lapse })}>Got it</Button>
    </Notice>
  );
}
