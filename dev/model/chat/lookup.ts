import type { Entity } from '../../../shared/records/enums';
import { LIMITS } from '../../../shared/records/limits';
import { fold } from '../../../shared/records/names';
import { callTool, callToolForEach, type Script } from './script';
import { EarlyReply, removeArticle } from './text';

export interface FoundRecord {
  entity: Entity;
  id: string;
  name: string;
}

type Lookup = Pick<FoundRecord, 'entity' | 'name'>;

const toQuery = (name: string) => removeArticle(name).slice(0, LIMITS.name);

const isExactMatch = (record: { name: string }, name: string) =>
  fold(toQuery(record.name)) === fold(toQuery(name));

/** The best match for each lookup, all in one round. */
export function* findRecords(
  lookups: Lookup[],
): Script<(FoundRecord | undefined)[]> {
  const pages = yield* callToolForEach(
    'searchLibrary',
    lookups.map(({ entity, name }) => ({ entity, query: toQuery(name) })),
  );
  return lookups.map(({ entity, name }, index) => {
    const items = pages[index]?.items ?? [];
    const match = items.find(item => isExactMatch(item, name)) ?? items[0];
    return match && { entity, id: match.id, name: match.name };
  });
}

/** Prefers an exact name, then the order of `entities`. An empty `name` matches any record. */
export function* findRecord(
  entities: Entity[],
  name: string,
): Script<FoundRecord | undefined> {
  const records = yield* findRecords(
    entities.map(entity => ({ entity, name })),
  );
  return (
    records.find(record => record && isExactMatch(record, name)) ??
    records.find(Boolean)
  );
}

const createNotFoundReply = (name: string) =>
  new EarlyReply(
    name
      ? `I couldn’t find “${removeArticle(name)}” in your library.`
      : 'You have no recipes yet. Ask me to create a menu or a recipe first.',
  );

export function* requireRecord(
  entities: Entity[],
  name: string,
): Script<FoundRecord> {
  const record = yield* findRecord(entities, name);
  if (!record) {
    throw createNotFoundReply(name);
  }
  return record;
}

/** Resolves "Negroni, Daiquiri and Martini". "Gin and Tonic" is first tried as one name. */
export function* requireRecipes(phrase: string): Script<FoundRecord[]> {
  const segments = phrase.split(/, (?:and )?/);
  const segmentMatches = yield* findRecords(
    segments.map(name => ({ entity: 'recipe', name })),
  );
  const names = segments.flatMap((segment, index) =>
    segmentMatches[index] ? [] : segment.split(' and '),
  );
  const nameMatches = yield* findRecords(
    names.map(name => ({ entity: 'recipe', name })),
  );
  const missingName = names.find((_, index) => !nameMatches[index]);
  if (missingName !== undefined) {
    throw createNotFoundReply(missingName);
  }
  const recipes = [...segmentMatches, ...nameMatches].flatMap(
    recipe => recipe ?? [],
  );
  return [...new Map(recipes.map(recipe => [recipe.id, recipe])).values()];
}

export function* requireFirstRecipeIds(count: number): Script<string[]> {
  const { items } = yield* callTool('searchLibrary', { entity: 'recipe' });
  if (items.length === 0) {
    throw createNotFoundReply('');
  }
  return items.slice(0, count).map(recipe => recipe.id);
}
