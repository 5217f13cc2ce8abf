import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function ImportRecipesSection() {
  const navigation = useNavigation();
  return (
    <Section title="Import">
      <Card>
        <Button
          label="Import from Bar Assistant"
          icon={FileArchive}
          look="secondary"
          onPress={() => navigation.navigate('ImportRecipes')}
        />
        <Text variant="caption">
          One recipe, or a datapack with its ingredients and prices.
        </Text>
      </Card>
    </Section>
  );
}
