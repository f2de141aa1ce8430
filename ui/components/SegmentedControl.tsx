/** A choice of one among a few short options, on one line. It wraps when the text is large. */
import { View } from 'react-native';
import { RADIUS } from '@/theme';
import { makeStyles } from './makeStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; text: string; detail?: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
    boxShadow: `inset 0 0 0 1px ${colors.line}`,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.button, borderColor: colors.accent },
}));

export function SegmentedControl<T>({ label, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value: own, text, detail }) => (
        <Touchable
          key={text}
          role="radio"
          label={text}
          aria-checked={own === value}
          style={[styles.segment, own === value && styles.chosen]}
          onPress={() => onChange(own)}
        >
          <Text kind="label" color={own === value ? 'onButton' : 'accent'} center>
            {text}
          </Text>
          {!!detail && (
            <Text kind="small" color={own === value ? 'onButton' : 'muted'} center>
              {detail}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}
