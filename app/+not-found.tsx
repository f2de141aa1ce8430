export { NotFound as default } from '@/ui/page/ErrorScreens';
