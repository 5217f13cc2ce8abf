import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Chip, ChipStrip } from '../../components/Chip';
import { useStored } from '../../hooks/useLibrary';
import { type RecipeFilter, tagsByUse } from '../../shared/bar/search';
import { showMenu } from '../../stores/overlayStore';

interface Props extends Omit<RecipeFilter, 'query'> {
  onChange(update: (filter: RecipeFilter) => RecipeFilter): void;
}

const TAGS_AS_CHIPS = 12;

export const RecipeFilters = memo(
  ({ tag, alcoholFree = false, onChange }: Props) => {
    const tags = useStored(useShallow(state => tagsByUse(state.library)));
    const commonest = tags.slice(0, TAGS_AS_CHIPS);
    const shown =
      tag && !commonest.includes(tag) ? [tag, ...commonest] : commonest;
    const choiceOf = (name: string) => ({
      label: name,
      selected: name === tag,
      onPress: () =>
        onChange(filter => ({ ...filter, tag: name === tag ? null : name })),
    });

    return (
      <ChipStrip>
        <Chip
          label="All"
          selected={!tag && !alcoholFree}
          onPress={() => onChange(({ query }) => ({ query }))}
        />
        <Chip
          label="Alcohol-free"
          selected={alcoholFree}
          onPress={() =>
            onChange(filter => ({ ...filter, alcoholFree: !alcoholFree }))
          }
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
  },
);
