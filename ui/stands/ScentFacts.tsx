/** The cone, the lanes in it and the walk in, in words. They stand without the map. */
import type { Air } from '@/core/forecast/timeline';
import type { Stand } from '@/core/library/records';
import type { Display } from '@/core/text/units';
import { coneText, inCone, lanesText } from '@/core/wind/cone';
import { walkIn, walkInText } from '@/core/wind/walkIn';
import { Row, a11yGroup } from '../components/Box';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';

interface LineProps {
  icon: IconName;
  text: string;
  warns?: boolean;
  testID?: string;
}

export const IconText = ({ icon, text, warns, testID }: LineProps) => (
  <Row gap={10} {...a11yGroup(text)}>
    <Icon
      name={warns ? 'info' : icon}
      color={warns ? 'warning' : 'muted'}
      weight={warns ? 'fill' : 'regular'}
    />
    <Text kind={warns ? 'strong' : 'body'} color={warns ? 'warning' : undefined} testID={testID}>
      {text}
    </Text>
  </Row>
);

interface Props {
  stand: Stand;
  air: Air | null;
  display: Display;
  /** Gives the lines their test ids. Only the screen's own set has them. */
  main?: boolean;
}

export function ScentFacts({ stand, air, display, main }: Props) {
  const lanes = air && lanesText(air.cone, stand.lanes);
  const walk = walkIn(stand, air);
  return (
    <>
      {air && <IconText icon="wind" text={coneText(air.cone)} testID={main ? 'cone' : undefined} />}
      {air && !!lanes && (
        <IconText
          icon="locate"
          text={lanes}
          warns={stand.lanes.some(({ bearingDeg }) => inCone(air.cone, bearingDeg))}
        />
      )}
      {walk && (
        <IconText
          icon="compass"
          text={walkInText(walk, display)}
          warns={walk.scented}
          testID={main ? 'walk-in' : undefined}
        />
      )}
    </>
  );
}
