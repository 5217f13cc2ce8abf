import { useCreditAdvice } from '../../components/ai/useCreditAdvice';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import {
  AI_COSTS,
  type AiAction,
  type CreditEntry,
  type CreditReason,
  type CreditStatus,
  MODEL_NOT_CONFIGURED_MESSAGE,
} from '../../shared/api/credits';
import { writtenDate } from '../../shared/bar/calendar';

const AI_ACTIONS = Object.keys(AI_COSTS) as AiAction[];

const REASON_LABELS: Record<CreditReason, string> = {
  chat: 'Assistant message',
  scan: 'Recipe scan',
  research: 'Product research',
  welcome: 'Welcome credits',
  grant: 'Credits added',
};

function EntryRow({ entry }: { entry: CreditEntry }) {
  const format = useFormat();
  const isCharge = entry.amount < 0;
  return (
    <Row
      title={REASON_LABELS[entry.reason]}
      detail={writtenDate(new Date(entry.createdAt), format.tag)}
      trailing={
        <Text variant="strong" tone={isCharge ? 'stout' : 'mint'} tabular>
          {`${isCharge ? '−' : '+'}${format.number(Math.abs(entry.amount))}`}
        </Text>
      }
    />
  );
}

export function CreditDetails({ credits }: { credits: CreditStatus }) {
  const format = useFormat();
  const advice = useCreditAdvice();
  return (
    <>
      {!credits.isModelConfigured && (
        <Notice accent="amber" message={MODEL_NOT_CONFIGURED_MESSAGE} />
      )}
      <Card className="gap-2 p-4">
        <Text variant="title">{format.count(credits.balance, 'credit')}</Text>
        <Text tone="smoke">{advice.message}</Text>
        {advice.action && <Button compact {...advice.action} />}
      </Card>
      <Section
        title="What things cost"
        note="A request that fails costs nothing."
      >
        <RowCard>
          {AI_ACTIONS.map(action => (
            <Row
              key={action}
              title={REASON_LABELS[action]}
              trailing={format.count(AI_COSTS[action], 'credit')}
            />
          ))}
        </RowCard>
      </Section>
      {credits.entries.length > 0 && (
        <Section title="Recent activity">
          <RowCard>
            {credits.entries.map(entry => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
