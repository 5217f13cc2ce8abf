import { Chip, ChipStrip } from '../../components/Chip';
import { useStored } from '../../hooks/useLibrary';
import { type RecipeFilter, tagsByUse } from '../../shared/bar/search';
import { showMenu } from '../../stores/overlayStore';

interface Props {
  filter: RecipeFilter;
  onChange(filter: RecipeFilter): void;
}

const TAGS_AS_CHIPS = 12;

export function RecipeFilters({ filter, onChange }: Props) {
  const { query, tag, alcoholFree = false } = filter;
  const tags = useStored(state => tagsByUse(state.library));
  const commonest = tags.slice(0, TAGS_AS_CHIPS);
  const shown =
    tag && !commonest.includes(tag) ? [tag, ...commonest] : commonest;
  const choiceOf = (name: string) => ({
    label: name,
    selected: name === tag,
    onPress: () => onChange({ ...filter, tag: name === tag ? null : name }),
  });

  return (
    <ChipStrip>
      <Chip
        label="All"
        selected={!tag && !alcoholFree}
        onPress={() => onChange({ query })}
      />
      <Chip
        label="Alcohol-free"
        selected={alcoholFree}
        onPress={() => onChange({ ...filter, alcoholFree: !alcoholFree })}
      />
      {shown.map(name => (
        <Chip key={name} {...choiceOf(name)} />
      ))}
      {tags.length > TAGS_AS_CHIPS && (
        <Chip
          label="More tags"
          onPress={() => showMenu('Filter by tag', tags.map(choiceOf))}
        />
      )}
    </ChipStrip>
  );
}
