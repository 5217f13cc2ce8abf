import type { WebSearchTool20250305 } from '@anthropic-ai/sdk/resources/messages';
import { HttpStatus, UnprocessableEntityException } from '@nestjs/common';
import type {
  ResearchProduct,
  ResearchResult,
} from '../../../shared/api/research';
import { filterApplicableSuggestions } from '../../../shared/research/suggestions';
import { ModelException } from '../model/model.exception';
import type { ModelTaskRunner } from '../model/runToolLoop';
import { bindTool } from '../model/tools';
import { buildSuggestions } from './buildSuggestions';
import { type Findings, FINDINGS_TOOL } from './findingsTool';
import { RESEARCH_SYSTEM_PROMPT, serializeProduct } from './researchPrompt';

const WEB_SEARCH_TOOL: WebSearchTool20250305 = {
  type: 'web_search_20250305',
  name: 'web_search',
  max_uses: 5,
};

/** The statuses with which a model server rejects a tool that it lacks or has disabled. */
const TOOL_REJECTION_STATUSES = new Set<number | undefined>([
  HttpStatus.BAD_REQUEST,
  HttpStatus.FORBIDDEN,
  HttpStatus.NOT_FOUND,
  HttpStatus.UNPROCESSABLE_ENTITY,
]);

function translateToolRejection(error: unknown): never {
  if (
    error instanceof ModelException &&
    TOOL_REJECTION_STATUSES.has(error.upstreamStatus)
  ) {
    throw new ModelException('noSearch', error.detail);
  }
  throw error;
}

/** Throws an HttpException unless at least one sourced suggestion applies to `product`. */
export async function researchProduct(
  runTask: ModelTaskRunner,
  product: ResearchProduct,
): Promise<ResearchResult> {
  let findings: Findings = {};
  const { searchResults } = await runTask({
    system: RESEARCH_SYSTEM_PROMPT,
    messages: [{ role: 'user', content: serializeProduct(product) }],
    tools: [
      bindTool(FINDINGS_TOOL, input => {
        findings = input;
      }),
    ],
    serverTools: [WEB_SEARCH_TOOL],
    requiresSearch: true,
    resultToolName: FINDINGS_TOOL.name,
  }).catch(translateToolRejection);

  const suggestions = filterApplicableSuggestions(
    buildSuggestions(findings, searchResults),
    product,
  );
  if (suggestions.length === 0) {
    throw new UnprocessableEntityException(
      'Nothing new was found for this product. A name with its brand can help. No credits were used.',
    );
  }
  return { suggestions };
}
