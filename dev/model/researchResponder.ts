import { randomUUID } from 'node:crypto';
import { FINDINGS_TOOL } from '../../server/src/research/findingsTool';
import {
  createReply,
  createTextReply,
  createToolReply,
  type Responder,
} from './replies';

const PRODUCER_PAGE = {
  url: 'https://producer.example.com/range',
  title: 'The producer’s range',
};
export const SHOP_PAGE = {
  url: 'https://shop.example.com/listing',
  title: 'A retailer’s listing',
};

interface PromptProduct {
  name: string;
  size: { amount: string; unit: string } | null;
  packCount: number;
  currency: string;
}

/** The two blocks that a model's server emits for one web search. */
export function createSearchBlocks(pages: { url: string; title: string }[]) {
  const id = `srvtoolu_${randomUUID()}`;
  return [
    {
      type: 'server_tool_use',
      id,
      name: 'web_search',
      input: { query: 'product' },
    },
    {
      type: 'web_search_tool_result',
      tool_use_id: id,
      content: pages.map(page => ({
        type: 'web_search_result',
        ...page,
        encrypted_content: 'stand-in',
        page_age: null,
      })),
    },
  ];
}

function createFindings({ size, packCount, currency }: PromptProduct) {
  const quantity = size
    ? { amount: Number(size.amount), unit: size.unit }
    : { amount: 70, unit: 'cl' };
  return {
    category: { category: 'spirit', sourceUrl: PRODUCER_PAGE.url },
    abv: { abv: 43.1, sourceUrl: PRODUCER_PAGE.url },
    size: { size: quantity, sourceUrl: SHOP_PAGE.url },
    price: {
      price: 31.5,
      currency,
      size: quantity,
      packCount,
      sourceUrl: SHOP_PAGE.url,
    },
    barcode: { barcode: '2000000000015', sourceUrl: SHOP_PAGE.url },
  };
}

/** In a product's name, "#nosearch" skips the search and "#nothing" reports no findings. */
export const respondToResearch: Responder = ({ tools = [], messages }) => {
  if (!tools.some(tool => 'name' in tool && tool.name === FINDINGS_TOOL.name)) {
    return undefined;
  }
  const product: PromptProduct = JSON.parse(String(messages[0]?.content));
  if (product.name.includes('#nosearch')) {
    return createTextReply('I have no web search.');
  }
  if (messages.length === 1) {
    return createReply(
      createSearchBlocks([PRODUCER_PAGE, SHOP_PAGE]),
      'pause_turn',
    );
  }
  return createToolReply(
    FINDINGS_TOOL.name,
    product.name.includes('#nothing') ? {} : createFindings(product),
  );
};
