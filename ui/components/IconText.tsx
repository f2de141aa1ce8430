/** A fact in a line of its own, behind an icon. */
import { Row, a11yGroup } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  warns?: boolean;
  testID?: string;
}

export const IconText = ({ icon, text, warns, testID }: Props) => (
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
