export { PrivacyScreen as default } from '@/ui/settings/PrivacyScreen';
