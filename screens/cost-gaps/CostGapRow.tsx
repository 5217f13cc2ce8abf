import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { FlagBadges } from '../../components/products/FlagBadges';
import { TeamBadge } from '../../components/TeamBadge';
import { TeamShareSheet } from '../../components/teams/TeamShareSheet';
import { Text } from '../../components/Text';
import { EditedTeamContext } from '../../contexts/EditedTeamContext';
import { useAccess } from '../../hooks/useAccess';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { useCommit } from '../../hooks/useCommit';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { Costing } from '../../shared/bar/figures';
import type { Ingredient } from '../../shared/bar/ingredients';
import {
  type CostGap,
  createGapEdits,
  getGapStatus,
} from '../../shared/review/costGaps';
import {
  findChosenRecord,
  type IngredientChoice,
  toChoice,
} from '../../shared/review/ingredientChoice';
import { showMenu } from '../../stores/overlayStore';
import { MatchRow } from '../review/MatchRow';

interface Props {
  gap: CostGap;
  costing: Costing;
}

export function CostGapRow({ gap, costing }: Props) {
  const store = useLibraryStore();
  const commit = useCommit();
  const openRecord = useOpenRecord();
  const { team, canEdit } = useAccess(gap.teamId);
  const [recordToShare, setRecordToShare] = useState<Ingredient>();
  const { specs, record, flags } = getGapStatus(gap, costing);

  const commitChoice = (choice: IngredientChoice) =>
    commit(createGapEdits(gap, choice, store.getState().library));

  function handleChoice(choice: IngredientChoice) {
    const chosen = findChosenRecord(choice, store.getState().library);
    if (team && chosen && chosen.teamId !== team.id) {
      setRecordToShare(chosen);
    } else {
      commitChoice(choice);
    }
  }

  const showSpecs = () =>
    showMenu(
      `Specs with ${gap.name}`,
      specs.map(spec => ({
        label: spec.name,
        onPress: () => openRecord(spec),
      })),
    );

  return (
    <View className="gap-1.5 px-4 py-2.5">
      <View>
        <Text variant="strong">{gap.name}</Text>
        <Text variant="caption" numberOfLines={2}>
          {specs.map(spec => spec.name).join(', ')}
        </Text>
        <TeamBadge teamId={gap.teamId} />
      </View>
      {gap.needsMatch && canEdit && (
        <EditedTeamContext value={gap.teamId}>
          <MatchRow
            ingredient={gap}
            sizeUnit={gap.sizeUnit}
            record={record}
            matchedLabel={`Uses your ${record?.name}`}
            onChange={handleChoice}
          />
        </EditedTeamContext>
      )}
      {!gap.needsMatch && flags.length === 0 && (
        <View className="items-start pt-1">
          <Badge label="Costed" accent="mint" />
        </View>
      )}
      {record && (
        <FlagBadges
          flags={flags}
          prep={record.entity === 'prep' ? record : null}
          onEdit={showSpecs}
        />
      )}
      {team && recordToShare && (
        <TeamShareSheet
          team={team}
          recordIds={[recordToShare.id]}
          reason={`To use ${recordToShare.name} in a team spec, share it too.`}
          onDone={([sharedId] = []) => {
            setRecordToShare(undefined);
            if (sharedId) {
              commitChoice(toChoice({ ...recordToShare, id: sharedId }));
            }
          }}
        />
      )}
    </View>
  );
}
