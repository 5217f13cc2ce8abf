import { ENTITIES, type Entity } from './enums';
import type { BarRecord, Library } from './types';

export function findRecord(
  library: Library,
  id: string,
): BarRecord | undefined {
  for (const entity of ENTITIES) {
    const record = library[entity].get(id);
    if (record) {
      return record;
    }
  }
  return undefined;
}

/** The entities that the ids from `getDependencyIds` can belong to. */
export const DEPENDENCY_ENTITIES: Record<Entity, Entity[]> = {
  product: ['product'],
  prep: ['product', 'prep'],
  recipe: ['product', 'prep'],
  list: ['recipe'],
  event: ['recipe'],
};

/** Ids of the records that `record` needs in order to be shown and costed. */
export function getDependencyIds(record: BarRecord): string[] {
  switch (record.entity) {
    case 'product':
      return record.mergedInto ? [record.mergedInto] : [];
    case 'prep':
    case 'recipe':
      return record.lines.flatMap(
        line => line.pantryItemId ?? line.prepId ?? [],
      );
    case 'list':
      return record.entries.map(entry => entry.id);
    case 'event':
      return record.mix.map(drink => drink.recipeId);
  }
}

/**
 * `roots` and their dependencies at any depth, once each. Deleted ingredients are included, since
 * lines still read their names and strengths. Deleted recipes are not.
 */
export function collectWithDependencies(
  roots: Iterable<BarRecord>,
  library: Library,
): BarRecord[] {
  const collected = new Map([...roots].map(record => [record.id, record]));
  // Iterating a Map also visits the entries added during the loop.
  for (const record of collected.values()) {
    for (const id of getDependencyIds(record)) {
      const dependency = collected.has(id)
        ? undefined
        : findRecord(library, id);
      if (
        dependency &&
        !(dependency.entity === 'recipe' && dependency.deleted)
      ) {
        collected.set(id, dependency);
      }
    }
  }
  return [...collected.values()];
}
