import {
  type TranscribedRecipe,
  type Transcription,
  TRANSCRIPTION_TOOL,
} from '../../server/src/scan/transcriptionTool';
import { createToolReply, type Responder } from './replies';

/** Has mixed units, a misspelling and an open amount, to exercise the review. */
export const SAMPLE_RECIPE: TranscribedRecipe = {
  name: 'Rhubarb Collins',
  lines: [
    { name: 'Gin', amount: '1½', unit: 'oz' },
    { name: 'Camapri', amount: '1,5', unit: 'cl' },
    { name: 'Lemon juice', amount: '3/4', unit: 'oz' },
    { name: 'Rhubarb syrup', amount: '2', unit: 'tsp' },
    { name: 'Soda water', amount: 'top' },
  ],
  method: 'Shake all but the soda, strain over ice and top.',
  technique: 'Shaken',
  glass: 'Highball',
  garnish: 'Lemon wheel',
};

export const createTranscriptionReply = (transcription: Transcription) =>
  createToolReply(TRANSCRIPTION_TOOL.name, transcription);

/** The stand-in cannot read images, so every scan returns `SAMPLE_RECIPE`. */
export const respondToScan: Responder = ({ tools }) =>
  tools?.some(tool => 'name' in tool && tool.name === TRANSCRIPTION_TOOL.name)
    ? createTranscriptionReply({ recipeCount: 1, recipe: SAMPLE_RECIPE })
    : undefined;
