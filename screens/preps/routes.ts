import { PrepEditorScreen } from './PrepEditorScreen';
import { PrepScreen } from './PrepScreen';

export const prepRoutes = { Prep: PrepScreen, PrepEditor: PrepEditorScreen };
