/** Android has no timeline. It asks every half hour, and the answer is made from storage. */
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { androidWidget } from './androidWidget';
import { WIDGET_NAME, widgetColors, type WidgetHost, type WidgetPlan } from './types';

function draw({ entries: [{ content }], redMode }: WidgetPlan, { height }: WidgetInfo) {
  const { light, dark } = widgetColors(content, redMode);
  return {
    light: androidWidget(content, light, height),
    dark: androidWidget(content, dark, height),
  };
}

export const widgetHost: WidgetHost = {
  available: true,
  show: (plan) =>
    requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (info) => draw(plan, info) }),
  serve: (plan) =>
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      const current = widgetAction !== 'WIDGET_DELETED' && (await plan());
      if (current) renderWidget(draw(current, widgetInfo));
    }),
};
