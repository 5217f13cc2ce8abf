import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useState,
} from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Card';
import { Segments } from '../../../components/Segments';
import { MeasureRow } from '../../../components/spec/ScaledRow';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useDeferredOverscan } from '../../../hooks/useDeferredOverscan';
import { useFormat } from '../../../hooks/useFormat';
import { type EventPlan, eventBatches } from '../../../shared/bar/events';
import type { ShoppingItem } from '../../../shared/bar/eventShopping';
import { spareNote } from '../../../shared/documents/eventWording';
import { BuyRow } from './BuyRow';
import { HaveSheet } from './HaveSheet';
import { BatchCard, PrepCard } from './MakeCards';
import { useTickItem } from './useTickItem';

const JOBS = { buy: 'Buy', prep: 'Prep', batch: 'Batch' };
type Job = keyof typeof JOBS;

/** Enough to fill a phone's screen, so that the scroll offset is kept. */
const FIRST_FRAME_CARD_COUNT = 3;

function guidance(
  job: Job,
  { drinks, preps, shopping, served }: EventPlan,
): string {
  switch (job) {
    case 'buy':
      return shopping.length > 0
        ? 'Tap a quantity to say what you already have.'
        : 'Nothing to buy. Check the drinks’ counts and ingredients.';
    case 'prep':
      return preps.length > 0
        ? 'Make them in this order.'
        : 'Nothing to make: these drinks use no house preps.';
    case 'batch':
      if (
        drinks.some(
          ({ count, recipe }) => count > 0 && Number(recipe.dilutionPct) === 0,
        )
      ) {
        return 'A drink at 0% dilution gets no water: serve it over ice, or set its dilution. The others are ready to chill and pour.';
      }
      return served.gt(0)
        ? 'Each batch holds its water, ready to chill and pour.'
        : 'Nothing to batch: every count rounds to 0.';
  }
}

function BuyTotal({ plan: { shopping, toBuy } }: { plan: EventPlan }) {
  const format = useFormat();
  const ticked = shopping.filter(item => item.ticked).length;
  return (
    <View className="rounded-b-card bg-card px-4 pb-1">
      <MeasureRow
        title="To buy"
        detail={`${format.number(ticked)} of ${format.number(shopping.length)} ticked`}
        amount={format.cost(toBuy)}
      />
    </View>
  );
}

interface Props {
  plan: EventPlan;
  /** Scrolls above the results. */
  summary: ReactNode;
}

export function EventResults({ plan, summary }: Props) {
  const format = useFormat();
  const [job, setJob] = useState<Job>('buy');
  const [counting, setCounting] = useState<ShoppingItem>();
  const { event, shopping, preps } = plan;
  const tickItem = useTickItem(event.id);

  // Until it has measured a card, the list draws as many cards as it had shopping rows.
  const isSwitching = useDeferredValue(job) !== job;
  const maxRowCount =
    isSwitching && job !== 'buy' ? FIRST_FRAME_CARD_COUNT : Infinity;

  const rowsFor: Record<Job, () => ReactElement[]> = {
    buy: () =>
      shopping.map((item, index) => (
        <View
          key={item.id}
          className={`bg-card px-4 ${index === 0 ? 'rounded-t-card pt-1' : ''}`}
        >
          <BuyRow item={item} onCount={setCounting} onTick={tickItem} />
          <Hairline />
        </View>
      )),
    prep: () =>
      preps.map((need, index) => (
        <PrepCard key={need.prep.id} need={need} step={index + 1} />
      )),
    batch: () =>
      eventBatches(plan).map(drink => (
        <BatchCard key={drink.recipe.id} {...drink} />
      )),
  };

  return (
    <>
      <VirtualList
        {...useDeferredOverscan(job)}
        data={rowsFor[job]().slice(0, maxRowCount)}
        renderItem={({ item }) => <View className="px-4">{item}</View>}
        keyExtractor={row => `${job} ${row.key}`}
        // Sizes are estimated by type, and a card is several times as tall as a shopping row.
        getItemType={() => job}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2">
            {summary}
            <Segments<Job>
              label="What to do"
              options={JOBS}
              value={job}
              onChange={setJob}
            />
            <Text variant="caption">{guidance(job, plan)}</Text>
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 px-4 pb-4">
            {job === 'buy' && shopping.length > 0 && <BuyTotal plan={plan} />}
            <Text variant="caption">{spareNote(plan, format)}</Text>
          </View>
        }
      />
      {counting && (
        <HaveSheet
          event={event}
          item={counting}
          onDone={() => setCounting(undefined)}
        />
      )}
    </>
  );
}
