import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { dotted } from '../../../shared/documents/wording';
import { type SummaryRow, hasChanged } from './summaries/summary';

interface Props {
  row: SummaryRow;
  /** For the card: less padding, and long text is truncated. */
  compact?: boolean;
}

const COMPACT_LINE_COUNT = 3;

export function SummaryRowView({ row, compact }: Props) {
  const { label, detail, after, isText } = row;
  const before = hasChanged(row) ? row.before : undefined;
  const numberOfLines = compact ? COMPACT_LINE_COUNT : undefined;
  const spokenValue = [before, after].filter(Boolean).join(' to ');
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(label, spokenValue, detail)}
      className={`${isText ? 'gap-0.5' : 'flex-row items-center gap-3'} ${compact ? '' : 'py-2.5'}`}
    >
      <View className={isText ? '' : 'flex-1'}>
        <Text variant="strong">{label}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
      <View
        className={
          isText
            ? 'gap-0.5'
            : 'max-w-[55%] flex-row flex-wrap items-center justify-end gap-x-2.5'
        }
      >
        {!!before && (
          <Text
            tone="smoke"
            numberOfLines={numberOfLines}
            className="line-through"
          >
            {before}
          </Text>
        )}
        {!!after && (
          <Text
            variant={isText ? 'body' : 'strong'}
            tone="stout"
            numberOfLines={numberOfLines}
          >
            {after}
          </Text>
        )}
      </View>
    </View>
  );
}
