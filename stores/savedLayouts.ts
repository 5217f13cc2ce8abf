import { z } from 'zod';
import type { MappingOverrides } from '../shared/parsing/priceList/types';

/** The note that holds how the user had price lists read, most recent first. */
export const SAVED_LAYOUTS_NOTE = 'priceListLayouts';

const MAX_SAVED_LAYOUTS = 30;

const savedLayoutSchema = z.object({
  signature: z.string(),
  overrides: z.custom<MappingOverrides>(value => value instanceof Object),
  currency: z.string(),
  /** The questions that were on screen when the user accepted the columns. */
  questionIds: z.array(z.string()),
});
export const savedLayoutsSchema = z.array(savedLayoutSchema).catch([]);

export type SavedLayout = z.infer<typeof savedLayoutSchema>;

/** Keeps one layout for each signature: the one in `newer`, if both have it. */
export function mergeLayouts(newer: SavedLayout[], older: SavedLayout[]) {
  const signatures = new Set(newer.map(layout => layout.signature));
  return [
    ...newer,
    ...older.filter(layout => !signatures.has(layout.signature)),
  ].slice(0, MAX_SAVED_LAYOUTS);
}
