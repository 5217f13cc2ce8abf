import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Hairline } from '../../components/Card';
import { GoneScreen } from '../../components/GoneScreen';
import { IconButton } from '../../components/IconButton';
import { RecipeRow } from '../../components/RecipeRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLibrary, useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { usedIn, usedThroughPreps } from '../../shared/bar/usage';
import type {
  Library,
  Prep,
  Product,
  Recipe,
} from '../../shared/records/types';
import { ProductSummary } from './ProductSummary';
import { useDeleteProduct } from './useDeleteProduct';

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 24 },
});

/** What lists the product, and then what gets it by way of a prep. */
function usesOf(product: Product, library: Library): (Prep | Recipe)[] {
  const usages = [usedIn(product, library), usedThroughPreps(product, library)];
  return [
    ...new Set(usages.flatMap(({ preps, recipes }) => [...preps, ...recipes])),
  ];
}

export function ProductScreen({ navigation, route }: RouteProps<'Product'>) {
  const { productId } = route.params;
  const library = useLibrary();
  const product = useRecord('product', productId);
  const deleteProduct = useDeleteProduct();
  const uses = useMemo(
    () => product && usesOf(product, library),
    [product, library],
  );
  if (!product) {
    return <GoneScreen what="product" />;
  }

  return (
    <Screen
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit product"
            onPress={() => navigation.navigate('ProductEditor', { productId })}
          />
          <IconButton
            icon={Trash}
            label="Delete product"
            tone="cherry"
            onPress={() => deleteProduct(product, navigation.goBack)}
          />
        </>
      }
    >
      <FlashList
        data={uses}
        keyExtractor={use => use.id}
        getItemType={use => use.entity}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={<ProductSummary product={product} />}
        ListEmptyComponent={
          <Text tone="smoke">
            Nothing yet. Pick it as an ingredient in a recipe.
          </Text>
        }
        renderItem={({ item }) =>
          item.entity === 'recipe' ? (
            <Pressable
              role="button"
              onPress={() => navigation.push('Recipe', { recipeId: item.id })}
              className="active:opacity-60"
            >
              <RecipeRow recipe={item} />
            </Pressable>
          ) : (
            <Row
              title={item.name}
              trailing={<Badge label="Prep" accent="tonic" />}
            />
          )
        }
      />
    </Screen>
  );
}
