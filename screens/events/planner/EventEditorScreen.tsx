import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { GoneScreen } from '../../../components/GoneScreen';
import { Notice } from '../../../components/Notice';
import { SaveButton } from '../../../components/SaveButton';
import { Screen } from '../../../components/Screen';
import { StableFormProvider } from '../../../components/StableFormProvider';
import { useCommit } from '../../../hooks/useCommit';
import { useCosting } from '../../../hooks/useCosting';
import { useFormat } from '../../../hooks/useFormat';
import { useFormFields } from '../../../hooks/useFormFields';
import { useLibrary, useRecord } from '../../../hooks/useLibrary';
import type { RouteProps } from '../../../navigation/types';
import { dayOf } from '../../../shared/bar/calendar';
import { mixFromList } from '../../../shared/bar/eventMix';
import { stockAfterReplan } from '../../../shared/bar/events';
import type { Costing } from '../../../shared/bar/figures';
import { draftEvent } from '../../../shared/records/drafts';
import { addOrChange, isDraft } from '../../../shared/records/saving';
import type { BarEvent, DrinkList } from '../../../shared/records/types';
import { EventFields } from './EventFields';
import { eventFormSchema, eventValues } from './eventValues';
import { refusalOf } from './useMixRows';

interface Opening {
  event: BarEvent;
  /** Why the menu's drinks weren't brought in. */
  refusal?: string;
}

function newEvent(
  menu: DrinkList | undefined,
  { library, currency }: Costing,
): Opening {
  const mix = menu ? mixFromList(menu, library) : [];
  const refusal = refusalOf(mix);
  const event = draftEvent({
    name: '',
    date: dayOf(new Date()),
    currency: menu?.currency ?? currency,
    mix: refusal ? [] : mix,
  });
  return { event, refusal };
}

export function EventEditorScreen({
  navigation,
  route,
}: RouteProps<'EventEditor'>) {
  const { eventId, listId } = route.params ?? {};
  const saved = useRecord('event', eventId);
  const menu = useRecord('list', listId);
  const costing = useCosting();
  const [opening] = useState<Opening | undefined>(() =>
    eventId ? saved && { event: saved } : newEvent(menu, costing),
  );
  if (!opening) {
    return <GoneScreen what="event" />;
  }
  const showPlan = () =>
    navigation.replace('Event', { eventId: opening.event.id });
  return (
    <Planner {...opening} onSaved={eventId ? navigation.goBack : showPlan} />
  );
}

function Planner({ event, refusal, onSaved }: Opening & { onSaved(): void }) {
  const commit = useCommit();
  const library = useLibrary();
  const form = useForm({
    resolver: zodResolver(eventFormSchema(useFormFields())),
    defaultValues: eventValues(event, useFormat()),
  });
  const submitForm = (whenSaved: () => void) =>
    form.handleSubmit(fields => {
      const stock = stockAfterReplan(event, { ...event, ...fields }, library);
      return commit([addOrChange(event, { ...fields, stock })]) && whenSaved();
    })();

  return (
    <StableFormProvider {...form}>
      <Screen
        title={isDraft(event) ? 'New event' : 'Edit event'}
        actions={<SaveButton submitForm={submitForm} onSaved={onSaved} />}
      >
        {!!refusal && <Notice accent="amber" message={refusal} />}
        <EventFields opened={event} />
      </Screen>
    </StableFormProvider>
  );
}
