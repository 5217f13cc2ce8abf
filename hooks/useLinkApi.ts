import { useMemo } from 'react';
import { type Api, createApi } from '../services/api';
import { useAccount, useApi } from './useAccount';

/** Returns a client for `linkServer`, which is authenticated only if that is the account's own server. */
export function useLinkApi(linkServer: string): Api {
  const accountApi = useApi();
  const { server } = useAccount();
  return useMemo(
    () =>
      linkServer === server ? accountApi : createApi({ baseUrl: linkServer }),
    [accountApi, linkServer, server],
  );
}
