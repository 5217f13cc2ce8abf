import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { PATHS } from '../../services/routes';
import type {
  PublishedSpec,
  VariationsQuery,
} from '../../shared/api/variations';

const STALE_TIME_MS = 5 * 60_000;

const toQueryString = (query: VariationsQuery) =>
  Object.entries(query)
    .flatMap(([name, values]) =>
      [values].flat().map(value => `${name}=${encodeURIComponent(value)}`),
    )
    .join('&');

export function usePublishedSpecs(query: VariationsQuery) {
  const api = useApi();
  return useQuery({
    queryKey: ['variations', query],
    queryFn: ({ signal }) =>
      api.get<PublishedSpec[]>(`${PATHS.variations}?${toQueryString(query)}`, {
        signal,
      }),
    enabled: useOnline(),
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
