import type {
  ProposedLine,
  ProposedRecipe,
} from '../../../shared/assistant/proposedRecipe';
import { decimal, round } from '../../../shared/bar/decimal';
import { USUAL_TARGET_PCT } from '../../../shared/bar/listEdits';
import { capitalizeText } from '../../../shared/bar/text';
import { identifyIngredient } from '../../../shared/ingredients/identify';
import type { LineUnit } from '../../../shared/records/enums';
import { findRecords, requireRecord } from './lookup';
import { callTool, type Prompt, proposeAction, type Script } from './script';
import { findVolumeMl, removeArticle, removeQuantities } from './text';

const MIN_SPIRIT_ABV = 30;
const SAVED_DRINK_COUNT = 3;
const DEFAULT_YIELD_ML = '750';

const createLine = (
  amount: string,
  name: string,
  abv = '0',
  unit: LineUnit = 'ml',
): ProposedLine => ({
  freeText: name,
  abv,
  amount,
  unit,
});

/** Replaces free text with the user's own products and preps, where a name matches. */
function* linkLines(lines: ProposedLine[]): Script<ProposedLine[]> {
  const records = yield* findRecords(
    (['product', 'prep'] as const).flatMap(entity =>
      lines.map(line => ({ entity, name: line.freeText ?? '' })),
    ),
  );
  return lines.map((line, index) => {
    // Search matches substrings, so "gin" also finds ginger beer.
    const record = [records[index], records[lines.length + index]].find(
      candidate =>
        ` ${candidate?.name} `
          .toLowerCase()
          .includes(` ${line.freeText} `.toLowerCase()),
    );
    const { amount, unit, atService } = line;
    return record
      ? {
          [record.entity === 'prep' ? 'prepId' : 'pantryItemId']: record.id,
          amount,
          unit,
          atService,
        }
      : line;
  });
}

function* createSour(theme: string): Script<ProposedRecipe> {
  const themeAbv = identifyIngredient(theme)?.abv ?? 0;
  const spirit =
    themeAbv >= MIN_SPIRIT_ABV
      ? createLine('50', capitalizeText(theme), String(themeAbv))
      : createLine('50', 'Gin', '40');
  return {
    name: `House ${spirit.freeText} Sour`,
    method: 'Shake hard with ice and fine strain.',
    glass: 'Coupe',
    garnish: 'Lemon twist',
    dilutionPct: '25',
    lines: yield* linkLines([
      spirit,
      createLine('25', 'Lemon juice'),
      createLine('15', 'Sugar syrup'),
    ]),
  };
}

function* createCooler(): Script<ProposedRecipe> {
  return {
    name: 'Orchard Highball',
    method: 'Build over ice and top with the soda.',
    glass: 'Highball',
    garnish: 'Apple fan',
    dilutionPct: '10',
    lines: yield* linkLines([
      createLine('60', 'Apple juice'),
      createLine('15', 'Lime juice'),
      { ...createLine('100', 'Soda water'), atService: true },
    ]),
  };
}

const findTheme = (message: string) =>
  removeArticle(
    /\b(?:around|with|using|based on) (?!an alcohol)([^,]+)/i.exec(
      message,
    )?.[1] ?? '',
  );

export function* proposeRecipe({ message }: Prompt): Script {
  const alcoholFree = /alcohol-free|mocktail/i.test(message);
  const recipe = yield* alcoholFree
    ? createCooler()
    : createSour(findTheme(message));
  yield* proposeAction('recipe', { ...recipe, alcoholFree });
  return `Here’s a spec to try: ${recipe.name}. Taste it and adjust the balance before it goes on the menu.`;
}

export function* proposeMenu({ message }: Prompt): Script {
  const theme = findTheme(message);
  const [, sourceName] = /\bfrom (.+)/i.exec(message) ?? [];
  const source = sourceName
    ? yield* requireRecord(['recipe'], sourceName)
    : undefined;
  const { items } = yield* callTool('searchLibrary', {
    entity: 'recipe',
    query: theme,
  });
  const savedRecipes = [
    source ?? [],
    items.filter(item => item.id !== source?.id),
  ]
    .flat()
    .slice(0, SAVED_DRINK_COUNT);
  const sour = yield* createSour(theme);
  const cooler = yield* createCooler();
  yield* proposeAction('menu', {
    name: `${capitalizeText(theme || source?.name || 'Seasonal')} menu`,
    targetPourCostPct: USUAL_TARGET_PCT,
    drinks: [
      ...savedRecipes.map(recipe => ({ recipeId: recipe.id })),
      { newRecipe: sour },
      { newRecipe: cooler, alcoholFree: true },
    ],
  });
  return `Here’s a menu with a new ${sour.name}, and the ${cooler.name} as its alcohol-free option.`;
}

export function* proposePrep(prompt: Prompt, subject = ''): Script {
  const name =
    capitalizeText(removeArticle(removeQuantities(subject))) ||
    'Demerara syrup';
  const yieldMl = findVolumeMl(prompt) ?? DEFAULT_YIELD_ML;
  const getShare = (fraction: string) =>
    round(decimal(yieldMl).times(fraction), 1).toFixed();
  const flavour = name
    .replace(/ ?\b(?:syrup|cordial|infusion|simple|rich|sugar)\b/gi, '')
    .trim();
  yield* proposeAction('prep', {
    name,
    type: /cordial/i.test(name) ? 'cordial' : 'syrup',
    method:
      'Warm everything until the sugar dissolves. Cool, strain, bottle and refrigerate.',
    lines: yield* linkLines([
      createLine(getShare('0.6'), 'Caster sugar', '0', 'g'),
      createLine(getShare('0.6'), 'Filtered water'),
      ...(flavour ? [createLine(getShare('0.2'), flavour, '0', 'g')] : []),
    ]),
    yieldMl,
    containerMl: DEFAULT_YIELD_ML,
    shelfLifeDays: 14,
  });
  return `Here’s a house ${name.toLowerCase()}. Measure the yield of your first batch, since the cost depends on it.`;
}
