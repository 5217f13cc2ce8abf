import { View } from 'react-native';
import { Hairline } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { ProposalSummary } from './summaries/summary';
import { SummaryRowView } from './SummaryRowView';

const MAX_VISIBLE_ROWS = 6;

export function ProposalPreview({ summary }: { summary: ProposalSummary }) {
  const { rows, totals = [] } = summary;
  const hiddenRowCount = rows.length - MAX_VISIBLE_ROWS;
  if (rows.length === 0 && totals.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      {rows.slice(0, MAX_VISIBLE_ROWS).map((row, index) => (
        <SummaryRowView key={index} row={row} compact />
      ))}
      {hiddenRowCount > 0 && (
        <Text variant="label">{`And ${hiddenRowCount} more. Tap Review to see them all.`}</Text>
      )}
      {rows.length > 0 && totals.length > 0 && <Hairline />}
      {totals.map(row => (
        <SummaryRowView key={row.label} row={row} compact />
      ))}
    </View>
  );
}
