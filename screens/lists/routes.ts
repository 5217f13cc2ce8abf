import { ArrangeScreen } from './ArrangeScreen';
import { ListScreen } from './ListScreen';

export const listRoutes = { List: ListScreen, ArrangeList: ArrangeScreen };
