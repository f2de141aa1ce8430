export { ImportScreen as default } from '@/ui/files/ImportScreen';
