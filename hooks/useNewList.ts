import { useState } from 'react';
import type { ListKind } from '../shared/records/enums';

/** Props for a `ListFormSheet` that makes a list or a menu, and the function that opens it. */
export function useNewList() {
  const [kind, setKind] = useState<ListKind>('list');
  const [visible, setVisible] = useState(false);
  const start = (wanted: ListKind) => {
    setKind(wanted);
    setVisible(true);
  };
  return [{ kind, visible, onClose: () => setVisible(false) }, start] as const;
}
