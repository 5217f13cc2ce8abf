import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { SwipeRow } from '../../components/SwipeRow';
import type { Recipe } from '../../shared/records/types';
import { useRemoveDrink } from './useRemoveDrink';

interface Props extends Pick<
  ComponentProps<typeof SwipeRow>,
  'children' | 'beside' | 'below'
> {
  listId: string;
  recipe: Recipe;
}

/** A drink's place on a list: a tap opens its recipe, and a swipe takes it off. */
export function ListedRow({ listId, recipe, ...content }: Props) {
  const { navigate } = useNavigation();
  const removeDrink = useRemoveDrink(listId);
  return (
    <SwipeRow
      {...content}
      id={recipe.id}
      name={recipe.name}
      deleteLabel="Remove"
      onPress={() => navigate('Recipe', { recipeId: recipe.id })}
      onDelete={() => removeDrink(recipe)}
    />
  );
}
