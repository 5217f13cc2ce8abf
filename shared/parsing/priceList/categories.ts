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

/** Maps a category cell or a section heading to a Pantry category. */
export function parseCategory(text: string): Category | null {
  const words = normalizeHeading(text);
  return (
    CATEGORY_TERMS.find(([, pattern]) => pattern.test(words))?.[0] ??
    identifyIngredient(words)?.category ??
    null
  );
}
