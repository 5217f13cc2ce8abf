import { z } from 'zod';

const text = z
  .string()
  .nullish()
  .transform(value => value?.trim() ?? '');

/** Some exports write decimal columns as strings. */
const numeric = z.union([z.number(), z.string().trim()]).nullish();

const MAX_LIST_LENGTH = 1000;

/** Fails before any item is parsed, which `z.array().max()` does not. */
const boundedList = z.custom(
  value => Array.isArray(value) && value.length <= MAX_LIST_LENGTH,
);

const createListSchema = <Item extends z.ZodType>(item: Item) =>
  boundedList
    .pipe(z.array(item))
    .nullish()
    .transform(items => items ?? []);

const ingredientFields = {
  _id: text,
  name: text,
  strength: numeric,
  category: text,
};

const priceSchema = z.object({
  /** In the minor unit of `currency`. */
  price: numeric,
  currency: text,
  amount: numeric,
  units: text,
});

export const ingredientSchema = z.object({
  ...ingredientFields,
  prices: createListSchema(priceSchema),
});

/** Older packs repeat the ingredient's fields on each line. */
const lineSchema = z.object({
  ...ingredientFields,
  amount: numeric,
  amount_max: numeric,
  units: text,
  optional: z.union([z.boolean(), z.number()]).nullish(),
  note: text,
  sort: z.number().nullish(),
  substitutes: createListSchema(z.object({ _id: text, name: text })),
});

export const cocktailSchema = z.object({
  _id: text,
  parent_cocktail_id: text,
  name: text,
  instructions: text,
  method: text,
  garnish: text,
  glass: text,
  source: text,
  tags: createListSchema(text),
  ingredients: createListSchema(lineSchema),
});

/** Draft 2 of the recipe schema: lines refer to `ingredients` by `_id`. */
export const wrappedCocktailSchema = z.object({
  recipe: z.looseObject({}),
  ingredients: createListSchema(ingredientSchema),
});

export const methodsSchema = z.array(
  z.object({ name: text, dilution_percentage: numeric }),
);

export type SourceNumber = z.infer<typeof numeric>;
export type PriceRecord = z.infer<typeof priceSchema>;
export type IngredientRecord = z.infer<typeof ingredientSchema>;
export type LineRecord = z.infer<typeof lineSchema>;
export type CocktailRecord = z.infer<typeof cocktailSchema>;
