import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { CostMark } from '../../components/CostMark';
import { Field, FieldError } from '../../components/Field';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { getPriceSuggestions } from '../../shared/bar/listEdits';
import type { PricedDrink } from '../../shared/bar/menus';
import { lineCost } from '../../shared/documents/wording';
import { ListedRow } from './ListedRow';
import { PourCostBar, pourCostTone } from './PourCostBar';
import type { Pricing, TypedPrice } from './useMenuPrices';

interface Props {
  listId: string;
  drink: PricedDrink;
  typed: TypedPrice | undefined;
  pricing: Pricing;
}

function PriceField({ drink, typed, pricing }: Omit<Props, 'listId'>) {
  const format = useFormat();
  const { recipe, price, cost } = drink;
  return (
    <Field
      // A recycled row must not carry the keyboard over to another drink.
      key={recipe.id}
      label={`Price of ${recipe.name}`}
      hideLabel
      leading={format.currencySign(cost.currency)}
      placeholder="Price"
      align="right"
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      value={typed?.text ?? format.moneyField(price, cost.currency)}
      error={typed?.error}
      hideError
      onChangeText={text => pricing.type(recipe.id, text)}
      onBlur={pricing.finish}
    />
  );
}

function TakeSuggestion({ drink, pricing }: Pick<Props, 'drink' | 'pricing'>) {
  const suggested = useFormat().cost(drink.suggested);
  const prices = getPriceSuggestions([drink]);
  const { name } = drink.recipe;
  return prices.size > 0 ? (
    <Badge
      label={`Use ${suggested}`}
      spokenLabel={`Use ${suggested} for ${name}`}
      accent="bitters"
      onPress={() =>
        pricing.replace(
          prices,
          drink.price ? `Priced ${name} at ${suggested}` : undefined,
        )
      }
    />
  ) : null;
}

export const MenuRow = memo(({ listId, ...props }: Props) => {
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { drink, typed } = props;
  const { recipe, cost, suggested, pourCostPct, overTarget } = drink;
  // Rupiah, won and currencies written as codes need more room than pounds do.
  const column =
    format.money(drink.price ?? suggested?.amount ?? 0, cost.currency).length >
    7
      ? 'w-36'
      : 'w-[96px]';
  return (
    <ListedRow
      listId={listId}
      recipe={recipe}
      beside={
        !isLargeText && (
          <View className={`pt-3 ${column}`}>
            <PriceField {...props} />
          </View>
        )
      }
      below={
        <>
          {isLargeText && (
            <View className="py-2">
              <PriceField {...props} />
            </View>
          )}
          <View className="items-end">
            <FieldError message={typed?.error} />
          </View>
          <View className="min-h-11 flex-row items-center gap-2">
            <PourCostBar drink={drink} />
            <Text
              variant="caption"
              tone={pourCostTone(drink)}
              tabular
              className="min-w-[78px] shrink"
            >
              {format.pourCost(pourCostPct, cost.incomplete)}
              {overTarget && pourCostPct && ', high'}
            </Text>
            <View className="min-w-[96px] items-end">
              <TakeSuggestion {...props} />
            </View>
          </View>
        </>
      }
    >
      <View className="min-h-11 items-start gap-0.5 pt-3">
        <Text variant="strong" numberOfLines={3} className="max-w-full">
          {recipe.name}
        </Text>
        <Text variant="caption">
          Cost {lineCost(cost, format)}
          {suggested && ` · suggested ${lineCost(suggested, format)}`}
        </Text>
        <CostMark cost={cost} />
      </View>
    </ListedRow>
  );
});
