import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { ScaledLine } from '../../shared/bar/scaling';
import { bottlesNote, dotted } from '../../shared/documents/wording';
import { Row, type RowProps } from '../Row';

interface MeasureProps extends Pick<RowProps, 'title' | 'icon' | 'tone'> {
  amount: string;
  detail?: string;
}

/** Something to measure out. A screen reader says it as one phrase. */
export function MeasureRow({ amount, ...row }: MeasureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(row.title, amount, row.detail)}
    >
      <Row {...row} trailing={amount} />
    </View>
  );
}

/** A line of a scaled recipe or prep, with the bottles to open for it. */
export function ScaledRow({ row }: { row: ScaledLine }) {
  const format = useFormat();
  return (
    <MeasureRow
      title={row.name}
      amount={format.batchAmount(row.quantity)}
      detail={bottlesNote(row, format)}
    />
  );
}
