import { useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { RecordEditorScreen } from '../../components/RecordEditorScreen';
import { StableFormProvider } from '../../components/StableFormProvider';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { draftPrep } from '../../shared/records/drafts';
import { isDraft } from '../../shared/records/saving';
import type { Prep } from '../../shared/records/types';
import { LivePrepFigures } from './LivePrepFigures';
import { PrepFields } from './PrepFields';
import { usePrepForm } from './usePrepForm';

/** The yield starts blank, since a guessed one would misprice every drink. */
const blankPrep = () =>
  draftPrep({ name: '', type: 'syrup', yieldMl: '', containerMl: '750' });

function PrepEditor({
  prep,
  onSaved,
}: {
  prep: Prep;
  onSaved(saved: Prep): void;
}) {
  const { form, submitForm } = usePrepForm(prep);
  return (
    <StableFormProvider {...form}>
      <RecordEditorScreen
        record={prep}
        title={isDraft(prep) ? 'New prep' : 'Edit prep'}
        submitForm={submitForm}
        onSaved={onSaved}
        footer={<LivePrepFigures />}
      >
        <PrepFields prep={prep} />
      </RecordEditorScreen>
    </StableFormProvider>
  );
}

export function PrepEditorScreen({
  navigation,
  route,
}: RouteProps<'PrepEditor'>) {
  const prepId = route.params?.prepId;
  const saved = useRecord('prep', prepId);
  const [prep] = useState(() => (prepId ? saved : blankPrep()));
  if (!prep) {
    return <GoneScreen what="prep" />;
  }
  const showPrep = ({ id }: Prep) =>
    id === prepId
      ? navigation.goBack()
      : navigation.replace('Prep', { prepId: id });
  return <PrepEditor prep={prep} onSaved={showPrep} />;
}
