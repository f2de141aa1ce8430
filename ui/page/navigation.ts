import { router } from 'expo-router';

/** `navigate` rather than `push`, so that a doubled tap in gloves opens one screen. */
export const goTo = (link: string) => router.navigate(link);

/** Back to that screen if it is on the stack, and otherwise in place of this one. */
export const returnTo = (link: string) => router.dismissTo(link);

export const goBack = (parent: string) =>
  router.canGoBack() ? router.back() : router.replace(parent);
