import { productStrength } from '../../components/products/labels';
import type { Duplicates } from '../../shared/bar/duplicates';
import type { Format } from '../../shared/bar/format';
import { dotted } from '../../shared/documents/wording';
import type { Product } from '../../shared/records/types';

interface Heading {
  title: string;
  note: string;
}

/** A row of the Duplicates list. */
export type Entry = Heading | readonly Product[];

export const isHeading = (entry: Entry): entry is Heading => 'title' in entry;

export const keyOf = (entry: Entry) =>
  isHeading(entry) ? entry.title : entry.map(({ id }) => id).join();

const section = (heading: Heading, candidates: readonly Entry[]) =>
  candidates.length > 0 ? [heading, ...candidates] : [];

export const entriesOf = (
  { sameName, similar }: Duplicates,
  format: Format,
): Entry[] => [
  ...section(
    {
      title: 'Same name',
      note: `${format.count(sameName.length, 'product')} entered more than once.`,
    },
    sameName,
  ),
  ...section(
    {
      title: 'Similar name',
      note: `${format.count(similar.length, 'pair')} of the same size, a letter or two apart.`,
    },
    similar,
  ),
];

/** "£28.00 for 700 ml", or what there is of that. */
export const priceAndSize = (product: Product, format: Format) =>
  product.price === null
    ? dotted(format.productSize(product), 'No price')
    : dotted(
        format.productPrice(product),
        product.priceIsEstimate ? 'Estimate' : null,
      );

export const factsOf = (product: Product, format: Format) =>
  dotted(productStrength(product, format), priceAndSize(product, format));
