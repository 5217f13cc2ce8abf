import type { Page } from '@playwright/test';
import type { RootRoutes } from '../../../../navigation/types';
import { shown } from '../account';
import { button, textbox } from '../entry';

type Step = (page: Page) => Promise<unknown>;

/** One state of one route. */
export type Scene = {
  [Route in keyof RootRoutes]: {
    route: Route;
    params?: RootRoutes[Route];
    /** Run after the route opens, such as to open a sheet. */
    steps?: Step[];
    /** Set if `steps` lead to another route. */
    expectedRoute?: keyof RootRoutes;
    /** Visible once the state has loaded. */
    expectedText: string | RegExp;
  };
}[keyof RootRoutes];

export const pressButton =
  (name: string | RegExp): Step =>
  page =>
    button(page, name).first().click();

export const selectRadio =
  (name: string): Step =>
  page =>
    page.getByRole('radio', { name }).click();

export const fillField =
  (label: string | RegExp, text: string): Step =>
  page =>
    textbox(page, label).fill(text);

/** Replaces the navigation state, which also unmounts the previous scene. */
export async function openScene(page: Page, scene: Scene) {
  const { route: name, params, steps = [], expectedText } = scene;
  await page.evaluate(
    route => window.rootNavigation.resetRoot({ routes: [route] }),
    { name, params },
  );
  for (const step of steps) {
    await step(page);
  }
  await page.waitForFunction(
    routeName =>
      window.rootNavigation.getRootState()?.routes.at(-1)?.name === routeName,
    scene.expectedRoute ?? name,
  );
  await shown(page, expectedText).first().waitFor();
  // A trial click waits for a sheet's animation to end.
  const closeButton = button(page, 'Close').last();
  if (await closeButton.isVisible()) {
    await closeButton.click({ trial: true });
  }
}
