import { useFormat } from '../../hooks/useFormat';
import { round } from '../../shared/bar/decimal';
import { currencyPlaces } from '../../shared/bar/money';
import type { ChangedDrink, PriceChange } from '../../shared/bar/priceChange';
import { Row } from '../Row';
import { TeamBadge } from '../TeamBadge';
import { Text } from '../Text';
import { CostChange } from './CostChange';

interface Props {
  drink: ChangedDrink;
  priceChange: PriceChange;
}

export function ChangedDrinkRow({ drink, priceChange }: Props) {
  const format = useFormat();
  const { recipe, currency } = drink;
  const oldCost = priceChange.before.getCost(recipe, currency);
  const newCost = priceChange.after.getCost(recipe, currency);
  // Rounded first, so that the three displayed amounts add up.
  const decimalPlaces = currencyPlaces(currency);
  const difference = round(newCost.amount, decimalPlaces).minus(
    round(oldCost.amount, decimalPlaces),
  );
  // A cost that gains or loses an unknown part has not risen or fallen.
  const showsDifference =
    oldCost.incomplete === newCost.incomplete && !difference.isZero();
  return (
    <Row
      title={recipe.name}
      detail={
        <>
          <CostChange oldCost={oldCost} newCost={newCost} />
          <TeamBadge teamId={recipe.teamId} />
        </>
      }
      trailing={
        showsDifference && (
          <Text
            variant="strong"
            tone={difference.gt(0) ? 'amber' : 'mint'}
            tabular
          >
            {difference.gt(0) ? '+' : '−'}
            {format.money(difference.abs(), currency)}
          </Text>
        )
      }
    />
  );
}
