import { Badge } from '../../components/Badge';
import { Card, Hairline } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { labelOf, productStrength } from '../../components/products/labels';
import { Text } from '../../components/Text';
import { WebLink } from '../../components/WebLink';
import { useFormat } from '../../hooks/useFormat';
import type { Suggestion, SuggestionField } from '../../shared/api/research';
import type { Format } from '../../shared/bar/format';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';
import { getSiteName } from '../../shared/research/getSiteName';

const FIELD_LABELS: Record<SuggestionField, string> = {
  category: 'Category',
  abv: 'Strength',
  size: 'Size',
  price: 'Price',
  barcode: 'Barcode',
};

const VALUE_FORMATTERS: Record<
  SuggestionField,
  (product: Product, format: Format) => string | null
> = {
  category: product => labelOf(product.category),
  abv: productStrength,
  size: (product, format) => format.productSize(product),
  price: (product, format) => format.productPrice(product),
  barcode: product => product.barcode,
};

interface Props {
  suggestion: Suggestion;
  product: Product;
  isSelected: boolean;
  /** False if a suggested price is selected to replace `product.price`. */
  keepsPrice: boolean;
  onChange(isSelected: boolean): void;
}

export function SuggestionCard({
  suggestion,
  product,
  isSelected,
  keepsPrice,
  onChange,
}: Props) {
  const format = useFormat();
  const { field, values, sourceUrl, sourceTitle } = suggestion;
  const formatValue = VALUE_FORMATTERS[field];
  const suggestedValue = formatValue({ ...product, ...values }, format);
  const siteName = getSiteName(sourceUrl);
  const sourceLabel =
    sourceTitle === siteName ? siteName : dotted(siteName, sourceTitle);

  return (
    <Card className="px-4 py-1">
      <CheckRow
        title={`${FIELD_LABELS[field]}: ${suggestedValue}`}
        detail={
          <>
            <Text variant="caption">
              {`Now: ${formatValue(product, format) || 'not set'}`}
            </Text>
            {field === 'size' && product.price !== null && keepsPrice && (
              <Text variant="caption" tone="amber">
                {`Your price of ${format.money(product.price, product.currency)} will then be for ${suggestedValue}.`}
              </Text>
            )}
            {field === 'price' && product.size === null && (
              <Text variant="caption">Applies together with the size.</Text>
            )}
          </>
        }
        trailing={
          field === 'price' && <Badge label="Estimate" accent="amber" />
        }
        checked={isSelected}
        onChange={onChange}
      />
      <Hairline />
      <WebLink
        url={sourceUrl}
        label={sourceLabel}
        spokenLabel={`${sourceLabel}, source of ${FIELD_LABELS[field]}`}
      />
    </Card>
  );
}
