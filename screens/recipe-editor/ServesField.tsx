import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { useIsReadOnly } from '../../contexts/ReadOnlyContext';
import { useFormFields } from '../../hooks/useFormFields';
import type { RecipeValues } from './recipeValues';

export function ServesField() {
  const { control, setValue } = useFormContext<RecipeValues>();
  const typed = useWatch({ control, name: 'serves' });
  const serves = useFormFields().count.safeParse(typed).data ?? 0;
  const isReadOnly = useIsReadOnly();
  const step = (by: number) =>
    setValue('serves', String(serves + by), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <FormField
      control={control}
      name="serves"
      label="Serves"
      keyboardType="number-pad"
      selectTextOnFocus
      align="center"
      className="flex-1"
      leading={
        <IconButton
          icon={Minus}
          label="One serve fewer"
          look="bare"
          className="-ml-3"
          disabled={isReadOnly || serves <= 1}
          onPress={() => step(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label="One serve more"
          look="bare"
          className="-mr-3"
          disabled={isReadOnly}
          onPress={() => step(1)}
        />
      }
    />
  );
}
