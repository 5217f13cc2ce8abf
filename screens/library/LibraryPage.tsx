import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Hairline } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { OnceFetched } from '../../components/sync/OnceFetched';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { VirtualList } from '../../components/VirtualList';
import { useResultList } from '../../hooks/useResultList';
import { usePullToSync } from '../../hooks/useSync';
import type { RecipeFilter } from '../../shared/bar/search';
import { PendingScanNotice } from '../scan/PendingScanNotice';
import { LibraryHeader } from './LibraryHeader';
import { Shortcuts } from './Shortcuts';

interface Props<Item> {
  title: string;
  searchLabel: string;
  filter: RecipeFilter;
  onFilter(filter: RecipeFilter): void;
  onSearchFocus?(): void;
  /** More ways to filter, under the search field. */
  chips?: ReactNode;
  results: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** Stands in for the search and its results while the tab holds nothing. */
  welcome: ReactElement | false;
}

const TAB_BAR_CLEARANCE = 92;
const MARGINS = { paddingHorizontal: 16 };
const idOf = (item: { id: string }) => item.id;

/** What the Library's tabs share: the header, the shortcuts and a searchable list. */
export function LibraryPage<Item extends { id: string }>({
  title,
  searchLabel,
  filter,
  onFilter,
  onSearchFocus,
  chips,
  results,
  renderItem,
  welcome,
}: Props<Item>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const list = useResultList<Item>(filter);
  const pullToSync = usePullToSync();
  useScrollToTop(list.ref);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-paper">
      <View
        className="w-full max-w-page flex-1 self-center"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <LibraryHeader title={title} />
        <VirtualList
          {...list}
          refreshControl={pullToSync}
          data={results}
          renderItem={renderItem}
          keyExtractor={idOf}
          ItemSeparatorComponent={Hairline}
          contentContainerStyle={{
            ...MARGINS,
            paddingBottom: bottom + TAB_BAR_CLEARANCE,
          }}
          ListHeaderComponent={
            <View className="gap-2.5 py-1">
              <Shortcuts />
              <SyncNotices />
              <SetAsideNotice dismissible />
              <PendingScanNotice />
              {!welcome && (
                <>
                  <SearchField
                    label={searchLabel}
                    onFocus={onSearchFocus}
                    value={filter.query ?? ''}
                    onChangeText={query => onFilter({ ...filter, query })}
                  />
                  {chips}
                </>
              )}
            </View>
          }
          ListEmptyComponent={
            welcome ? (
              <OnceFetched>{welcome}</OnceFetched>
            ) : (
              <BlankSlate
                icon={SearchX}
                title={`No ${title.toLowerCase()} match`}
                message="Check the spelling, or widen your search."
              >
                <Button
                  label={`Show all ${title.toLowerCase()}`}
                  look="secondary"
                  onPress={() => onFilter({})}
                />
              </BlankSlate>
            )
          }
        />
      </View>
    </KeyboardAvoidingView>
  );
}
