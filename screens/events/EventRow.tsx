import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { useStored } from '../../hooks/useLibrary';
import { computeEventSales } from '../../shared/bar/events';
import { eventDate, mixWarning } from '../../shared/documents/eventWording';
import { dotted } from '../../shared/documents/wording';
import type { BarEvent } from '../../shared/records/types';
import { IconTile } from '../library/IconTile';
import { RowFigure } from '../library/RowFigure';

export const EventRow = memo(({ event }: { event: BarEvent }) => {
  const { navigate } = useNavigation();
  const deleteRecord = useDelete();
  const format = useFormat();
  const recipes = useStored(state => state.library.recipe);
  const sales = computeEventSales(event, { recipe: recipes });
  return (
    <SwipeRow
      id={event.id}
      name={event.name}
      onPress={() => navigate('Event', { eventId: event.id })}
      onDelete={() => deleteRecord(event)}
    >
      <Row
        title={event.name}
        truncateTitle
        detail={dotted(
          eventDate(event, format),
          format.count(event.guests, 'guest'),
        )}
        leading={<IconTile icon={CalendarDays} />}
        trailing={
          <RowFigure
            value={format.number(sales.served)}
            label={sales.served.eq(1) ? 'drink' : 'drinks'}
          >
            {!!mixWarning(sales, format) && (
              <Badge label="Check drinks" accent="amber" />
            )}
          </RowFigure>
        }
      />
    </SwipeRow>
  );
});
