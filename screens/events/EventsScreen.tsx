import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Hairline } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useRecords } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { dayOf } from '../../shared/bar/calendar';
import { splitByDate } from '../../shared/bar/events';
import type { BarEvent } from '../../shared/records/types';
import { EventRow } from './EventRow';

type Entry = BarEvent | string;

const under = (heading: string, events: BarEvent[]): Entry[] =>
  events.length > 0 ? [heading, ...events] : [];

const renderEntry = ({ item }: { item: Entry }) =>
  typeof item === 'string' ? (
    <Text variant="label" tone="smoke" role="heading" className="px-4 pt-4">
      {item}
    </Text>
  ) : (
    <View className="px-4">
      <EventRow event={item} />
      <Hairline />
    </View>
  );

export function EventsScreen({ navigation }: RouteProps<'Events'>) {
  const events = useRecords('event');
  const { upcoming, past } = splitByDate(events, dayOf(new Date()));
  const startPlanning = () => navigation.navigate('EventEditor');
  return (
    <Screen
      title="Events"
      scrolls={events.length === 0}
      actions={
        <IconButton
          icon={Plus}
          label="New event"
          look="primary"
          onPress={startPlanning}
        />
      }
    >
      {events.length > 0 ? (
        <VirtualList
          data={[...under('Upcoming', upcoming), ...under('Past', past)]}
          renderItem={renderEntry}
          keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
          getItemType={entry => typeof entry}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <BlankSlate
          icon={CalendarDays}
          title="No events yet"
          message="Say how many are coming and what they’ll drink, and see what to buy, prep and batch, and what you’ll make."
        >
          <Button label="Plan an event" icon={Plus} onPress={startPlanning} />
        </BlankSlate>
      )}
    </Screen>
  );
}
