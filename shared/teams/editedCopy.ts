import { dequal } from 'dequal';
import { blendOf } from '../bar/blend';
import { convertToFreeText, createCopyName } from '../bar/changes';
import { ingredientOf } from '../bar/ingredients';
import { freshIdentity } from '../records/drafts';
import type {
  DrinkList,
  Library,
  Prep,
  Product,
  Recipe,
} from '../records/types';
import { redactPrices } from './redaction';

export type EditableRecord = Product | Prep | Recipe | DrinkList;

interface Libraries {
  /** As of when the editor opened. */
  initial: Library;
  current: Library;
}

/** A removed member no longer has the team's ingredients, so their lines become free text. */
const resolveLines = (spec: Prep | Recipe, { initial, current }: Libraries) =>
  blendOf(spec, initial).map(part =>
    part.ingredient && !ingredientOf(part.line, current)
      ? convertToFreeText(part, initial)
      : part.line,
  );

/** A private copy of a team's `record` with unsaved `fields`. It has a price only if the user typed one. */
export function createEditedCopy<R extends EditableRecord>(
  record: R,
  fields: Partial<NoInfer<R>>,
  libraries: Libraries,
): R {
  const changedFields = Object.entries(fields).filter(
    ([key, value]) => !dequal(value, record[key as keyof R]),
  );
  const copy: R = {
    ...record,
    ...redactPrices(record),
    ...Object.fromEntries(changedFields),
    ...freshIdentity(),
  };
  return {
    ...copy,
    ...(copy.name === record.name && {
      name: createCopyName(record, libraries.current),
    }),
    ...((copy.entity === 'recipe' || copy.entity === 'prep') && {
      lines: resolveLines(copy, libraries),
      removed: undefined,
    }),
  };
}
