import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useIsReadOnly } from '../../contexts/ReadOnlyContext';
import { useLibrary } from '../../hooks/useLibrary';
import type { Flag } from '../../shared/bar/flags';
import { lineName } from '../../shared/bar/ingredients';
import { LIMITS } from '../../shared/records/limits';
import { type MenuItem, showMenu } from '../../stores/overlayStore';
import { Card, Hairline } from '../Card';
import { ReorderList } from '../ReorderList';
import { Row } from '../Row';
import { IngredientRow } from './IngredientRow';
import { LineSheets, type LineTask } from './LineSheets';
import type { HasLineValues, LineValues, Source } from './lineValues';
import { useLineRows } from './useLineRows';

export interface RowFooterProps {
  index: number;
  line: LineValues['line'];
  setSource(source: Source): void;
}

interface Props {
  /** Given for a prep's lines, which can't lead back to it or be added at service. */
  prepId?: string;
  renderRowFooter?(props: RowFooterProps): ReactNode;
}

/** Edits the `lines` of the form around it: see `linesSchema` and `lineValues`. */
export function IngredientRows({ prepId, renderRowFooter }: Props) {
  const library = useLibrary();
  const isReadOnly = useIsReadOnly();
  const { setFocus } = useFormContext<HasLineValues>();
  const { rows, put, toggleAtService, move, remove } = useLineRows();
  const [task, setTask] = useState<
    LineTask & { current?: LineValues['line'] }
  >();
  const full = rows.length >= LIMITS.lines;
  const nameOf = ({ line }: LineValues) => lineName(line, library);
  const start = (kind: LineTask['kind'], index: number) =>
    setTask({ kind, current: rows[index]?.line });

  const actionsFor = (
    { line }: LineValues,
    index: number,
  ): (MenuItem | false)[] => [
    !!line.freeText && {
      label: 'Edit name, ABV and allergens',
      icon: Pencil,
      onPress: () => start('describe', index),
    },
    { label: 'Replace', icon: Replace, onPress: () => start('pick', index) },
    !prepId && {
      label: line.atService ? 'Include in batches' : 'Add at service',
      detail: line.atService
        ? undefined
        : 'Kept out of batches, like soda or egg white',
      icon: ConciergeBell,
      onPress: () => toggleAtService(index),
    },
    {
      label: 'Remove',
      icon: Trash,
      danger: true,
      onPress: () => remove(index, lineName(line, library)),
    },
  ];

  function fix({ kind }: Flag, index: number) {
    if (kind === 'otherMeasure' || kind === 'alcoholNotByVolume') {
      setFocus(`lines.${index}.quantity.unit`);
    } else {
      start(
        kind === 'noStrength' && rows[index]?.line.freeText
          ? 'describe'
          : 'pick',
        index,
      );
    }
  }

  return (
    <Card className="py-1">
      <ReorderList<(typeof rows)[number]>
        items={rows}
        nameOf={nameOf}
        onMove={move}
        actionsFor={actionsFor}
        renderItem={(row, index) => {
          const footer = renderRowFooter?.({
            index,
            line: row.line,
            setSource: source => put(index, source),
          });
          return (
            <>
              <IngredientRow
                index={index}
                line={row.line}
                hideFreeTextFlag={!!footer}
                onPressName={() =>
                  showMenu(nameOf(row), actionsFor(row, index))
                }
                onFlag={flag => fix(flag, index)}
                onNoAlcohol={() => put(index, { ...row.line, abv: '0' })}
              />
              {footer}
            </>
          );
        }}
      />
      <View className="px-4">
        {rows.length > 0 && <Hairline />}
        <Row
          title="Add ingredient"
          detail={full && `A spec holds up to ${LIMITS.lines} ingredients`}
          icon={Plus}
          tone="bitters"
          trailing={null}
          disabled={full || isReadOnly}
          onPress={() => setTask({ kind: 'pick' })}
        />
      </View>
      {task && (
        <LineSheets
          kind={task.kind}
          current={task.current}
          prepId={prepId}
          onDone={(source, soldBy) => {
            setTask(undefined);
            if (source) {
              // An Undo can move the rows while the sheet is open.
              const index =
                task.current &&
                rows.findIndex(row => row.line.id === task.current?.id);
              put(index, source, soldBy);
            }
          }}
        />
      )}
    </Card>
  );
}
