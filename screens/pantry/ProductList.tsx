import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Hairline } from '../../components/Card';
import { VirtualList } from '../../components/VirtualList';
import { useRecords } from '../../hooks/useLibrary';
import { useResultList } from '../../hooks/useResultList';
import { usePullToSync } from '../../hooks/useSync';
import { searchByName } from '../../shared/bar/search';
import type { Category } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';
import { ProductRow } from './ProductRow';

interface Props {
  query: string;
  category: Category | null;
  onShowAll(): void;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 24 },
});

const renderProduct = ({ item }: { item: Product }) => (
  <ProductRow product={item} />
);

export const ProductList = memo(function MatchingProducts({
  query,
  category,
  onShowAll,
}: Props) {
  const matches = searchByName(useRecords('product'), query).filter(
    product => !category || product.category === category,
  );
  return (
    <VirtualList
      {...useResultList<Product>(`${category} ${query}`)}
      refreshControl={usePullToSync()}
      data={matches}
      renderItem={renderProduct}
      keyExtractor={item => item.id}
      ItemSeparatorComponent={Hairline}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <BlankSlate
          icon={SearchX}
          title="No products match"
          message="Try another spelling or category."
        >
          <Button
            label="Show all products"
            look="secondary"
            onPress={onShowAll}
          />
        </BlankSlate>
      }
    />
  );
});
