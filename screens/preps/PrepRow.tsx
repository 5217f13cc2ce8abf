import { CostMark } from '../../components/CostMark';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCosting } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { prepFigures } from '../../shared/bar/figures';
import type { Prep } from '../../shared/records/types';
import { IconTile } from '../library/IconTile';
import { RowFigure } from '../library/RowFigure';
import { TYPE_ICONS } from './typeIcons';

export function PrepRow({ prep }: { prep: Prep }) {
  const format = useFormat();
  const { lines, costPerLitre } = prepFigures(prep, useCosting());
  return (
    <Row
      title={prep.name}
      detail={
        <Text variant="caption" numberOfLines={2}>
          {lines.map(line => line.name).join(', ') || 'No ingredients yet'}
        </Text>
      }
      leading={<IconTile icon={TYPE_ICONS[prep.type]} />}
      trailing={
        <RowFigure value={format.cost(costPerLitre)} label="per litre">
          <CostMark cost={costPerLitre} />
        </RowFigure>
      }
    />
  );
}
