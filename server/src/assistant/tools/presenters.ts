import { FLAG_LABELS, type Flag } from '../../../../shared/bar/flags';
import type { Format } from '../../../../shared/bar/format';
import type { Cost } from '../../../../shared/bar/money';
import type { Strength } from '../../../../shared/bar/strength';
import { knownCost, strengthNote } from '../../../../shared/documents/wording';
import type { BarRecord } from '../../../../shared/records/types';
import type { RecordContext } from '../chatContext';

const MAX_FLAG_COUNT = 5;
const COSTS_HIDDEN_NOTE = 'Viewers can’t see this team’s costs.';

export const presentIdentity = (
  { id, name }: BarRecord,
  { team, canEdit }: RecordContext,
) => ({
  id,
  name,
  team: team?.name,
  isReadOnly: !canEdit || undefined,
});

/** Replaces `costs` with a note for a viewer, whose redacted prices would read as missing ones. */
export const presentCosts = <Costs extends object>(
  { canSeeCosts }: RecordContext,
  costs: Costs,
): { costs?: Costs; costsHidden?: string } =>
  canSeeCosts ? { costs } : { costsHidden: COSTS_HIDDEN_NOTE };

/** "£2.15", "~£2.15+ (incomplete, estimate)", or "unknown" if no ingredient has a price. */
export function formatCost(cost: Cost, format: Format) {
  if (!knownCost(cost)) {
    return 'unknown';
  }
  const marks = [cost.incomplete && 'incomplete', cost.estimate && 'estimate']
    .filter(Boolean)
    .join(', ');
  return format.cost(cost) + (marks && ` (${marks})`);
}

export const presentStrength = (strength: Strength, format: Format) => ({
  abv: format.abv(strength),
  abvNote: strengthNote(strength) || undefined,
});

export const presentFlags = (flags: readonly Flag[]) =>
  flags.length > 0
    ? flags
        .slice(0, MAX_FLAG_COUNT)
        .map(flag => `${flag.name}: ${FLAG_LABELS[flag.kind]}`)
    : undefined;
