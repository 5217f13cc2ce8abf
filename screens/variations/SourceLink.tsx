import { WebLink } from '../../components/WebLink';
import type { PublishedSpec } from '../../shared/api/variations';

export function SourceLink({ spec }: { spec: PublishedSpec }) {
  return (
    <WebLink
      url={spec.sourceUrl}
      label={spec.sourceTitle}
      spokenLabel={`${spec.sourceTitle}, source of ${spec.title}`}
    />
  );
}
