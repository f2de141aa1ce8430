// The system can start the app with no screen, so its background tasks are defined up front.
import 'expo-router/entry';
import { defineBackgroundTasks } from './state/lifecycle';

defineBackgroundTasks();
