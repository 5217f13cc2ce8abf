import { collectWithDependencies } from '../records/dependencies';
import type { BarRecord, Library } from '../records/types';

/** The recipes and preps of teams that `target` uses, at any depth. */
export const collectTeamSpecs = (target: BarRecord, library: Library) =>
  collectWithDependencies([target], library).filter(
    ({ entity, teamId, deleted }) =>
      (entity === 'recipe' || entity === 'prep') && teamId !== null && !deleted,
  );
