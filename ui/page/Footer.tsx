/** Holds a screen's floating bar, with the page scrolling on behind its upper half. */
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme';
import { makeStyles } from '../components/makeStyles';

/** The event at which KeyboardAvoidingView shortens the page, so that both happen in one layout. */
const KEYBOARD_SHOWS = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

const useStyles = makeStyles(() => ({
  footer: { gap: 8, paddingHorizontal: GUTTER },
  overlap: { marginTop: -30 },
}));

export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // A phone scrolls the focused field to the very edge of the page, where an overlap would hide it.
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(KEYBOARD_SHOWS, () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return (
    <View
      testID="footer"
      style={[styles.footer, !typing && styles.overlap, { paddingBottom: Math.max(bottom, 12) }]}
    >
      {children}
    </View>
  );
}
