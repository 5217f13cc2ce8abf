import { useDevice } from '../../contexts/DeviceContext';
import { useFormat } from '../../hooks/useFormat';
import { dateOf, writtenDate } from '../../shared/bar/calendar';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';
import { RowCard } from '../Card';
import { Row } from '../Row';

export function PriceHistory({ product }: { product: Product }) {
  const format = useFormat();
  const { locale } = useDevice();
  const { priceSetOn, previousPrice } = product;
  if (!priceSetOn && !previousPrice) {
    return null;
  }
  return (
    <RowCard>
      <Row
        title={
          priceSetOn
            ? `Price set ${writtenDate(dateOf(priceSetOn), locale.tag)}`
            : 'Price removed'
        }
        detail={
          previousPrice &&
          dotted(
            `Was ${format.productPrice(previousPrice)}`,
            previousPrice.priceIsEstimate && 'estimate',
          )
        }
      />
    </RowCard>
  );
}
