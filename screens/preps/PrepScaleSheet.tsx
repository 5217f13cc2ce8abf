import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { DateField } from '../../components/DateField';
import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import type { TypedQuantity } from '../../components/QuantityField';
import { Sheet } from '../../components/Sheet';
import { ScaledRow } from '../../components/spec/ScaledRow';
import { ScaleResult } from '../../components/spec/ScaleResult';
import { TargetField } from '../../components/spec/TargetField';
import { useAccess } from '../../hooks/useAccess';
import { useCosting } from '../../hooks/useCosting';
import { useExport } from '../../hooks/useExport';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { dateOf, dayOf } from '../../shared/bar/calendar';
import type { Decimal } from '../../shared/bar/decimal';
import { scalePrep } from '../../shared/bar/scaling';
import { prepSheet } from '../../shared/documents/prepSheet';
import {
  containerHeadlines,
  leftoverNote,
} from '../../shared/documents/prepWording';
import { costHeadline, costNote } from '../../shared/documents/wording';
import type { Prep } from '../../shared/records/types';
import { typedVolume, volumeSchema } from './prepValues';
import { VOLUME_UNITS } from './VolumeField';

interface BatchProps {
  prep: Prep;
  targetMl: string;
  onTarget(ml: Decimal): void;
}

function PrepBatchFigures({ prep, targetMl, onTarget }: BatchProps) {
  const format = useFormat();
  const batch = scalePrep(prep, targetMl, useCosting(prep.teamId));
  const { canSeeCosts } = useAccess(prep.teamId);
  const room = leftoverNote(prep, batch, format);
  const caveat = canSeeCosts && costNote(batch.cost);
  return (
    <>
      <FigureStrip
        figures={[
          ...containerHeadlines(batch, format),
          canSeeCosts && costHeadline(batch.cost, format, 'total cost'),
        ]}
      />
      {!!room && (
        <Notice
          message={room}
          action={{
            label: 'Fill it',
            onPress: () => onTarget(batch.leftoverMl.plus(targetMl)),
          }}
        />
      )}
      <RowCard>
        {batch.lines.map(row => (
          <ScaledRow key={row.line.id} row={row} />
        ))}
      </RowCard>
      {!!caveat && <Notice accent="amber" message={caveat} />}
    </>
  );
}

interface Props {
  prep: Prep;
  visible: boolean;
  onClose(): void;
}

export function PrepScaleSheet({ prep, ...sheet }: Props) {
  const format = useFormat();
  const { exportPdf, exporting } = useExport(prep.teamId);
  const { canSeeCosts } = useAccess(prep.teamId);
  const [typed, setTyped] = useState<TypedQuantity>();
  const [pickedDay, setPickedDay] = useState<string>();
  const [withCosts, setWithCosts] = useState(false);
  const target = typed ?? typedVolume(prep.yieldMl, format);
  const day = pickedDay ?? dayOf(new Date());
  const { data: targetMl, error } =
    volumeSchema(useFormFields()).safeParse(target);

  const exportSheet = () =>
    targetMl &&
    exportPdf(context =>
      prepSheet(
        prep,
        targetMl,
        { ...context, withCosts: canSeeCosts && withCosts },
        { madeOn: dateOf(day) },
      ),
    );

  return (
    <Sheet
      {...sheet}
      title={`Scale ${prep.name}`}
      footer={
        <Button
          label="Export prep sheet"
          icon={FileDown}
          busy={exporting}
          disabled={!targetMl}
          onPress={exportSheet}
        />
      }
    >
      <TargetField
        label="Volume to make"
        value={target}
        units={VOLUME_UNITS}
        error={error?.issues[0]?.message}
        onChange={setTyped}
      />
      <ScaleResult>
        {!!targetMl && (
          <PrepBatchFigures
            prep={prep}
            targetMl={targetMl}
            onTarget={ml => setTyped(typedVolume(ml, format))}
          />
        )}
      </ScaleResult>
      <DateField
        label="Made on, for the labels"
        value={day}
        onChange={setPickedDay}
      />
      {canSeeCosts && (
        <CheckRow
          title="Show costs on the sheet"
          checked={withCosts}
          onChange={setWithCosts}
        />
      )}
    </Sheet>
  );
}
