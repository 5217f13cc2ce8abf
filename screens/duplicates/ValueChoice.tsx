import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { labelOf, productStrength } from '../../components/products/labels';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../shared/bar/format';
import { type MergeField, choicesFor } from '../../shared/bar/mergeChoices';
import type { Product } from '../../shared/records/types';
import { priceAndSize } from './candidates';

type Wording = [
  label: string,
  write: (product: Product, format: Format) => string | null,
];

const WORDING: Record<MergeField, Wording> = {
  name: ['Name to keep', ({ name }) => name],
  price: ['Price and size to keep', priceAndSize],
  abv: ['Strength to keep', productStrength],
  category: ['Category to keep', ({ category }) => labelOf(category)],
  barcode: ['Barcode to keep', ({ barcode }) => barcode],
};

interface Props {
  field: MergeField;
  products: readonly Product[];
  kept: Product | undefined;
  onPick(product: Product): void;
}

/** Asks only where the products disagree. */
export function ValueChoice({ field, products, kept, onPick }: Props) {
  const format = useFormat();
  const choices = choicesFor(field, products);
  if (choices.length < 2) {
    return null;
  }
  const [label, write] = WORDING[field];
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      <RowCard>
        {choices.map(choice => (
          <Row
            key={choice.id}
            role="radio"
            aria-checked={choice === kept}
            title={write(choice, format) ?? ''}
            leading={
              <View
                className={`h-6 w-6 rounded-full ${choice === kept ? 'border-[7px] border-bitters' : 'border-[1.5px] border-smoke'}`}
              />
            }
            trailing={null}
            onPress={() => onPick(choice)}
          />
        ))}
      </RowCard>
    </View>
  );
}
