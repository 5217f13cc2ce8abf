import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAccess } from '../../hooks/useAccess';
import { useExport } from '../../hooks/useExport';
import { specSheet } from '../../shared/documents/specSheet';
import type { Recipe } from '../../shared/records/types';
import { showMenu } from '../../stores/overlayStore';
import { usePalette } from '../../theme/usePalette';

export function ExportButton({ recipe }: { recipe: Recipe }) {
  const { exportPdf, exporting } = useExport(recipe.teamId);
  const { canSeeCosts } = useAccess(recipe.teamId);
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
      canSeeCosts && {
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
