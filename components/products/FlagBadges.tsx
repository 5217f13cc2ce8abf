import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTeams } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { FLAG_LABELS, type Flag, type FlagKind } from '../../shared/bar/flags';
import type { Prep } from '../../shared/records/types';
import { getAccess } from '../../shared/teams/access';
import { READ_ONLY_FLAG_LABELS } from '../../shared/teams/flagLabels';
import { Badge } from '../Badge';
import type { ProductOpening } from './ProductFields';
import { ProductSheet } from './ProductSheet';

const FIELD_TO_FIX: Partial<Record<FlagKind, ProductOpening['focus']>> = {
  noPrice: 'price',
  otherCurrency: 'price',
  noSize: 'size',
  otherMeasure: 'size',
  noStrength: 'abv',
};

const ADVICE: Partial<Record<FlagKind, string>> = {
  otherMeasure:
    'Volume, weight and pieces can’t be converted. Either give this size in the spec’s kind of unit, or close this and change the amount in the spec. A new size applies to every spec.',
};

interface Props {
  flags: readonly Flag[];
  /** The prep that the line pours, if it is one. */
  prep?: Prep | null;
  /** For a gap that is in the line itself, and not in a product or a prep. */
  onEdit?(flag: Flag): void;
  /** More badges, shown after the flags. */
  children?: ReactNode;
}

/** What a line lacks, as buttons that fix it. It holds a sheet, so keep it out of a Pressable. */
export function FlagBadges({ flags, prep, onEdit, children }: Props) {
  const open = useOpenRecord();
  const teams = useTeams();
  const [fixing, setFixing] = useState<ProductOpening & { advice?: string }>();

  function canFixFlag({ product, inPrep, kind }: Flag) {
    const source = product ?? inPrep ?? (kind === 'emptyPrep' ? prep : null);
    return getAccess(source?.teamId, teams).canEdit;
  }

  function fixFor(flag: Flag) {
    const { product } = flag;
    const focus = FIELD_TO_FIX[flag.kind];
    if (product && focus) {
      return () => setFixing({ product, focus, advice: ADVICE[flag.kind] });
    }
    const holder = flag.inPrep ?? (flag.kind === 'emptyPrep' && prep);
    if (holder) {
      return () => open(holder);
    }
    return onEdit && (() => onEdit(flag));
  }

  return (
    <>
      {flags.length > 0 && (
        <View className="flex-row flex-wrap gap-x-1.5 gap-y-3 pt-1">
          {flags.map((flag, index) => {
            const canFix = canFixFlag(flag);
            const label = (canFix ? FLAG_LABELS : READ_ONLY_FLAG_LABELS)[
              flag.kind
            ];
            const named = `${label}: ${flag.name}`;
            return (
              <Badge
                key={index}
                accent="amber"
                label={flag.inPrep ? named : label}
                spokenLabel={named}
                onPress={canFix ? fixFor(flag) : undefined}
              />
            );
          })}
          {children}
        </View>
      )}
      {fixing && (
        <ProductSheet {...fixing} onDone={() => setFixing(undefined)} />
      )}
    </>
  );
}
