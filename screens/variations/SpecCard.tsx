import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GlassTile } from '../../components/GlassTile';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { PublishedSpec } from '../../shared/api/variations';
import { NO_FIGURE } from '../../shared/bar/format';
import { dotted } from '../../shared/documents/wording';
import {
  applyChoices,
  listMeasuredLines,
} from '../../shared/review/matchDraft';
import { toRecipeDraft } from '../../shared/review/publishedDraft';
import { formatDraftLineName } from '../../shared/review/recipeDraft';
import { SourceLink } from './SourceLink';

interface Props {
  spec: PublishedSpec;
  /** The recipe to compare with. Without it, the card offers to save `spec` directly. */
  recipeId?: string;
}

export const SpecCard = memo(({ spec, recipeId }: Props) => {
  const { navigate } = useNavigation();
  const format = useFormat();
  const draft = useMemo(() => toRecipeDraft(spec), [spec]);
  const lines = listMeasuredLines(applyChoices(draft.lines, new Map()));

  return (
    <Card className="mx-4 mb-3 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <GlassTile recipe={{ glass: spec.glass, lines }} />
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {spec.title}
          </Text>
          <Text variant="caption">
            {dotted(spec.family && `${spec.family} family`, spec.technique)}
          </Text>
        </View>
      </View>
      <View className="gap-0.5">
        {draft.lines.map(
          ({ amount, unit, amountText = NO_FIGURE, ...line }, index) => (
            <View key={index} className="flex-row items-baseline gap-2">
              <Text
                variant="label"
                tone="bitters"
                tabular
                className="min-w-[88px] max-w-[50%]"
              >
                {amount === null ? amountText : format.amount({ amount, unit })}
              </Text>
              <Text className="flex-1">{formatDraftLineName(line)}</Text>
            </View>
          ),
        )}
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <SourceLink spec={spec} />
        {recipeId ? (
          <Button
            compact
            look="secondary"
            label="Compare"
            spokenLabel={`Compare with ${spec.title}`}
            onPress={() => navigate('CompareVariation', { recipeId, spec })}
          />
        ) : (
          <Button
            compact
            look="secondary"
            label="Save"
            spokenLabel={`Save ${spec.title} as new recipe`}
            onPress={() =>
              navigate('ReviewRecipe', { draft, origin: 'variation' })
            }
          />
        )}
      </View>
    </Card>
  );
});
