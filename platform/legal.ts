/** Where the terms and the published privacy policy are. A store build cannot be made without them. */
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const APPLE_STANDARD_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export const termsUrl =
  process.env.EXPO_PUBLIC_TERMS_URL || (Platform.OS === 'ios' ? APPLE_STANDARD_TERMS : null);

export const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL || null;

export const openWebPage = (url: string) => openURL(url);
