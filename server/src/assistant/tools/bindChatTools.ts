import { bindTool, type ToolDefinition } from '../../model/tools';
import type { ChatContext } from '../chatContext';
import { batchPrep, batchRecipe } from './batchHandlers';
import { PROPOSAL_TOOLS, READ_TOOLS } from './definitions';
import { calculateEventPlan, resolveShares } from './eventHandlers';
import { priceRecipes, readList } from './menuHandlers';
import type { ProposalCollector } from './proposalHandlers';
import { findPublishedSpecs, searchLibrary } from './searchHandlers';
import { readPrep, readRecipe } from './specHandlers';

export function bindReadTools(context: ChatContext) {
  const bindHandler = <Input>(
    definition: ToolDefinition<Input>,
    handleCall: (context: ChatContext, input: Input) => unknown,
  ) => bindTool(definition, input => handleCall(context, input));
  return [
    bindHandler(READ_TOOLS.searchLibrary, searchLibrary),
    bindHandler(READ_TOOLS.readRecipe, readRecipe),
    bindHandler(READ_TOOLS.readPrep, readPrep),
    bindHandler(READ_TOOLS.readList, readList),
    bindHandler(READ_TOOLS.findPublishedSpecs, findPublishedSpecs),
    bindHandler(READ_TOOLS.batchRecipe, batchRecipe),
    bindHandler(READ_TOOLS.batchPrep, batchPrep),
    bindHandler(READ_TOOLS.priceRecipes, priceRecipes),
    bindHandler(READ_TOOLS.planEvent, calculateEventPlan),
  ];
}

export const bindProposalTools = (collector: ProposalCollector) => [
  bindTool(PROPOSAL_TOOLS.recipe, input =>
    collector.addProposal({ kind: 'recipe', ...input }),
  ),
  bindTool(PROPOSAL_TOOLS.menu, input =>
    collector.addProposal({ kind: 'menu', ...input }),
  ),
  bindTool(PROPOSAL_TOOLS.recipeChange, input =>
    collector.addProposal({ kind: 'recipeChange', ...input }),
  ),
  bindTool(PROPOSAL_TOOLS.list, input =>
    collector.addProposal({ kind: 'list', ...input }),
  ),
  bindTool(PROPOSAL_TOOLS.listAddition, input =>
    collector.addProposal({ kind: 'listAddition', ...input }),
  ),
  bindTool(PROPOSAL_TOOLS.menuPrices, ({ prices, ...input }) =>
    prices
      ? collector.addProposal({ kind: 'menuPrices', ...input, prices })
      : collector.addSuggestedPrices(input),
  ),
  bindTool(PROPOSAL_TOOLS.prep, input =>
    collector.addProposal({ kind: 'prep', ...input }),
  ),
  bindTool(PROPOSAL_TOOLS.event, input =>
    collector.addProposal({
      kind: 'event',
      ...input,
      mix: resolveShares(input.mix),
    }),
  ),
  bindTool(PROPOSAL_TOOLS.export, input =>
    collector.addProposal({ kind: 'export', ...input }),
  ),
];
