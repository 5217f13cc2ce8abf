import { decimal, toStored } from '../../bar/decimal';
import type { LineUnit } from '../../records/enums';
import { getIngredientKey } from '../../review/ingredientChoice';
import type { StoredQuantity } from '../quantities';
import type { PackLine, PackRecipe } from './types';

/** An amount that the user supplies once for every line with the same ingredient and `amountText`. */
export interface AmountQuestion {
  key: string;
  name: string;
  amountText?: string;
  unit: LineUnit;
  recipes: PackRecipe[];
}

/** Keyed by `AmountQuestion.key`. */
export type AmountAnswers = ReadonlyMap<string, StoredQuantity>;

/** All lines measured in parts share this question. */
const PART_QUESTION_KEY = 'part';

const getQuestionKey = (line: PackLine) =>
  line.partCount
    ? PART_QUESTION_KEY
    : `${getIngredientKey(line)}|${line.amountText}`;

export function listAmountQuestions(
  recipes: readonly PackRecipe[],
): AmountQuestion[] {
  const questions = new Map<string, AmountQuestion>();
  for (const recipe of recipes) {
    for (const line of recipe.lines.filter(({ amount }) => amount === null)) {
      const key = getQuestionKey(line);
      const { name, amountText, unit } = line;
      const question: AmountQuestion = questions.get(key) ?? {
        key,
        unit,
        recipes: [],
        ...(line.partCount ? { name: 'One part' } : { name, amountText }),
      };
      if (question.recipes.at(-1) !== recipe) {
        question.recipes.push(recipe);
      }
      questions.set(key, question);
    }
  }
  return [...questions.values()];
}

function applyAnswer(line: PackLine, answers: AmountAnswers): PackLine {
  const answer = line.amount === null && answers.get(getQuestionKey(line));
  if (!answer) {
    return line;
  }
  const amount = toStored(decimal(answer.amount).times(line.partCount ?? 1));
  return { ...line, amount, unit: answer.unit };
}

/** Returns the recipes in which every line has an amount once `answers` are applied. */
export const listCompleteRecipes = (
  recipes: readonly PackRecipe[],
  answers: AmountAnswers,
): PackRecipe[] =>
  recipes
    .map(recipe => ({
      ...recipe,
      lines: recipe.lines.map(line => applyAnswer(line, answers)),
    }))
    .filter(({ lines }) => lines.every(line => line.amount !== null));
