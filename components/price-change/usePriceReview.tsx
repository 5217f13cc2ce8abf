import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { findPriceAlerts } from '../../shared/bar/priceAlerts';
import {
  createPriceChange,
  findChangedDrinks,
} from '../../shared/bar/priceChange';
import type { Edit } from '../../shared/records/edits';
import type { PriceReview } from './PriceChangeList';
import { PriceChangeSheet } from './PriceChangeSheet';

/** What opens the review: any change in a drink's cost, or only a menu item that goes over target. */
type ReviewTrigger = 'costChange' | 'overTarget';

interface PendingReview {
  review: PriceReview;
  resolve(menuEdits?: Edit[]): void;
}

/** Render `reviewSheet`. Within another sheet, it goes among that sheet's children. */
export function usePriceReview(trigger: ReviewTrigger) {
  const store = useLibraryStore();
  const [pending, setPending] = useState<PendingReview>();

  /** Resolves to the menu edits to commit along with `productEdits`, or undefined if the user cancels. */
  async function reviewPrices(
    productEdits: readonly Edit[],
  ): Promise<Edit[] | undefined> {
    const { library, settings, sync } = store.getState();
    const priceChange = createPriceChange(productEdits, {
      library,
      teams: sync.teams,
      currency: settings.currency,
    });
    const alerts = findPriceAlerts(priceChange);
    if (alerts.length === 0 && trigger === 'overTarget') {
      return [];
    }
    const drinks = findChangedDrinks(priceChange);
    if (alerts.length === 0 && drinks.length === 0) {
      return [];
    }
    Keyboard.dismiss();
    return new Promise(resolve =>
      setPending({ review: { priceChange, alerts, drinks }, resolve }),
    );
  }

  const reviewSheet = pending && (
    <PriceChangeSheet
      review={pending.review}
      onDone={menuEdits => {
        setPending(undefined);
        pending.resolve(menuEdits);
      }}
    />
  );

  return { reviewPrices, reviewSheet };
}
