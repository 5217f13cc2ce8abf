import type { NavigationState } from '@react-navigation/native';
import type { AppLink } from '../shared/parsing/links';

const ROUTE_NAMES = { share: 'SharedLink', invite: 'JoinTeam' } as const;

export const getLinkRoute = ({ kind, ...params }: AppLink) => ({
  name: ROUTE_NAMES[kind],
  params,
});

const isLinkRoute = ({ name }: { name: string }) =>
  name === ROUTE_NAMES.share || name === ROUTE_NAMES.invite;

/** Returns the link route directly below `SignIn` in the stack, if there is one. */
export function findInterruptedLinkRoute(state: NavigationState | undefined) {
  const routes = state?.routes ?? [];
  const route = routes.find(
    (candidate, index) =>
      isLinkRoute(candidate) && routes[index + 1]?.name === 'SignIn',
  );
  return route ? { name: route.name, params: route.params } : null;
}
