import { View } from 'react-native';
import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Allergens } from '../../components/spec/Allergens';
import { SpecHeading } from '../../components/spec/SpecHeading';
import { SpecRows } from '../../components/spec/SpecRows';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useCosting } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { prepFigures } from '../../shared/bar/figures';
import { prepSubtitle } from '../../shared/documents/prepWording';
import {
  costHeadline,
  dotted,
  strengthHeadline,
} from '../../shared/documents/wording';
import type { Prep } from '../../shared/records/types';
import { IconTile } from '../library/IconTile';
import { TYPE_ICONS } from './typeIcons';

/** Everything above the list of where the prep is used. */
export function PrepSummary({ prep, onEdit }: { prep: Prep; onEdit(): void }) {
  const format = useFormat();
  const { canEdit, canSeeCosts } = useAccess(prep.teamId);
  const { lines, strength, cost, costPerLitre, allergens } = prepFigures(
    prep,
    useCosting(prep.teamId),
  );
  const method = prep.method.trim();
  return (
    <View className="gap-4 py-1">
      <SpecHeading
        picture={<IconTile icon={TYPE_ICONS[prep.type]} />}
        name={prep.name}
        teamId={prep.teamId}
        subtitle={prepSubtitle(prep, format)}
        strength={strength}
        cost={cost}
      />
      <FigureStrip
        figures={[
          strengthHeadline(
            strength,
            format,
            prep.abv === null ? 'ABV' : 'ABV, measured',
          ),
          { value: format.volume(prep.yieldMl), label: 'yield' },
          canSeeCosts && costHeadline(costPerLitre, format, 'per litre'),
        ]}
      />
      <Section
        title="Ingredients"
        note={dotted(
          canSeeCosts && lines.length > 0 && `${format.cost(cost)} a batch`,
          `Kept in ${format.size(prep.containerMl, 'ml')} containers`,
        )}
      >
        {lines.length > 0 ? (
          <SpecRows lines={lines} teamId={prep.teamId} onEdit={onEdit} />
        ) : (
          <Notice
            message="This prep has no ingredients yet."
            action={
              canEdit ? { label: 'Add them', onPress: onEdit } : undefined
            }
          />
        )}
      </Section>
      <Allergens allergens={allergens} />
      {!!method && (
        <Section title="Method">
          <Text selectable>{method}</Text>
        </Section>
      )}
      <Text variant="heading" role="heading">
        Used in
      </Text>
    </View>
  );
}
