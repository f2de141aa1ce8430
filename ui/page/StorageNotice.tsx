/** Tells the user, on every screen, when their data could not be read or saved. */
import type { Damage, StoredName } from '@/core/library/format';
import { acknowledgeDamage, retryStorage, useStorageHealth } from '@/state/persistence';
import { GUTTER } from '@/theme';
import { Column } from '../components/Box';
import { Button } from '../components/Button';
import { makeStyles } from '../components/makeStyles';
import { Notice } from '../components/Notice';

const NAMES: Record<StoredName, string> = {
  spots: 'spots',
  stands: 'stands',
  profiles: 'score weights',
  alertRules: 'alert rules',
  deletions: 'deletions',
  entitlement: 'purchase',
  settings: 'settings',
  enteredWinds: 'entered wind',
  alertLog: 'alert history',
  forecasts: 'forecasts',
};

const DAMAGE: Record<Damage, (name: string) => string> = {
  damaged: (name) => `Your stored ${name} could not be read.`,
  partial: (name) => `Part of your stored ${name} could not be read.`,
  newer: (name) =>
    `A newer version of the app stored your ${name}, so changes there are not saved until you update.`,
};

const useStyles = makeStyles(() => ({ frame: { paddingHorizontal: GUTTER, paddingBottom: 8 } }));

export function StorageNotice() {
  const styles = useStyles();
  const { unread, damaged, saveFailed } = useStorageHealth();
  const failure = unread.length
    ? `Could not open your ${unread.length > 2 ? 'data' : unread.map((name) => NAMES[name]).join(' and ')}. Nothing is lost, but changes there are not saved yet.`
    : saveFailed &&
      'Could not save. Your changes are kept while the app is open. Free some storage, then retry.';
  if (!failure && !damaged.length) return null;

  const causes = damaged.map(({ name, damage }) => DAMAGE[damage](NAMES[name])).join(' ');
  return (
    <Column style={styles.frame}>
      {failure ? (
        <Notice role="alert" text={failure}>
          <Button onPress={retryStorage}>Retry</Button>
        </Notice>
      ) : (
        <Notice
          role="alert"
          text={`${causes} The rest has opened. The text is kept aside, and can be shared from Settings.`}
        >
          <Button onPress={acknowledgeDamage}>OK</Button>
        </Notice>
      )}
    </Column>
  );
}
