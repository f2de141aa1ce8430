/** A browser has no widgets. */
import type { WidgetHost } from './types';

export const widgetHost: WidgetHost = { available: false, show: async () => {}, serve: () => {} };
