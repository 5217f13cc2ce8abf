import Martini from 'lucide-react-native/icons/martini';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Hairline } from '../../components/Card';
import { RecipeRow } from '../../components/RecipeRow';
import { TeamShareSheet } from '../../components/teams/TeamShareSheet';
import { VirtualList } from '../../components/VirtualList';
import { useAccess } from '../../hooks/useAccess';
import { useRecords } from '../../hooks/useLibrary';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePullToSync } from '../../hooks/useSync';
import type { DrinkList, Recipe } from '../../shared/records/types';
import { showMenu } from '../../stores/overlayStore';
import { KIND_ICONS } from '../lists/kindIcons';
import { ListRow } from '../lists/ListRow';

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 24 },
});

function SharedRecordRow({ record }: { record: DrinkList | Recipe }) {
  const openRecord = useOpenRecord();
  return record.entity === 'list' ? (
    <ListRow list={record} />
  ) : (
    <Pressable
      role="button"
      className="active:opacity-60"
      onPress={() => openRecord(record)}
    >
      <RecipeRow recipe={record} />
    </Pressable>
  );
}

interface Props {
  teamId: string;
  entity: 'list' | 'recipe';
}

interface EmptyStateProps extends Props {
  onShareList(listId: string): void;
}

function EmptyState({ teamId, entity, onShareList }: EmptyStateProps) {
  const { canEdit } = useAccess(teamId);
  const privateLists = useRecords('list').filter(list => !list.teamId);
  const canShareList = canEdit && privateLists.length > 0;
  const editorMessage = canShareList
    ? 'Share a list or menu, and its recipes come with it.'
    : `Open one of your ${entity}s, tap Share, then Share with a team.`;
  const showLists = () =>
    showMenu(
      'Share a list',
      privateLists.map(({ id, name }) => ({
        label: name,
        onPress: () => onShareList(id),
      })),
    );
  return (
    <BlankSlate
      icon={entity === 'list' ? KIND_ICONS.list : Martini}
      title={`No shared ${entity}s yet`}
      message={
        canEdit
          ? editorMessage
          : 'They appear here when an editor or the owner shares them.'
      }
    >
      {canShareList && (
        <Button label="Share a list" look="secondary" onPress={showLists} />
      )}
    </BlankSlate>
  );
}

/** Reads the local library, so it works offline. */
export function SharedRecords({ teamId, entity }: Props) {
  const { team } = useAccess(teamId);
  const [idsToShare, setIdsToShare] = useState<string[]>();
  const allRecords = useRecords(entity);
  const teamRecords = useMemo(
    () => allRecords.filter(record => record.teamId === teamId),
    [allRecords, teamId],
  );
  return (
    <>
      <VirtualList
        data={teamRecords}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <SharedRecordRow record={item} />}
        refreshControl={usePullToSync()}
        ItemSeparatorComponent={Hairline}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            teamId={teamId}
            entity={entity}
            onShareList={listId => setIdsToShare([listId])}
          />
        }
      />
      {team && idsToShare && (
        <TeamShareSheet
          team={team}
          recordIds={idsToShare}
          onDone={() => setIdsToShare(undefined)}
        />
      )}
    </>
  );
}
