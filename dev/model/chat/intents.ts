import { describeBatch } from './batchScripts';
import { proposeMenu, proposePrep, proposeRecipe } from './creationScripts';
import {
  createExportScript,
  proposeList,
  proposeListAddition,
  proposeRecipeChange,
} from './editScripts';
import { proposeEvent } from './eventScript';
import { suggestPrices } from './priceScripts';
import { describeRecord, describeVariations } from './readScripts';
import type { Prompt, Script } from './script';

interface Intent {
  /** Listed in the reply to a message that no intent matches. */
  example: string;
  /** Its capture groups are passed to `script`. */
  pattern: RegExp;
  script(prompt: Prompt, ...groups: string[]): Script;
}

/** The first match wins. */
export const INTENTS: Intent[] = [
  {
    example: 'Export the spec sheet for Negroni',
    pattern: /\bspec sheet(?: (?:for|of) (.+))?/i,
    script: createExportScript('specSheet'),
  },
  {
    example: 'Export the recipe book for House menu',
    pattern: /\brecipe book(?: (?:for|of) (.+))?/i,
    script: createExportScript('recipeBook'),
  },
  {
    example: 'Export the prep sheet for Sugar syrup',
    pattern: /\bprep sheet(?: (?:for|of) (.+))?/i,
    script: createExportScript('prepSheet'),
  },
  {
    example: 'Change the garnish of Negroni to Lemon twist',
    pattern:
      /^(?:change|set) the (garnish|glass|method|name|dilution) (?:of|for|on) (.+?) to (.+)/i,
    script: proposeRecipeChange,
  },
  {
    example: 'Create a list called Summer with Negroni and Daiquiri',
    pattern: /\blist (?:called|named) (.+?)(?: with (.+))?$/i,
    script: proposeList,
  },
  {
    example: 'Add Negroni to New starter training',
    pattern: /^add (.+?) to (.+)/i,
    script: proposeListAddition,
  },
  {
    example: 'Batch Negroni for 20 serves',
    pattern: /^(?:batch|scale|make a batch of)\b ?(.*)/i,
    script: describeBatch,
  },
  {
    example: 'Price House menu at 20%',
    pattern:
      /^(?:price|suggest (?:a |menu |selling )*prices?(?: for)?)\b ?(.*)/i,
    script: suggestPrices,
  },
  {
    example: 'Plan an event for 100 guests with House menu',
    pattern: /^plan\b.*\b(?:event|party|wedding|guests)\b/i,
    script: proposeEvent,
  },
  {
    example: 'Find variations of Negroni',
    pattern: /\b(?:variations?|published specs?|riffs?) (?:of|for|on) (.+)/i,
    script: describeVariations,
  },
  {
    example: 'Review House menu',
    pattern:
      /^(?:review|show(?: me)?|how strong is|what(?:[’']s| is) in|(?:what|how much) does) (.+?)(?: costs?)?$/i,
    script: describeRecord,
  },
  {
    example: 'Create a menu around gin',
    pattern:
      /\b(?:create|make|build|suggest|write|plan) (?:me )?an? (?:\S+ ){0,2}menu\b/i,
    script: proposeMenu,
  },
  {
    example: 'Create a recipe with bourbon',
    pattern:
      /\b(?:create|make|suggest|write) (?:me )?an? (?:\S+ )?(?:recipe|cocktail|drink|mocktail)\b/i,
    script: proposeRecipe,
  },
  {
    example: 'Create a house prep: Ginger syrup, about 750 ml',
    pattern: /\b(?:create|make) a (?:house )?prep\b:? ?(.*)/i,
    script: proposePrep,
  },
  {
    example: 'Create a honey syrup',
    pattern: /\b(?:create|make) (.*\b(?:syrup|cordial)\b.*)/i,
    script: proposePrep,
  },
];
