import { ListScreen } from './ListScreen';

export const listRoutes = { List: ListScreen };
