import { distinctFlags } from '../../../../shared/bar/flags';
import type { Format } from '../../../../shared/bar/format';
import {
  type BatchTarget,
  type ScaledLine,
  scalePrep,
  scaleRecipe,
} from '../../../../shared/bar/scaling';
import { bottlesNote } from '../../../../shared/documents/wording';
import type { Parsed } from '../../../../shared/parsing/numbers';
import {
  parseQuantity,
  parseVolume,
} from '../../../../shared/parsing/quantities';
import { ToolInputError } from '../../model/tools';
import { type ChatContext, getRecord, getRecordContext } from '../chatContext';
import type { QuantityInput, ReadToolInput } from './definitions';
import {
  formatCost,
  presentCosts,
  presentFlags,
  presentStrength,
} from './presenters';

function unwrapParsed<Value>(parsed: Parsed<Value>) {
  if (!parsed.ok) {
    throw new ToolInputError(`Invalid amount or unit. ${parsed.message}.`);
  }
  return parsed.value;
}

const convertToMl = ({ amount, unit }: QuantityInput) =>
  unwrapParsed(parseVolume(amount, '.', unit));

function toBatchTarget(
  target: ReadToolInput<'batchRecipe'>['target'],
): BatchTarget {
  switch (target.mode) {
    case 'serves':
      return target;
    case 'volume':
      return { mode: 'volume', ml: convertToMl(target) };
    case 'ingredient':
      return {
        mode: 'ingredient',
        lineId: target.lineId,
        quantity: unwrapParsed(parseQuantity(target.amount, '.', target.unit)),
      };
  }
}

const presentScaledLine = (line: ScaledLine, format: Format) => ({
  name: line.name,
  amount: format.batchAmount(line.quantity),
  bottles: bottlesNote(line, format) || undefined,
});

const presentLineFlags = (lines: readonly ScaledLine[]) =>
  presentFlags(distinctFlags(lines.flatMap(line => line.flags)));

export function batchRecipe(
  chatContext: ChatContext,
  { recipeId, target, dilutionPct }: ReadToolInput<'batchRecipe'>,
) {
  const recipe = getRecord(chatContext, 'recipe', recipeId);
  const context = getRecordContext(chatContext, recipe);
  const { format } = context;
  const batch = scaleRecipe(
    recipe,
    { ...toBatchTarget(target), dilutionPct },
    context,
  );
  if (!batch) {
    throw new ToolInputError(
      'No batch meets target. A volume needs liquid lines; an ingredient needs a lineId of this recipe and a unit of the same measure.',
    );
  }
  return {
    name: recipe.name,
    serves: format.count(batch.serves, 'serve'),
    dilution: format.percent(batch.dilutionPct),
    lines: batch.lines.map(line => presentScaledLine(line, format)),
    water: format.volume(batch.waterMl),
    addAtService: batch.atService.map(line => ({
      ...presentScaledLine(line, format),
      perServe: format.amount(line.perServe),
    })),
    batchVolume: format.volume(batch.batchMl),
    totalServedVolume: format.volume(batch.totalMl),
    pourPerServe: format.volume(batch.pourMl),
    ...presentStrength(batch.strength, format),
    ...presentCosts(context, {
      total: formatCost(batch.cost, format),
      perServe: formatCost(batch.costPerServe, format),
      missingData: presentLineFlags([...batch.lines, ...batch.atService]),
    }),
  };
}

export function batchPrep(
  chatContext: ChatContext,
  { prepId, volume }: ReadToolInput<'batchPrep'>,
) {
  const prep = getRecord(chatContext, 'prep', prepId);
  const context = getRecordContext(chatContext, prep);
  const { format } = context;
  const targetMl = convertToMl(volume);
  const batch = scalePrep(prep, targetMl, context);
  return {
    name: prep.name,
    volume: format.volume(targetMl),
    lines: batch.lines.map(line => presentScaledLine(line, format)),
    containerCount: batch.containers,
    containerSize: format.size(prep.containerMl, 'ml'),
    ...presentCosts(context, {
      total: formatCost(batch.cost, format),
      missingData: presentLineFlags(batch.lines),
    }),
  };
}
