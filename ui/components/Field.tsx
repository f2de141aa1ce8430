/** A labelled text field, with its error beside it. */
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { withoutEmoji } from '@/core/text/emoji';
import { FONTS, RADIUS, TARGET } from '@/theme';
import { Column, Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './makeStyles';
import { useAnnouncement } from './useAnnouncement';

/** The iOS decimal pad has no minus sign, and only one of comma and point. */
const KEYPADS = {
  text: 'default',
  number: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

/** Before Android 10 a view cannot blend, and the tint would hide the text. */
const canBlend = () => Platform.OS !== 'android' || Platform.Version >= 29;

interface Props extends TextInputProps {
  label: string;
  value: string;
  unit?: string;
  error?: string;
  keypad?: keyof typeof KEYPADS;
  /** Shares a wrapping row with other fields. */
  inRow?: boolean;
}

const useStyles = makeStyles(({ colors, ownTextScale, textScale }) => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.heading,
    fontFamily: FONTS.semibold,
    fontSize: 17 * ownTextScale,
  },
  wrong: { borderColor: colors.bad, borderWidth: 2.5 },
  // Typed text must stay as it is, so an emoji's green and blue are multiplied away.
  tint: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.heading,
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
  box: {
    isolation: 'isolate',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  inRow: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * textScale },
}));

export function FieldError({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Row gap={6} role="alert" aria-live="polite">
      <Icon name="info" size={16} color="bad" />
      <Text kind="label" color="bad">
        {children}
      </Text>
    </Row>
  );
}

export function Field({ label, unit, error, keypad = 'text', inRow, value, ...rest }: Props) {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const title = unit ? `${label} (${unit})` : label;
  const tinted = name === 'red' && canBlend() && withoutEmoji(value) !== value;
  return (
    <Column style={inRow && styles.inRow}>
      <Text kind="label">{title}</Text>
      <View style={styles.box}>
        <TextInput
          aria-label={title}
          aria-invalid={!!error}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          keyboardType={KEYPADS[keypad]}
          keyboardAppearance={name === 'light' ? 'light' : 'dark'}
          selectionColor={colors.outline}
          cursorColor={colors.accent}
          placeholderTextColor={name === 'red' ? colors.outline : colors.muted}
          contextMenuHidden={name === 'red' && keypad === 'number'}
          style={[styles.input, !!error && styles.wrong]}
          value={value}
          {...rest}
        />
        {tinted && <View testID="emoji-tint" style={styles.tint} />}
      </View>
      {!!error && <FieldError>{error}</FieldError>}
    </Column>
  );
}
