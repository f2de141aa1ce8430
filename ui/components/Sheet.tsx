/** Sheets and dialogs. The system's own cannot be drawn in red. On a wide window they keep to one pane. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER, RADIUS } from '@/theme';
import { Row } from './Box';
import { Button, IconButton } from './Button';
import { usePanes } from '../page/panes';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** The content fills the sheet and does its own scrolling, if any. */
  fill?: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, justifyContent: 'flex-end', alignSelf: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: 10,
    paddingTop: 12,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.page,
  },
  inset: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  fill: { flex: 1 },
}));

export function Sheet({ title, onClose, children, footer, fill }: Props) {
  const styles = useStyles();
  const { top, bottom, right } = useSafeAreaInsets();
  const { paneWidth } = usePanes();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.place, { width: paneWidth, marginTop: top + 12, marginRight: right }]}
        >
          <View
            style={[styles.sheet, fill && styles.fill, { paddingBottom: Math.max(bottom, GUTTER) }]}
          >
            <Row style={styles.inset}>
              <Text kind="heading" role="heading" maxFontSizeMultiplier={1.5} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            {fill ? (
              <View style={[styles.inset, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.inset}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.inset}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface DialogProps {
  title: string;
  text: string;
  confirm: string;
  cancel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function Dialog({ title, text, confirm, cancel, onConfirm, onClose }: DialogProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{text}</Text>
      <Button tone="danger" onPress={onConfirm}>
        {confirm}
      </Button>
      <Button tone="primary" onPress={onClose}>
        {cancel}
      </Button>
    </Sheet>
  );
}
