/** Stand-ins for the widget and background task libraries, typed by their types. */
import type * as Background from 'expo-background-task';
import type * as Tasks from 'expo-task-manager';
import type * as Widgets from 'expo-widgets';

export const system = {
  widgetLayout: undefined as unknown,
  timeline: [] as { date: Date; props: object }[],
  task: undefined as Tasks.TaskManagerTaskExecutor | undefined,
  taskRegistered: false,
};

export const appleWidgets = {
  createWidget(_name, layout) {
    system.widgetLayout = layout;
    return { updateTimeline: (entries) => void (system.timeline = entries) } as never;
  },
} satisfies Partial<typeof Widgets>;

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
