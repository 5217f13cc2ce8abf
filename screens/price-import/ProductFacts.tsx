import { View } from 'react-native';
import { labelOf, productStrength } from '../../components/products/labels';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../shared/bar/format';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';

export const describeProduct = (product: Product, format: Format) =>
  dotted(
    labelOf(product.category),
    productStrength(product, format) ?? 'No strength',
  );

export function PriceAndSize({ product }: { product: Product }) {
  const format = useFormat();
  const { price, currency } = product;
  const size = format.productSize(product);
  return (
    <View className="max-w-[40%] items-end">
      <Text
        variant={price === null ? 'label' : 'strong'}
        tone={price === null ? 'amber' : undefined}
        tabular
      >
        {price === null ? 'No price' : format.money(price, currency)}
      </Text>
      <Text variant="caption" tone={size ? undefined : 'amber'} tabular>
        {size ?? 'No size'}
      </Text>
    </View>
  );
}
