import { dequal } from 'dequal';
import { z } from 'zod';
import { useAiRequest } from '../../hooks/useAiRequest';
import { useCostingCurrency } from '../../hooks/useCosting';
import { useNote } from '../../hooks/useNote';
import {
  researchProductSchema,
  type ResearchReply,
  type ResearchRequest,
  suggestionSchema,
} from '../../shared/api/research';
import { applyPricingCurrency } from '../../shared/bar/changes';
import type { Product } from '../../shared/records/types';
import { filterApplicableSuggestions } from '../../shared/research/suggestions';
import { showToast } from '../../stores/overlayStore';

const savedResultSchema = z.object({
  productName: z.string(),
  suggestions: z.array(suggestionSchema),
});

const unansweredRequestSchema = z.object({
  requestId: z.string(),
  product: researchProductSchema,
});

const useSavedResult = (product: Product) =>
  useNote(`research.${product.id}`, savedResultSchema);

const useResearchProduct = (product: Product) =>
  applyPricingCurrency(product, useCostingCurrency(product.teamId));

/** The saved result is filtered on each read, so undoing an Apply restores its suggestions. */
export function useSavedSuggestions(product: Product) {
  const [result] = useSavedResult(product);
  const researchProduct = useResearchProduct(product);
  return {
    researchedName: result?.productName,
    suggestions: filterApplicableSuggestions(
      result?.suggestions ?? [],
      researchProduct,
    ),
  };
}

export function useResearch(product: Product) {
  const [result, saveResult] = useSavedResult(product);
  const researchProduct = useResearchProduct(product);
  const [unansweredRequest, saveUnansweredRequest] = useNote(
    `researchRequest.${product.id}`,
    unansweredRequestSchema,
  );
  const { sendRequest, ...request } = useAiRequest<
    Omit<ResearchRequest, 'requestId'>,
    ResearchReply
  >('research');

  async function startResearch() {
    const body = { product: researchProductSchema.parse(researchProduct) };
    const isRetry = dequal(unansweredRequest?.product, body.product);
    const reply = await sendRequest(body, {
      storedId: isRetry ? unansweredRequest?.requestId : undefined,
      storeId: requestId => saveUnansweredRequest({ ...body, requestId }),
    });
    if (
      reply &&
      saveResult({ productName: product.name, suggestions: reply.suggestions })
    ) {
      saveUnansweredRequest(null);
    }
  }

  function discardSuggestions() {
    if (result && saveResult(null)) {
      showToast({
        message: 'Discarded the suggestions',
        action: { label: 'Undo', onPress: () => saveResult(result) },
      });
    }
  }

  return { ...request, startResearch, discardSuggestions };
}
