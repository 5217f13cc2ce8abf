import { createAccountScenes, createSharingScenes } from './accountScenes';
import { createAiScenes, createImportScenes } from './importScenes';
import {
  createMenuScenes,
  createPantryScenes,
  createRecipeScenes,
} from './libraryScenes';

export const SCENE_GROUPS = {
  recipe: createRecipeScenes,
  menu: createMenuScenes,
  pantry: createPantryScenes,
  import: createImportScenes,
  AI: createAiScenes,
  account: createAccountScenes,
  sharing: createSharingScenes,
};
