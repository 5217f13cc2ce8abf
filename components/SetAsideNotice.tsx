import { z } from 'zod';
import { useFormat } from '../hooks/useFormat';
import { useStored } from '../hooks/useLibrary';
import { useNote } from '../hooks/useNote';
import { Notice } from './Notice';

const countSchema = z.int();

/** Owns up to records that couldn't be read. Once dismissed, it returns only if there are more. */
export function SetAsideNotice({ dismissible }: { dismissible?: boolean }) {
  const format = useFormat();
  const count = useStored(state => state.setAside.length);
  const [seen = 0, saveSeen] = useNote('setAsideSeen', countSchema);
  if (count <= (dismissible ? seen : 0)) {
    return null;
  }
  return (
    <Notice
      accent="amber"
      message={`Pourbook couldn’t read ${format.count(count, 'saved record')}, and has set ${count === 1 ? 'it' : 'them'} aside on this phone. The rest are safe. Check for anything that you need to enter again.`}
      action={
        dismissible
          ? { label: 'Dismiss', onPress: () => saveSeen(count) }
          : undefined
      }
    />
  );
}
