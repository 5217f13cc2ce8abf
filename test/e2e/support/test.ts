import { test as base, expect } from '@playwright/test';
import { newClientAddress } from '../../support/clientAddress';

/** Playwright's `test`, which also fails if any page throws. */
export const test = base.extend<{ pageErrors: Error[] }>({
  extraHTTPHeaders: ({ extraHTTPHeaders }, run) =>
    run({ ...extraHTTPHeaders, ...newClientAddress() }),
  pageErrors: [
    async ({ context }, run) => {
      const errors: Error[] = [];
      context.on('weberror', event => errors.push(event.error()));
      await run(errors);
      expect(errors, 'errors thrown in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
