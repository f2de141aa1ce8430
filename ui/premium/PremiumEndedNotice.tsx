/** Says once that premium has ended, since nobody notices an alert that does not come. */
import { View } from 'react-native';
import { links } from '@/core/navigation/links';
import { lapseId } from '@/core/tiers/entitlementText';
import { changeSettings, useSetting } from '@/state/settings';
import { useEntitlement } from '@/state/tier';
import { CARD_GAP } from '@/theme';
import { Button } from '../components/Button';
import { makeStyles } from '../components/makeStyles';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';

const useStyles = makeStyles(() => ({ aboveCards: { marginBottom: CARD_GAP } }));

export function PremiumEndedNotice() {
  const styles = useStyles();
  const lapse = lapseId(useEntitlement());
  const acknowledged = useSetting('premiumEndNoticeFor');
  if (!lapse || lapse === acknowledged) return null;
  return (
    <View style={styles.aboveCards}>
      <Notice
        role="alert"
        icon="lock"
        testID="premium-ended"
        text="Premium has ended, so alerts and widgets have stopped. Nothing has been deleted."
      >
        <Button onPress={() => goTo(links.upgrade)}>Upgrade</Button>
        <Button onPress={() => changeSettings({ premiumEndNoticeFor: lapse })}>Got it</Button>
      </Notice>
    </View>
  );
}
