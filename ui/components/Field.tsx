/** A labelled text field, with its error beside it. */
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FONTS, RADIUS, TARGET } from '@/theme';
import { Column, Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

/** The iOS decimal pad has no minus sign, and only one of comma and point. */
const KEYPADS = {
  text: 'default',
  number: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

interface Props extends TextInputProps {
  label: string;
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
  inRow: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * textScale },
}));

export const FieldError = ({ children }: { children: string }) => (
  <Row gap={6} role="alert">
    <Icon name="info" size={16} color="bad" />
    <Text kind="label" color="bad">
      {children}
    </Text>
  </Row>
);

export function Field({ label, unit, error, keypad = 'text', inRow, ...rest }: Props) {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const title = unit ? `${label} (${unit})` : label;
  return (
    <Column style={inRow && styles.inRow}>
      <Text kind="label">{title}</Text>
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
        {...rest}
      />
      {!!error && <FieldError>{error}</FieldError>}
    </Column>
  );
}

/** Fields side by side, each as tall as its own error needs. */
export const FIELD_ROW = { alignItems: 'flex-start' } as const;
