import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type Ref, useImperativeHandle } from 'react';
import { Pressable } from 'react-native';
import { useIsReadOnly } from '../contexts/ReadOnlyContext';
import type { EntryUnit } from '../shared/parsing/quantities';
import { showMenu } from '../stores/overlayStore';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  value: EntryUnit;
  units: readonly EntryUnit[];
  onChange(unit: EntryUnit): void;
  /** Focusing it opens its menu. */
  ref?: Ref<{ focus(): void }>;
}

const unitName = (unit: EntryUnit) => (unit === 'l' ? 'litre' : unit);

/** Stands beside an amount field. */
export const UnitButton = memo(function UnitMenuButton({
  label,
  value,
  units,
  onChange,
  ref,
}: Props) {
  const isReadOnly = useIsReadOnly();
  const offerUnits = () =>
    showMenu(
      label,
      units.map(unit => ({
        label: unitName(unit),
        selected: unit === value,
        onPress: () => onChange(unit),
      })),
    );
  useImperativeHandle(ref, () => ({ focus: offerUnits }));

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${unitName(value)}`}
      disabled={isReadOnly}
      onPress={offerUnits}
      className={`min-h-[46px] min-w-[66px] flex-row items-center justify-between gap-0.5 rounded-field border border-rim pl-2 pr-1 active:opacity-60 ${isReadOnly ? 'bg-well' : 'bg-card'}`}
    >
      <Text tone="stout">{value === 'barspoon' ? 'bsp' : unitName(value)}</Text>
      <Icon of={ChevronDown} tone="smoke" size={14} />
    </Pressable>
  );
});
