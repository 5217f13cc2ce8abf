import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DrinkPicker } from '../../components/DrinkPicker';
import { GoneScreen } from '../../components/GoneScreen';
import { IconButton } from '../../components/IconButton';
import { ListFormSheet } from '../../components/ListFormSheet';
import { Screen } from '../../components/Screen';
import { useAccess } from '../../hooks/useAccess';
import { useCommit } from '../../hooks/useCommit';
import { useDelete } from '../../hooks/useDelete';
import { useLibrary, useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { addDrinks, switchKind } from '../../shared/bar/listEdits';
import { listedDrinks } from '../../shared/bar/menus';
import type { DrinkList } from '../../shared/records/types';
import { showMenu } from '../../stores/overlayStore';
import {
  ExportMenuButton,
  GuestMenuButton,
  RecipeBookButton,
} from './ExportButtons';
import { KIND_ICONS } from './kindIcons';
import { ListContents } from './ListContents';
import { ShareListButton } from './ShareListButton';

interface MoreActionsProps {
  list: DrinkList;
  hasDrinks: boolean;
  onAdd(): void;
}

function MoreActions({ list, hasDrinks, onAdd }: MoreActionsProps) {
  const { goBack, navigate } = useNavigation();
  const commit = useCommit();
  const deleteRecord = useDelete();
  const { canEdit } = useAccess(list.teamId);
  const otherKind = list.kind === 'menu' ? 'list' : 'menu';
  const showActions = () =>
    showMenu(list.name, [
      canEdit && { label: 'Add drinks', icon: Plus, onPress: onAdd },
      canEdit &&
        hasDrinks && {
          label: 'Reorder or remove drinks',
          icon: ArrowUpDown,
          onPress: () => navigate('ArrangeList', { listId: list.id }),
        },
      list.kind === 'menu' && {
        label: 'Plan an event',
        detail: 'Work out what to buy, prep and batch',
        icon: CalendarPlus,
        onPress: () => navigate('EventEditor', { listId: list.id }),
      },
      canEdit && {
        label: `Turn into a ${otherKind}`,
        detail:
          otherKind === 'menu'
            ? 'Price its drinks against a target'
            : 'Its prices are hidden, and kept',
        icon: KIND_ICONS[otherKind],
        onPress: () => commit([switchKind(list, otherKind)]),
      },
      canEdit && {
        label: `Delete ${list.kind}`,
        icon: Trash,
        danger: true,
        onPress: () => deleteRecord(list, goBack),
      },
    ]);
  return <IconButton icon={Ellipsis} label="More" onPress={showActions} />;
}

function OpenList({ list }: { list: DrinkList }) {
  const { navigate } = useNavigation();
  const commit = useCommit();
  const library = useLibrary();
  const { canEdit } = useAccess(list.teamId);
  const isMenu = list.kind === 'menu';
  const drinks = useMemo(() => listedDrinks(list, library), [list, library]);
  const [sheet, setSheet] = useState<'name' | 'target' | 'drinks'>();
  const editTarget = useCallback(() => setSheet('target'), []);
  const close = () => setSheet(undefined);
  const pickDrinks = () => setSheet('drinks');
  const listId = list.id;
  const openService = () => navigate('Service', { listId });

  return (
    <Screen
      scrolls={false}
      actions={
        <>
          {isMenu &&
            drinks.length > 0 &&
            (canEdit ? (
              <IconButton
                icon={Maximize}
                label="Service view"
                onPress={openService}
              />
            ) : (
              <GuestMenuButton menu={list} />
            ))}
          {(canEdit || drinks.length > 0) && (
            <ShareListButton list={list} drinks={drinks} />
          )}
          {canEdit && (
            <IconButton
              icon={Pencil}
              label={`Edit ${list.kind}`}
              onPress={() => setSheet('name')}
            />
          )}
          {(canEdit || isMenu) && (
            <MoreActions
              list={list}
              hasDrinks={drinks.length > 0}
              onAdd={pickDrinks}
            />
          )}
        </>
      }
      footer={
        drinks.length === 0 ? (
          canEdit && (
            <Button label="Add drinks" icon={Plus} onPress={pickDrinks} />
          )
        ) : (
          <View className="flex-row gap-2.5">
            <RecipeBookButton list={list} drinks={drinks} />
            {isMenu && canEdit ? (
              <ExportMenuButton menu={list} />
            ) : (
              <Button
                label="Service view"
                icon={Maximize}
                className="flex-1"
                onPress={openService}
              />
            )}
          </View>
        )
      }
    >
      <ListContents
        list={list}
        drinks={drinks}
        onAdd={pickDrinks}
        onEditTarget={editTarget}
      />
      <DrinkPicker
        visible={canEdit && sheet === 'drinks'}
        teamId={list.teamId}
        excludedIds={list.entries.map(entry => entry.id)}
        onAdd={recipeIds => commit([addDrinks(list, recipeIds)])}
        onClose={close}
      />
      <ListFormSheet
        visible={sheet === 'name' || sheet === 'target'}
        kind={list.kind}
        list={list}
        focus={sheet === 'target' ? 'target' : 'name'}
        onClose={close}
      />
    </Screen>
  );
}

export function ListScreen({ route }: RouteProps<'List'>) {
  const list = useRecord('list', route.params.listId);
  return list ? (
    <OpenList key={list.id} list={list} />
  ) : (
    <GoneScreen what="list" />
  );
}
