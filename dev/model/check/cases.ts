import assert from 'node:assert/strict';
import path from 'node:path';
import sharp from 'sharp';
import { runChat } from '../../../server/src/assistant/runChat';
import type { ModelTaskRunner } from '../../../server/src/model/runToolLoop';
import { researchProduct } from '../../../server/src/research/researchProduct';
import { scanRecipe } from '../../../server/src/scan/scanRecipe';
import { NO_RECIPE_MESSAGE } from '../../../shared/api/scan';
import { createFormat } from '../../../shared/bar/format';
import { draftProduct } from '../../../shared/records/drafts';
import { libraryOf } from '../../../shared/records/library';
import { sampleBar } from '../../samples/sampleBar';
import { SAMPLE_RECIPE } from '../scanResponder';

const FONT_PATH = path.join(
  __dirname,
  '../../../assets/fonts/Fraunces-Bold.ttf',
);

function sendChatMessage(runTask: ModelTaskRunner, message: string) {
  const context = {
    library: libraryOf(sampleBar()),
    currency: 'GBP',
    teams: [],
    format: createFormat({ tag: 'en-GB', decimalSeparator: '.', unit: 'ml' }),
    today: new Date().toISOString().slice(0, 10),
    specFinder: {
      searchSpecs: async () => [],
      findForDescription: async () => [],
    },
  };
  return runChat(runTask, context, message);
}

const renderTextImage = (lines: string[]) =>
  sharp({
    text: {
      text: lines.join('\n'),
      font: 'Fraunces',
      fontfile: FONT_PATH,
      dpi: 200,
    },
  })
    .negate()
    .png()
    .toBuffer();

/** Each case throws if the model's result is wrong. */
export const CHECK_CASES: Record<
  string,
  (runTask: ModelTaskRunner) => Promise<void>
> = {
  'Chat quotes a batch from its tool': async runTask => {
    const { text } = await sendChatMessage(
      runTask,
      'Batch Negroni for 20 serves',
    );
    assert.match(text, /600\sml/);
  },
  'Chat proposes a prep': async runTask => {
    const { proposals } = await sendChatMessage(
      runTask,
      'Create a honey syrup',
    );
    assert.match(JSON.stringify(proposals), /yieldMl/);
  },
  'Scan reads amounts, and leaves "top" blank': async runTask => {
    const lines = SAMPLE_RECIPE.lines.map(({ amount, unit, name }) =>
      [amount, unit, name].join(' '),
    );
    const { draft } = await scanRecipe(
      runTask,
      await renderTextImage([String(SAMPLE_RECIPE.name), '', ...lines]),
    );
    assert.deepEqual(
      draft.lines.map(line => line.amount),
      ['1.5', '15', '0.75', '10', null],
    );
  },
  'Scan finds no recipe in a notice': async runTask => {
    const image = await renderTextImage([
      'Closed on Mondays',
      'Deliveries at the back door',
    ]);
    await assert.rejects(scanRecipe(runTask, image), {
      message: NO_RECIPE_MESSAGE,
    });
  },
  'Research finds a strength, with a source': async runTask => {
    const product = draftProduct({
      name: 'Tanqueray London Dry Gin',
      currency: 'GBP',
    });
    const { suggestions } = await researchProduct(runTask, product);
    assert.match(JSON.stringify(suggestions), /"abv":"4\d/);
  },
};
