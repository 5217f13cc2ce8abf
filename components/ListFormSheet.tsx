import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAccess } from '../hooks/useAccess';
import { useCommit } from '../hooks/useCommit';
import { useFormat } from '../hooks/useFormat';
import { useFormFields } from '../hooks/useFormFields';
import { askToDiscard } from '../hooks/useLeaveGuard';
import { useSettings } from '../hooks/useLibrary';
import { useSavePrivateCopy } from '../hooks/useSavePrivateCopy';
import { newList, USUAL_TARGET_PCT } from '../shared/bar/listEdits';
import { memoByIdentity } from '../shared/bar/memo';
import { type FormFields, optional } from '../shared/parsing/formFields';
import { add, change } from '../shared/records/edits';
import type { ListKind } from '../shared/records/enums';
import { listSchema } from '../shared/records/schemas';
import type { DrinkList } from '../shared/records/types';
import { Button } from './Button';
import { CurrencyField } from './CurrencyField';
import { Fieldset } from './Fieldset';
import { FormField } from './FormField';
import { Notice } from './Notice';
import { SaveCopyPrompt } from './SaveCopyPrompt';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  kind: ListKind;
  /** The list to edit. Without one, a new list is made that holds `recipeIds`. */
  list?: DrinkList;
  recipeIds?: string[];
  focus?: 'name' | 'target';
  onSaved?(listId: string): void;
  onClose(): void;
}

const schemaFor = memoByIdentity((fields: FormFields) =>
  z.object({
    name: fields.name,
    targetPourCostPct: optional(fields.targetPourCost),
    currency: listSchema.shape.currency,
  }),
);

export function ListFormSheet({
  visible,
  kind,
  list,
  recipeIds = [],
  focus = 'name',
  onSaved,
  onClose,
}: Props) {
  const commit = useCommit();
  const savePrivateCopy = useSavePrivateCopy();
  const { team, canEdit } = useAccess(list?.teamId);
  const format = useFormat();
  const { currency } = useSettings();
  const isMenu = kind === 'menu';
  // Frozen while the sheet is open, so a sync neither resets the form nor is overwritten by Save.
  const [baseList, setBaseList] = useState(list);
  if (!visible && baseList !== list) {
    setBaseList(list);
  }
  const start = baseList ?? {
    name: '',
    currency,
    targetPourCostPct: isMenu ? USUAL_TARGET_PCT : null,
  };
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(schemaFor(useFormFields())),
    values: {
      name: start.name,
      targetPourCostPct: format.field(start.targetPourCostPct),
      currency: start.currency,
    },
  });
  const chosenCurrency = useWatch({ control, name: 'currency' });

  const save = handleSubmit(values => {
    const edit = baseList
      ? change(baseList, values)
      : add(newList({ ...values, kind }, recipeIds));
    if (visible && commit([edit])) {
      onClose();
      onSaved?.(edit.after.id);
    }
  });
  const saveCopy = handleSubmit(values => {
    if (visible && baseList && savePrivateCopy(baseList, values)) {
      onClose();
    }
  });
  const leave = async () => (!isDirty || (await askToDiscard())) && onClose();

  return (
    <Sheet
      visible={visible}
      title={`${list ? 'Edit' : 'New'} ${kind}`}
      onClose={leave}
      onHidden={() => reset()}
      footer={
        canEdit ? (
          <Button label={list ? 'Save' : `Create ${kind}`} onPress={save} />
        ) : (
          <SaveCopyPrompt team={team} onSave={saveCopy} />
        )
      }
    >
      <Fieldset readOnly={!canEdit}>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder={isMenu ? 'Spring menu' : 'House classics'}
          autoFocus={focus === 'name'}
          returnKeyType="done"
          onSubmitEditing={() => save()}
        />
        {isMenu && (
          <>
            <FormField
              control={control}
              name="targetPourCostPct"
              label="Target pour cost"
              hint="The share of a drink’s price that its ingredients should take."
              trailing="%"
              inputMode="decimal"
              selectTextOnFocus
              autoFocus={focus === 'target'}
              onSubmitEditing={() => save()}
            />
            <Controller
              control={control}
              name="currency"
              render={({ field }) => (
                <CurrencyField
                  label="Currency"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            {chosenCurrency !== start.currency && (
              <Notice
                message={`Nothing is converted. Only Pantry prices in ${chosenCurrency} count towards this menu’s costs.`}
              />
            )}
          </>
        )}
      </Fieldset>
    </Sheet>
  );
}
