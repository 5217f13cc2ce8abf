import { dequal } from 'dequal';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import { CHAT_LIMITS } from '../../../../shared/api/chat';
import { checkProposal } from '../../../../shared/assistant/checkProposal';
import {
  type Proposal,
  type ProposalAction,
  proposalActionSchema,
} from '../../../../shared/assistant/proposals';
import { getPriceSuggestions } from '../../../../shared/bar/listEdits';
import { ToolInputError } from '../../model/tools';
import { type ChatContext, getRecord, getRecordContext } from '../chatContext';
import type { ProposalToolInput } from './definitions';
import { calculateMenuFigures } from './menuHandlers';
import { paginateRows } from './paginate';

const MAX_SUGGESTED_PRICES = 100;
const NO_PRICE_CHANGES = {
  result:
    'No card was shown: every drink with a complete cost already has its suggested price.',
};
const PROPOSED = {
  result: 'Shown to the user as a card. Nothing is saved unless they apply it.',
};

/** Validates and collects the proposals of one reply. It never writes to the library. */
export class ProposalCollector {
  readonly proposals: Proposal[] = [];

  constructor(private readonly context: ChatContext) {}

  addProposal(action: ProposalAction) {
    // A repair turn often repeats the calls that had already succeeded.
    if (this.proposals.some(proposal => dequal(proposal.action, action))) {
      return PROPOSED;
    }
    if (this.proposals.length >= CHAT_LIMITS.proposalsPerMessage) {
      throw new ToolInputError(
        `A reply holds at most ${CHAT_LIMITS.proposalsPerMessage} proposals. Tell the user what remains.`,
      );
    }
    // Values that a handler filled in have not been through the tool's input schema.
    const { error } = proposalActionSchema.safeParse(action);
    if (error) {
      throw new ToolInputError(z.prettifyError(error));
    }
    const id = nanoid();
    const check = checkProposal({ id, action }, this.context);
    if (check.problem !== undefined) {
      throw new ToolInputError(check.problem);
    }
    if (action.kind !== 'export' && check.edits.length === 0) {
      throw new ToolInputError('The saved record already has these values.');
    }
    this.proposals.push({
      id,
      action,
      baseFingerprint: check.baseFingerprint,
      status: 'pending',
    });
    return PROPOSED;
  }

  /** Proposes a price for each drink whose cost is complete, and reports the others. */
  async addSuggestedPrices(
    input: Omit<ProposalToolInput<'menuPrices'>, 'prices'>,
  ) {
    const list = getRecord(this.context, 'list', input.listId);
    if (!getRecordContext(this.context, list).canEdit) {
      throw new ToolInputError(`List "${list.id}" is read-only for this user.`);
    }
    const targetPct = input.targetPourCostPct ?? list.targetPourCostPct;
    if (targetPct === null) {
      throw new ToolInputError(
        'The menu has no saved target. Set targetPourCostPct or prices.',
      );
    }
    const { drinks } = await calculateMenuFigures(
      list,
      this.context.library,
      targetPct,
    );
    const suggestedPrices = Array.from(
      getPriceSuggestions(drinks.filter(drink => !drink.cost.incomplete)),
      ([recipeId, price]) => ({ recipeId, price }),
    );
    const proposedPrices = suggestedPrices.slice(0, MAX_SUGGESTED_PRICES);
    return {
      ...(proposedPrices.length > 0
        ? this.addProposal({
            kind: 'menuPrices',
            ...input,
            prices: proposedPrices,
          })
        : NO_PRICE_CHANGES),
      proposedCount: proposedPrices.length,
      countLeftForNextRequest: suggestedPrices.length - proposedPrices.length,
      skippedForIncompleteCost: paginateRows(
        drinks.filter(drink => drink.cost.incomplete),
        drink => drink.recipe.name,
      ),
    };
  }
}
