import type { WidgetEntry, WidgetFace } from '@/core/widgets/faces';
import { COLORS, type ThemeName } from '@/theme/colors';

/** As in `app.config.ts`. */
export const WIDGET_NAME = 'StandWind';

export interface WidgetPlan {
  entries: [WidgetEntry, ...WidgetEntry[]];
  redMode: boolean;
}

export interface WidgetHost {
  available: boolean;
  show(plan: WidgetPlan): Promise<void>;
  /** Where the system asks for each update, `plan` answers it. */
  serve(plan: () => Promise<WidgetPlan>): void;
}

function inksIn(theme: ThemeName, { level, old }: WidgetFace) {
  const colors = COLORS[theme];
  return {
    ground: colors.card,
    text: colors.heading,
    muted: colors.muted,
    warning: colors.warning,
    verdict: level === 'none' ? colors.heading : colors[level],
    age: old ? colors.warning : colors.muted,
  };
}

export type Inks = ReturnType<typeof inksIn>;

/** A face's colours under each system appearance. */
export const inksFor = (face: WidgetFace, redMode: boolean) => ({
  light: inksIn(redMode ? 'red' : 'light', face),
  dark: inksIn(redMode ? 'red' : 'dark', face),
});
