import { DuplicatesScreen } from './DuplicatesScreen';

export const duplicateRoutes = { Duplicates: DuplicatesScreen };
