import { View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Segments } from '../../../components/Segments';
import { TargetField } from '../../../components/spec/TargetField';
import { useFormat } from '../../../hooks/useFormat';
import type { LineFigures } from '../../../shared/bar/figures';
import {
  type ScaleResult,
  type ScaleValues,
  anchorOn,
  unitsLike,
} from './scaleForm';

const MODES = {
  serves: 'Serves',
  volume: 'Total volume',
  ingredient: 'Ingredient',
};

interface Props {
  lines: readonly LineFigures[];
  values: ScaleValues;
  errors: ScaleResult['errors'];
  update(changes: Partial<ScaleValues>): void;
}

export function ScaleFields({ lines, values, errors, update }: Props) {
  const format = useFormat();
  const { mode, anchor } = values;
  return (
    <>
      <Segments
        label="Scale by"
        options={MODES}
        value={mode}
        onChange={next => update({ mode: next })}
      />
      {mode === 'ingredient' && (
        <ChipGroup label="Build the batch around">
          {lines.map(row => (
            <Chip
              key={row.line.id}
              label={row.name}
              selected={row.line.id === anchor.line.id}
              onPress={() =>
                row.line.id !== anchor.line.id &&
                update({ anchor: anchorOn(row, format) })
              }
            />
          ))}
        </ChipGroup>
      )}
      <View className="flex-row gap-2.5">
        <View className="flex-[3]">
          {mode === 'serves' && (
            <Field
              label="Serves"
              value={values.serves}
              onChangeText={serves => update({ serves })}
              error={errors.target}
              keyboardType="number-pad"
              selectTextOnFocus
            />
          )}
          {mode === 'volume' && (
            <TargetField
              label="Total volume"
              value={values.volume}
              units={unitsLike('ml')}
              error={errors.target}
              onChange={volume => update({ volume })}
            />
          )}
          {mode === 'ingredient' && (
            <TargetField
              label="Amount to use"
              value={anchor}
              units={unitsLike(anchor.line.unit)}
              error={errors.target}
              onChange={typed => update({ anchor: { ...anchor, ...typed } })}
            />
          )}
        </View>
        <Field
          label="Dilution"
          value={values.dilution}
          onChangeText={dilution => update({ dilution })}
          error={errors.dilution}
          placeholder="0"
          trailing="%"
          keyboardType="decimal-pad"
          selectTextOnFocus
          className="flex-[2]"
        />
      </View>
    </>
  );
}
