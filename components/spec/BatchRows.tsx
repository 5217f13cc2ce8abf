import Droplet from 'lucide-react-native/icons/droplet';
import { useFormat } from '../../hooks/useFormat';
import type { Batch } from '../../shared/bar/scaling';
import {
  bottlesNote,
  dotted,
  pourNote,
  totalNote,
} from '../../shared/documents/wording';
import { RowCard } from '../Card';
import { Section } from '../Section';
import { MeasureRow, ScaledRow } from './ScaledRow';

/** What goes into a batch, with its water, and apart from that what is added at service. */
export function BatchRows({ batch }: { batch: Batch }) {
  const format = useFormat();
  return (
    <>
      <RowCard>
        {batch.lines.map(row => (
          <ScaledRow key={row.line.id} row={row} />
        ))}
        <MeasureRow
          title="Water"
          icon={Droplet}
          tone="tonic"
          amount={format.volume(batch.waterMl)}
        />
        <MeasureRow
          title="In the batch"
          detail={totalNote(batch, format)}
          tone="smoke"
          amount={format.volume(batch.batchMl)}
        />
      </RowCard>
      {batch.atService.length > 0 && (
        <Section title="Add at service" note={pourNote(batch, format)}>
          <RowCard>
            {batch.atService.map(row => (
              <MeasureRow
                key={row.line.id}
                title={row.name}
                amount={`${format.amount(row.perServe)} each`}
                detail={dotted(
                  `${format.batchAmount(row.quantity)} in all`,
                  bottlesNote(row, format),
                )}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
