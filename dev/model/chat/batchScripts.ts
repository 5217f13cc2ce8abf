import { requireRecord } from './lookup';
import { callTool, type Prompt, type Script } from './script';
import {
  findCount,
  findNumber,
  findVolumeMl,
  formatBullets,
  formatMissingData,
  joinParagraphs,
  removeQuantities,
} from './text';

const DEFAULT_SERVES = 20;
const DEFAULT_PREP_ML = '1000';

const formatLines = (lines: { name: string; amount: string }[]) =>
  formatBullets(lines.map(line => `${line.amount} ${line.name}`));

function* describePrepBatch(prepId: string, ml: string): Script {
  const batch = yield* callTool('batchPrep', {
    prepId,
    volume: { amount: ml, unit: 'ml' },
  });
  return joinParagraphs(
    `For ${batch.volume} of ${batch.name}:\n${formatLines(batch.lines)}`,
    batch.costs && `Cost: ${batch.costs.total}.`,
    formatMissingData(batch.costs?.missingData),
  );
}

export function* describeBatch(prompt: Prompt, subject = ''): Script {
  const name = removeQuantities(
    subject.replace(/ (?:at|with) \S+% dilution$/i, ''),
  ).replace(/^a recipe$/i, '');
  const record = yield* requireRecord(['recipe', 'prep'], name);
  const ml = findVolumeMl(prompt);
  if (record.entity === 'prep') {
    return yield* describePrepBatch(record.id, ml ?? DEFAULT_PREP_ML);
  }
  const batch = yield* callTool('batchRecipe', {
    recipeId: record.id,
    target: ml
      ? { mode: 'volume', amount: ml, unit: 'ml' }
      : { mode: 'serves', serves: Number(findCount(prompt) ?? DEFAULT_SERVES) },
    dilutionPct: findNumber(prompt, '% dilution'),
  });
  const lines = [
    ...batch.lines,
    { name: `water (${batch.dilution} dilution)`, amount: batch.water },
  ];
  const additions = batch.addAtService
    .map(line => `${line.perServe} ${line.name}`)
    .join(' and ');
  return joinParagraphs(
    `${batch.name}, ${batch.serves}:\n${formatLines(lines)}`,
    `That makes ${batch.batchVolume}. Pour ${batch.pourPerServe} for each drink${additions && `, then add ${additions}`}.`,
    batch.costs &&
      `Cost: ${batch.costs.total}. Per serve: ${batch.costs.perServe}.`,
    formatMissingData(batch.costs?.missingData),
  );
}
