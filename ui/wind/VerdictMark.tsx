/** A verdict is always a word, a shape and a colour, so it survives red mode and colour blindness. */
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Display } from '@/core/text/units';
import { LEVEL_WORDS, reasonText } from '@/core/wind/reason';
import type { Level, Verdict } from '@/core/wind/verdict';
import { RADIUS } from '@/theme';
import { a11yGroup } from '../components/Box';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';

/** Null stands for no verdict. */
type Shown = Level | null;

export const verdictColor = (level: Shown) => level ?? 'muted';

export const VerdictMark = ({ level, size = 24 }: { level: Shown; size?: number }) => (
  <Icon
    name={level ?? 'unknown'}
    size={size}
    color={verdictColor(level)}
    weight={level ? 'fill' : 'bold'}
  />
);

export const useVerdictBackgrounds = makeStyles(({ colors }) => ({
  good: { backgroundColor: colors.goodTint },
  marginal: { backgroundColor: colors.marginalTint },
  bad: { backgroundColor: colors.badTint },
  muted: { backgroundColor: colors.inset },
}));

const PANEL = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingVertical: 12,
  paddingHorizontal: 14,
  borderRadius: RADIUS.field,
} as const;

interface PanelProps extends ViewProps {
  level: Shown;
  markSize?: number;
  children: ReactNode;
}

export function VerdictPanel({ level, markSize = 30, children, ...rest }: PanelProps) {
  return (
    <View {...rest} style={[PANEL, useVerdictBackgrounds()[verdictColor(level)]]}>
      <VerdictMark level={level} size={markSize} />
      {children}
    </View>
  );
}

interface BadgeProps {
  verdict: Verdict;
  display: Display;
  /** The stand, where more than one could be meant. */
  name?: string;
  testID?: string;
}

export function VerdictBadge({ verdict, display, name, testID }: BadgeProps) {
  const { level } = verdict;
  const title = name ? `${name} · ${LEVEL_WORDS[level]}` : LEVEL_WORDS[level];
  const reason = reasonText(verdict, display);
  return (
    <VerdictPanel level={level} markSize={name ? 30 : 40} {...a11yGroup(title, reason)}>
      <Text testID={testID}>
        <Text kind={name ? 'figure' : 'title'} color={level}>
          {title}
        </Text>
        {`\n${reason}`}
      </Text>
    </VerdictPanel>
  );
}
