import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useLibrary, useRecords } from '../../hooks/useLibrary';
import { useResultList } from '../../hooks/useResultList';
import { useSheetResult } from '../../hooks/useSheetResult';
import type { Ingredient } from '../../shared/bar/ingredients';
import { wouldContainItself } from '../../shared/bar/nesting';
import { searchByName } from '../../shared/bar/search';
import { Button } from '../Button';
import { Hairline } from '../Card';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { VirtualList } from '../VirtualList';
import { IngredientOption } from './IngredientOption';

export type Choice =
  | { kind: 'saved'; ingredient: Ingredient }
  | { kind: 'newProduct' | 'freeText'; name: string };

interface Props {
  title: string;
  initialQuery?: string;
  /** The prep being edited, which can't be given anything that contains it. */
  prepId?: string;
  onDone(choice?: Choice): void;
}

/** Mount it to open it. */
export function IngredientPicker({
  title,
  initialQuery = '',
  prepId,
  onDone,
}: Props) {
  const teamId = useEditedTeamId();
  const library = useLibrary();
  const products = useRecords('product');
  const preps = useRecords('prep');
  const { sheet, finish } = useSheetResult(onDone);
  const [query, setQuery] = useState(initialQuery);
  const name = query.trim();
  // Among equal matches, those in the edited record's own space come first.
  const candidates = useMemo(() => {
    const ingredients = [...products, ...preps];
    return [
      ...ingredients.filter(ingredient => ingredient.teamId === teamId),
      ...ingredients.filter(ingredient => ingredient.teamId !== teamId),
    ];
  }, [products, preps, teamId]);
  const matches = useMemo(
    () => searchByName<Ingredient>(candidates, query),
    [candidates, query],
  );
  const pick = (ingredient: Ingredient) =>
    finish({ kind: 'saved', ingredient });
  const loops = (ingredient: Ingredient) =>
    !!prepId &&
    ingredient.entity === 'prep' &&
    wouldContainItself(prepId, ingredient, library);

  function pickBestMatch() {
    const best = matches.find(match => !loops(match));
    if (name && best) {
      pick(best);
    }
  }

  return (
    <Sheet
      {...sheet}
      title={title}
      scrolls={false}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            compact
            look="secondary"
            label="New product"
            className="shrink grow"
            onPress={() => finish({ kind: 'newProduct', name })}
          />
          <Button
            compact
            look="secondary"
            label="Use as free text"
            className="shrink grow"
            disabled={!name}
            onPress={() => finish({ kind: 'freeText', name })}
          />
        </View>
      }
    >
      <SearchField
        autoFocus
        label="Search or name an ingredient"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={pickBestMatch}
      />
      <VirtualList
        {...useResultList<Ingredient>(query)}
        data={matches}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={Hairline}
        renderItem={({ item }) => (
          <IngredientOption
            ingredient={item}
            createsCycle={loops(item)}
            onPress={() => pick(item)}
          />
        )}
        ListEmptyComponent={
          <Text tone="smoke" className="px-4 py-6 text-center">
            {name
              ? `“${name}” isn’t in your Pantry. Make it a new product to cost it, or use it as free text.`
              : 'Your Pantry is empty. Type an ingredient’s name to start.'}
          </Text>
        }
      />
    </Sheet>
  );
}
