import X from 'lucide-react-native/icons/x';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { GlassTile } from '../../../components/GlassTile';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useFormFields } from '../../../hooks/useFormFields';
import { useStored } from '../../../hooks/useLibrary';
import {
  UNKNOWN_DRINK,
  drinkCount,
  drinksExpected,
} from '../../../shared/bar/events';
import { NO_FIGURE } from '../../../shared/bar/format';
import type { EventValues } from './eventValues';
import { MoneyField } from './MoneyField';

function LiveCount({ index }: { index: number }) {
  const format = useFormat();
  const fields = useFormFields();
  const { control } = useFormContext<EventValues>();
  const typed = useWatch({
    control,
    name: ['guests', 'drinksPerGuest', `mix.${index}.sharePct`],
  });
  const guests = fields.count.safeParse(typed[0]).data;
  const drinksPerGuest = fields.amount.safeParse(typed[1]).data;
  const sharePct = fields.percent.safeParse(typed[2]).data;
  return (
    <Text variant="caption">
      {guests && drinksPerGuest && sharePct
        ? format.count(
            drinkCount(drinksExpected({ guests, drinksPerGuest }), sharePct),
            'drink',
          )
        : NO_FIGURE}
    </Text>
  );
}

function ShareField({ index, label }: { index: number; label: string }) {
  const { control } = useFormContext<EventValues>();
  // An error about the total sits on the last share, and any share can clear it.
  const { field, fieldState } = useController({
    control,
    name: `mix.${index}.sharePct`,
    rules: { deps: 'mix' },
  });
  return (
    <Field
      label={label}
      hideLabel
      trailing="%"
      placeholder="Share"
      inputMode="decimal"
      selectTextOnFocus
      className="flex-[2]"
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}

interface Props {
  index: number;
  recipeId: string;
  onRemove(): void;
}

export function MixRow({ index, recipeId, onRemove }: Props) {
  const recipe = useStored(state => state.library.recipe.get(recipeId));
  const name = recipe?.name ?? UNKNOWN_DRINK;
  return (
    <View className="pb-3">
      <Row
        title={name}
        leading={recipe && <GlassTile recipe={recipe} size={40} />}
        detail={
          recipe && !recipe.deleted ? (
            <LiveCount index={index} />
          ) : (
            <Text variant="caption" tone="amber">
              No longer saved. Remove it, and give its share to another drink.
            </Text>
          )
        }
        trailing={
          <IconButton
            icon={X}
            label={`Remove ${name}`}
            look="bare"
            tone="smoke"
            className="-mr-3"
            onPress={onRemove}
          />
        }
      />
      <View className="flex-row gap-2.5">
        <ShareField index={index} label={`Share of ${name}`} />
        <MoneyField
          name={`mix.${index}.pricePerDrink`}
          label={`Price of ${name}`}
          placeholder="Price"
          trailing="each"
        />
      </View>
    </View>
  );
}
