import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { attempt } from '../../hooks/useCommit';
import { useLibrary, useStored } from '../../hooks/useLibrary';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSyncNow } from '../../hooks/useSync';
import { findRecord } from '../../shared/records/dependencies';

export function AttentionScreen() {
  const library = useLibrary();
  const openRecord = useOpenRecord();
  const { syncNow, syncing } = useSyncNow();
  const refusals = Object.entries(useStored(state => state.sync.refusals));
  const keptCopies = useStored(state => state.sync.keptCopies);
  const retryRefusals = useStored(state => state.retryRefusals);
  const clearKeptCopies = useStored(state => state.clearKeptCopies);
  const refused = refusals.length > 0 || syncing;

  return (
    <Screen title="Needs attention">
      {refused && (
        <Section
          title="Not synced"
          note="The server turned these down. They are safe on this phone, and are sent again when you edit them."
        >
          <RowCard>
            {refusals.map(([id, { entity, message }]) => {
              const record = library[entity].get(id);
              return (
                record && (
                  <Row
                    key={id}
                    title={record.name}
                    detail={message}
                    onPress={
                      record.deleted ? undefined : () => openRecord(record)
                    }
                  />
                )
              );
            })}
          </RowCard>
          <Button
            look="secondary"
            label="Try again"
            busy={syncing}
            onPress={() => attempt(retryRefusals) && syncNow()}
          />
        </Section>
      )}
      {keptCopies.length > 0 && (
        <Section
          title="Kept as your own copies"
          note="You aren’t allowed to change the originals, so your versions are now private copies in your library."
        >
          <RowCard>
            {keptCopies
              .flatMap(id => findRecord(library, id) ?? [])
              .map(copy => (
                <Row
                  key={copy.id}
                  title={copy.name}
                  detail={copy.deleted ? 'Deleted' : undefined}
                  onPress={copy.deleted ? undefined : () => openRecord(copy)}
                />
              ))}
          </RowCard>
          <Button
            look="secondary"
            label="Dismiss"
            onPress={() => attempt(clearKeptCopies)}
          />
        </Section>
      )}
      {!refused && keptCopies.length === 0 && (
        <BlankSlate
          icon={CloudCheck}
          title="All clear"
          message="Nothing needs your attention."
        />
      )}
    </Screen>
  );
}
