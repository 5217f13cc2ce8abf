import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { AiNotice } from '../../components/ai/AiNotice';
import { BalancePill } from '../../components/ai/BalancePill';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { AI_COSTS } from '../../shared/api/credits';
import type { Product } from '../../shared/records/types';
import { SuggestionReview } from './SuggestionReview';
import { useResearch, useSavedSuggestions } from './useResearch';

export function ResearchScreen({ route }: RouteProps<'Research'>) {
  const product = useRecord('product', route.params.productId);
  const { canEdit } = useAccess(product?.teamId);
  if (!product) {
    return <GoneScreen what="product" />;
  }
  if (!canEdit) {
    return (
      <Screen title="Research">
        <BlankSlate
          icon={Lock}
          title="You can’t change this product"
          message="Ask an owner or editor of its team to research it."
        />
      </Screen>
    );
  }
  return <ProductResearch key={product.id} product={product} />;
}

function ProductResearch({ product }: { product: Product }) {
  const costText = useFormat().count(AI_COSTS.research, 'credit');
  const isAvailable = useAiAvailability() === 'available';
  const { suggestions, researchedName } = useSavedSuggestions(product);
  const { startResearch, cancelRequest, discardSuggestions, isPending, error } =
    useResearch(product);

  if (isPending) {
    return (
      <Screen
        title="Research"
        actions={<BalancePill />}
        footer={
          <>
            <Button look="secondary" label="Cancel" onPress={cancelRequest} />
            <Button busy label="Searching" onPress={startResearch} />
          </>
        }
      >
        <BlankSlate
          icon={Globe}
          title={product.name}
          message="Searching the web. This can take a minute."
        />
      </Screen>
    );
  }

  if (suggestions.length === 0) {
    return (
      <Screen
        title="Research"
        actions={<BalancePill />}
        footer={
          <>
            <Text variant="caption" className="text-center">
              You pay only if something new is found.
            </Text>
            <Button
              label={`Research for ${costText}`}
              disabled={!isAvailable}
              onPress={startResearch}
            />
          </>
        }
      >
        <AiNotice action="research" error={error} />
        <BlankSlate
          icon={Globe}
          title={product.name}
          message="Search the web for its strength, size, category, barcode and a typical price. You see each source and choose what to apply."
        />
      </Screen>
    );
  }

  return (
    <SuggestionReview
      product={product}
      suggestions={suggestions}
      header={
        <>
          <Text variant="figure" role="heading">
            {product.name}
          </Text>
          <AiNotice action="research" error={error} />
          {researchedName !== product.name && (
            <Notice
              accent="amber"
              message={`These were found for “${researchedName}”, before it was renamed.`}
            />
          )}
        </>
      }
    >
      <Button
        look="secondary"
        label={`Research again for ${costText}`}
        disabled={!isAvailable}
        onPress={startResearch}
      />
      <Button
        look="quiet"
        label="Discard suggestions"
        onPress={discardSuggestions}
      />
    </SuggestionReview>
  );
}
