import { useNote } from '../../hooks/useNote';
import type { Table } from '../../shared/parsing/priceList/types';
import {
  mergeLayouts,
  SAVED_LAYOUTS_NOTE,
  type SavedLayout,
  savedLayoutsSchema,
} from '../../stores/savedLayouts';

type Layout = Omit<SavedLayout, 'signature'>;

/** How the user had earlier lists read, by their headings. */
export function useSavedLayouts() {
  const [layouts = [], saveLayouts] = useNote(
    SAVED_LAYOUTS_NOTE,
    savedLayoutsSchema,
  );
  return {
    findLayout: ({ signature }: Table): Layout | undefined =>
      layouts.find(layout => layout.signature === signature),
    saveLayout({ signature }: Table, layout: Layout) {
      if (signature !== null) {
        saveLayouts(mergeLayouts([{ ...layout, signature }], layouts));
      }
    },
  };
}
