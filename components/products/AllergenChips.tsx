import { useController } from 'react-hook-form';
import { ALLERGENS, type Allergen } from '../../shared/records/enums';
import { Chip, ChipGroup } from '../Chip';
import { labelOf } from './labels';

/** Sets the `allergens` of the form around it. */
export function AllergenChips() {
  const { field } = useController<{ allergens: Allergen[] }, 'allergens'>({
    name: 'allergens',
  });
  const toggle = (tapped: Allergen) =>
    field.onChange(
      ALLERGENS.filter(
        allergen => field.value.includes(allergen) !== (allergen === tapped),
      ),
    );
  return (
    <ChipGroup label="Allergens">
      {ALLERGENS.map(allergen => (
        <Chip
          key={allergen}
          label={labelOf(allergen)}
          selected={field.value.includes(allergen)}
          onPress={() => toggle(allergen)}
        />
      ))}
    </ChipGroup>
  );
}
