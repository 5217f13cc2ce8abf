import { EventsScreen } from './EventsScreen';
import { EventEditorScreen } from './planner/EventEditorScreen';
import { EventScreen } from './results/EventScreen';

export const eventRoutes = {
  Events: EventsScreen,
  Event: EventScreen,
  EventEditor: EventEditorScreen,
};
