import type { Page } from '@playwright/test';
import { firstPush } from '../../dev/samples/firstPush';
import type { ChatHistoryPage } from '../../shared/api/chat';
import { createProposalRecords } from '../support/proposalRecords';
import {
  button,
  expect,
  figure,
  openApp,
  registerUser,
  restart,
  sharedDocument,
  textbox,
} from './support';
import { shown, signIn, test } from './support/account';
import { rowOf } from './support/library';
import { openRecipe } from './support/recipeDetail';
import { callApi } from './support/users';

const GARNISH_REQUEST = 'Change the garnish of Negroni to Lemon twist';

const clickCardButton = (page: Page, title: string, name: string | RegExp) =>
  figure(page, title).getByRole('button', { name }).click();

async function sendMessage(page: Page, message: string) {
  await textbox(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

async function requestProposal(page: Page, message: string) {
  const user = await registerUser();
  const records = Object.values(createProposalRecords());
  await callApi(user, 'POST', '/sync', firstPush('seed', records));
  await openApp(page);
  await signIn(page, user);
  await button(page, 'Assistant').click();
  await sendMessage(page, message);
  await button(page, 'Apply').waitFor();
  return user;
}

async function applyAndOpenResult(page: Page, title: string) {
  await clickCardButton(page, title, 'Apply');
  await clickCardButton(page, title, /^Open /);
}

test('a recipe is in the Library only after Apply', async ({ page }) => {
  await requestProposal(page, 'Create a recipe with gin');
  const reviewLabel = await button(page, /^Review /).getAttribute('aria-label');
  const recipeRow = rowOf(page, reviewLabel!.replace('Review ', ''));
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Negroni')).toBeVisible();
  await expect(recipeRow).toHaveCount(0);

  await button(page, 'Assistant').click();
  await button(page, 'Apply').click();
  await restart(page);
  await expect(recipeRow).toHaveCount(1);
});

for (const [title, message, expectedText] of [
  ['Create a menu', 'Create a menu around gin', 'Export menu'],
  [
    'Create a list',
    'Create a list called Summer with Negroni and Gimlet',
    'Gimlet',
  ],
  ['Add to a list', 'Add Gimlet to Autumn menu', 'Gimlet'],
  ['Change a menu price', 'Price Autumn menu at 20%', '20.0%'],
  ['Add a prep', 'Create a honey syrup', 'Honey syrup'],
  [
    'Plan an event',
    'Plan an event for 100 guests with Negroni and Gimlet',
    '100 guests',
  ],
] as const) {
  test(`applies "${title}" and opens the result`, async ({ page }) => {
    await requestProposal(page, message);
    await applyAndOpenResult(page, title);
    await expect(textbox(page, 'Message')).toBeHidden();
    await expect(shown(page, expectedText).first()).toBeVisible();
  });
}

test('exports each kind of document', async ({ page }) => {
  async function exportDocument(title: string) {
    await clickCardButton(page, title, 'Apply');
    return (await sharedDocument(page)).fileName;
  }

  await requestProposal(page, 'Export the spec sheet for Negroni');
  expect(await exportDocument('Export a spec sheet')).toMatch(
    /Negroni spec sheet/,
  );
  await sendMessage(page, 'Export the recipe book for Autumn menu');
  expect(await exportDocument('Export a recipe book')).toMatch(/Autumn menu/);
  await sendMessage(page, 'Export the prep sheet for Lime cordial');
  expect(await exportDocument('Export a prep sheet')).toMatch(
    /Lime cordial prep sheet/,
  );
});

test('the card undoes a change after a restart', async ({ page }) => {
  await requestProposal(page, GARNISH_REQUEST);
  await applyAndOpenResult(page, 'Change a recipe');
  await expect(shown(page, 'Lemon twist')).toHaveCount(1);

  await restart(page);
  await button(page, 'Assistant').click();
  await clickCardButton(page, 'Change a recipe', 'Undo');
  await expect(button(page, 'Apply')).toBeEnabled();
  await button(page, 'Back').click();
  await openRecipe(page, 'Negroni');
  await expect(shown(page, 'Orange peel')).toBeVisible();
});

test('Apply asks before overwriting a later edit', async ({ page }) => {
  await requestProposal(page, GARNISH_REQUEST);
  await button(page, 'Back').click();
  await openRecipe(page, 'Negroni');
  await button(page, /^Edit/).click();
  await textbox(page, 'Garnish').fill('Olive');
  await button(page, 'Save').click();
  await button(page, 'Scale').waitFor();
  await button(page, 'Back').click();

  await button(page, 'Assistant').click();
  await expect(shown(page, 'Negroni has changed since')).toBeVisible();
  await expect(figure(page, 'Garnish · Olive to Lemon twist')).toBeVisible();
  await button(page, 'Apply').click();
  await button(page, 'Apply anyway').click();
  await expect(shown(page, /^Applied$/)).toBeVisible();
});

test('a dismissal made offline reaches the server', async ({
  page,
  context,
}) => {
  const user = await requestProposal(page, GARNISH_REQUEST);
  await context.setOffline(true);
  await button(page, 'Dismiss').click();
  await expect(shown(page, 'Dismissed')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => callApi<ChatHistoryPage>(user, 'GET', '/ai/chat'))
    .toHaveProperty('messages.0.proposedActions.0.status', 'dismissed');
});
