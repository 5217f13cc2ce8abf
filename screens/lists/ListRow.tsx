import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { CostMark } from '../../components/CostMark';
import { Row } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { useStored } from '../../hooks/useLibrary';
import { useListSummary } from '../../hooks/useListSummary';
import { getMenuPricing } from '../../shared/bar/menus';
import type { DrinkList } from '../../shared/records/types';
import { IconTile } from '../library/IconTile';
import { RowFigure } from '../library/RowFigure';
import { KIND_ICONS } from './kindIcons';

function PourCost({ menu }: { menu: DrinkList }) {
  const format = useFormat();
  const { pourCostPct, pricedCost, overTargetCount } = useStored(state =>
    getMenuPricing(menu, state.library),
  );
  return (
    <RowFigure
      value={format.pourCost(pourCostPct, pricedCost.incomplete)}
      label="pour cost"
    >
      {overTargetCount > 0 && (
        <Badge label={`${overTargetCount} over target`} accent="amber" />
      )}
      <CostMark cost={pricedCost} />
    </RowFigure>
  );
}

export const ListRow = memo(({ list }: { list: DrinkList }) => {
  const { navigate } = useNavigation();
  const deleteRecord = useDelete();
  const { canEdit, canSeeCosts } = useAccess(list.teamId);
  const summary = useListSummary(list);
  return (
    <SwipeRow
      id={list.id}
      name={list.name}
      readOnly={!canEdit}
      onPress={() => navigate('List', { listId: list.id })}
      onDelete={() => deleteRecord(list)}
    >
      <Row
        title={list.name}
        truncateTitle
        detail={
          <>
            <Text variant="caption">{summary}</Text>
            <TeamBadge teamId={list.teamId} />
          </>
        }
        leading={<IconTile icon={KIND_ICONS[list.kind]} />}
        trailing={
          canSeeCosts && list.kind === 'menu' && <PourCost menu={list} />
        }
      />
    </SwipeRow>
  );
});
