import { memo } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { CurrencyField } from '../../../components/CurrencyField';
import { DateField } from '../../../components/DateField';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { isDraft } from '../../../shared/records/saving';
import type { BarEvent } from '../../../shared/records/types';
import type { EventValues } from './eventValues';
import { ExpenseFields } from './ExpenseFields';
import { MixFields } from './MixFields';

export const EventFields = memo(({ opened }: { opened: BarEvent }) => {
  const { control } = useFormContext<EventValues>();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="June wedding"
        autoFocus={isDraft(opened)}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label="Date"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View className="flex-row gap-2.5">
        <FormField
          control={control}
          name="guests"
          label="Guests"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
        <FormField
          control={control}
          name="drinksPerGuest"
          label="Drinks per guest"
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      <MixFields />
      <FormField
        control={control}
        name="sparePct"
        label="Spare"
        placeholder="0"
        trailing="%"
        inputMode="decimal"
        hint="Extra to buy and prep, for spills and thirst. It isn’t counted as sold."
      />
      <ExpenseFields />
      <Controller
        control={control}
        name="currency"
        render={({ field: { value, onChange } }) => (
          <>
            <CurrencyField label="Currency" value={value} onChange={onChange} />
            {value !== opened.currency && (
              <Notice
                message={`Nothing is converted. Only Pantry prices in ${value} count towards this event’s costs.`}
              />
            )}
          </>
        )}
      />
    </>
  );
});
