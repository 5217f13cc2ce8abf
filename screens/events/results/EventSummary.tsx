import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { RecordTitle } from '../../../components/RecordTitle';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { EventPlan } from '../../../shared/bar/events';
import {
  eventSubtitle,
  mixWarning,
  roundingNote,
} from '../../../shared/documents/eventWording';
import { costNote } from '../../../shared/documents/wording';
import { Finances } from './Finances';

interface Props {
  plan: EventPlan;
  onEdit(): void;
}

export function EventSummary({ plan, onEdit }: Props) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { event, drinks } = plan;
  const counts = drinks.map(
    ({ count, recipe }) => `${format.number(count)}\u00a0${recipe.name}`,
  );
  const rounding = roundingNote(plan, format);
  const warning = event.mix.length > 0 && mixWarning(plan, format);
  const costWarning = costNote(plan.ingredients);
  const openCostGaps = () =>
    navigate('CostGaps', {
      recipeIds: drinks.map(({ recipe }) => recipe.id),
      currency: event.currency,
    });
  return (
    <>
      <View className="gap-0.5">
        <RecordTitle name={event.name} />
        <Text tone="smoke">{eventSubtitle(event, format)}</Text>
        {drinks.length > 0 && (
          <Text numberOfLines={6}>{counts.join(', ')}</Text>
        )}
        {!!rounding && <Text variant="caption">{rounding}</Text>}
      </View>
      {!!warning && (
        <Notice
          accent="amber"
          message={warning}
          action={{ label: 'Fix', onPress: onEdit }}
        />
      )}
      {drinks.length > 0 && <Finances plan={plan} />}
      {!!costWarning && (
        <Notice
          accent="amber"
          message={costWarning}
          action={
            plan.ingredients.incomplete
              ? { label: 'Complete costs', onPress: openCostGaps }
              : undefined
          }
        />
      )}
    </>
  );
}
