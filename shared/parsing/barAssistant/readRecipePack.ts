import type { z } from 'zod';
import * as field from '../../records/fields';
import { fold } from '../../records/names';
import { ImportError } from '../importFiles';
import { type Task, scaleProgress } from '../task';
import { type PackLookups, convertCocktail } from './convertCocktail';
import { convertIngredient } from './convertIngredient';
import { type JsonDocument, readDocuments } from './readDocuments';
import {
  type IngredientRecord,
  cocktailSchema,
  ingredientSchema,
  methodsSchema,
  wrappedCocktailSchema,
} from './sourceSchemas';
import type { Converted, Omission, PackRecipe, RecipePack } from './types';

const namedSchema = ingredientSchema.pick({ name: true });

function omitDocument(
  { label, json }: JsonDocument,
  reason: string,
): Converted<never> {
  const name = field.name.safeParse(namedSchema.safeParse(json).data?.name);
  return { value: null, omissions: [{ name: name.data ?? label, reason }] };
}

function parseRecord<Value extends { name: string }>(
  document: JsonDocument,
  schema: z.ZodType<Value>,
): Converted<Value> {
  const { data, error } = schema.safeParse(document.json);
  if (data && field.name.safeParse(data.name).success) {
    return { value: data, omissions: [] };
  }
  const fieldName = String(error?.issues[0]?.path[0] ?? 'name');
  return omitDocument(
    document,
    `All of it: its ${fieldName} field is missing or can’t be read.`,
  );
}

function createIngredientFinder(
  records: readonly IngredientRecord[],
): PackLookups['findIngredient'] {
  const bySlug = new Map(records.map(record => [record._id, record]));
  const byName = new Map(records.map(record => [fold(record.name), record]));
  bySlug.delete('');
  return (slug, name) => bySlug.get(slug) ?? byName.get(fold(name));
}

const indexDilutions = (documents: readonly JsonDocument[]) =>
  new Map(
    documents
      .flatMap(({ json }) => methodsSchema.safeParse(json).data ?? [])
      .map(method => [fold(method.name), method.dilution_percentage]),
  );

function readCocktail(
  { label, json }: JsonDocument,
  { findIngredient, dilutionsByMethod }: PackLookups,
): Converted<PackRecipe> {
  const wrapper = wrappedCocktailSchema.safeParse(json).data;
  const document = { label, json: wrapper?.recipe ?? json };
  const { value: record, omissions } = parseRecord(document, cocktailSchema);
  if (!record) {
    return { value: null, omissions };
  }
  if (record.ingredients.length === 0 && !record.instructions) {
    return omitDocument(
      document,
      'All of it: it has no ingredients or instructions.',
    );
  }
  return convertCocktail(record, {
    dilutionsByMethod,
    findIngredient: wrapper
      ? createIngredientFinder(wrapper.ingredients)
      : findIngredient,
  });
}

function* convertAll<Input, Value>(
  inputs: readonly Input[],
  convert: (input: Input) => Converted<Value>,
): Task<{ values: Value[]; omissions: Omission[] }> {
  const results: Converted<Value>[] = [];
  for (const input of inputs) {
    yield results.length / inputs.length;
    results.push(convert(input));
  }
  return {
    values: results.flatMap(({ value }) => (value ? [value] : [])),
    omissions: results.flatMap(result => result.omissions),
  };
}

const sortByName = <Item extends { name: string }>(items: Item[]) =>
  items
    .map(item => ({ item, key: fold(item.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

function createEmptyPackError([omission]: Omission[]) {
  const detail = omission
    ? `“${omission.name}” was left out. ${omission.reason}`
    : 'Export them as JSON or as a datapack.';
  return new ImportError(
    `No Bar Assistant recipes were found in this file. ${detail}`,
  );
}

/** Reads a recipe JSON file or a datapack ZIP. Throws `ImportError` if it holds nothing to import. */
export function* readRecipePack(
  bytes: Uint8Array,
  preferredCurrency: string,
): Task<RecipePack> {
  const documents = yield* scaleProgress(readDocuments(bytes), 0, 0.3);
  const records = yield* scaleProgress(
    convertAll(documents.ingredients, document =>
      parseRecord(document, ingredientSchema),
    ),
    0.3,
    0.35,
  );
  const ingredients = yield* scaleProgress(
    convertAll(records.values, record =>
      convertIngredient(record, preferredCurrency),
    ),
    0.35,
    0.4,
  );
  const lookups = {
    findIngredient: createIngredientFinder(records.values),
    dilutionsByMethod: documents.methods && indexDilutions(documents.methods),
  };
  const recipes = yield* scaleProgress(
    convertAll(documents.cocktails, document =>
      readCocktail(document, lookups),
    ),
    0.4,
    1,
  );

  const omissions = [documents, recipes, records, ingredients].flatMap(
    stage => stage.omissions,
  );
  if (recipes.values.length === 0 && ingredients.values.length === 0) {
    throw createEmptyPackError(omissions);
  }
  return {
    recipes: sortByName(recipes.values),
    ingredients: sortByName(ingredients.values),
    omissions,
  };
}
