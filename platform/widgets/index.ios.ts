/** iOS plays the whole timeline by itself, with the app closed and with no signal. */
import { createWidget } from 'expo-widgets';
import { AppleWidget } from './AppleWidget';
import { WIDGET_NAME, widgetColors, type WidgetHost } from './types';

// Creating the widget stores its layout, so it happens at every launch and on every tier.
const widget = createWidget(WIDGET_NAME, AppleWidget);

export const widgetHost: WidgetHost = {
  available: true,
  show: async ({ entries, redMode }) =>
    widget.updateTimeline(
      entries.map(({ at, content }) => ({
        date: new Date(at),
        props: { ...content, ...widgetColors(content, redMode) },
      })),
    ),
  serve: () => {},
};
