import type { Page } from '@playwright/test';
import { withOwnIds } from '../../../dev/samples/ownIds';
import { sampleBar } from '../../../dev/samples/sampleBar';
import type { BarRecord } from '../../../shared/records/types';

interface Contents {
  records?: BarRecord[];
  /** Adds the sample bar, in pounds. */
  sample?: boolean;
  /** Needed if the records will be synced, since only one account can hold an id. */
  ownIds?: boolean;
}

const splashGone = (page: Page) =>
  page.locator('#splash').waitFor({ state: 'detached' });

export async function openApp(
  page: Page,
  { records = [], sample = false, ownIds = false }: Contents = {},
) {
  const seeded = sample ? [...sampleBar(), ...records] : records;
  if (seeded.length > 0) {
    await page.goto('/seed.html');
    // One string crosses into the page far faster than thousands of objects.
    await page.evaluate(
      json => window.seedLibrary(json),
      JSON.stringify(ownIds ? withOwnIds(seeded) : seeded),
    );
  }
  await page.goto('/app.html');
  await splashGone(page);
}

/** Closes the app and opens it again. Only what was stored is left. */
export const restart = (page: Page) => openApp(page);
