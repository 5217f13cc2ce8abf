import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './types';

/** Navigates from outside any screen. */
export const rootNavigation = createNavigationContainerRef<RootRoutes>();
