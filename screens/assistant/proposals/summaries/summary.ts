import type { ProposalContext } from '../../../../shared/assistant/checkProposal';
import type { Format } from '../../../../shared/bar/format';
import type { BarRecord } from '../../../../shared/records/types';
import { getAccess } from '../../../../shared/teams/access';

export interface SummaryRow {
  label: string;
  detail?: string;
  /** The value that Apply replaces. */
  before?: string;
  after?: string;
  /** The values are text, shown under the label instead of beside it. */
  isText?: boolean;
}

export interface ReviewSection {
  title: string;
  note?: string;
  rows: SummaryRow[];
}

export interface ProposalSummary {
  name: string;
  subtitle?: string;
  /** The card may truncate these; the review has them all. */
  rows: SummaryRow[];
  /** Always shown in full, after `rows`. */
  totals?: SummaryRow[];
  /** Called only when the review opens. */
  buildSections?(): ReviewSection[];
}

/** `library` already contains the proposal's edits. */
export interface SummaryContext extends ProposalContext {
  format: Format;
  /** Ids of the recipes that a menu proposal creates. */
  newRecipeIds: readonly string[];
}

export function getRecordCosting(
  record: BarRecord,
  { library, currency, teams }: SummaryContext,
) {
  const { team, canSeeCosts } = getAccess(record.teamId, teams);
  return { library, currency: team?.currency ?? currency, canSeeCosts };
}

export const hasChanged = (row: SummaryRow) => row.before !== row.after;
