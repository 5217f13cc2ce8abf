import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TaskProgress } from '../../components/TaskProgress';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useFormat } from '../../hooks/useFormat';
import type { Backup, RestorePlan } from '../../shared/backup/types';
import { dateOf, writtenDate } from '../../shared/bar/calendar';
import { formatRecordCounts } from './formatRecordCounts';
import { RecordGroup, RecordSummary } from './RecordGroup';
import type { useRestore } from './useRestore';

interface Props {
  backup: Backup;
  plan: RestorePlan;
  restore: ReturnType<typeof useRestore>;
}

export function RestorePreview({ backup, plan, restore }: Props) {
  const { locale } = useDevice();
  const format = useFormat();
  const [includesCopies, setIncludesCopies] = useState(true);
  const hasEdits = plan.edits.length > 0;
  const hasCopies = plan.versionCopies.length > 0;
  const date = writtenDate(dateOf(backup.createdOn), locale.tag);
  const restoredGroups = [
    { title: 'Added', icon: Plus, records: plan.added },
    { title: 'Brought back', icon: ArchiveRestore, records: plan.undeleted },
    { title: 'Linked up again', icon: Link, records: plan.relinked },
  ].filter(group => group.records.length > 0);
  const skippedGroups = [
    { title: 'Already in your library', icon: Check, records: plan.unchanged },
    { title: 'Shared with a team', icon: Users, records: plan.inTeam },
  ].filter(group => group.records.length > 0);

  const footer =
    restore.progress === undefined ? (
      <>
        {!!restore.errorMessage && (
          <Notice accent="cherry" message={restore.errorMessage} />
        )}
        {(hasEdits || hasCopies) && (
          <Button
            label="Restore"
            disabled={!hasEdits && !includesCopies}
            onPress={() => restore.confirmRestore(backup, includesCopies)}
          />
        )}
        <Button
          label={hasEdits || hasCopies ? 'Cancel' : 'Done'}
          look="secondary"
          onPress={restore.resetState}
        />
      </>
    ) : (
      <TaskProgress
        label="Restoring"
        progress={restore.progress}
        onCancel={restore.cancelTask}
      />
    );

  return (
    <Screen title="Restore a backup" footer={footer}>
      <Text>{`This backup is from ${date}. Restoring it replaces and removes nothing.`}</Text>
      {!hasEdits && !hasCopies && (
        <Notice message="Your library already has everything in this backup." />
      )}
      {hasEdits && (
        <Section title="To restore">
          <RowCard>
            {restoredGroups.map(group => (
              <RecordGroup key={group.title} {...group} />
            ))}
            {plan.settings && (
              <Row
                icon={Settings}
                title="Settings"
                detail={`Measures in ${plan.settings.unit}, prices in ${plan.settings.currency}`}
              />
            )}
          </RowCard>
        </Section>
      )}
      {hasCopies && (
        <Section
          title="Different now"
          note="Your current versions stay as they are, and stay in use."
        >
          <RowCard>
            <CheckRow
              title="Add the backup’s versions as copies"
              detail={<RecordSummary records={plan.versionCopies} />}
              checked={includesCopies}
              disabled={restore.isBusy}
              onChange={setIncludesCopies}
            />
          </RowCard>
        </Section>
      )}
      {skippedGroups.length > 0 && (
        <Section title="Left as they are">
          <RowCard>
            {skippedGroups.map(({ title, icon, records }) => (
              <Row
                key={title}
                icon={icon}
                title={title}
                detail={formatRecordCounts(records, format)}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}
