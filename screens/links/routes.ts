import { ScanCodeScreen } from './ScanCodeScreen';

export const linkRoutes = { ScanCode: ScanCodeScreen };
