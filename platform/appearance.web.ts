/** What lies behind and around the app's own views. `public/index.html` reads these variables. */
import type { Theme } from '@/theme';

/** Text is sized in points, so the browser's font size setting has to be applied by hand. */
export const ownTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function applySystemColors({ colors }: Theme) {
  const { style } = document.documentElement;
  style.setProperty('--page', colors.page);
  style.setProperty('--accent', colors.accent);
  style.setProperty('--on-accent', colors.onAccent);
}
