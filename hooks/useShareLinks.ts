import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { failedWith, NOT_FOUND } from '../services/api';
import { PATHS } from '../services/routes';
import type { CreateShareRequest, ShareLink } from '../shared/api/shares';
import { askToConfirm, showFailure, showToast } from '../stores/overlayStore';
import { useAccount, useAccountState, useApi } from './useAccount';
import { useOnline } from './useOnline';

const SHARE_LINKS_KEY = ['shareLinks'] as const;

const sortNewestFirst = (links: ShareLink[]) =>
  [...links].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** The active links that the user may revoke. */
export function useShareLinks() {
  const api = useApi();
  const { signedIn } = useAccount();
  return useQuery({
    queryKey: SHARE_LINKS_KEY,
    queryFn: ({ signal }) => api.get<ShareLink[]>(PATHS.shares, { signal }),
    select: sortNewestFirst,
    enabled: useOnline() && signedIn,
  });
}

function useUpdateCachedLinks() {
  const queryClient = useQueryClient();
  return (update: (links: ShareLink[]) => ShareLink[]) => {
    queryClient.setQueryData<ShareLink[]>(SHARE_LINKS_KEY, (links = []) =>
      update(links),
    );
    // Restarts any fetch in flight, whose response would overwrite the update.
    queryClient.invalidateQueries({ queryKey: SHARE_LINKS_KEY });
  };
}

export function useCreateShareLink() {
  const api = useApi();
  const loop = useAccountState(state => state.loop);
  const updateCachedLinks = useUpdateCachedLinks();
  return useMutation({
    async mutationFn(body: CreateShareRequest) {
      // A link serves the server's version of the record, which may not exist yet.
      await loop?.syncNow();
      return api.post<ShareLink>(PATHS.shares, { body });
    },
    onSuccess: link => updateCachedLinks(links => [link, ...links]),
  });
}

/** `revokeLink` asks for confirmation first. */
export function useRevokeShareLink({ token, targetName }: ShareLink) {
  const api = useApi();
  const updateCachedLinks = useUpdateCachedLinks();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (revokedToken: string) =>
      api.delete(PATHS.share(revokedToken)).catch(error => {
        // A 404 means that the link has already expired or been revoked.
        if (!failedWith(error, NOT_FOUND)) {
          throw error;
        }
      }),
    onSuccess(_response, revokedToken) {
      updateCachedLinks(links =>
        links.filter(link => link.token !== revokedToken),
      );
      showToast({ message: 'Link revoked' });
    },
    onError: showFailure,
  });

  async function revokeLink() {
    const confirmed = await askToConfirm({
      title: `Revoke this link to ${targetName}?`,
      message:
        'The link and its QR code stop working. Copies that people have imported stay theirs, but get no more updates.',
      confirmLabel: 'Revoke',
      danger: true,
    });
    if (confirmed) {
      mutate(token);
    }
  }

  return { revokeLink, isRevoking: isPending && variables === token };
}
