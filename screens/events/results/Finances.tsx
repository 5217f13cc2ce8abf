import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { MeasureRow } from '../../../components/spec/ScaledRow';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useFormat } from '../../../hooks/useFormat';
import type { EventPlan } from '../../../shared/bar/events';
import type { Cost } from '../../../shared/bar/money';
import {
  ingredientsNote,
  profitFigure,
} from '../../../shared/documents/eventWording';
import { dotted } from '../../../shared/documents/wording';
import type { Tone } from '../../../theme/usePalette';

interface ProfitProps {
  title: string;
  figure: string;
  detail?: string;
  tone: Tone;
}

function ProfitRow({ title, figure, detail, tone }: ProfitProps) {
  const isLargeText = useIsLargeText();
  const figureText = (
    <Text
      variant="figure"
      tone={tone}
      className={isLargeText ? '' : 'max-w-[62%] text-right'}
    >
      {figure}
    </Text>
  );
  return (
    <View accessible role="group" aria-label={dotted(title, figure, detail)}>
      {isLargeText ? (
        <Row title={title} detail={figureText} />
      ) : (
        <Row title={title} trailing={figureText} />
      )}
      {!!detail && (
        <Text variant="caption" className="-mt-2 pb-2.5">
          {detail}
        </Text>
      )}
    </View>
  );
}

function toneOf({ amount, incomplete, estimate }: Cost): Tone {
  if (amount.lt(0)) {
    return 'cherry';
  }
  return incomplete || estimate ? 'amber' : 'mint';
}

export function Finances({ plan }: { plan: EventPlan }) {
  const format = useFormat();
  const { currency } = plan.event;
  return (
    <RowCard>
      <MeasureRow
        title="Revenue"
        amount={format.money(plan.revenue, currency)}
      />
      <MeasureRow
        title="Expenses"
        amount={format.money(plan.expenses.negated(), currency)}
      />
      <ProfitRow
        title="Profit"
        figure={format.money(plan.profit, currency)}
        tone={plan.profit.lt(0) ? 'cherry' : 'stout'}
      />
      <ProfitRow
        title="Profit after ingredients"
        figure={profitFigure(plan.afterIngredients, format)}
        detail={ingredientsNote(plan, format)}
        tone={toneOf(plan.afterIngredients)}
      />
    </RowCard>
  );
}
