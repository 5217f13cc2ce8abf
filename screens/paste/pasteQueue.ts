import { create } from 'zustand';
import type { PastedRecipe } from '../../shared/parsing/recipeText/assembleRecipe';

/** Shared by the paste and review screens, so that going back mid-queue keeps the progress. */
interface PasteQueue {
  text: string;
  /** Parsed from `text`. Empty until the review starts. */
  recipes: PastedRecipe[];
  recipeIndex: number;
  savedRecipeIds: string[];
}

export const usePasteQueue = create<PasteQueue>(() => ({
  text: '',
  recipes: [],
  recipeIndex: 0,
  savedRecipeIds: [],
}));

export const resetQueue = () =>
  usePasteQueue.setState(usePasteQueue.getInitialState());

export const setPastedText = (text: string) =>
  usePasteQueue.setState({ text, recipes: [], recipeIndex: 0 });

export const setQueuedRecipes = (recipes: PastedRecipe[]) =>
  usePasteQueue.setState({ recipes });

export const addSavedRecipe = (recipeId: string) =>
  usePasteQueue.setState(({ savedRecipeIds }) => ({
    savedRecipeIds: [recipeId, ...savedRecipeIds],
  }));

export const advanceQueue = () =>
  usePasteQueue.setState(({ recipeIndex }) => ({
    recipeIndex: recipeIndex + 1,
  }));

/** Keeps `recipes`, which the review screen renders until its closing transition ends. */
export const finishQueue = () => usePasteQueue.setState({ text: '' });
