import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PriceHistory } from '../../components/price-change/PriceHistory';
import { labelOf, productStrength } from '../../components/products/labels';
import { RecordTitle } from '../../components/RecordTitle';
import { Row } from '../../components/Row';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useCostingCurrency } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';
import { ProductSources } from '../research/ProductSources';
import { ResearchButton } from '../research/ResearchButton';
import { CategoryTile } from './CategoryTile';
import { ProductFigures } from './ProductFigures';

function ProductPricing({ product }: { product: Product }) {
  const currency = useCostingCurrency(product.teamId);
  return (
    <>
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
      <PriceHistory product={product} />
    </>
  );
}

/** Everything on a product's screen above the list of where it is used. */
export function ProductSummary({ product }: { product: Product }) {
  const format = useFormat();
  const { canEdit, canSeeCosts } = useAccess(product.teamId);
  return (
    <View className="gap-4 py-1">
      <View className="flex-row items-center gap-4">
        <CategoryTile large category={product.category} />
        <View className="flex-1">
          <RecordTitle name={product.name} />
          <Text tone="smoke">
            {dotted(
              labelOf(product.category),
              productStrength(product, format),
              format.productSize(product),
            )}
          </Text>
          <TeamBadge teamId={product.teamId} />
        </View>
      </View>
      {canSeeCosts && <ProductPricing product={product} />}
      <RowCard>
        <Row
          title="Allergens"
          detail={product.allergens.map(labelOf).join(', ') || 'None recorded'}
        />
        {!!product.barcode && <Row title="Barcode" detail={product.barcode} />}
        {product.sources.length > 0 && (
          <ProductSources urls={product.sources} />
        )}
        {canEdit && <ResearchButton product={product} />}
      </RowCard>
      <Text variant="heading" role="heading">
        Used in
      </Text>
    </View>
  );
}
