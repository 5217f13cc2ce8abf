import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLibrary';
import { useRecipeBook } from '../../hooks/useRecipeBook';

export function LibraryBook() {
  const format = useFormat();
  const recipes = useRecords('recipe');
  const { showBookMenu, exporting } = useRecipeBook();
  return (
    <Section title="Export">
      <Card>
        <Button
          label="Recipe book"
          icon={BookOpen}
          look="secondary"
          busy={exporting}
          disabled={recipes.length === 0}
          onPress={() => showBookMenu({ title: 'House specs', recipes })}
        />
        <Text variant="caption">
          {recipes.length > 0
            ? `One PDF of your ${format.count(recipes.length, 'recipe')} from A to Z, with a cover, contents and any preps needed.`
            : 'Add a recipe, and you can print your library as a book.'}
        </Text>
      </Card>
    </Section>
  );
}
