import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Martini from 'lucide-react-native/icons/martini';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { BlankSlate } from '../../../components/BlankSlate';
import { Button } from '../../../components/Button';
import { GoneScreen } from '../../../components/GoneScreen';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useCommit } from '../../../hooks/useCommit';
import { useDelete } from '../../../hooks/useDelete';
import { useLibrary, useRecord } from '../../../hooks/useLibrary';
import type { RouteProps } from '../../../navigation/types';
import { duplicateEvent, planEvent } from '../../../shared/bar/events';
import { add } from '../../../shared/records/edits';
import type { BarEvent } from '../../../shared/records/types';
import { showMenu } from '../../../stores/overlayStore';
import { EventResults } from './EventResults';
import { EventSummary } from './EventSummary';
import { useEventExports } from './useEventExports';

function MoreButton({ event }: { event: BarEvent }) {
  const { push, goBack } = useNavigation<RouteProps<'Event'>['navigation']>();
  const library = useLibrary();
  const commit = useCommit();
  const deleteRecord = useDelete();
  const showActions = () =>
    showMenu(event.name, [
      {
        label: 'Duplicate',
        detail: 'The same plan, with a fresh shopping list',
        icon: Copy,
        onPress() {
          const copy = duplicateEvent(event, library);
          return commit([add(copy)]) && push('Event', { eventId: copy.id });
        },
      },
      {
        label: 'Delete',
        icon: Trash,
        danger: true,
        onPress: () => deleteRecord(event, goBack),
      },
    ]);
  return <IconButton icon={Ellipsis} label="More" onPress={showActions} />;
}

function OpenEvent({ event }: { event: BarEvent }) {
  const { navigate } = useNavigation();
  const library = useLibrary();
  const plan = useMemo(() => planEvent(event, library), [event, library]);
  const { exportPack, offerExports, exporting } = useEventExports(plan);
  const edit = () => navigate('EventEditor', { eventId: event.id });
  const hasDrinks = plan.drinks.length > 0;
  const summary = <EventSummary plan={plan} onEdit={edit} />;

  return (
    <Screen
      scrolls={!hasDrinks}
      actions={
        <>
          {hasDrinks && (
            <IconButton
              icon={Share}
              label="Share"
              disabled={exporting}
              onPress={offerExports}
            />
          )}
          <IconButton icon={Pencil} label="Edit event" onPress={edit} />
          <MoreButton event={event} />
        </>
      }
      footer={
        hasDrinks && (
          <Button
            label="Export event pack"
            icon={FileDown}
            busy={exporting}
            onPress={exportPack}
          />
        )
      }
    >
      {hasDrinks ? (
        <EventResults plan={plan} summary={summary} />
      ) : (
        <>
          {summary}
          <BlankSlate
            icon={Martini}
            title="No drinks yet"
            message="Choose what you’ll serve to see what to buy, prep and batch."
          >
            <Button label="Choose drinks" onPress={edit} />
          </BlankSlate>
        </>
      )}
    </Screen>
  );
}

export function EventScreen({ route }: RouteProps<'Event'>) {
  const event = useRecord('event', route.params.eventId);
  return event ? <OpenEvent event={event} /> : <GoneScreen what="event" />;
}
