import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useAccess } from '../../hooks/useAccess';
import { useCommit } from '../../hooks/useCommit';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { duplicateSpec } from '../../shared/bar/changes';
import { add } from '../../shared/records/edits';
import type { Prep, Recipe } from '../../shared/records/types';
import { showMenu } from '../../stores/overlayStore';
import { IconButton } from '../IconButton';

interface Props {
  spec: Recipe | Prep;
  onDelete(): void;
}

export function MoreButton({ spec, onDelete }: Props) {
  const library = useLibrary();
  const commit = useCommit();
  const open = useOpenRecord();
  const { team, canEdit } = useAccess(spec.teamId);

  function duplicate() {
    const copy = duplicateSpec(spec, library);
    if (commit([add(copy)])) {
      open(copy);
    }
  }

  const showActions = () =>
    showMenu(spec.name, [
      {
        label: 'Duplicate',
        detail: team ? 'Makes a private copy in your own library' : undefined,
        icon: Copy,
        onPress: duplicate,
      },
      canEdit && {
        label: 'Delete',
        icon: Trash,
        danger: true,
        onPress: onDelete,
      },
    ]);
  return <IconButton icon={Ellipsis} label="More" onPress={showActions} />;
}
