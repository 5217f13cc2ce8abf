import { toRecipeDraft } from '../../../../shared/review/publishedDraft';
import { BOULEVARDIER_SPEC } from '../../../support/publishedSpecs';
import type { Fixture } from './fixture';
import { fillField, pressButton, type Scene } from './scene';

export function createImportScenes({ getId }: Fixture): Scene[] {
  const recipeId = getId('negroni');
  const draft = toRecipeDraft(BOULEVARDIER_SPEC);
  return [
    { route: 'Variations', params: { recipeId }, expectedText: 'Compare' },
    {
      route: 'CompareVariation',
      params: { recipeId, spec: BOULEVARDIER_SPEC },
      expectedText: 'Removed',
    },
    { route: 'PasteRecipe', expectedText: 'Recipe text' },
    { route: 'ReviewPaste', expectedText: 'This recipe is gone' },
    {
      route: 'PasteRecipe',
      steps: [
        fillField('Recipe text', 'Gimlet\n50 ml gin\nTop soda'),
        pressButton('Review'),
      ],
      expectedRoute: 'ReviewPaste',
      expectedText: 'Save',
    },
    { route: 'ImportRecipes', expectedText: 'Choose a file' },
    { route: 'Backup', expectedText: 'Choose a backup' },
    // Last, because its leave guard blocks navigation to another scene.
    {
      route: 'ReviewRecipe',
      params: { draft, origin: 'variation' },
      expectedText: 'Save',
    },
  ];
}

export function createAiScenes({ getId }: Fixture): Scene[] {
  const research = {
    route: 'Research',
    params: { productId: getId('gin') },
  } as const;
  return [
    { route: 'Assistant', expectedText: /credits/ },
    {
      route: 'Assistant',
      steps: [pressButton(/Event/i)],
      expectedText: /Guests/,
    },
    {
      route: 'Assistant',
      steps: [
        fillField('Message', 'Create a recipe with gin'),
        pressButton('Send'),
      ],
      expectedText: /^Apply$/,
    },
    { route: 'Credits', expectedText: /credits/ },
    { route: 'Scan', expectedText: 'Take a photo' },
    { ...research, expectedText: 'Research for 1 credit' },
    {
      ...research,
      steps: [pressButton('Research for 1 credit')],
      expectedText: /^Apply/,
    },
  ];
}
