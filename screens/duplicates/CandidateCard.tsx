import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import {
  markDistinct,
  namesDiffer,
  sizesDiffer,
} from '../../shared/bar/duplicates';
import { markDifferences } from '../../shared/bar/similarNames';
import type { Product } from '../../shared/records/types';
import { CategoryTile } from '../pantry/CategoryTile';
import { factsOf } from './candidates';

const MOST_SHOWN = 4;

interface Props {
  products: readonly Product[];
  onReview(products: readonly Product[]): void;
}

export const CandidateCard = memo(function Candidates({
  products,
  onReview,
}: Props) {
  const commit = useCommit();
  const shown = products.slice(0, MOST_SHOWN);
  const names = shown.map(({ name }) => name).join(' and ');
  const similar = namesDiffer(products);
  return (
    <Card className="mb-3 gap-3 p-4">
      {shown.map((product, at) => (
        <Candidate
          key={at}
          product={product}
          unlike={similar ? shown[1 - at] : undefined}
        />
      ))}
      {products.length > MOST_SHOWN && (
        <Text variant="caption">and {products.length - MOST_SHOWN} more</Text>
      )}
      {sizesDiffer(products) && (
        <Notice accent="amber" message="Their sizes differ." />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          look="secondary"
          label="Not a duplicate"
          spokenLabel={`Not a duplicate: ${names}`}
          className="grow"
          onPress={() =>
            commit(markDistinct(products), {
              undoable: 'Kept as separate products',
            })
          }
        />
        <Button
          compact
          look={similar ? 'secondary' : 'primary'}
          label="Review"
          spokenLabel={`Review ${names}`}
          className="grow"
          onPress={() => onReview(products)}
        />
      </View>
    </Card>
  );
});

function Candidate({
  product,
  unlike = product,
}: {
  product: Product;
  unlike?: Product;
}) {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <CategoryTile category={product.category} />
      <View className="flex-1">
        <Text variant="strong">
          {markDifferences(product.name, unlike.name).map(
            ({ text, differs }, at) =>
              differs ? (
                <Text
                  key={at}
                  variant="strong"
                  tone="amber"
                  className="bg-amber-tint underline"
                >
                  {text}
                </Text>
              ) : (
                text
              ),
          )}
        </Text>
        <Text variant="caption">{factsOf(product, format)}</Text>
        <TeamBadge teamId={product.teamId} />
      </View>
    </View>
  );
}
