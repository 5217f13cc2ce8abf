import { useTeams } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { useStored } from '../../hooks/useLibrary';
import { getPlanRecords } from '../../hooks/useShareWithTeam';
import type { Team } from '../../shared/api/teams';
import { getFollowedUrl } from '../../shared/links/following';
import type { BarRecord } from '../../shared/records/types';
import { redactUnownedPrices } from '../../shared/teams/redaction';
import type { SharePlan } from '../../shared/teams/sharePlan';
import { RowCard } from '../Card';
import { formatNameList } from '../formatNameList';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';

const DISPLAY_ORDER = ['list', 'recipe', 'prep', 'product'] as const;
const MAX_NAME_COUNT = 40;

const listPriceCurrencies = (records: BarRecord[]) =>
  records.flatMap(record =>
    record.entity === 'product' && record.price !== null ? record.currency : [],
  );

export function SharePreview({ plan, team }: { plan: SharePlan; team: Team }) {
  const format = useFormat();
  const teams = useTeams();
  const userId = useStored(state => state.sync.userId);
  const records = getPlanRecords(plan).filter(record => !record.deleted);
  const followedCopies = records.filter(getFollowedUrl);
  const priceCurrencies = listPriceCurrencies(
    records.map(record => redactUnownedPrices(record, userId, teams)),
  );
  const omitsPrices =
    priceCurrencies.length < listPriceCurrencies(records).length;
  const otherCurrencies = [...new Set(priceCurrencies)].filter(
    currency => currency !== team.currency,
  );

  return (
    <>
      <Text>
        Everyone in the team can read what you share, and editors can change it.
      </Text>
      {priceCurrencies.length > 0 && (
        <Notice message="Editors will see your purchase prices. Viewers won’t." />
      )}
      {omitsPrices && (
        <Notice message="The other team’s purchase prices aren’t copied." />
      )}
      {otherCurrencies.length > 0 && (
        <Notice
          accent="amber"
          message={`The team costs its drinks in ${team.currency}. Prices in ${otherCurrencies.join(', ')} aren’t converted, and won’t count until you change them.`}
        />
      )}
      {followedCopies.length > 0 && (
        <Notice
          message={`Once shared, ${formatNameList(followedCopies, MAX_NAME_COUNT, format)} will stop updating from the original link.`}
        />
      )}
      <RowCard>
        {DISPLAY_ORDER.map(entity => {
          const group = records.filter(record => record.entity === entity);
          return (
            group.length > 0 && (
              <Row
                key={entity}
                title={format.count(group.length, entity)}
                detail={formatNameList(group, MAX_NAME_COUNT, format)}
              />
            )
          );
        })}
      </RowCard>
      {plan.copied.length > 0 && (
        <Text variant="caption">
          Copied from another team, which keeps its own:{' '}
          {formatNameList(plan.copied, MAX_NAME_COUNT, format)}.
        </Text>
      )}
    </>
  );
}
