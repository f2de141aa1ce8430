/** An hour's wind in full: where it comes from, speed and gust, and its shift. */
import { View } from 'react-native';
import type { Hour } from '@/core/forecast/timeline';
import { downwind } from '@/core/geo/angles';
import type { Display } from '@/core/text/units';
import type { WindView } from '@/core/wind/view';
import { directionText, fullWindText, shiftText, speedFigures, windText } from '@/core/wind/words';
import { useDisplay } from '@/state/settings';
import { Row, a11yGroup } from '../components/Box';
import { Icon } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';

/** It points downwind, like the cone, and never stands without the words. */
function DownwindArrow({ wind: { fromDeg } }: { wind: WindView }) {
  return (
    <View style={{ transform: [{ rotate: `${fromDeg === null ? 0 : downwind(fromDeg)}deg` }] }}>
      <Icon name={fromDeg === null ? 'unknown' : 'arrow'} size={22} />
    </View>
  );
}

/** Nested in a text, on a line of its own. */
export const ShiftLine = ({ wind: { shift } }: { wind: WindView }) =>
  shift && <Text kind="small" color="warning">{`\n${shiftText(shift)}`}</Text>;

export const disagreementText = ({ disagreeingForecast: wind }: Hour, display: Display) =>
  wind && `The forecast says ${windText(wind, display)}`;

/** Where an entered wind is judged: the first real forecast of these hours that is far from it. */
export function Disagreement({ hours }: { hours: readonly Hour[] }) {
  const display = useDisplay();
  const hour = hours.find(({ disagreeingForecast }) => disagreeingForecast);
  return (
    hour && (
      <Text kind="small" color="warning">
        {disagreementText(hour, display)}
      </Text>
    )
  );
}

/** It keeps room for a shift, so that what lies below stays put from hour to hour. */
const useStyles = makeStyles(({ textScale }) => ({
  wind: { minHeight: 40 * textScale, paddingHorizontal: 6 },
}));

interface Props {
  hour: Hour | null;
  display: Display;
  /** When it blows, where the screen does not say. */
  label?: string;
  testID?: string;
}

export function WindFigures({ hour, display, label, testID }: Props) {
  const styles = useStyles();
  if (!hour)
    return (
      <Row style={styles.wind}>
        <Text kind="strong">No wind is known for this hour.</Text>
      </Row>
    );
  const { wind } = hour;
  const { speed, gust, unit } = speedFigures(wind, display);
  const disagreement = disagreementText(hour, display);
  return (
    <Row style={styles.wind} {...a11yGroup(label, fullWindText(wind, display), disagreement)}>
      <DownwindArrow wind={wind} />
      <Text kind="small">
        {!!label && `${label}  `}
        <Text kind="small" testID={testID}>
          <Text kind="figure">{`${directionText(wind)}  ${speed}`}</Text>
          {gust !== null && ' gusting '}
          {gust !== null && <Text kind="figure">{gust}</Text>}
          {` ${unit}`}
          <ShiftLine wind={wind} />
        </Text>
        {!!disagreement && <Text kind="small" color="warning">{`\n${disagreement}`}</Text>}
      </Text>
    </Row>
  );
}
