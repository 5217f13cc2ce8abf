import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Type from 'lucide-react-native/icons/type';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Ingredient } from '../../shared/bar/ingredients';
import type { SizeUnit } from '../../shared/records/enums';
import {
  type IngredientChoice,
  type SourceIngredient,
  toChoice,
} from '../../shared/review/ingredientChoice';
import { showMenu } from '../../stores/overlayStore';
import { type MatchSheetKind, MatchSheets } from './MatchSheets';
import { MissingAllergens } from './MissingAllergens';
import { usePantryMatcher } from './usePantryMatcher';

const MAX_INLINE_LABEL_LENGTH = 40;

interface Props {
  ingredient: SourceIngredient;
  /** The initial unit of a new product. */
  sizeUnit?: SizeUnit;
  /** The chosen product or prep. Null for free text. */
  record: Ingredient | null;
  /** The status text while `record` is set. */
  matchedLabel: string;
  onChange(choice: IngredientChoice): void;
}

/** One ingredient's match status, with actions to accept, replace or clear the match. */
export function MatchRow({
  ingredient,
  sizeUnit,
  record,
  matchedLabel,
  onChange,
}: Props) {
  const matchIngredient = usePantryMatcher();
  const { candidates, suggested } = useMemo(
    () => matchIngredient(ingredient),
    [matchIngredient, ingredient],
  );
  const [openSheet, setOpenSheet] = useState<MatchSheetKind | null>(null);
  const suggestion = record ? null : suggested;
  const unmatchedLabel = suggestion
    ? `Use your ${suggestion.name}?`
    : 'Not in your Pantry';
  const statusLabel = record ? matchedLabel : unmatchedLabel;
  const wrapsActions =
    useIsLargeText() || statusLabel.length > MAX_INLINE_LABEL_LENGTH;

  const showOptions = () =>
    showMenu(ingredient.name, [
      ...candidates.map(candidate => ({
        label: candidate.name,
        detail: candidate.entity === 'prep' ? 'Your prep' : 'In your Pantry',
        selected: candidate.id === record?.id,
        onPress: () => onChange(toChoice(candidate)),
      })),
      {
        label: 'Pick another',
        icon: Search,
        onPress: () => setOpenSheet('picker'),
      },
      {
        label: 'Create new product',
        icon: Plus,
        onPress: () => setOpenSheet('newProduct'),
      },
      record !== null && {
        label: 'Keep as free text',
        detail: 'Keeps its strength, but has no cost',
        icon: Type,
        onPress: () => onChange(null),
      },
    ]);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end rounded-field bg-well pl-3 pr-1">
        <Icon
          of={record ? CircleCheck : CircleDashed}
          tone={record ? 'mint' : 'amber'}
          size={16}
        />
        <Text
          variant="caption"
          tone="oak"
          numberOfLines={4}
          className={`mt-2 grow pl-2 ${wrapsActions ? 'basis-[85%] pr-2' : 'mb-2 basis-[10%]'}`}
        >
          {statusLabel}
        </Text>
        {suggestion && (
          <MatchAction
            label="Accept"
            spokenLabel={`Accept ${suggestion.name} for ${ingredient.name}`}
            onPress={() => onChange(toChoice(suggestion))}
          />
        )}
        {!record && !suggestion && (
          <MatchAction
            label="Add"
            spokenLabel={`Add ${ingredient.name} to your Pantry`}
            onPress={() => setOpenSheet('newProduct')}
          />
        )}
        <MatchAction
          label="Change"
          spokenLabel={`Change match for ${ingredient.name}`}
          onPress={showOptions}
        />
      </View>
      {record && <MissingAllergens ingredient={ingredient} record={record} />}
      {openSheet && (
        <MatchSheets
          initialSheet={openSheet}
          sizeUnit={sizeUnit}
          ingredient={ingredient}
          onDone={choice => {
            setOpenSheet(null);
            if (choice !== undefined) {
              onChange(choice);
            }
          }}
        />
      )}
    </View>
  );
}

interface MatchActionProps {
  label: string;
  spokenLabel: string;
  onPress(): void;
}

function MatchAction({ label, spokenLabel, onPress }: MatchActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center px-2 active:opacity-60"
    >
      <Text variant="label" tone="bitters">
        {label}
      </Text>
    </Pressable>
  );
}
