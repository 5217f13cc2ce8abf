import { useMemo } from 'react';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { labelOf } from '../../components/products/labels';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary } from '../../hooks/useLibrary';
import { usersOf } from '../../shared/bar/mergeProducts';
import type { Product } from '../../shared/records/types';
import { CategoryTile } from '../pantry/CategoryTile';
import { factsOf } from './candidates';

interface Props {
  products: readonly Product[];
  merged: Product;
}

export function MergeOutcome({ products, merged }: Props) {
  const format = useFormat();
  const library = useLibrary();
  const users = useMemo(() => usersOf(products, library), [products, library]);
  const usage = (['recipe', 'prep'] as const).flatMap(entity => {
    const { length } = users.filter(user => user.entity === entity);
    return length > 0 ? format.count(length, entity) : [];
  });
  const measuresDiffer = products.some(
    ({ size, sizeUnit }) => size !== null && sizeUnit !== merged.sizeUnit,
  );
  return (
    <Section
      title="After merging"
      note={
        usage.length > 0
          ? `${usage.join(' and ')} will use this product.`
          : 'No recipe or prep uses these yet.'
      }
    >
      <RowCard>
        <Row
          title={merged.name}
          detail={factsOf(merged, format)}
          leading={<CategoryTile category={merged.category} />}
        />
        {merged.allergens.length > 0 && (
          <Row
            title="Every allergen is kept"
            detail={merged.allergens.map(labelOf).join(', ')}
          />
        )}
      </RowCard>
      {measuresDiffer && (
        <Notice
          accent="amber"
          message="These are sold by different measures. A line in the measure that you don’t keep will have no cost."
        />
      )}
    </Section>
  );
}
