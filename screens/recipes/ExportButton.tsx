import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import { useAccess } from '../../hooks/useAccess';
import { useExport } from '../../hooks/useExport';
import { specSheet } from '../../shared/documents/specSheet';
import type { Recipe } from '../../shared/records/types';
import { ShareButton } from '../links/share/ShareButton';

export function ExportButton({ recipe }: { recipe: Recipe }) {
  const { exportPdf, exporting } = useExport(recipe.teamId);
  const { canSeeCosts } = useAccess(recipe.teamId);
  const exportSpec = (withCosts: boolean) =>
    exportPdf(context => specSheet(recipe, { ...context, withCosts }));
  const exportOptions = [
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
  ];
  return (
    <ShareButton
      record={recipe}
      exportOptions={exportOptions}
      exporting={exporting}
    />
  );
}
