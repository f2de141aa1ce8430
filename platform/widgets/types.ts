import type { WidgetEntry, WidgetContent } from '@/core/widgets/content';
import { COLORS, type ThemeName } from '@/theme/colors';

/** As in `app.config.js`. */
export const WIDGET_NAME = 'StandWind';

export interface WidgetPlan {
  entries: [WidgetEntry, ...WidgetEntry[]];
  redMode: boolean;
}

export interface WidgetHost {
  available: boolean;
  show(plan: WidgetPlan): Promise<void>;
  /** Where the system asks for each update, `plan` answers it. Null leaves the widget as it is. */
  serve(plan: () => Promise<WidgetPlan | null>): void;
}

function colorsIn(theme: ThemeName, { grade, old }: WidgetContent) {
  const colors = COLORS[theme];
  return {
    background: colors.card,
    text: colors.heading,
    muted: colors.muted,
    warning: colors.warning,
    verdict: grade === 'none' ? colors.heading : colors[grade],
    age: old ? colors.warning : colors.muted,
  };
}

export type WidgetColors = ReturnType<typeof colorsIn>;

/** A content's colours under each system appearance. */
export const widgetColors = (content: WidgetContent, redMode: boolean) => ({
  light: colorsIn(redMode ? 'red' : 'light', content),
  dark: colorsIn(redMode ? 'red' : 'dark', content),
});
