import type { Allergen } from '../../shared/records/enums';
import { allergenNote } from '../../shared/documents/wording';
import { Section } from '../Section';
import { Text } from '../Text';

export function Allergens({ allergens }: { allergens: readonly Allergen[] }) {
  const some = allergens.length > 0;
  return (
    <Section title="Allergens">
      <Text variant={some ? 'strong' : 'body'} tone={some ? 'amber' : 'smoke'}>
        {allergenNote(allergens)}
      </Text>
    </Section>
  );
}
