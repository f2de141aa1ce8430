export { TabNavigator as default } from '@/ui/page/Navigators';
