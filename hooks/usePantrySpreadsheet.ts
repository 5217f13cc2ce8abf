import { useTeams } from './useAccess';
import { useExport } from './useExport';
import { buildPantrySpreadsheet } from '../shared/documents/pantrySpreadsheet';

export function usePantrySpreadsheet() {
  const teams = useTeams();
  const { exportSheet, exporting } = useExport();
  const exportPantry = () =>
    exportSheet(context => buildPantrySpreadsheet(teams, context));
  return { exportPantry, exporting };
}
