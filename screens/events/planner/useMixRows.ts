import { useFieldArray, useFormContext } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useLibrary } from '../../../hooks/useLibrary';
import { mixFromList, withEvenShares } from '../../../shared/bar/eventMix';
import { LIMITS } from '../../../shared/records/limits';
import type { DrinkList } from '../../../shared/records/types';
import { showToast } from '../../../stores/overlayStore';
import { type EventValues, mixValues } from './eventValues';

type Mix = EventValues['mix'];

export const refusalOf = (mix: Mix) =>
  mix.length > LIMITS.eventDrinks
    ? `An event takes up to ${LIMITS.eventDrinks} drinks, and that makes ${mix.length}. Pick the ones that you’ll serve.`
    : undefined;

export function useMixRows() {
  const { control, getValues, setValue, clearErrors } =
    useFormContext<EventValues>();
  const { fields: rows, replace } = useFieldArray({ control, name: 'mix' });
  const format = useFormat();
  const library = useLibrary();

  const evened = (mix: Mix) =>
    withEvenShares(mix).map(row => ({
      ...row,
      sharePct: format.field(row.sharePct),
    }));

  function put(mix: Mix): boolean {
    const refusal = refusalOf(mix);
    if (refusal) {
      showToast({ message: refusal, failed: true });
    } else {
      clearErrors('mix');
      replace(mix);
    }
    return !refusal;
  }

  /** Even shares stay even as drinks come and go. Shares that were typed are left alone. */
  function changeDrinks(edit: (mix: Mix) => Mix) {
    const mix = getValues('mix');
    const even = evened(mix).every(
      (row, at) => row.sharePct === mix[at]?.sharePct,
    );
    return put(even ? evened(edit(mix)) : edit(mix));
  }

  return {
    rows,
    add: (recipeIds: string[]) =>
      changeDrinks(mix => [
        ...mix,
        ...recipeIds.map(recipeId => ({
          recipeId,
          sharePct: '',
          pricePerDrink: '',
        })),
      ]),
    remove: (index: number) =>
      changeDrinks(mix => mix.filter((_, at) => at !== index)),
    evenOut: () => put(evened(getValues('mix'))),
    startFrom(menu: DrinkList) {
      if (put(mixValues(mixFromList(menu, library), menu.currency, format))) {
        setValue('currency', menu.currency, { shouldDirty: true });
      }
    },
  };
}
