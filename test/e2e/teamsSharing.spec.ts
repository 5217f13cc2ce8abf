import { button, chip, expect, searchIngredients, textbox } from './support';
import { shown, syncNow, test } from './support/account';
import { createSampleTeam, openTeam, TEAM_NAME } from './support/sampleTeam';

async function openDaiquiriEditor(page) {
  await button(page, /^Daiquiri/).click();
  await button(page, /^Edit/).click();
}

async function saveAndSync(page) {
  await button(page, 'Save').click();
  await button(page, 'Scale').waitFor();
  await button(page, 'Back').click();
  await syncNow(page);
}

async function selectIngredient(page, name) {
  await searchIngredients(page, name);
  await page.getByRole('searchbox').press('Enter');
}

test('a viewer sees no edit controls on a shared list @check-10', async ({
  phoneOf,
}) => {
  const { addMember } = await createSampleTeam();
  const page = await phoneOf(await addMember('viewer'));
  await openTeam(page);
  await button(page, /^House menu/).click();

  await expect(shown(page, /^Negroni$/)).toBeVisible();
  await expect(button(page, /^(Edit|Add drinks)/)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await button(page, 'More').click();
  await button(page, /^Plan an event/).waitFor();
  await expect(
    button(page, /^(Add drinks|Reorder|Turn into|Delete)/),
  ).toHaveCount(0);
});

test('an editor’s change to a shared list reaches the owner after sync @check-10', async ({
  phoneOf,
}) => {
  const { owner, addMember } = await createSampleTeam();
  const ownerPage = await phoneOf(owner);
  const editorPage = await phoneOf(await addMember('editor'));
  await openTeam(editorPage);
  await button(editorPage, /^House menu/).click();
  await button(editorPage, 'Edit menu').click();
  await textbox(editorPage, 'Name').fill('Winter menu');
  await button(editorPage, 'Save').click();
  await button(editorPage, 'Back').click();
  await button(editorPage, 'Back').click();
  await syncNow(editorPage);

  await syncNow(ownerPage);

  await openTeam(ownerPage);
  await expect(button(ownerPage, /^Winter menu/)).toBeVisible();
});

test('a recipe shared from the Share sheet reaches members', async ({
  phoneOf,
}) => {
  const { owner, addMember } = await createSampleTeam();
  const ownerPage = await phoneOf(owner);
  await ownerPage.getByRole('searchbox').fill('Sazerac');
  await button(ownerPage, /^Sazerac/).click();
  await button(ownerPage, 'Share').click();
  await button(ownerPage, /^Share with a team/).click();
  await shown(ownerPage, 'Editors will see your purchase prices').waitFor();
  await button(ownerPage, 'Share with team').click();
  await shown(ownerPage, `Shared with ${TEAM_NAME}`).first().waitFor();

  const viewerPage = await phoneOf(await addMember('viewer'));
  await viewerPage.getByRole('searchbox').fill('Sazerac');

  await expect(button(viewerPage, /^Sazerac/)).toContainText('Absinthe');
});

test('adding a private recipe to a team list shares it', async ({
  phoneOf,
}) => {
  const { owner } = await createSampleTeam();
  const page = await phoneOf(owner);
  await openTeam(page);
  await button(page, /^House menu/).click();
  await button(page, 'More').click();
  await page.getByRole('dialog').getByText('Add drinks').click();
  await chip(page, /^Mai Tai/).click();
  await button(page, 'Add 1 drink').click();
  await button(page, 'Share with team').click();
  await button(page, 'Back').click();

  await expect(button(page, /^House menu/)).toContainText('9 drinks');
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await expect(button(page, /^Mai Tai/)).toBeVisible();
});

test('adding a private product to a team recipe shares it', async ({
  phoneOf,
}) => {
  const { owner, addMember } = await createSampleTeam();
  const ownerPage = await phoneOf(owner);
  await openDaiquiriEditor(ownerPage);
  await selectIngredient(ownerPage, 'Absinthe');
  await button(ownerPage, 'Share with team').click();
  await textbox(ownerPage, 'Amount of Absinthe').fill('2');
  await saveAndSync(ownerPage);

  const editorPage = await phoneOf(await addMember('editor'));

  await expect(button(editorPage, /^Daiquiri/)).toContainText('Absinthe');
  await button(editorPage, 'Pantry').click();
  await expect(button(editorPage, /^Absinthe/)).toBeVisible();
});

test('offline, a private product becomes free text with its ABV', async ({
  phoneOf,
}) => {
  const { owner } = await createSampleTeam();
  const page = await phoneOf(owner);
  await openDaiquiriEditor(page);
  await page.context().setOffline(true);
  await selectIngredient(page, 'Absinthe');
  await expect(button(page, 'Share with team')).toBeDisabled();
  await button(page, 'Use as free text, with no cost').click();

  await expect(textbox(page, 'Amount of Absinthe')).toBeVisible();
  await expect(button(page, /^Absinthe/)).toContainText('68');
});
