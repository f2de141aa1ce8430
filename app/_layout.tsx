export { Root as default } from '@/ui/page/Navigators';

/** A link opens its screen on top of the tabs, so that Back always has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
