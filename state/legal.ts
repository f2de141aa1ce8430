/** The legal pages on the web, for the screens that link to them. */
export { openWebPage, privacyUrl, termsUrl } from '@/platform/legal';
