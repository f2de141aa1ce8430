/** Stand-ins for the widget and background task libraries, typed by their types. */
import type * as Background from 'expo-background-task';
import type * as Tasks from 'expo-task-manager';
import type * as Widgets from 'expo-widgets';
import { Platform } from 'react-native';
import type * as AndroidWidgets from 'react-native-android-widget';

export const system = {
  widgetLayout: undefined as unknown,
  timeline: [] as { date: Date; props: object }[],
  androidDrawing: undefined as AndroidWidgets.WidgetRepresentation | undefined,
  androidTask: undefined as AndroidWidgets.WidgetTaskHandler | undefined,
  task: undefined as Tasks.TaskManagerTaskExecutor | undefined,
  taskRegistered: false,
};

export const appleWidgets = {
  createWidget(_name, layout) {
    system.widgetLayout = layout;
    return { updateTimeline: (entries) => void (system.timeline = entries) } as never;
  },
} satisfies Partial<typeof Widgets>;

const widgetInfo = { widgetName: 'StandWind', widgetId: 1, width: 250, height: 110 };

export const androidWidgets = {
  async requestWidgetUpdate({ renderWidget }) {
    system.androidDrawing = await renderWidget(widgetInfo);
  },
  registerWidgetTaskHandler: (handler) => void (system.androidTask = handler),
} satisfies Partial<typeof AndroidWidgets>;

/** Android's own half-hourly update. iOS needs none, since it plays the timeline. */
export const pollWidget = async () =>
  system.androidTask?.({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo,
    renderWidget: (drawing) => void (system.androidDrawing = drawing),
  });

/** The title, verdict, direction and age that the Home Screen shows now. Null before any update. */
export function widgetText(): string | null {
  if (Platform.OS === 'android')
    return (
      system.androidDrawing?.light.props.children.map(({ props }) => props.text).join('\n') ?? null
    );
  const props = system.timeline.findLast(({ date }) => +date <= Date.now())?.props;
  return props
    ? [props.sample, props.title, props.headline, props.direction, props.age].join('\n')
    : null;
}

export function clearWidgets() {
  system.timeline = [];
  system.androidDrawing = undefined;
}

export const taskManager = {
  defineTask: (_name, task) => void (system.task = task),
  isTaskRegisteredAsync: async () => system.taskRegistered,
} satisfies Partial<typeof Tasks>;

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  ...({
    registerTaskAsync: async () => void (system.taskRegistered = true),
    unregisterTaskAsync: async () => void (system.taskRegistered = false),
  } satisfies Partial<typeof Background>),
};
