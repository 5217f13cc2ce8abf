import { CreditsScreen } from './CreditsScreen';

export const creditRoutes = { Credits: CreditsScreen };
