/** A verdict is always a word, a shape and a colour, so it survives red mode and colour blindness. */
import { View, type ViewProps } from 'react-native';
import type { Hour } from '@/core/forecast/timeline';
import type { Display } from '@/core/text/units';
import { LEVEL_WORDS, reasonText } from '@/core/wind/reason';
import { gradeName, type Grade, type Verdict } from '@/core/wind/verdict';
import { isStrong } from '@/core/wind/view';
import { STRONG_WIND_CAUTION } from '@/core/wind/words';
import { RADIUS } from '@/theme';
import { a11yGroup } from '../components/Box';
import { Icon } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';

/** A null grade stands for no verdict. */
export const verdictColor = (grade: Grade | null) => (grade === null ? 'muted' : gradeName(grade));

export const VerdictMark = ({ grade, size = 24 }: { grade: Grade | null; size?: number }) => {
  const name = grade === null ? 'unknown' : gradeName(grade);
  const outlined = name === 'unknown' || name === 'wrongSide';
  return (
    <Icon name={name} size={size} color={verdictColor(grade)} weight={outlined ? 'bold' : 'fill'} />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.tile,
  },
  good: { backgroundColor: colors.goodTint },
  marginal: { backgroundColor: colors.marginalTint },
  wrongSide: { backgroundColor: colors.wrongSideTint },
  bad: { backgroundColor: colors.badTint },
  muted: { backgroundColor: colors.inset },
}));

interface PanelProps extends ViewProps {
  grade: Grade | null;
  markSize?: number;
}

export function VerdictPanel({ grade, markSize = 30, children, style, ...rest }: PanelProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.panel, styles[verdictColor(grade)], style]}>
      <VerdictMark grade={grade} size={markSize} />
      {children}
    </View>
  );
}

interface BadgeProps extends Pick<ViewProps, 'testID' | 'style'> {
  verdict: Verdict;
  display: Display;
  /** The stand, where more than one could be meant. */
  name?: string;
}

export function VerdictBadge({ verdict, display, name, testID, style }: BadgeProps) {
  const { level, grade } = verdict;
  const title = name ? `${name} · ${LEVEL_WORDS[level]}` : LEVEL_WORDS[level];
  const reason = reasonText(verdict, display);
  return (
    <VerdictPanel
      grade={grade}
      markSize={name ? 30 : 40}
      style={style}
      {...a11yGroup(title, reason)}
    >
      <Text kind="note" color="body" testID={testID}>
        <Text kind={name ? 'figure' : 'title'} color={verdictColor(grade)}>
          {title}
        </Text>
        {`\n${reason}`}
      </Text>
    </VerdictPanel>
  );
}

/** Shown wherever a stand is suggested or opened for these hours. */
export const StrongWindCaution = ({ hours }: { hours: readonly Hour[] }) =>
  hours.some(({ wind }) => isStrong(wind)) && (
    <Text kind="label" color="warning">
      {STRONG_WIND_CAUTION}
    </Text>
  );
