import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { labelOf, productStrength } from '../../components/products/labels';
import { Row } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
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
  const { id, name, category, price, teamId } = product;
  const { canEdit, canSeeCosts } = useAccess(teamId);
  const size = format.productSize(product);
  return (
    <SwipeRow
      id={id}
      name={name}
      readOnly={!canEdit}
      onPress={() => navigation.navigate('Product', { productId: id })}
      onDelete={() => deleteProduct(product)}
    >
      <Row
        title={name}
        truncateTitle
        detail={
          <>
            <Text variant="caption">
              {dotted(labelOf(category), productStrength(product, format))}
            </Text>
            <TeamBadge teamId={teamId} />
          </>
        }
        leading={<CategoryTile category={category} />}
        trailing={
          <View className="max-w-[40%] items-end gap-0.5">
            {canSeeCosts && price === null && (
              <Badge label="No price" accent="amber" />
            )}
            {canSeeCosts && price !== null && (
              <Text variant="strong" tabular>
                {format.money(price, product.currency)}
              </Text>
            )}
            {size ? (
              <Text variant="caption" tabular>
                {size}
              </Text>
            ) : (
              canSeeCosts &&
              Number(price) > 0 && <Badge label="No size" accent="amber" />
            )}
            {canSeeCosts && product.priceIsEstimate && (
              <Badge label="Estimate" accent="amber" />
            )}
          </View>
        }
      />
    </SwipeRow>
  );
});
