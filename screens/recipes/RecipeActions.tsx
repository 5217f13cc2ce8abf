import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useCommit } from '../../hooks/useCommit';
import { useDelete } from '../../hooks/useDelete';
import { useExport } from '../../hooks/useExport';
import { useLibrary } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { duplicateRecipe } from '../../shared/bar/changes';
import { specSheet } from '../../shared/documents/specSheet';
import { add } from '../../shared/records/edits';
import type { Recipe } from '../../shared/records/types';
import { showMenu } from '../../stores/overlayStore';
import { usePalette } from '../../theme/usePalette';

export function ExportButton({ recipe }: { recipe: Recipe }) {
  const { exportPdf, exporting } = useExport();
  const palette = usePalette();
  const exportSpec = (withCosts: boolean) =>
    exportPdf(context => specSheet(recipe, { ...context, withCosts }));
  const choose = () =>
    showMenu(`Share ${recipe.name}`, [
      {
        label: 'Export spec sheet',
        detail: 'A PDF for the bar or a client, with no costs',
        icon: FileText,
        onPress: () => exportSpec(false),
      },
      {
        label: 'Export with costs',
        detail: 'Adds each line’s cost and the cost per serve',
        icon: Coins,
        onPress: () => exportSpec(true),
      },
    ]);
  return exporting ? (
    <ActivityIndicator
      aria-label="Making the spec sheet"
      color={palette.bitters}
      className="h-11 w-11"
    />
  ) : (
    <IconButton icon={Share} label="Share" onPress={choose} />
  );
}

export function MoreButton({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation<RouteProps<'Recipe'>['navigation']>();
  const library = useLibrary();
  const commit = useCommit();
  const deleteRecord = useDelete();

  function duplicate() {
    const copy = duplicateRecipe(recipe, library);
    if (commit([add(copy)])) {
      navigation.push('Recipe', { recipeId: copy.id });
    }
  }

  function discard() {
    if (deleteRecord(recipe)) {
      navigation.goBack();
    }
  }

  const choose = () =>
    showMenu(recipe.name, [
      { label: 'Duplicate', icon: Copy, onPress: duplicate },
      { label: 'Delete', icon: Trash, danger: true, onPress: discard },
    ]);
  return <IconButton icon={Ellipsis} label="More" onPress={choose} />;
}
