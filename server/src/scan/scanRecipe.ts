import { UnprocessableEntityException } from '@nestjs/common';
import { NO_RECIPE_MESSAGE, type ScanResult } from '../../../shared/api/scan';
import type { ModelTaskRunner } from '../model/runToolLoop';
import { bindTool } from '../model/tools';
import { buildDraft } from './buildDraft';
import { normalizeImage } from './prepareImage';
import { SCAN_PROMPT } from './scanPrompt';
import { type Transcription, TRANSCRIPTION_TOOL } from './transcriptionTool';

/** Throws a 415 if `image` cannot be decoded, and a 422 if it shows no recipe. */
export async function scanRecipe(
  runTask: ModelTaskRunner,
  image: Buffer,
): Promise<ScanResult> {
  const data = (await normalizeImage(image)).toString('base64');
  const transcriptions: Transcription[] = [];
  await runTask({
    system: SCAN_PROMPT,
    messages: [
      {
        role: 'user',
        content: [
          {
            type: 'image',
            source: { type: 'base64', media_type: 'image/jpeg', data },
          },
          { type: 'text', text: 'Transcribe the recipe in this image.' },
        ],
      },
    ],
    tools: [
      bindTool(TRANSCRIPTION_TOOL, transcription => {
        transcriptions.push(transcription);
      }),
    ],
    resultToolName: TRANSCRIPTION_TOOL.name,
  });
  const transcription = transcriptions.at(-1);
  if (!transcription?.recipe?.lines.length) {
    throw new UnprocessableEntityException(NO_RECIPE_MESSAGE);
  }
  return {
    draft: buildDraft(transcription.recipe),
    recipeCount: Math.max(transcription.recipeCount, 1),
  };
}
