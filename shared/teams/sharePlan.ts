import { collectWithDependencies } from '../records/dependencies';
import type { BarRecord, Library } from '../records/types';

export interface SharePlan {
  /** Private records, which keep their ids. */
  moved: BarRecord[];
  /** Records of other teams, which stay where they are. */
  copied: BarRecord[];
}

/** What sharing `roots` with a team involves. The phone previews it and the server applies it. */
export function planTeamShare(
  roots: BarRecord[],
  library: Library,
  teamId: string,
): SharePlan {
  const records = collectWithDependencies(roots, library).filter(
    record => record.teamId !== teamId,
  );
  return {
    moved: records.filter(record => record.teamId === null),
    copied: records.filter(record => record.teamId !== null),
  };
}
