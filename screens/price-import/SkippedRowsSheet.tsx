import { Hairline } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { dotted } from '../../shared/documents/wording';
import type { SkippedRow } from '../../shared/parsing/priceList/types';

interface Props {
  rows: readonly SkippedRow[];
  visible: boolean;
  onClose(): void;
}

const renderRow = ({ item }: { item: SkippedRow }) => (
  <Row
    title={item.reason}
    detail={dotted(`Row ${item.rowNumber}`, item.text)}
  />
);

export function SkippedRowsSheet({ rows, visible, onClose }: Props) {
  return (
    <Sheet
      title="Rows left out"
      scrolls={false}
      visible={visible}
      onClose={onClose}
    >
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(_, index) => String(index)}
        ItemSeparatorComponent={Hairline}
      />
    </Sheet>
  );
}
