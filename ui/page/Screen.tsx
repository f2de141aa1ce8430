/**
 * The frame of every screen: a top bar, cards, and a floating bar within reach of the thumb.
 * `children` and the first rows are the answer and paint first; the other parts follow.
 * Folding moves `aside` to another pane, so state that must survive it lives above this component.
 */
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import type { Link } from '@/core/navigation/links';
import { GUTTER } from '@/theme';
import { Column, Row } from '../components/Box';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { Deferred } from './Deferred';
import { Footer } from './Footer';
import { goBack } from './navigation';
import { Pane, type Rows } from './Pane';
import { HINGE, InPane, usePanes } from './panes';
import { StorageNotice } from './StorageNotice';

/** A title that needs more room than this scrolls with the page, so that it is never cut short. */
const TITLE_CHARACTERS = 26;

export interface ScreenProps<T> {
  title: string;
  caption?: string | null;
  /** Where Back leads when the screen was opened by a link. Tabs have none. */
  parent?: Link;
  actions?: ReactNode;
  children?: ReactNode;
  rows?: Rows<T>;
  below?: ReactNode;
  /** The second pane of a wide window. On a narrow one it follows the rows. */
  aside?: ReactNode;
  end?: ReactNode;
  /** A whole screen for the second pane, in place of `aside`. A narrow window hides it. */
  detail?: ReactNode;
  footer?: ReactNode;
  /** It has text fields outside `children`. */
  form?: boolean;
  onPull?: () => unknown;
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: HINGE,
    backgroundColor: colors.page,
  },
  top: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: 8 },
  hidden: { display: 'none' },
}));

export function Screen<T>({ title, caption, parent, form, onPull, ...parts }: ScreenProps<T>) {
  const { actions, children, rows, below, aside, end, detail, footer } = parts;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { wide, paneWidth: width } = usePanes();
  const inPane = useContext(InPane);
  const split = wide && !inPane;
  const { textScale } = useTheme();
  const titleFits = !(parent || actions) || title.length * textScale ** 2 <= TITLE_CHARACTERS;
  const name = (
    <Text kind={parent ? 'heading' : 'title'} role="heading">
      {title}
    </Text>
  );

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!inPane} style={styles.page}>
      <View style={{ width, paddingTop: top }}>
        <Row gap={12} style={styles.top}>
          {!!parent && !inPane && (
            <IconButton icon="back" label="Back" onPress={() => goBack(parent)} />
          )}
          <Column grow>{titleFits && name}</Column>
          {actions}
        </Row>
        {!inPane && <StorageNotice />}
        <Pane
          rows={rows}
          onPull={onPull}
          end={
            <Deferred live={form}>
              {below}
              {!split && aside}
              {end}
            </Deferred>
          }
        >
          {!titleFits && name}
          {!!caption && <Text kind="note">{caption}</Text>}
          {children}
        </Pane>
        {footer && <Footer>{footer}</Footer>}
      </View>
      {(split || detail) && (
        <View style={[{ width, paddingTop: detail ? 0 : top + 64 }, !split && styles.hidden]}>
          {detail ? (
            <InPane value>{detail}</InPane>
          ) : (
            aside && (
              <Pane>
                <Deferred live={form}>{aside}</Deferred>
              </Pane>
            )
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
