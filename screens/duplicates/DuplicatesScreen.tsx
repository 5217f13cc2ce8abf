import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useTeams } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { createDuplicateFinder } from '../../shared/bar/duplicates';
import type { Product } from '../../shared/records/types';
import { getAccess } from '../../shared/teams/access';
import { CandidateCard } from './CandidateCard';
import { type Entry, entriesOf, isHeading, keyOf } from './candidates';
import { MergeSheet } from './MergeSheet';

const styles = StyleSheet.create({
  // The last card's buttons can scroll clear of the Undo toast.
  list: { paddingHorizontal: 16, paddingBottom: 140 },
});

const typeOf = (entry: Entry) => (isHeading(entry) ? 'heading' : 'card');

export function DuplicatesScreen({ navigation }: RouteProps<'Duplicates'>) {
  const format = useFormat();
  const products = useRecords('product');
  const [findDuplicates] = useState(createDuplicateFinder);
  const teams = useTeams();
  const entries = useMemo(() => {
    const editableProducts = products.filter(
      product => getAccess(product.teamId, teams).canEdit,
    );
    return entriesOf(findDuplicates(editableProducts), format);
  }, [findDuplicates, products, teams, format]);
  const [reviewed, setReviewed] = useState<readonly Product[]>();
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) =>
      isHeading(item) ? (
        <View className="pb-2.5 pt-2">
          <Text variant="heading" role="heading">
            {item.title}
          </Text>
          <Text variant="caption">{item.note}</Text>
        </View>
      ) : (
        <CandidateCard products={item} onReview={setReviewed} />
      ),
    [],
  );

  return (
    <Screen title="Duplicates" scrolls={false}>
      <VirtualList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={keyOf}
        getItemType={typeOf}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <BlankSlate
            icon={CopyCheck}
            title="No duplicates"
            message="Products with the same name, or nearly, show here so that you can merge them. The check is free and works offline."
          >
            <Button
              label="Back to Pantry"
              look="secondary"
              onPress={navigation.goBack}
            />
          </BlankSlate>
        }
      />
      {reviewed && (
        <MergeSheet
          candidates={reviewed}
          onDone={() => setReviewed(undefined)}
        />
      )}
    </Screen>
  );
}
