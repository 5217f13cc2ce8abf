import Martini from 'lucide-react-native/icons/martini';
import { useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Hairline } from '../../components/Card';
import { RecipeRow } from '../../components/RecipeRow';
import { VirtualList } from '../../components/VirtualList';
import { useAccess } from '../../hooks/useAccess';
import { useRecords } from '../../hooks/useLibrary';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePullToSync } from '../../hooks/useSync';
import type { DrinkList, Recipe } from '../../shared/records/types';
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

/** Reads the local library, so it works offline. */
export function SharedRecords({ teamId, entity }: Props) {
  const { canEdit } = useAccess(teamId);
  const allRecords = useRecords(entity);
  const teamRecords = useMemo(
    () => allRecords.filter(record => record.teamId === teamId),
    [allRecords, teamId],
  );
  return (
    <VirtualList
      data={teamRecords}
      keyExtractor={record => record.id}
      renderItem={({ item }) => <SharedRecordRow record={item} />}
      refreshControl={usePullToSync()}
      ItemSeparatorComponent={Hairline}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <BlankSlate
          icon={entity === 'list' ? KIND_ICONS.list : Martini}
          title={`No shared ${entity}s yet`}
          message={
            canEdit
              ? `Open one of your ${entity}s, tap Share, then Share with a team.`
              : 'They appear here when an editor or the owner shares them.'
          }
        />
      }
    />
  );
}
