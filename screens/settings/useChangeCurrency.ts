import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary, useSettings } from '../../hooks/useLibrary';
import { relabelCurrency } from '../../shared/bar/changes';
import type { Edit } from '../../shared/records/edits';
import { showMenu } from '../../stores/overlayStore';

const EXAMPLE_PRICE = 28;

/** Changes the currency, first asking what should become of prices in the old one. */
export function useChangeCurrency() {
  const commit = useCommit();
  const format = useFormat();
  const library = useLibrary();
  const settings = useSettings();

  return (to: string) => {
    const from = settings.currency;
    const save = (edits: Edit[]) =>
      commit(edits, { settings: { ...settings, currency: to } });
    const relabelled = relabelCurrency(library, from, to);
    if (relabelled.length === 0) {
      save([]);
      return;
    }
    showMenu(
      `Relabel your prices as ${to}?`,
      [
        {
          label: `Relabel as ${to}`,
          detail: `${format.money(EXAMPLE_PRICE, from)} becomes ${format.money(EXAMPLE_PRICE, to)}. Nothing is converted.`,
          onPress: () => save(relabelled),
        },
        {
          label: `Keep them in ${from}`,
          detail: `Recipes show an incomplete cost until their products are priced in ${to}.`,
          onPress: () => save([]),
        },
      ],
      `You have prices of your own in ${from}.`,
    );
  };
}
