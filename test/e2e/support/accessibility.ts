import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=tab]';

/** Returns one line per element that violates a rule, in either colour scheme. */
export async function findViolations(page: Page) {
  const descriptions: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      // There are no frames, so axe needs no second page to merge results in.
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .withTags(WCAG_22_AA_TAGS)
      .analyze();
    descriptions.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`),
      ),
    );
  }
  return descriptions;
}

/** Returns the names of the visible controls that are under `MIN_TARGET_SIZE` in either dimension. */
export const findSmallTargets = (page: Page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
