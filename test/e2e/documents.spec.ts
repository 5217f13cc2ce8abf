import type { Page } from '@playwright/test';
import { draftLine, draftRecipe } from '../../shared/records/drafts';
import { expect, openApp, test } from './support';
import { exportedPdf } from './support/documents';
import { openRecipe, openScale } from './support/recipeDetail';

async function exportedSpec(page: Page, choice = 'Export spec sheet') {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  return exportedPdf(page, choice);
}

test('a spec sheet is one A4 page, with costs only when asked', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await openRecipe(page, 'Negroni');
  const cost = await page
    .getByRole('group', { name: 'per serve' })
    .getByText('£')
    .innerText();

  const plain = await exportedSpec(page);
  expect(plain.fileName).toBe('Negroni spec sheet.pdf');
  expect(plain.html).toContain('size: A4');
  expect(plain.pages).toHaveLength(1);
  expect(plain.text).toContain('112.5 ml with 25% dilution');
  expect(plain.text.match(/30 ml/g)).toHaveLength(3);
  expect(plain.text).toContain('Stir with ice and strain.');
  expect(plain.text).not.toContain('£');

  const costed = await exportedSpec(page, 'Export with costs');
  expect(costed.text).toContain(`${cost} per serve`);
});

test('a batch sheet prints the scaled amounts, the water and what waits for service', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await openRecipe(page, 'Whiskey Sour');
  const sheet = await openScale(page);
  await sheet.getByRole('textbox', { name: 'Serves' }).fill('20');
  await sheet.getByRole('textbox', { name: 'Dilution' }).fill('0');

  const { text, pages } = await exportedPdf(page, 'Export batch sheet');
  const [batch, service] = text.split('Add at service');
  expect(pages).toHaveLength(1);
  expect(batch).toContain('Bourbon 2 bottles of 700 ml 50 ml 1,000 ml');
  expect(batch).toContain('Water 0% dilution 0 ml 0 ml');
  expect(batch).toContain('In the batch out of 2,200 ml served 95 ml 1,900 ml');
  expect(batch).not.toMatch(/egg white/i);
  expect(service).toMatch(/Pour 95 ml.*egg white.*15 ml 300 ml/i);
  expect(text).not.toContain('£');

  await sheet.getByRole('checkbox', { name: 'Show costs' }).click();
  const cost = await sheet.getByText('£').innerText();
  const costed = await exportedPdf(page, 'Export batch sheet');
  expect(costed.text).toContain(`${cost} total cost`);
});

test('a long method flows across pages, and names come out as typed', async ({
  page,
}) => {
  const name = '<b>Tom & Jerry</b>';
  const steps = Array.from(
    { length: 90 },
    (_, step) =>
      `Step ${step + 1}: beat the batter until it stands in soft peaks.`,
  );
  const lines = [draftLine({ freeText: '=SUM(A1)', amount: '30', unit: 'ml' })];
  await openApp(page, {
    records: [draftRecipe({ name, lines, method: steps.join('\n') })],
  });
  await openRecipe(page, name);

  const { text, pages } = await exportedSpec(page);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages[0]).toContain(name);
  expect(pages[0]).toContain('Step 1:');
  expect(text).toContain('30 ml =SUM(A1)');
  expect(text).toContain(`Method ${steps.join(' ')} Allergens`);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('sheets are in ounces on Letter paper', async ({ page }) => {
    const lines = [draftLine({ freeText: 'Lime', amount: '0.75', unit: 'oz' })];
    await openApp(page, { records: [draftRecipe({ name: 'Rickey', lines })] });
    await openRecipe(page, 'Rickey');
    const { html, text } = await exportedSpec(page);
    expect(html).toContain('size: Letter');
    expect(text).toContain('¾ oz Lime');
  });

  test('an eight-line batch with costs fits one page', async ({ page }) => {
    const lines = Array.from({ length: 8 }, (_, index) =>
      draftLine({
        freeText: `Rum ${index}`,
        abv: '40',
        amount: '1',
        unit: 'oz',
        atService: index === 7,
      }),
    );
    await openApp(page, {
      records: [
        draftRecipe({
          name: 'Zombie',
          method: 'Whip with crushed ice.',
          lines,
        }),
      ],
    });
    await openRecipe(page, 'Zombie');
    const sheet = await openScale(page);
    await sheet.getByRole('checkbox', { name: 'Show costs' }).click();
    const { pages } = await exportedPdf(page, 'Export batch sheet');
    expect(pages).toHaveLength(1);
  });
});
