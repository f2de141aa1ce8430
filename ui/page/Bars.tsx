/** The bars that float at the foot of a screen, within reach of the thumb. */
import type { ViewProps } from 'react-native';
import { Button, IconButton, type ButtonProps } from '../components/Button';
import { Card } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Touchable, type TouchableProps } from '../components/Touchable';

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    borderRadius: 32,
    borderColor: colors.line,
    backgroundColor: colors.bar,
  },
  fill: { flex: 1 },
}));

export const FloatingBar = (props: ViewProps) => <Card {...props} style={useStyles().bar} />;

/** A screen's one main action. */
export const ButtonBar = (props: ButtonProps) => (
  <FloatingBar>
    <Button {...props} tone="primary" style={useStyles().fill} />
  </FloatingBar>
);

interface StepProps extends TouchableProps {
  unit: 'hour' | 'day';
  previous: TouchableProps['onPress'];
  next: TouchableProps['onPress'];
}

/** What is shown, as a button between one step back and one on. */
export function StepBar({ unit, previous, next, ...middle }: StepProps) {
  const styles = useStyles();
  const arrow = (icon: 'previous' | 'next') => ({ icon, testID: `${icon}-${unit}` });
  return (
    <FloatingBar>
      <IconButton
        {...arrow('previous')}
        tone="primary"
        label={`Previous ${unit}`}
        onPress={previous}
      />
      <Touchable {...middle} aria-live="polite" style={styles.fill} />
      <IconButton {...arrow('next')} tone="primary" label={`Next ${unit}`} onPress={next} />
    </FloatingBar>
  );
}
