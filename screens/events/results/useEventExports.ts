import Beaker from 'lucide-react-native/icons/beaker';
import Coins from 'lucide-react-native/icons/coins';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Martini from 'lucide-react-native/icons/martini';
import { useExport } from '../../../hooks/useExport';
import type { EventPlan } from '../../../shared/bar/events';
import {
  batchSheets,
  eventPack,
  serviceSpecs,
} from '../../../shared/documents/eventPack';
import {
  shoppingList,
  shoppingSpreadsheet,
} from '../../../shared/documents/shoppingList';
import { showMenu } from '../../../stores/overlayStore';

export function useEventExports(plan: EventPlan) {
  const { exportPdf, exportSheet, exporting } = useExport();
  const print =
    (template: typeof eventPack, withCosts = false) =>
    () =>
      exportPdf(context => template(plan, { ...context, withCosts }));

  const offerExports = () =>
    showMenu(`Share ${plan.event.name}`, [
      {
        label: 'Shopping list',
        detail: 'A PDF with tick boxes and costs',
        icon: ListChecks,
        onPress: print(shoppingList),
      },
      {
        label: 'Shopping spreadsheet',
        detail: 'For Excel, Numbers or Sheets',
        icon: FileSpreadsheet,
        onPress: () =>
          exportSheet(context => shoppingSpreadsheet(plan, context)),
      },
      {
        label: 'Service specs',
        detail: 'How to make each drink, with no costs',
        icon: Martini,
        onPress: print(serviceSpecs),
      },
      {
        label: 'Batch sheets',
        detail: 'Each drink scaled to its count, with no costs',
        icon: Beaker,
        onPress: print(batchSheets),
      },
      {
        label: 'Event pack with costs',
        detail: 'Everything, with prices, costs and profit',
        icon: Coins,
        onPress: print(eventPack, true),
      },
    ]);

  return { exportPack: print(eventPack), offerExports, exporting };
}
