import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { BlankSlate } from '../../../components/BlankSlate';
import { Hairline } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { TeamBadge } from '../../../components/TeamBadge';
import { VirtualList } from '../../../components/VirtualList';
import { useRecords } from '../../../hooks/useLibrary';
import { useResultList } from '../../../hooks/useResultList';
import { useSheetResult } from '../../../hooks/useSheetResult';
import { searchByName } from '../../../shared/bar/search';
import type { BarRecord } from '../../../shared/records/types';
import type { RecordKind } from './createQuickActions';

interface Props {
  kind: RecordKind;
  onDone(name?: string): void;
}

function useRecordsOfKind(kind: RecordKind): readonly BarRecord[] {
  const recipes = useRecords('recipe');
  const lists = useRecords('list');
  const menus = useMemo(
    () => lists.filter(list => list.kind === 'menu'),
    [lists],
  );
  return kind === 'recipe' ? recipes : menus;
}

/** Mount it to open it. */
export function RecordNameSheet({ kind, onDone }: Props) {
  const { sheet, finish } = useSheetResult(onDone);
  const [query, setQuery] = useState('');
  const records = useRecordsOfKind(kind);
  const matches = useMemo(() => searchByName(records, query), [records, query]);
  const listProps = useResultList<BarRecord>(query);

  return (
    <Sheet {...sheet} title={`Choose a ${kind}`} scrolls={false}>
      <SearchField
        label={`Search ${kind}s`}
        value={query}
        onChangeText={setQuery}
      />
      <VirtualList
        {...listProps}
        data={matches}
        keyExtractor={record => record.id}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          <BlankSlate
            icon={Search}
            title={`No ${kind}s found`}
            message={
              records.length > 0
                ? 'Try another name.'
                : `Add a ${kind} to your library, or ask the assistant for one.`
            }
          />
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={<TeamBadge teamId={item.teamId} />}
            trailing={null}
            onPress={() => finish(item.name)}
          />
        )}
      />
    </Sheet>
  );
}
