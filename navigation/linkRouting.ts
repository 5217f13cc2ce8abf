import type { NavigationState } from '@react-navigation/native';
import type { AppLink } from '../shared/parsing/links';
import type { RootRoutes } from './types';

const ROUTE_NAMES = { share: 'SharedLink', invite: 'JoinTeam' } as const;

export const getLinkRoute = ({ kind, ...params }: AppLink) => ({
  name: ROUTE_NAMES[kind],
  params,
});

/** Screens that offer Sign-in, and are restored after it. */
const RESTORABLE_ROUTES: string[] = [
  ...Object.values(ROUTE_NAMES),
  'Teams',
  'Assistant',
  'Scan',
  'Research',
] satisfies (keyof RootRoutes)[];

/** Returns the restorable route directly below `SignIn` in the stack, if there is one. */
export function findInterruptedRoute(state: NavigationState | undefined) {
  const routes = state?.routes ?? [];
  const route = routes.find(
    (candidate, index) =>
      RESTORABLE_ROUTES.includes(candidate.name) &&
      routes[index + 1]?.name === 'SignIn',
  );
  return route ? { name: route.name, params: route.params } : null;
}
