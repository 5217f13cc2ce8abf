import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { labelOf, productStrength } from '../../components/products/labels';
import { Row } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { useDeleteIngredient } from '../../hooks/useDeleteIngredient';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';
import { CategoryTile } from './CategoryTile';

export const ProductRow = memo(function SwipeableProduct({
  product,
}: {
  product: Product;
}) {
  const navigation = useNavigation();
  const format = useFormat();
  const deleteProduct = useDeleteIngredient();
  const { id, name, category, price } = product;
  const size = format.productSize(product);
  return (
    <SwipeRow
      id={id}
      name={name}
      onPress={() => navigation.navigate('Product', { productId: id })}
      onDelete={() => deleteProduct(product)}
    >
      <Row
        title={name}
        detail={dotted(labelOf(category), productStrength(product, format))}
        leading={<CategoryTile category={category} />}
        trailing={
          <View className="max-w-[40%] items-end gap-0.5">
            {price === null ? (
              <Badge label="No price" accent="amber" />
            ) : (
              <Text variant="strong" tabular>
                {format.money(price, product.currency)}
              </Text>
            )}
            {size ? (
              <Text variant="caption" tabular>
                {size}
              </Text>
            ) : (
              Number(price) > 0 && <Badge label="No size" accent="amber" />
            )}
            {product.priceIsEstimate && (
              <Badge label="Estimate" accent="amber" />
            )}
          </View>
        }
      />
    </SwipeRow>
  );
});
