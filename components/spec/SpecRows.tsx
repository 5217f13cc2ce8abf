import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { useAccess } from '../../hooks/useAccess';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { LineFigures } from '../../shared/bar/figures';
import { NO_FLAGS } from '../../shared/bar/flags';
import { dotted, lineCost } from '../../shared/documents/wording';
import { RowCard } from '../Card';
import { Icon } from '../Icon';
import { FlagBadges } from '../products/FlagBadges';
import { Text } from '../Text';
import { Measure } from './Measure';

/** Opens the line's product or prep. Free text has neither. */
function LineName({ row }: { row: LineFigures }) {
  const open = useOpenRecord();
  const format = useFormat();
  const { strength, product, prep } = row;
  const { canSeeCosts } = useAccess(product?.teamId);
  const detail = dotted(
    strength.abv?.gt(0) && format.abv(strength),
    canSeeCosts && product && format.productPrice(product),
    prep && 'House prep',
  );
  const ingredient = product ?? prep;
  const words = (
    <>
      <View className="flex-row items-center gap-0.5">
        <Text variant="strong" className="shrink">
          {row.name}
        </Text>
        {ingredient && <Icon of={ChevronRight} tone="smoke" size={14} />}
      </View>
      {!!detail && <Text variant="caption">{detail}</Text>}
    </>
  );
  return ingredient ? (
    <Pressable
      role="link"
      onPress={() => open(ingredient)}
      className="min-h-11 justify-center gap-0.5 active:opacity-60"
    >
      {words}
    </Pressable>
  ) : (
    words
  );
}

const COLUMN_LAYOUT = {
  row: 'flex-row items-center gap-2.5',
  amount: 'min-w-[25%] max-w-[40%]',
  name: 'flex-1',
  cost: 'max-w-[30%] text-right',
};
const STACKED_LAYOUT = { row: '', amount: '', name: '', cost: '' };

interface Props {
  lines: readonly LineFigures[];
  /** Of the recipe or prep that has `lines`. */
  teamId: string | null;
  /** Opens the editor, for a flag that only a change to the line can fix. */
  onEdit?(): void;
}

/** A recipe's or prep's lines to read: amount, ingredient, cost and whatever is missing. */
export function SpecRows({ lines, teamId, onEdit }: Props) {
  const { canEdit, canSeeCosts } = useAccess(teamId);
  const format = useFormat();
  const layout = useIsLargeText() ? STACKED_LAYOUT : COLUMN_LAYOUT;
  return (
    <RowCard>
      {lines.map(row => (
        <View
          key={row.line.id}
          role="group"
          aria-label={row.name}
          className={`min-h-12 py-2.5 ${layout.row}`}
        >
          <Measure quantity={row.line} className={layout.amount} />
          <View className={`gap-0.5 ${layout.name}`}>
            <LineName row={row} />
            {row.line.atService && (
              <Text variant="label" tone="tonic">
                Add at service
              </Text>
            )}
            <FlagBadges
              flags={canEdit ? row.flags : NO_FLAGS}
              prep={row.prep}
              onEdit={onEdit}
            />
          </View>
          {canSeeCosts && (
            <Text variant="strong" tabular className={layout.cost}>
              {lineCost(row.cost, format)}
            </Text>
          )}
        </View>
      ))}
    </RowCard>
  );
}
