import { useFormat } from '../../hooks/useFormat';
import { useSheetResult } from '../../hooks/useSheetResult';
import { buildRepricingEdits, canReprice } from '../../shared/bar/priceAlerts';
import type { Edit } from '../../shared/records/edits';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PriceChangeList, type PriceReview } from './PriceChangeList';

interface Props {
  review: PriceReview;
  /** `menuEdits` is undefined if the user closed the sheet without saving. */
  onDone(menuEdits?: Edit[]): void;
}

/** Mount it to open it. It commits nothing itself. */
export function PriceChangeSheet({ review, onDone }: Props) {
  const format = useFormat();
  const { sheet, finish } = useSheetResult(onDone);
  const suggestionCount = review.alerts.filter(canReprice).length;
  return (
    <Sheet
      {...sheet}
      title="What this price change does"
      scrolls={false}
      footer={
        suggestionCount > 0 ? (
          <>
            <Button
              label={`Save with ${format.count(suggestionCount, 'suggested price')}`}
              onPress={() => finish(buildRepricingEdits(review.alerts))}
            />
            <Button
              label="Save and keep menu prices"
              look="secondary"
              onPress={() => finish([])}
            />
          </>
        ) : (
          <Button label="Save new prices" onPress={() => finish([])} />
        )
      }
    >
      <PriceChangeList review={review} />
    </Sheet>
  );
}
