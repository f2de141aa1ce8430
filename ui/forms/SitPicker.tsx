/** Ticks any number of sits. */
import type { SitKind } from '@/core/library/records';
import { SIT_NAMES } from '@/core/sits/words';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';

interface Props {
  label: string;
  kinds: readonly SitKind[];
  isOn: (kind: SitKind) => boolean;
  onToggle: (kind: SitKind) => void;
}

export const toggled = (kinds: readonly SitKind[], kind: SitKind) =>
  kinds.includes(kind) ? kinds.filter((each) => each !== kind) : [...kinds, kind];

const useStyles = makeStyles(({ textScale }) => ({
  sit: { flexGrow: 1, flexBasis: '40%', minWidth: 120 * textScale },
}));

export function SitPicker({ label, kinds, isOn, onToggle }: Props) {
  const styles = useStyles();
  return (
    <>
      <Text kind="label">{label}</Text>
      <Row wrap gap={6} role="group" aria-label={label}>
        {kinds.map((kind) => (
          <Button
            key={kind}
            role="checkbox"
            aria-checked={isOn(kind)}
            icon={isOn(kind) ? 'tick' : 'plus'}
            tone={isOn(kind) ? 'primary' : 'quiet'}
            style={styles.sit}
            onPress={() => onToggle(kind)}
          >
            {SIT_NAMES[kind]}
          </Button>
        ))}
      </Row>
      {kinds.includes('night') && isOn('night') && (
        <Text kind="note">A night sit is outside your hours. Check the regulations.</Text>
      )}
    </>
  );
}
