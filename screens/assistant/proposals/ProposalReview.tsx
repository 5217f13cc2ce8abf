import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import type { ProposalSummary } from './summaries/summary';
import { SummaryRowView } from './SummaryRowView';

interface Props {
  title: string;
  summary: ProposalSummary;
}

function ReviewSections({ summary }: Pick<Props, 'summary'>) {
  return summary
    .buildSections?.()
    .map(({ title, note, rows }, sectionIndex) => (
      <Section key={sectionIndex} title={title} note={note}>
        <RowCard>
          {rows.map((row, rowIndex) => (
            <SummaryRowView key={rowIndex} row={row} />
          ))}
        </RowCard>
      </Section>
    ));
}

/** The Review button and the sheet that it opens. */
export function ProposalReview({ title, summary }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        compact
        look="quiet"
        label="Review"
        spokenLabel={`Review ${summary.name}`}
        className="-my-2.5 -mr-4"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button label="Done" look="secondary" onPress={closeSheet} />}
      >
        <ReviewSections summary={summary} />
      </Sheet>
    </>
  );
}
