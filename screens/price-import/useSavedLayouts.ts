import { z } from 'zod';
import { useNote } from '../../hooks/useNote';
import type {
  MappingOverrides,
  Table,
} from '../../shared/parsing/priceList/types';

const MAX_SAVED_LAYOUTS = 30;

const layoutSchema = z.object({
  signature: z.string(),
  overrides: z.custom<MappingOverrides>(value => value instanceof Object),
  currency: z.string(),
  /** The questions that were on screen when the user accepted the columns. */
  questionIds: z.array(z.string()),
});
const layoutsSchema = z.array(layoutSchema);

type Layout = Omit<z.infer<typeof layoutSchema>, 'signature'>;

/** How the user had earlier lists read, by their headings. The most recent comes first. */
export function useSavedLayouts() {
  const [layouts = [], saveLayouts] = useNote(
    'priceListLayouts',
    layoutsSchema,
  );
  return {
    findLayout: ({ signature }: Table): Layout | undefined =>
      layouts.find(layout => layout.signature === signature),
    saveLayout({ signature }: Table, layout: Layout) {
      if (signature !== null) {
        const others = layouts.filter(other => other.signature !== signature);
        saveLayouts(
          [{ ...layout, signature }, ...others].slice(0, MAX_SAVED_LAYOUTS),
        );
      }
    },
  };
}
