import type {
  SharedContent,
  SharedIngredient,
  SharedLine,
  SharedPrep,
} from '../api/shares';
import { toStored } from '../bar/decimal';
import { prepFigures } from '../bar/figures';
import { ingredientOf, nameOf } from '../bar/ingredients';
import { derivedId } from '../records/derivedId';
import type {
  BarRecord,
  DrinkList,
  Library,
  Line,
  Prep,
  Recipe,
} from '../records/types';
import { NO_CURRENCY } from './sharedLibrary';

// Every published field is named here, so a field added to a record stays private by default.

/** Hides the record's own id, and is the same in every link. */
export const toPublicId = (key: string) => derivedId('share', key);

function describeIngredient(
  line: Line,
  library: Library,
): Omit<SharedIngredient, 'id'> {
  const record = ingredientOf(line, library);
  const name = nameOf(line, record);
  if (!record) {
    return {
      name,
      category: 'other',
      abv: line.abv ?? null,
      allergens: line.allergens ?? [],
    };
  }
  if (record.entity === 'product') {
    return {
      name,
      category: record.category,
      abv: record.abv,
      allergens: record.allergens,
    };
  }
  const { strength, allergens } = prepFigures(record, {
    library,
    currency: NO_CURRENCY,
  });
  const abv =
    strength.abv && !strength.incomplete ? toStored(strength.abv) : null;
  return { name, category: 'other', abv, allergens: [...allergens] };
}

/**
 * What a link to `target` shows. A recipe that fails `canPublish` is left out, and a prep that fails
 * it is reduced to its name, strength and allergens.
 */
export function publishContent(
  target: Recipe | DrinkList,
  library: Library,
  canPublish: (record: BarRecord) => boolean,
): SharedContent {
  const isPublished = (record: BarRecord) =>
    !record.deleted && canPublish(record);
  const ingredients = new Map<string, SharedIngredient>();
  const usedPreps = new Set<Prep>();

  function registerIngredient(line: Line): string {
    const record = ingredientOf(line, library);
    if (record?.entity === 'prep' && isPublished(record)) {
      usedPreps.add(record);
      return toPublicId(record.id);
    }
    const key =
      record?.id ?? JSON.stringify([line.freeText, line.abv, line.allergens]);
    const ingredient = ingredients.get(key) ?? {
      id: toPublicId(key),
      ...describeIngredient(line, library),
    };
    ingredients.set(key, ingredient);
    return ingredient.id;
  }

  const publishLine = (line: Line): SharedLine => ({
    id: line.id,
    ingredientId: registerIngredient(line),
    amount: line.amount,
    unit: line.unit,
    ...(line.atService && { atService: true }),
  });

  const listedRecipes =
    target.entity === 'recipe'
      ? [target]
      : target.entries.flatMap(({ id }) => library.recipe.get(id) ?? []);
  const recipes = listedRecipes.filter(isPublished).map(recipe => ({
    id: toPublicId(recipe.id),
    name: recipe.name,
    method: recipe.method,
    glass: recipe.glass,
    garnish: recipe.garnish,
    dilutionPct: recipe.dilutionPct,
    serves: recipe.serves,
    lines: recipe.lines.map(publishLine),
  }));

  const preps: SharedPrep[] = [];
  // Iterating a Set also visits the nested preps that `publishLine` adds during the loop.
  for (const prep of usedPreps) {
    preps.push({
      id: toPublicId(prep.id),
      name: prep.name,
      type: prep.type,
      method: prep.method,
      yieldMl: prep.yieldMl,
      containerMl: prep.containerMl,
      shelfLifeDays: prep.shelfLifeDays,
      abv: prep.abv,
      lines: prep.lines.map(publishLine),
    });
  }

  return {
    targetType: target.entity,
    targetId: toPublicId(target.id),
    name: target.name,
    recipes,
    preps,
    ingredients: [...ingredients.values()],
  };
}
