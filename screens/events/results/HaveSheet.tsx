import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCommit } from '../../../hooks/useCommit';
import { useFormat } from '../../../hooks/useFormat';
import { useFormFields } from '../../../hooks/useFormFields';
import { useLibrary } from '../../../hooks/useLibrary';
import { useSheetResult } from '../../../hooks/useSheetResult';
import type { ShoppingItem } from '../../../shared/bar/eventShopping';
import { setAlreadyHave } from '../../../shared/bar/eventStock';
import { optional } from '../../../shared/parsing/formFields';
import { change } from '../../../shared/records/edits';
import type { BarEvent } from '../../../shared/records/types';

interface Props {
  event: BarEvent;
  item: ShoppingItem;
  onDone(): void;
}

export function HaveSheet({ event, item, onDone }: Props) {
  const commit = useCommit();
  const format = useFormat();
  const library = useLibrary();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ have: optional(useFormFields().zeroOrMore) }),
    ),
    defaultValues: { have: item.have.isZero() ? '' : format.field(item.have) },
  });
  const { sheet, finish } = useSheetResult(onDone, formState.isDirty);
  const save = handleSubmit(({ have }) => {
    const stock = setAlreadyHave(event, item.id, have ?? '0', library);
    return commit([change(event, { stock })]) && finish();
  });
  const { product, bottles } = item;

  return (
    <Sheet
      {...sheet}
      title={item.name}
      footer={<Button label="Save" onPress={save} />}
    >
      {product && bottles !== null && (
        <Text>
          The event takes {format.bottles({ product, count: bottles })}.
        </Text>
      )}
      <FormField
        control={control}
        name="have"
        label="Already have"
        placeholder="0"
        trailing={product?.sizeUnit === 'ml' ? 'bottles' : 'packs'}
        hint={`Half of one counts as ${format.field('0.5')}. This shortens the list and changes no profit.`}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
