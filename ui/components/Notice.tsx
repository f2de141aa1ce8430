/** Something the user should know, with what they can do about it. */
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS } from '@/theme';
import { Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Panel = styled.View<{ $calm: boolean }>(({ theme: { colors }, $calm }) => ({
  gap: 8,
  paddingVertical: 8,
  paddingHorizontal: 12,
  borderRadius: RADIUS.tile,
  borderWidth: 1,
  borderColor: colors.cardEdge,
  backgroundColor: $calm ? colors.accentTint : colors.warningTint,
}));

interface Props extends Pick<ViewProps, 'testID' | 'role'> {
  text: string;
  icon?: IconName;
  /** Informs rather than warns. */
  calm?: boolean;
  children?: ReactNode;
}

export function Notice({ text, icon = 'info', calm = false, children, ...rest }: Props) {
  const color = calm ? 'accent' : 'warning';
  return (
    <Panel $calm={calm} {...rest}>
      <Row wrap>
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: Math.min(240, text.length * 4) }}>
          <Icon name={icon} color={color} />
          <Text kind="label" color={color}>
            {text}
          </Text>
        </Row>
        {children}
      </Row>
    </Panel>
  );
}
