import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { useResultList } from '../../hooks/useResultList';
import type {
  PublishedSpec,
  VariationsQuery,
} from '../../shared/api/variations';
import { usePalette } from '../../theme/usePalette';
import { SpecCard } from './SpecCard';
import { usePublishedSpecs } from './usePublishedSpecs';

interface Props {
  query: VariationsQuery;
  recipeId?: string;
  emptyMessage: string;
}

export function SpecResults({ query, recipeId, emptyMessage }: Props) {
  const palette = usePalette();
  const isOnline = useOnline();
  const {
    data: specs,
    error,
    isPlaceholderData,
    refetch,
  } = usePublishedSpecs(query);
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
    return error ? (
      <BlankSlate
        icon={TriangleAlert}
        title="Couldn’t load published specs"
        message={error.message}
      >
        <Button label="Try again" onPress={refetch} />
      </BlankSlate>
    ) : (
      <ActivityIndicator
        aria-label="Loading published specs"
        color={palette.bitters}
        className="py-12"
      />
    );
  }
  return (
    <FlashList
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
