import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { BlankSlate } from '../../components/BlankSlate';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useOnline } from '../../hooks/useOnline';
import { useResultList } from '../../hooks/useResultList';
import type {
  PublishedSpec,
  VariationsQuery,
} from '../../shared/api/variations';
import { SpecCard } from './SpecCard';
import { usePublishedSpecs } from './usePublishedSpecs';

interface Props {
  query: VariationsQuery;
  recipeId?: string;
  emptyMessage: string;
}

export function SpecResults({ query, recipeId, emptyMessage }: Props) {
  const isOnline = useOnline();
  const specsQuery = usePublishedSpecs(query);
  const { data: specs, isPlaceholderData } = specsQuery;
  const listProps = useResultList<PublishedSpec>(specs);

  if (!isOnline && (!specs || isPlaceholderData)) {
    return (
      <BlankSlate
        icon={CloudOff}
        title="You’re offline"
        message="They’ll load here as soon as you’re back online."
      />
    );
  }
  if (!specs) {
    return <QueryFallback query={specsQuery} subject="published specs" />;
  }
  return (
    <VirtualList
      {...listProps}
      data={specs}
      keyExtractor={spec => spec.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <SpecCard spec={item} recipeId={recipeId} />}
      ListEmptyComponent={
        <BlankSlate
          icon={SearchX}
          title="No specs found"
          message={emptyMessage}
        />
      }
      ListFooterComponent={
        specs.length === query.limit ? (
          <Text variant="caption" className="px-4 pb-6 text-center">
            {`These are the first ${query.limit}. Search to find others.`}
          </Text>
        ) : null
      }
    />
  );
}
