import type { ReactNode } from 'react';
import { EditedTeamContext } from '../contexts/EditedTeamContext';
import { useAccess } from '../hooks/useAccess';
import { type SaveHandlers, useSaveAndLeave } from '../hooks/useSaveAndLeave';
import { useCurrentTeamId } from '../hooks/useSaveRecord';
import type { BarRecord } from '../shared/records/types';
import { Button } from './Button';
import { Fieldset } from './Fieldset';
import { FollowedCopyNotice } from './links/FollowedCopyNotice';
import { SaveCopyPrompt } from './SaveCopyPrompt';
import { Screen } from './Screen';
import { TeamBadge } from './TeamBadge';

interface Props<R extends BarRecord> extends SaveHandlers<R> {
  record: R;
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The editor of a record that may belong to a team. Requires an enclosing FormProvider. */
export function RecordEditorScreen<R extends BarRecord>({
  record,
  title,
  footer,
  children,
  ...handlers
}: Props<R>) {
  const teamId = useCurrentTeamId(record);
  const { team, canEdit } = useAccess(teamId);
  const saveAndLeave = useSaveAndLeave(handlers);
  return (
    <EditedTeamContext value={teamId}>
      <Screen
        title={title}
        actions={
          canEdit && <Button compact label="Save" onPress={saveAndLeave} />
        }
        footer={
          canEdit ? (
            footer
          ) : (
            <SaveCopyPrompt team={team} onSave={saveAndLeave} />
          )
        }
      >
        <TeamBadge teamId={teamId} />
        <FollowedCopyNotice record={record} />
        <Fieldset readOnly={!canEdit}>{children}</Fieldset>
      </Screen>
    </EditedTeamContext>
  );
}
