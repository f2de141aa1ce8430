export { SpotsScreen as default } from '@/ui/spots/SpotsScreen';
