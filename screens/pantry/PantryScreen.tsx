import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { labelOf } from '../../components/products/labels';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { OnceFetched } from '../../components/sync/OnceFetched';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useRecords } from '../../hooks/useLibrary';
import { usePantrySpreadsheet } from '../../hooks/usePantrySpreadsheet';
import { usePullToSync } from '../../hooks/useSync';
import type { RouteProps } from '../../navigation/types';
import { CATEGORIES, type Category } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';
import { ProductList } from './ProductList';

export function PantryScreen({ navigation }: RouteProps<'Pantry'>) {
  const products = useRecords('product');
  const addProduct = () => navigation.navigate('ProductEditor');
  const importPrices = () => navigation.navigate('ImportPrices');
  const openDuplicates = () => navigation.navigate('Duplicates');
  const isLargeText = useIsLargeText();
  const stocked = products.length > 0;
  return (
    <Screen
      title="Pantry"
      scrolls={!stocked}
      refreshControl={usePullToSync()}
      actions={
        <>
          {products.length > 1 &&
            (isLargeText ? (
              <IconButton
                icon={Copy}
                label="Duplicates"
                onPress={openDuplicates}
              />
            ) : (
              <Button
                compact
                look="secondary"
                label="Duplicates"
                onPress={openDuplicates}
              />
            ))}
          {stocked && (
            <IconButton
              icon={FileDown}
              label="Import a price list"
              onPress={importPrices}
            />
          )}
          <IconButton
            icon={Plus}
            label="Add product"
            look="primary"
            onPress={addProduct}
          />
        </>
      }
    >
      {stocked ? (
        <Shelves products={products} />
      ) : (
        <OnceFetched>
          <BlankSlate
            icon={BottleWine}
            title="Stock your Pantry"
            message="Bring in your bottles from a supplier’s list or your own sheet, and every drink that uses them is costed."
          >
            <Button
              label="Import a price list"
              icon={FileDown}
              onPress={importPrices}
            />
            <Button
              label="Add your first product"
              look="secondary"
              icon={Plus}
              onPress={addProduct}
            />
          </BlankSlate>
        </OnceFetched>
      )}
    </Screen>
  );
}

function Shelves({ products }: { products: readonly Product[] }) {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Category | null>(null);
  const categories = useMemo(
    () =>
      CATEGORIES.filter(
        category =>
          category === chosen ||
          products.some(product => product.category === category),
      ),
    [products, chosen],
  );
  const { exportPantry, exporting } = usePantrySpreadsheet();
  const settledQuery = useDeferredValue(query);
  const showAll = useCallback(() => {
    setQuery('');
    setChosen(null);
  }, []);

  return (
    <>
      <View className="gap-1.5 px-4 py-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label="Search products"
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <IconButton
            icon={Share}
            label="Export as a spreadsheet"
            disabled={exporting}
            onPress={exportPantry}
          />
        </View>
        <ChipStrip>
          <Chip
            label="All"
            selected={!chosen}
            onPress={() => setChosen(null)}
          />
          {categories.map(category => (
            <Chip
              key={category}
              label={labelOf(category)}
              selected={category === chosen}
              onPress={() => setChosen(category === chosen ? null : category)}
            />
          ))}
        </ChipStrip>
      </View>
      <ProductList query={settledQuery} category={chosen} onShowAll={showAll} />
    </>
  );
}
