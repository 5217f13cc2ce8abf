import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { FigureStrip } from '../../../components/FigureStrip';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { BatchRows } from '../../../components/spec/BatchRows';
import { ScaleResult } from '../../../components/spec/ScaleResult';
import { useAccess } from '../../../hooks/useAccess';
import { useExport } from '../../../hooks/useExport';
import { useFormat } from '../../../hooks/useFormat';
import type { LineFigures } from '../../../shared/bar/figures';
import type { Batch } from '../../../shared/bar/scaling';
import { batchSheet } from '../../../shared/documents/batchSheet';
import {
  batchHeadlines,
  costHeadline,
  costNote,
} from '../../../shared/documents/wording';
import type { Recipe } from '../../../shared/records/types';
import { ScaleFields } from './ScaleFields';
import { useScale } from './useScale';

interface BatchProps {
  batch: Batch;
  canSeeCosts: boolean;
}

function BatchFigures({ batch, canSeeCosts }: BatchProps) {
  const format = useFormat();
  const caveat = canSeeCosts && costNote(batch.cost);
  return (
    <>
      <BatchRows batch={batch} />
      <FigureStrip
        figures={[
          ...batchHeadlines(batch, format),
          canSeeCosts && costHeadline(batch.cost, format, 'total cost'),
        ]}
      />
      {!!caveat && <Notice accent="amber" message={caveat} />}
    </>
  );
}

interface Props {
  recipe: Recipe;
  lines: readonly [LineFigures, ...LineFigures[]];
  visible: boolean;
  onClose(): void;
}

export function ScaleSheet({ recipe, lines, visible, onClose }: Props) {
  const { batch, ...form } = useScale(recipe, lines[0]);
  const { exportPdf, exporting } = useExport(recipe.teamId);
  const { canSeeCosts } = useAccess(recipe.teamId);
  const [withCosts, setWithCosts] = useState(false);

  return (
    <Sheet
      title={`Scale ${recipe.name}`}
      visible={visible}
      onClose={onClose}
      footer={
        <Button
          label="Export batch sheet"
          icon={FileDown}
          busy={exporting}
          disabled={!batch}
          onPress={() =>
            batch &&
            exportPdf(context =>
              batchSheet(recipe, batch, {
                ...context,
                withCosts: canSeeCosts && withCosts,
              }),
            )
          }
        />
      }
    >
      <ScaleFields lines={lines} {...form} />
      <ScaleResult>
        {batch && <BatchFigures batch={batch} canSeeCosts={canSeeCosts} />}
      </ScaleResult>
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
