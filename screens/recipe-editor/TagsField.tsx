import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { useLibrary } from '../../hooks/useLibrary';
import { tagsByUse } from '../../shared/bar/search';
import { distinctTags, type RecipeValues, withTypedTags } from './recipeValues';

const MOST_SUGGESTED = 8;

export function TagsField() {
  const { control, getValues, setValue, trigger } =
    useFormContext<RecipeValues>();
  const { value: chosen, onChange: choose } = useController({
    control,
    name: 'tags.chosen',
  }).field;
  const suggested = tagsByUse(useLibrary()).slice(0, MOST_SUGGESTED);

  async function addTyped() {
    if (await trigger('tags.typed')) {
      choose(withTypedTags(chosen, getValues('tags.typed')));
      setValue('tags.typed', '', { shouldDirty: true });
    }
  }

  return (
    <View className="gap-1">
      <FormField
        control={control}
        name="tags.typed"
        label="Tags"
        placeholder="Classic, Sour"
        returnKeyType="done"
        onSubmitEditing={addTyped}
        trailing={
          <IconButton
            icon={Plus}
            label="Add tag"
            look="bare"
            className="-mr-3"
            onPress={addTyped}
          />
        }
      />
      <ChipGroup>
        {distinctTags([...chosen, ...suggested]).map(tag => {
          const selected = chosen.includes(tag);
          return (
            <Chip
              key={tag}
              label={tag}
              selected={selected}
              icon={selected ? X : undefined}
              onPress={() =>
                choose(
                  selected
                    ? chosen.filter(other => other !== tag)
                    : [...chosen, tag],
                )
              }
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}
