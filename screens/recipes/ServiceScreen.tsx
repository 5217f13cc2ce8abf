import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Martini from 'lucide-react-native/icons/martini';
import { useMemo, useRef } from 'react';
import { Pressable, type ScrollView, View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { GoneScreen } from '../../components/GoneScreen';
import { Icon } from '../../components/Icon';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary, useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { listedDrinks } from '../../shared/bar/menus';
import type { Recipe } from '../../shared/records/types';
import { ServiceSpec } from './ServiceSpec';
import { useKeepAwake } from './useKeepAwake';

interface StepProps {
  way: 'Previous' | 'Next';
  to: Recipe | undefined;
  onStep(recipe: Recipe): void;
}

/** Keeps to one line, so that it stays under the thumb from one drink to the next. */
function Step({ way, to, onStep }: StepProps) {
  const forward = way === 'Next';
  return (
    <Pressable
      role="button"
      aria-label={to ? `${way}: ${to.name}` : way}
      disabled={!to}
      onPress={() => to && onStep(to)}
      className={`min-h-14 flex-1 items-center justify-center gap-1 rounded-full border border-rim bg-card px-3 active:opacity-70 ${forward ? 'flex-row-reverse' : 'flex-row'} ${to ? '' : 'opacity-40'}`}
    >
      <Icon of={forward ? ChevronRight : ChevronLeft} size={18} />
      <Text variant="strong" numberOfLines={1} className="max-w-[84%]">
        {to?.name ?? way}
      </Text>
    </Pressable>
  );
}

export function ServiceScreen({ route, navigation }: RouteProps<'Service'>) {
  const { recipeId, listId } = route.params;
  const library = useLibrary();
  const list = useRecord('list', listId);
  const lone = useRecord('recipe', recipeId);
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const listed = useMemo(
    () => (list ? listedDrinks(list, library).map(drink => drink.recipe) : []),
    [list, library],
  );
  useKeepAwake();

  if (listId ? !list : !lone) {
    return <GoneScreen what={listId ? 'list' : 'recipe'} />;
  }

  const place = Math.max(
    0,
    listed.findIndex(({ id }) => id === recipeId),
  );
  const recipe = list ? listed[place] : lone;
  const steps = listed.length > 1;

  function stepTo({ id }: Recipe) {
    navigation.setParams({ recipeId: id });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={list?.name}
      scrollRef={scroller}
      actions={
        steps && (
          <View className="rounded-full bg-well px-3.5 py-2">
            <Text variant="label" tabular>
              {format.number(place + 1)} of {format.number(listed.length)}
            </Text>
          </View>
        )
      }
      footer={
        steps && (
          <View className="flex-row gap-2.5">
            <Step way="Previous" to={listed[place - 1]} onStep={stepTo} />
            <Step way="Next" to={listed[place + 1]} onStep={stepTo} />
          </View>
        )
      }
    >
      <OfflineBanner message="Offline. Showing the specs saved on this phone." />
      {recipe ? (
        <ServiceSpec recipe={recipe} />
      ) : (
        <BlankSlate
          icon={Martini}
          title="No drinks to show"
          message="Go back and add some drinks to this list."
        />
      )}
    </Screen>
  );
}
