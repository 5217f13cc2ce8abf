import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary } from '../../hooks/useLibrary';
import { useSheetResult } from '../../hooks/useSheetResult';
import { namesDiffer } from '../../shared/bar/duplicates';
import {
  MERGE_FIELDS,
  type Picks,
  keptFor,
  mergedProduct,
} from '../../shared/bar/mergeChoices';
import { mergeProducts } from '../../shared/bar/mergeProducts';
import type { Product } from '../../shared/records/types';
import { factsOf } from './candidates';
import { MergeOutcome } from './MergeOutcome';
import { ValueChoice } from './ValueChoice';

interface Props {
  candidates: readonly Product[];
  onDone(): void;
}

export function MergeSheet({ candidates, onDone }: Props) {
  const library = useLibrary();
  const format = useFormat();
  const commit = useCommit();
  const { sheet, finish } = useSheetResult(onDone);
  const [products, setProducts] = useState(candidates);
  const [picks, setPicks] = useState<Picks>({});
  // Similar names are often two products, so the user must say which name is right.
  const needsName = namesDiffer(products) && !picks.name;
  const merged =
    products.length > 1 && !needsName ? mergedProduct(products, picks) : null;
  const nextStep = needsName
    ? 'Pick a name to merge'
    : 'Tick two or more to merge';

  const include = (product: Product, included: boolean) =>
    setProducts(
      candidates.filter(other =>
        other === product ? included : products.includes(other),
      ),
    );

  function merge() {
    if (
      merged &&
      sheet.visible &&
      commit(mergeProducts(products, picks, library), {
        undoable: `Merged into ${merged.name}`,
      })
    ) {
      finish();
    }
  }

  return (
    <Sheet
      {...sheet}
      title="Merge products"
      footer={
        <Button
          icon={Merge}
          label={merged ? `Merge ${products.length} products` : nextStep}
          disabled={!merged}
          onPress={merge}
        />
      }
    >
      {candidates.length > 2 && (
        <View className="gap-1.5">
          <Text variant="label">Products to merge</Text>
          <RowCard>
            {candidates.map(product => (
              <CheckRow
                key={product.id}
                title={product.name}
                detail={factsOf(product, format)}
                checked={products.includes(product)}
                onChange={checked => include(product, checked)}
              />
            ))}
          </RowCard>
        </View>
      )}
      {MERGE_FIELDS.map(field => (
        <ValueChoice
          key={field}
          field={field}
          products={products}
          kept={
            field === 'name' && needsName
              ? undefined
              : keptFor(field, products, picks)
          }
          onPick={({ id }) => setPicks({ ...picks, [field]: id })}
        />
      ))}
      {merged && <MergeOutcome products={products} merged={merged} />}
    </Sheet>
  );
}
