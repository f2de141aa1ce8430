import { router } from 'expo-router';
import type { Link } from '@/core/navigation/links';

/** `navigate` rather than `push`, so that a doubled tap in gloves opens one screen. */
export const goTo = (link: Link) => router.navigate(link);

/** Back to that screen if it is on the stack, and otherwise in place of this one. */
export const returnTo = (link: Link) => router.dismissTo(link);

export const goBack = (parent: Link) =>
  router.canGoBack() ? router.back() : router.replace(parent);
