import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE } from '../../contexts/MaxFontScaleContext';
import { useFormat } from '../../hooks/useFormat';
import { type Format, NO_FIGURE } from '../../shared/bar/format';
import type { DiffLine, DiffRow } from '../../shared/review/lineDiff';
import type { Accent } from '../../theme/usePalette';

const STATUS_STYLES = {
  unchanged: { label: 'Same', accent: undefined },
  changed: { label: 'Changed', accent: 'amber' },
  added: { label: 'Added', accent: 'mint' },
  removed: { label: 'Removed', accent: 'cherry' },
} as const;

const formatAmount = ({ quantity, amountText }: DiffLine, format: Format) =>
  quantity ? format.amount(quantity) : (amountText ?? NO_FIGURE);

function DiffCell({ line, accent }: { line: DiffLine; accent?: Accent }) {
  const format = useFormat();
  return (
    <View>
      <Text variant="strong" tone={accent} tabular>
        {formatAmount(line, format)}
      </Text>
      <Text>{line.name}</Text>
    </View>
  );
}

function DiffTableRow({ status, original, variation }: DiffRow) {
  const format = useFormat();
  const { label, accent } = STATUS_STYLES[status];
  const description = [original, variation]
    .filter(line => line !== null)
    .map(line => `${formatAmount(line, format)} ${line.name}`)
    .join(' to ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${description}`}
      className="flex-row gap-3 py-2.5"
    >
      <View className="flex-1">
        {original ? (
          <DiffCell line={original} accent={variation ? undefined : accent} />
        ) : (
          <Text tone="smoke">{NO_FIGURE}</Text>
        )}
      </View>
      <View className="flex-1 gap-1">
        {variation && <DiffCell line={variation} accent={accent} />}
        {accent && (
          <View className="flex-row">
            <Badge label={label} accent={accent} />
          </View>
        )}
      </View>
    </View>
  );
}

interface Props {
  originalName: string;
  variationName: string;
  rows: readonly DiffRow[];
}

export function DiffTable({ originalName, variationName, rows }: Props) {
  return (
    <RowCard>
      <View className="flex-row gap-3 py-2.5">
        <View className="flex-1">
          <Text variant="caption">Yours</Text>
          <Text
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {originalName}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="caption">Published</Text>
          <Text
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {variationName}
          </Text>
        </View>
      </View>
      {rows.map((row, index) => (
        <DiffTableRow key={index} {...row} />
      ))}
    </RowCard>
  );
}
