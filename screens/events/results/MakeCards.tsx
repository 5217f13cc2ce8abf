import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { GlassTile } from '../../../components/GlassTile';
import { Row } from '../../../components/Row';
import { BatchRows } from '../../../components/spec/BatchRows';
import { MeasureRow, ScaledRow } from '../../../components/spec/ScaledRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import type { EventPrep } from '../../../shared/bar/events';
import type { Batch } from '../../../shared/bar/scaling';
import {
  containersNote,
  usedInNote,
} from '../../../shared/documents/eventWording';
import { prepSubtitle } from '../../../shared/documents/prepWording';
import { dotted } from '../../../shared/documents/wording';
import type { Recipe } from '../../../shared/records/types';

export function PrepCard({ need, step }: { need: EventPrep; step: number }) {
  const open = useOpenRecord();
  const format = useFormat();
  const { prep, ml, batch } = need;
  return (
    <View className="pb-4">
      <Row
        title={prep.name}
        detail={dotted(prepSubtitle(prep, format), usedInNote(need))}
        leading={
          <View className="min-h-10 min-w-10 items-center justify-center rounded-full bg-well">
            <Text variant="heading">{format.number(step)}</Text>
          </View>
        }
        onPress={() => open(prep)}
      />
      <RowCard>
        <MeasureRow
          title="Make"
          tone="bitters"
          amount={format.volume(ml)}
          detail={containersNote(need, format)}
        />
        {batch.lines.map(row => (
          <ScaledRow key={row.line.id} row={row} />
        ))}
      </RowCard>
    </View>
  );
}

export function BatchCard({ recipe, batch }: { recipe: Recipe; batch: Batch }) {
  const open = useOpenRecord();
  const format = useFormat();
  return (
    <View className="pb-4">
      <Row
        title={recipe.name}
        detail={dotted(
          format.count(batch.serves, 'drink'),
          `${format.volume(batch.pourMl)} each pour`,
        )}
        leading={<GlassTile recipe={recipe} size={40} />}
        onPress={() => open(recipe)}
      />
      <View className="gap-3">
        <BatchRows batch={batch} />
      </View>
    </View>
  );
}
