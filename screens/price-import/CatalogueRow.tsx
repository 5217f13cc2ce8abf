import { memo } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../shared/bar/format';
import { dotted } from '../../shared/documents/wording';
import type {
  CatalogueItem,
  Uncertainty,
} from '../../shared/imports/catalogue';
import {
  applyRow,
  draftProductFromRow,
} from '../../shared/imports/productFields';
import type { Product } from '../../shared/records/types';
import { describeProduct, PriceAndSize } from './ProductFacts';

const UNCERTAINTY_MESSAGES: Record<Uncertainty, string> = {
  'ambiguous-match': 'Several rows could be this product: tick the right one',
  'unknown-size':
    'The list gives no size: tick it if this is your size’s price',
  'other-currency': 'Your price is in another currency',
  'view-only': 'Your team has this, view only: tick it to add your own',
};

interface Props {
  item: CatalogueItem;
  currency: string;
  checked: boolean;
  onToggle(item: CatalogueItem): void;
}

function describeUpdate(
  before: Product,
  after: Product,
  listedName: string,
  format: Format,
) {
  const hasNewPrice =
    before.price !== null &&
    format.productPrice(before) !== format.productPrice(after);
  const oldPrice =
    format.productSize(before) === format.productSize(after)
      ? format.money(before.price, before.currency)
      : format.productPrice(before);
  return dotted(
    before.name === listedName
      ? 'In your Pantry'
      : `In your Pantry as ${before.name}`,
    hasNewPrice && `was ${oldPrice}`,
    before.abv !== null &&
      before.abv !== after.abv &&
      `was ${format.percent(before.abv)}`,
  );
}

/** Shows the product as it will be after the import. */
export const CatalogueRow = memo(function CatalogueItemRow({
  item,
  currency,
  checked,
  onToggle,
}: Props) {
  const format = useFormat();
  const { row, products, uncertainty, hasAlternatives } = item;
  const [existing] = products;
  const product = existing
    ? applyRow(existing, row, currency)
    : draftProductFromRow(row, currency);
  const warning = dotted(
    uncertainty
      ? UNCERTAINTY_MESSAGES[uncertainty]
      : hasAlternatives &&
          `Listed more than once: this is row ${row.rowNumber}`,
    ...row.warnings,
  );
  return (
    <CheckRow
      title={row.name}
      checked={checked}
      onChange={() => onToggle(item)}
      trailing={<PriceAndSize product={product} />}
      detail={
        <>
          <Text variant="caption">{describeProduct(product, format)}</Text>
          {existing && (
            <Text variant="caption" tone="tonic">
              {describeUpdate(existing, product, row.name, format)}
            </Text>
          )}
          {products.map(
            ({ id, teamId }) =>
              teamId !== null && <TeamBadge key={id} teamId={teamId} />,
          )}
          {warning !== '' && (
            <Text variant="caption" tone="amber">
              {warning}
            </Text>
          )}
        </>
      }
    />
  );
});
