import { accountRoutes } from '../screens/account/routes';
import { assistantRoutes } from '../screens/assistant/routes';
import { backupRoutes } from '../screens/backup/routes';
import { costGapRoutes } from '../screens/cost-gaps/routes';
import { creditRoutes } from '../screens/credits/routes';
import { duplicateRoutes } from '../screens/duplicates/routes';
import { eventRoutes } from '../screens/events/routes';
import { linkRoutes } from '../screens/links/routes';
import { listRoutes } from '../screens/lists/routes';
import { pantryRoutes } from '../screens/pantry/routes';
import { prepRoutes } from '../screens/preps/routes';
import { priceImportRoutes } from '../screens/price-import/routes';
import { recipeEditorRoutes } from '../screens/recipe-editor/routes';
import { recipeImportRoutes } from '../screens/recipe-import/routes';
import { recipeRoutes } from '../screens/recipes/routes';
import { researchRoutes } from '../screens/research/routes';
import { reviewRoutes } from '../screens/review/routes';
import { pasteRoutes } from '../screens/paste/routes';
import { scanRoutes } from '../screens/scan/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { teamRoutes } from '../screens/teams/routes';
import { variationRoutes } from '../screens/variations/routes';
import { LibraryTabsScreen } from './LibraryTabsScreen';

export const SCREENS = {
  Library: LibraryTabsScreen,
  ...recipeRoutes,
  ...recipeEditorRoutes,
  ...recipeImportRoutes,
  ...listRoutes,
  ...costGapRoutes,
  ...pantryRoutes,
  ...priceImportRoutes,
  ...duplicateRoutes,
  ...prepRoutes,
  ...eventRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...teamRoutes,
  ...linkRoutes,
  ...variationRoutes,
  ...reviewRoutes,
  ...researchRoutes,
  ...scanRoutes,
  ...pasteRoutes,
  ...assistantRoutes,
  ...creditRoutes,
  ...backupRoutes,
};
