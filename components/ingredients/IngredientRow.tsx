import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useAccess } from '../../hooks/useAccess';
import { useCosting } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { recipeFigures } from '../../shared/bar/figures';
import type { Flag } from '../../shared/bar/flags';
import { lineName } from '../../shared/bar/ingredients';
import { dotted } from '../../shared/documents/wording';
import { ENTRY_UNITS } from '../../shared/parsing/quantities';
import { Badge } from '../Badge';
import { FieldError } from '../Field';
import { FlagBadges } from '../products/FlagBadges';
import { QuantityField } from '../QuantityField';
import { Text } from '../Text';
import type { HasLineValues, LineValues } from './lineValues';

interface LineProps {
  index: number;
  line: LineValues['line'];
}

interface FlagProps {
  /** True when the row's footer already says that the line is not in the Pantry. */
  hideFreeTextFlag: boolean;
  onFlag(flag: Flag): void;
  onNoAlcohol(): void;
}

interface Props extends LineProps, FlagProps {
  onPressName(): void;
}

export function IngredientRow({
  index,
  line,
  onPressName,
  ...flagProps
}: Props) {
  const { getValues, trigger } = useFormContext<HasLineValues>();
  // A new row takes the cursor at once, and a late select-all would swallow the first digit.
  const [isNew] = useState(() => !getValues(`lines.${index}.quantity.amount`));
  const name = lineName(line, useCosting().library);
  return (
    <View className="gap-1 py-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Pressable
          role="button"
          onPress={onPressName}
          className="min-h-11 grow basis-[40%] justify-center active:opacity-60"
        >
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <LineFacts index={index} line={line} />
        </Pressable>
        <QuantityField
          hideLabel
          selectTextOnFocus={!isNew}
          name={`lines.${index}.quantity`}
          label={`Amount of ${name}`}
          unitLabel={`Unit for ${name}`}
          units={ENTRY_UNITS}
          schema={useFormFields().quantity}
          onMistyped={() => trigger(`lines.${index}.quantity.amount`)}
          returnKeyType="done"
          align="right"
          compact
        />
      </View>
      <LineProblems index={index} line={line} {...flagProps} />
    </View>
  );
}

/** Until its amount can be read, a line is worked out for one of its unit, which shows its strength and flags. */
function useLineFigures({ index, line }: LineProps) {
  const { quantity } = useFormFields();
  const { control } = useFormContext<HasLineValues>();
  const typed = useWatch({ control, name: `lines.${index}.quantity` });
  const read = quantity.safeParse(typed).data;
  const lines = [
    { ...line, ...(read ?? quantity.parse({ ...typed, amount: '1' })) },
  ];
  const [figures] = recipeFigures(
    { lines, dilutionPct: '0', serves: 1 },
    useCosting(useEditedTeamId()),
  ).lines;
  return { figures, measured: !!read };
}

function LineFacts(lineProps: LineProps) {
  const format = useFormat();
  const { figures, measured } = useLineFigures(lineProps);
  const { canSeeCosts } = useAccess(useEditedTeamId());
  if (!figures) {
    return null;
  }
  const { strength, cost } = figures;
  const soft = strength.alcoholFree && !strength.trace;
  const costed = measured && !(cost.incomplete && cost.amount.isZero());
  const facts = dotted(
    strength.abv && (soft ? 'No alcohol' : format.abv(strength)),
    canSeeCosts && costed && format.cost(cost),
    !!lineProps.line.atService && 'At service',
  );
  return facts ? <Text variant="caption">{facts}</Text> : null;
}

function LineProblems({
  hideFreeTextFlag,
  onFlag,
  onNoAlcohol,
  ...lineProps
}: LineProps & FlagProps) {
  const { index, line } = lineProps;
  const { errors } = useFormState<HasLineValues>({
    name: `lines.${index}.quantity.amount`,
  });
  const { figures } = useLineFigures(lineProps);
  const { canEdit } = useAccess(useEditedTeamId());
  const isHidden = (flag: Flag) =>
    hideFreeTextFlag && flag.kind === 'freeText' && !flag.inPrep;
  const flags =
    canEdit && figures ? figures.flags.filter(flag => !isHidden(flag)) : [];
  return (
    <>
      <FieldError message={errors.lines?.[index]?.quantity?.amount?.message} />
      <FlagBadges flags={flags} prep={figures?.prep} onEdit={onFlag}>
        {!!line.freeText && flags.some(flag => flag.kind === 'noStrength') && (
          <Badge
            accent="mint"
            label="No alcohol?"
            spokenLabel={`No alcohol: ${line.freeText}`}
            onPress={onNoAlcohol}
          />
        )}
      </FlagBadges>
    </>
  );
}
