/** Two taps this close in time and place are one tap that bounced, or a habit from the desktop. */
import { TARGET } from '@/theme';

export const DOUBLE_TAP = { ms: 350, radius: TARGET / 2 };
