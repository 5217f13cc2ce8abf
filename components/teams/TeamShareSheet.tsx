import { useMemo } from 'react';
import { useLibrary } from '../../hooks/useLibrary';
import { useOnline } from '../../hooks/useOnline';
import { planShareByIds, useShareWithTeam } from '../../hooks/useShareWithTeam';
import { useSheetResult } from '../../hooks/useSheetResult';
import { messageOf } from '../../shared/api/failure';
import type { Team } from '../../shared/api/teams';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SharePreview } from './SharePreview';

interface Props {
  team: Team;
  recordIds: readonly string[];
  /** Why the sheet opened, when the user did not ask to share. */
  reason?: string;
  /** An alternative to sharing. Its `onPress` runs in place of `onDone`. */
  fallback?: { label: string; onPress(): void };
  /** `sharedIds` holds the team's id for each of `recordIds`, and is undefined on cancel. */
  onDone(sharedIds?: string[]): void;
}

/** Previews a share, then applies it. Mount it to open it. */
export function TeamShareSheet({
  team,
  recordIds,
  reason,
  fallback,
  onDone,
}: Props) {
  const library = useLibrary();
  const isOnline = useOnline();
  const share = useShareWithTeam(team.id, recordIds);
  const { sheet, finish } = useSheetResult<string[] | 'fallback'>(result =>
    result === 'fallback' ? fallback?.onPress() : onDone(result),
  );
  const currentPlan = useMemo(
    () => planShareByIds(recordIds, library, team.id),
    [recordIds, library, team.id],
  );
  // `currentPlan` empties as the records move, so the submitted plan stays on screen.
  const isSubmitted = share.isPending || share.isSuccess;
  const plan = isSubmitted ? share.variables : currentPlan;

  const submitShare = () =>
    share.mutate(plan, { onSuccess: reply => finish(reply.recordIds) });

  return (
    <Sheet
      {...sheet}
      title={`Share with ${team.name}`}
      onClose={() => !share.isPending && sheet.onClose()}
      footer={
        <>
          <OfflineBanner message="Offline. Sharing with a team needs a connection." />
          {isOnline && share.isError && (
            <Notice accent="cherry" message={messageOf(share.error)} />
          )}
          <Button
            label="Share with team"
            busy={isSubmitted}
            disabled={!isOnline}
            onPress={submitShare}
          />
          {fallback && (
            <Button
              label={fallback.label}
              look="secondary"
              disabled={isSubmitted}
              onPress={() => finish('fallback')}
            />
          )}
        </>
      }
    >
      {!!reason && <Text variant="strong">{reason}</Text>}
      <SharePreview plan={plan} team={team} />
    </Sheet>
  );
}
