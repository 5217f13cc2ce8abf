import { View } from 'react-native';
import { USUAL_TARGET_PCT } from '../../shared/bar/listEdits';
import type { PricedDrink } from '../../shared/bar/menus';

/** How far along the bar the target stands, as a percentage. */
const TICK_AT = 66;
const FILLS = { mint: 'bg-mint', amber: 'bg-amber', smoke: 'bg-smoke' };

/** Only a complete cost can be said to meet a target. */
export function pourCostTone({
  overTarget,
  cost,
  targetPct,
  pourCostPct,
}: PricedDrink) {
  if (overTarget) {
    return 'amber';
  }
  return cost.incomplete || !targetPct || !pourCostPct ? 'smoke' : 'mint';
}

export function PourCostBar({ drink }: { drink: PricedDrink }) {
  const { pourCostPct, targetPct } = drink;
  const ofTarget =
    pourCostPct?.div(targetPct ?? USUAL_TARGET_PCT).toNumber() ?? 0;
  return (
    <View aria-hidden className="h-3.5 min-w-10 flex-1 justify-center">
      <View className="h-1.5 rounded-full bg-well">
        <View
          className={`h-1.5 rounded-full ${FILLS[pourCostTone(drink)]}`}
          style={{ width: `${Math.min(ofTarget * TICK_AT, 100)}%` }}
        />
      </View>
      {targetPct !== null && (
        <View
          className="absolute h-3.5 w-0.5 rounded-full bg-stout"
          style={{ left: `${TICK_AT}%` }}
        />
      )}
    </View>
  );
}
