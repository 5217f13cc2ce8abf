import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { BalancePill } from '../../components/ai/BalancePill';
import { ReviewReminder } from '../../components/ai/ReviewReminder';
import { Button } from '../../components/Button';
import { usePriceReview } from '../../components/price-change/usePriceReview';
import { Screen } from '../../components/Screen';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import type { Suggestion } from '../../shared/api/research';
import type { Product } from '../../shared/records/types';
import {
  applySuggestions,
  isSelectedByDefault,
  type Selection,
  updateSelection,
} from '../../shared/research/suggestions';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  product: Product;
  suggestions: Suggestion[];
  header: ReactNode;
  /** Rendered after the suggestions. */
  children: ReactNode;
}

export function SuggestionReview({
  product,
  suggestions,
  header,
  children,
}: Props) {
  const navigation = useNavigation();
  const commit = useCommit();
  const format = useFormat();
  const { reviewPrices, reviewSheet } = usePriceReview('overTarget');
  const [selection, setSelection] = useState<Selection>({});
  const selectedSuggestions = suggestions.filter(
    ({ field }) => selection[field] ?? isSelectedByDefault(field, product),
  );
  const hasSelection = selectedSuggestions.length > 0;
  const keepsPrice = selectedSuggestions.every(
    ({ field }) => field !== 'price',
  );
  const changeCountText = format.count(selectedSuggestions.length, 'change');

  async function applySelection() {
    const edit = applySuggestions(product, selectedSuggestions);
    const menuEdits = await reviewPrices([edit]);
    if (
      menuEdits &&
      commit([edit, ...menuEdits], { undoable: `Applied ${changeCountText}` })
    ) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Research"
      actions={<BalancePill />}
      footer={
        <Button
          label={hasSelection ? `Apply ${changeCountText}` : 'Apply'}
          disabled={!hasSelection}
          onPress={applySelection}
        />
      }
    >
      {header}
      <ReviewReminder />
      {suggestions.map(suggestion => (
        <SuggestionCard
          key={suggestion.field}
          suggestion={suggestion}
          product={product}
          isSelected={selectedSuggestions.includes(suggestion)}
          keepsPrice={keepsPrice}
          onChange={isSelected =>
            setSelection(
              updateSelection(selection, suggestion.field, isSelected, product),
            )
          }
        />
      ))}
      {children}
      {reviewSheet}
    </Screen>
  );
}
