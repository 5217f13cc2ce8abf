import { identifyIngredient } from '../../ingredients/identify';
import type { Category } from '../../records/enums';
import { compileTerms } from './headingTerms';
import { normalizeHeading } from './headings';

/** The first match wins: "whiskey liqueur" is a liqueur, and "Weinbrand" a spirit. */
const CATEGORY_TERMS: [Category, RegExp][] = [
  [
    'liqueur',
    compileTerms(`liqueurs? *likoo?r* likeur* likier* licor* liquor[ei] amar[oi]
      schnapps triple_sec`),
  ],
  ['syrup', compileTerms('syrups? sirup* sirop* siroop sciropp* jarabes?')],
  [
    'spirit',
    compileTerms(`spirits? spiritu* sprit destil* distill* gedistilleerd *whisk*
      viski* [vw]odka* gins? ginit ginebras? rums? rhums? ron rones rom rommit
      tequila* me[sz]cal* brand(y|ies|yt) weinbrand* obstbrand* cognac* konjak* armanjak*
      akevitt akvavit aquavit brennevin *viinat grapp[ae] jenever*`),
  ],
  [
    'wine',
    compileTerms(`wines? *weine? *vin vins *viner vinos? vini vinhos? *wijn* *viini*
      champagne* samppanj* sparkling_wines? sekt cavas? spumant[ei] vermo?uth?s?`),
  ],
  [
    'juice',
    compileTerms('juices? *safte? jus zumos? succ(o|hi) sappen *mehut?'),
  ],
  [
    'mixer',
    compileTerms(`mixer* softs? softdrinks? sodas? tonics? waters? minerals *wasser
      refrescos? bibite frisdrank* lask limonade* vedet`),
  ],
  ['other', /^other$/],
];

const CONJUNCTION = /[&,/+]| (?:and|und|et|y|e|en|och|og|ja) /i;
const MAX_SECTION_LENGTH = 40;

const findByTerm = (text: string) => {
  const words = normalizeHeading(text);
  return CATEGORY_TERMS.find(([, pattern]) => pattern.test(words))?.[0];
};

/** "Spirits & liqueurs" names two categories, and so gives null. */
function findSingleCategory(
  text: string,
  classify: (phrase: string) => Category | undefined,
): Category | null {
  const [category = null, otherCategory] = new Set(
    text.split(CONJUNCTION, 10).flatMap(phrase => classify(phrase) ?? []),
  );
  return otherCategory ? null : category;
}

export const parseCategory = (cellText: string) =>
  findSingleCategory(
    cellText,
    phrase =>
      findByTerm(phrase) ??
      identifyIngredient(normalizeHeading(phrase))?.category,
  );

/** Stricter than `parseCategory`, because a row with one cell may be a note or a product. */
export const parseSectionCategory = (heading: string) =>
  heading.length > MAX_SECTION_LENGTH
    ? null
    : findSingleCategory(heading, findByTerm);
