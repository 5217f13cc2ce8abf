import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';
import { messageOf } from '../shared/api/failure';
import { usePalette } from '../theme/usePalette';
import { BlankSlate } from './BlankSlate';
import { Button } from './Button';

interface Props {
  query: UseQueryResult;
  /** What `query` loads, such as "the members". */
  subject: string;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, subject }: Props) {
  const { bitters } = usePalette();
  return query.isError ? (
    <BlankSlate
      icon={CloudOff}
      title={`Couldn’t load ${subject}`}
      message={messageOf(query.error)}
    >
      <Button label="Try again" look="secondary" onPress={query.refetch} />
    </BlankSlate>
  ) : (
    <ActivityIndicator
      aria-label={`Loading ${subject}`}
      color={bitters}
      className="py-12"
    />
  );
}
