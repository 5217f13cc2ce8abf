import { CostMark } from '../../components/CostMark';
import { Row } from '../../components/Row';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useCosting } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { prepFigures } from '../../shared/bar/figures';
import type { Prep } from '../../shared/records/types';
import { IconTile } from '../library/IconTile';
import { RowFigure } from '../library/RowFigure';
import { TYPE_ICONS } from './typeIcons';

export function PrepRow({ prep }: { prep: Prep }) {
  const format = useFormat();
  const { canSeeCosts } = useAccess(prep.teamId);
  const { lines, costPerLitre } = prepFigures(prep, useCosting(prep.teamId));
  return (
    <Row
      title={prep.name}
      truncateTitle
      detail={
        <>
          <Text variant="caption" numberOfLines={2}>
            {lines.map(line => line.name).join(', ') || 'No ingredients yet'}
          </Text>
          <TeamBadge teamId={prep.teamId} />
        </>
      }
      leading={<IconTile icon={TYPE_ICONS[prep.type]} />}
      trailing={
        canSeeCosts && (
          <RowFigure value={format.cost(costPerLitre)} label="per litre">
            <CostMark cost={costPerLitre} />
          </RowFigure>
        )
      }
    />
  );
}
