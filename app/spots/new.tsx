export { SpotForm as default } from '@/ui/spots/SpotForm';
