import Martini from 'lucide-react-native/icons/martini';
import { useMemo, useState } from 'react';
import { useAccess } from '../hooks/useAccess';
import { useFormat } from '../hooks/useFormat';
import { useLibrary, useRecords, useStored } from '../hooks/useLibrary';
import { useResultList } from '../hooks/useResultList';
import { searchRecipes } from '../shared/bar/search';
import type { Recipe } from '../shared/records/types';
import { BlankSlate } from './BlankSlate';
import { Button } from './Button';
import { Hairline } from './Card';
import { Tick } from './CheckRow';
import { GlassTile } from './GlassTile';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { TeamBadge } from './TeamBadge';
import { TeamShareSheet } from './teams/TeamShareSheet';
import { VirtualList } from './VirtualList';

interface Props {
  visible: boolean;
  /** Recipes that are already in, and so aren't offered. */
  excludedIds: readonly string[];
  /** The target list's team. Recipes from outside it are shared before `onAdd` runs. */
  teamId?: string | null;
  /** Gets the ids in the order that they were ticked. False keeps the sheet open. */
  onAdd(recipeIds: string[]): boolean;
  onClose(): void;
}

interface ChoicesProps extends Pick<Props, 'excludedIds'> {
  picked: string[];
  onChange(picked: string[]): void;
}

function Choices({ excludedIds, picked, onChange }: ChoicesProps) {
  const library = useLibrary();
  const hasRecipes = useRecords('recipe').length > 0;
  const [query, setQuery] = useState('');
  const results = useResultList<Recipe>(query);
  const recipes = useMemo(() => {
    const excluded = new Set(excludedIds);
    return searchRecipes(library, { query }).filter(
      ({ id }) => !excluded.has(id),
    );
  }, [library, query, excludedIds]);
  const whyNone = hasRecipes
    ? 'Every recipe that you have is already in.'
    : 'Write a recipe on the Recipes tab, then add it here.';

  return (
    <>
      <SearchField
        label="Search drinks to add"
        value={query}
        onChangeText={setQuery}
      />
      <VirtualList
        {...results}
        data={recipes}
        keyExtractor={recipe => recipe.id}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          <BlankSlate
            icon={Martini}
            title="No drinks to add"
            message={query ? 'Try another name or ingredient.' : whyNone}
          />
        }
        renderItem={({ item }) => {
          const checked = picked.includes(item.id);
          return (
            <Row
              role="checkbox"
              aria-checked={checked}
              title={item.name}
              detail={<TeamBadge teamId={item.teamId} />}
              leading={<GlassTile recipe={item} size={40} />}
              trailing={<Tick checked={checked} />}
              onPress={() =>
                onChange(
                  checked
                    ? picked.filter(id => id !== item.id)
                    : [...picked, item.id],
                )
              }
            />
          );
        }}
      />
    </>
  );
}

export function DrinkPicker({
  visible,
  excludedIds,
  teamId,
  onAdd,
  onClose,
}: Props) {
  const format = useFormat();
  const [picked, setPicked] = useState<string[]>([]);
  const [isSharing, setIsSharing] = useState(false);
  const { team } = useAccess(teamId);
  const needsSharing = useStored(
    ({ library }) =>
      !!team && picked.some(id => library.recipe.get(id)?.teamId !== team.id),
  );
  const addRecipes = (recipeIds: string[]) =>
    visible && onAdd(recipeIds) && onClose();

  return (
    <Sheet
      visible={visible}
      title="Add drinks"
      scrolls={false}
      onClose={onClose}
      onHidden={() => setPicked([])}
      footer={
        <Button
          label={
            picked.length > 0
              ? `Add ${format.count(picked.length, 'drink')}`
              : 'Tick the drinks to add'
          }
          disabled={picked.length === 0}
          onPress={() =>
            needsSharing ? setIsSharing(true) : addRecipes(picked)
          }
        />
      }
    >
      <Choices excludedIds={excludedIds} picked={picked} onChange={setPicked} />
      {team && isSharing && (
        <TeamShareSheet
          team={team}
          recordIds={picked}
          reason="Drinks on a team’s list are shared with the team."
          onDone={sharedIds => {
            setIsSharing(false);
            if (sharedIds) {
              addRecipes([...new Set(sharedIds)]);
            }
          }}
        />
      )}
    </Sheet>
  );
}
