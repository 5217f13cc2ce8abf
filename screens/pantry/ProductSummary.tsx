import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { labelOf, productStrength } from '../../components/products/labels';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useLibrary';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';
import { CategoryTile } from './CategoryTile';
import { ProductFigures } from './ProductFigures';

const LONG_NAME = 30;

/** Everything on a product's screen above the list of where it is used. */
export function ProductSummary({ product }: { product: Product }) {
  const format = useFormat();
  const { currency } = useSettings();
  return (
    <View className="gap-4 py-1">
      <View className="flex-row items-center gap-4">
        <CategoryTile large category={product.category} />
        <View className="flex-1">
          <Text
            variant={product.name.length > LONG_NAME ? 'heading' : 'title'}
            role="heading"
          >
            {product.name}
          </Text>
          <Text tone="smoke">
            {dotted(
              labelOf(product.category),
              productStrength(product, format),
              format.productSize(product),
            )}
          </Text>
        </View>
      </View>
      <ProductFigures product={product} />
      {product.priceIsEstimate && (
        <Notice
          accent="amber"
          message="This price is an estimate. Edit the product to enter what you pay."
        />
      )}
      {Number(product.price) > 0 && product.currency !== currency && (
        <Notice
          accent="amber"
          message={`Priced in ${product.currency}, so it is left out of costs in ${currency}.`}
        />
      )}
      <RowCard>
        <Row
          title="Allergens"
          detail={product.allergens.map(labelOf).join(', ') || 'None recorded'}
        />
        {!!product.barcode && <Row title="Barcode" detail={product.barcode} />}
      </RowCard>
      <Text variant="heading" role="heading">
        Used in
      </Text>
    </View>
  );
}
