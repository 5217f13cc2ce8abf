import { MyLinksScreen } from './MyLinksScreen';
import { ScanCodeScreen } from './ScanCodeScreen';

export const linkRoutes = { MyLinks: MyLinksScreen, ScanCode: ScanCodeScreen };
