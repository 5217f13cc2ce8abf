import { MyLinksScreen } from './MyLinksScreen';
import { ImportLinkScreen } from './received/ImportLinkScreen';
import { SharedLinkScreen } from './received/SharedLinkScreen';
import { ScanCodeScreen } from './ScanCodeScreen';

export const linkRoutes = {
  SharedLink: SharedLinkScreen,
  ImportLink: ImportLinkScreen,
  MyLinks: MyLinksScreen,
  ScanCode: ScanCodeScreen,
};
