import type { Page } from '@playwright/test';
import { expect, openApp, restart } from './support';
import { findSmallTargets, findViolations } from './support/accessibility';
import { shown, test } from './support/account';
import { SCENE_GROUPS } from './support/scenes';
import { EMPTY_SCENES } from './support/scenes/accountScenes';
import { createFixture } from './support/scenes/fixture';
import { openScene, type Scene } from './support/scenes/scene';

async function checkScenes(page: Page, scenes: Scene[]) {
  for (const scene of scenes) {
    await test.step(`${scene.route} showing ${scene.expectedText}`, async () => {
      await openScene(page, scene);
      expect.soft(await findViolations(page)).toEqual([]);
      expect.soft(await findSmallTargets(page)).toEqual([]);
      // Steps can leave a prompt or a leave guard behind.
      if (scene.steps) {
        await restart(page);
      }
    });
  }
}

test('every route has a scene', async ({ page }) => {
  const fixture = await createFixture();
  const scenes = Object.values(SCENE_GROUPS).flatMap(createScenes =>
    createScenes(fixture),
  );
  await openApp(page);
  const routeNames = await page.evaluate(
    () => window.rootNavigation.getRootState().routeNames,
  );

  expect(new Set(scenes.map(scene => scene.route))).toEqual(
    new Set(routeNames),
  );
});

for (const [groupName, createScenes] of Object.entries(SCENE_GROUPS)) {
  test(`the ${groupName} screens are accessible`, async ({ phoneOf }) => {
    test.slow();
    const fixture = await createFixture();
    const page = await phoneOf(fixture.team.owner);
    await shown(page, 'Daiquiri').waitFor();
    await checkScenes(page, createScenes(fixture));
  });
}

test('the empty states are accessible', async ({ page }) => {
  await openApp(page);
  await checkScenes(page, EMPTY_SCENES);
});

test('the server’s share and invite pages are accessible', async ({ page }) => {
  const { share, invite } = await createFixture();
  for (const [url, expectedText] of [
    [share.url, 'Aperitivo'],
    [invite.url, 'Main bar'],
    [share.url.replace(share.token, invite.token), 'no longer available'],
  ]) {
    await page.goto(url);
    await expect(shown(page, expectedText).first()).toBeVisible();
    expect.soft(await findViolations(page), url).toEqual([]);
  }
});
