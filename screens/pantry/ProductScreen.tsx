import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { GoneScreen } from '../../components/GoneScreen';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAccess } from '../../hooks/useAccess';
import { useDeleteIngredient } from '../../hooks/useDeleteIngredient';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { UsedInList } from '../library/UsedInList';
import { ProductSummary } from './ProductSummary';

export function ProductScreen({ navigation, route }: RouteProps<'Product'>) {
  const { productId } = route.params;
  const product = useRecord('product', productId);
  const deleteProduct = useDeleteIngredient();
  const { canEdit } = useAccess(product?.teamId);
  if (!product) {
    return <GoneScreen what="product" />;
  }

  return (
    <Screen
      scrolls={false}
      actions={
        canEdit && (
          <>
            <IconButton
              icon={Pencil}
              label="Edit product"
              onPress={() =>
                navigation.navigate('ProductEditor', { productId })
              }
            />
            <IconButton
              icon={Trash}
              label="Delete product"
              tone="cherry"
              onPress={() => deleteProduct(product, navigation.goBack)}
            />
          </>
        )
      }
    >
      <UsedInList
        ingredient={product}
        header={<ProductSummary product={product} />}
      />
    </Screen>
  );
}
