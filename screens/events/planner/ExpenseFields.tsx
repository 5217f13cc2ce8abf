import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { FormField } from '../../../components/FormField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { newRowId } from '../../../shared/records/drafts';
import { LIMITS } from '../../../shared/records/limits';
import type { EventValues } from './eventValues';
import { MoneyField } from './MoneyField';

export function ExpenseFields() {
  const { control } = useFormContext<EventValues>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'expenses',
    keyName: 'key',
  });
  const included = useController({
    control,
    name: 'expensesIncludeIngredients',
  }).field;
  const full = fields.length >= LIMITS.expenses;
  return (
    <Section title="Expenses" note="Staff, ice, glass hire, travel.">
      <RowCard>
        {fields.map(({ key }, index) => (
          <View key={key} className="flex-row gap-2 py-2.5">
            <FormField
              control={control}
              name={`expenses.${index}.label`}
              label={`Expense ${index + 1}`}
              hideLabel
              placeholder="What for"
              className="flex-[4]"
            />
            <MoneyField
              name={`expenses.${index}.amount`}
              label={`Cost of expense ${index + 1}`}
              placeholder="Cost"
            />
            <IconButton
              icon={X}
              label={`Remove expense ${index + 1}`}
              look="bare"
              tone="smoke"
              className="-ml-2 -mr-3"
              onPress={() => remove(index)}
            />
          </View>
        ))}
        <Row
          title="Add an expense"
          detail={full && `An event takes up to ${LIMITS.expenses}.`}
          icon={Plus}
          tone="bitters"
          trailing={null}
          disabled={full}
          onPress={() =>
            append({ id: newRowId(), order: 0, label: '', amount: '' })
          }
        />
        <CheckRow
          title="These include the ingredients"
          detail="So the bottles aren’t taken off the profit twice."
          checked={included.value}
          onChange={included.onChange}
        />
      </RowCard>
    </Section>
  );
}
