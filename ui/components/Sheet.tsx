/** Sheets and dialogs. The system's own cannot be drawn in red. On a wide window they keep to one pane. */
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER } from '@/theme';
import { usePanes } from '../page/panes';
import { Button } from './Button';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles } from './makeStyles';

/**
 * Closes the sheet, and runs `action` once it has gone. Use it to navigate or to open another
 * sheet: iOS can freeze if the screen under a presented Modal changes.
 */
type CloseThen = (action: () => void) => void;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode | ((closeThen: CloseThen) => ReactNode);
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** The content fills the sheet and does its own scrolling, if any. */
  fill?: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.scrim },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  place: {
    flex: 1,
    zIndex: 1,
    justifyContent: 'flex-end',
    alignSelf: 'flex-end',
    pointerEvents: 'box-none',
  },
  inset: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  fill: { flex: 1 },
}));

export function Sheet({ title, onClose, children, footer, fill }: Props) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const { paneWidth } = usePanes();
  const [pending, setPending] = useState<{ action: () => void } | null>(null);
  // A Modal keeps its content until it is dismissed. Unlike `onDismiss`, that holds on Android too.
  const [presented, setPresented] = useState<View | null>(null);
  const dismissed = !!pending && !presented;
  const finish = useEffectEvent(() => {
    onClose();
    pending?.action();
  });
  useEffect(() => {
    if (dismissed) finish();
  }, [dismissed]);
  const content =
    typeof children === 'function' ? children((action) => setPending({ action })) : children;

  return (
    <Modal
      transparent
      visible={!pending}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View ref={setPresented} style={styles.window} onAccessibilityEscape={onClose}>
        <GestureHandlerRootView>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.place, { width: paneWidth, marginTop: top + 12, marginRight: right }]}
          >
            <SheetPanel title={title} fill={fill} onClose={onClose}>
              {fill ? (
                <View style={[styles.inset, styles.fill]}>{content}</View>
              ) : (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.inset}
                >
                  {content}
                </ScrollView>
              )}
              {footer && <View style={styles.inset}>{footer}</View>}
            </SheetPanel>
          </KeyboardAvoidingView>
          {/* Last, so that the focus starts on Close. While typing, it only puts the keyboard away. */}
          <Touchable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            testID="scrim"
            style={styles.scrim}
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          />
        </GestureHandlerRootView>
      </View>
    </Modal>
  );
}

interface DialogProps {
  title: string;
  text: string;
  confirm: string;
  cancel: string;
  /** Runs once the dialog has gone, straight after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function Dialog({ title, text, confirm, cancel, onConfirm, onClose }: DialogProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {(closeThen) => (
        <>
          <Text>{text}</Text>
          <Button tone="danger" onPress={() => closeThen(onConfirm)}>
            {confirm}
          </Button>
          <Button tone="primary" onPress={onClose}>
            {cancel}
          </Button>
        </>
      )}
    </Sheet>
  );
}
