import { dequal } from 'dequal';
import type { Team } from '../api/teams';
import type { Costing } from '../bar/figures';
import { type Edit, add, change } from '../records/edits';
import type { BarRecord, Library } from '../records/types';
import { makeStamp } from '../sync/clock';
import { ProposalError, assertEditable } from './assertions';
import {
  buildListAddition,
  buildMenuPrices,
  buildRecipeChange,
} from './buildChanges';
import {
  buildEvent,
  buildList,
  buildMenu,
  buildPrep,
  buildRecipe,
} from './buildRecords';
import { getResultId } from './createdRecords';
import { type ExportSource, resolveExportSource } from './exportSource';
import { computeFingerprint } from './fingerprint';
import type { Proposal } from './proposals';

/** `currency` is the user's own, which new lists and events take. */
export interface ProposalContext extends Costing {
  teams: readonly Team[];
}

export interface ValidProposal {
  problem?: undefined;
  /** What Apply commits. Empty for an export, or if the library already matches. */
  edits: Edit[];
  /** The main record before and after, even if they are equal. Undefined for an export. */
  target?: Edit;
  exportSource?: ExportSource;
  baseFingerprint: string | null;
}

interface InvalidProposal {
  /** For the model: names the field or id at fault. */
  problem: string;
  userMessage: string;
}

export type ProposalCheck = ValidProposal | InvalidProposal;
type ProposalInput = Pick<Proposal, 'id' | 'action'>;

/** Older than any edit, so a late Apply on a second phone loses every merge against the first phone's edits. */
const CREATION_STAMP = makeStamp(0, 0, 'assistant');

/** A record from an earlier Apply is restored as it was, so the user's edits to it are kept. */
function addOrRestore(record: BarRecord, library: Library): Edit {
  const existing = library[record.entity].get(record.id);
  return existing
    ? change(existing, { deleted: false })
    : { ...add(record), stamp: CREATION_STAMP };
}

function planEdits(target: Edit, dependencies: Edit[] = []): ValidProposal {
  const edits = [...dependencies, target].filter(
    edit => !dequal(edit.before, edit.after),
  );
  return { edits, target, baseFingerprint: null };
}

const planOverwrite = (target: Edit): ValidProposal => ({
  ...planEdits(target),
  baseFingerprint: computeFingerprint(target.before),
});

function planProposal(
  { id, action }: ProposalInput,
  costing: Costing,
): ValidProposal {
  const { library } = costing;
  const resultId = getResultId(id);
  const planCreation = (record: BarRecord, dependencies: BarRecord[] = []) =>
    planEdits(
      addOrRestore(record, library),
      dependencies.map(dependency => addOrRestore(dependency, library)),
    );

  switch (action.kind) {
    case 'recipe':
      return planCreation(buildRecipe(action, resultId, library));
    case 'menu': {
      const { menu, newRecipes } = buildMenu(action, id, costing);
      return planCreation(menu, newRecipes);
    }
    case 'list':
      return planCreation(buildList(action, resultId, costing));
    case 'prep':
      return planCreation(buildPrep(action, resultId, library));
    case 'event':
      return planCreation(buildEvent(action, resultId, costing));
    case 'listAddition':
      return planEdits(buildListAddition(action, library));
    case 'recipeChange':
      return planOverwrite(buildRecipeChange(action, id, library));
    case 'menuPrices':
      return planOverwrite(buildMenuPrices(action, library));
    case 'export':
      return {
        edits: [],
        exportSource: resolveExportSource(action, library),
        baseFingerprint: null,
      };
  }
}

/** Validates `proposal` against `context.library` and returns its edits or its first problem. */
export function checkProposal(
  proposal: ProposalInput,
  context: ProposalContext,
): ProposalCheck {
  try {
    const plan = planProposal(proposal, context);
    plan.edits.forEach(edit => assertEditable(edit.after, context.teams));
    return plan;
  } catch (error) {
    if (error instanceof ProposalError) {
      return { problem: error.message, userMessage: error.userMessage };
    }
    throw error;
  }
}
