/** The round card that everything sits on, its heading, and the rows inside it. */
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { GUTTER, RADIUS } from '@/theme';
import { Column, Row, a11yGroup } from './Box';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

/** The shadow goes in as a plain style, since styled-components would turn it into iOS-only props. */
export const Card = styled.View.attrs(({ theme }) => ({
  style: { boxShadow: `0 6px 14px -6px ${theme.colors.shadow}` },
}))(({ theme: { colors } }) => ({
  gap: 12,
  padding: GUTTER - 1,
  borderRadius: RADIUS.card,
  borderWidth: 1,
  borderColor: colors.cardEdge,
  backgroundColor: colors.card,
}));

/** A lighter card, for the rows of a long list. */
export const useTile = makeStyles(({ colors }) => ({
  tile: {
    gap: 4,
    paddingVertical: 12,
    paddingHorizontal: GUTTER - 1,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
}));

export const Divider = styled.View(({ theme }) => ({
  height: 1,
  backgroundColor: theme.colors.line,
}));

interface HeadingProps {
  title: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Heading({ title, icon, children }: HeadingProps) {
  return (
    <Row wrap gap={12} style={{ justifyContent: 'space-between' }}>
      <Row style={{ maxWidth: '100%' }}>
        {icon && <Icon name={icon} size={16} color="muted" />}
        <Text kind="section" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

/** A named value. It wraps onto two lines when the text is large. */
export function LabeledValue({
  name,
  value,
  testID,
}: {
  name: string;
  value: string;
  testID?: string;
}) {
  return (
    <Row
      wrap
      gap={0}
      style={{ justifyContent: 'space-between', columnGap: 12 }}
      {...a11yGroup(name, value)}
    >
      <Text>{name}</Text>
      <Text kind="figure" testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Makes it one of a list of choices, with a tick on the chosen one. */
  chosen?: boolean;
  onPress: (() => void) | null;
  testID?: string;
}

export function LinkRow({ title, detail, icon, chosen, ...rest }: LinkRowProps) {
  return (
    <Touchable {...rest} role={chosen === undefined ? 'button' : 'radio'} aria-checked={chosen}>
      <Row gap={12}>
        {icon && <Icon name={icon} color="accent" weight="regular" />}
        <Column grow gap={0}>
          <Text kind="strong">{title}</Text>
          {!!detail && <Text kind="note">{detail}</Text>}
        </Column>
        {chosen !== false && <Icon name={chosen ? 'tick' : 'next'} size={16} color="muted" />}
      </Row>
    </Touchable>
  );
}
