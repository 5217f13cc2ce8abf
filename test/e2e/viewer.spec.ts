import type { Page } from '@playwright/test';
import { draftList } from '../../shared/records/drafts';
import { line, prep, product, recipe } from '../support/barRecords';
import { button, expect, textbox } from './support';
import { shown, test } from './support/account';
import { openList, openTab, rowOf, swipeLeft } from './support/library';
import { createTeam } from './support/teams';

const COST_TEXT = /[€£]|cost|price|incomplete/i;
const EDIT_CONTROLS = /^(Edit|Delete|Remove|Reorder|Add drinks|Research)/;

/** The team is in euros, and its members' Settings are in pounds. A Gimlet costs €2.42. */
function createEuroTeam() {
  const gin = product('Gin', { currency: 'EUR' });
  const lime = product('Lime juice', {
    currency: 'EUR',
    abv: '0',
    size: '1000',
    price: '2',
  });
  const cordial = prep('Cordial', [line(500, lime)]);
  const gimlet = recipe([line(60, gin), line(20, cordial)], { name: 'Gimlet' });
  const menu = draftList({
    name: 'Spring menu',
    kind: 'menu',
    currency: 'EUR',
    targetPourCostPct: '20',
    entries: [{ id: gimlet.id, order: 0, price: '11' }],
  });
  return createTeam({
    currency: 'EUR',
    records: [gin, lime, cordial, gimlet, menu],
  });
}

async function expectViewOnly(page: Page) {
  await expect(shown(page, 'View only').first()).toBeVisible();
  await expect(shown(page, COST_TEXT)).toHaveCount(0);
  await expect(button(page, EDIT_CONTROLS)).toHaveCount(0);
}

async function typeGarnish(page: Page, garnish: string) {
  await rowOf(page, 'Gimlet').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Garnish').fill(garnish);
}

test('a viewer sees no costs or edit controls', async ({ phoneOf }) => {
  const team = await createEuroTeam();
  const page = await phoneOf(await team.addMember('viewer'));
  await expectViewOnly(page);

  await rowOf(page, 'Gimlet').click();
  await button(page, 'Scale').click();
  await expect(shown(page, /^600\sml$/)).toBeVisible();
  await expectViewOnly(page);
  await page.keyboard.press('Escape');
  await expectViewOnly(page);
  await button(page, 'Back').click();

  await openTab(page, 'Lists');
  await expectViewOnly(page);
  await openTab(page, 'Preps');
  await expectViewOnly(page);
  await rowOf(page, 'Cordial').click();
  await expectViewOnly(page);
  await button(page, 'Back').click();

  await button(page, 'Pantry').click();
  await expectViewOnly(page);
  await rowOf(page, 'Gin').click();
  await expectViewOnly(page);
});

test('a viewer’s menu has selling prices and leads to the service view', async ({
  phoneOf,
}) => {
  const team = await createEuroTeam();
  const page = await phoneOf(await team.addMember('viewer'));
  await openList(page, 'Spring menu');
  await expect(shown(page, COST_TEXT)).toHaveText(['€11.00']);
  await expect(button(page, EDIT_CONTROLS)).toHaveCount(0);
  await button(page, 'Service view').click();
  await expect(page.getByRole('heading', { name: 'Gimlet' })).toBeVisible();
});

test('a viewer’s duplicate has an incomplete cost and no price to edit', async ({
  phoneOf,
}) => {
  const team = await createEuroTeam();
  const page = await phoneOf(await team.addMember('viewer'));
  await rowOf(page, 'Gimlet').click();
  await button(page, 'More').click();
  await rowOf(page, 'Duplicate').click();
  await expect(shown(page, 'Cost incomplete')).toBeVisible();
  await expect(shown(page, /^Price not shared$/)).toBeVisible();
  await expect(button(page, /price/i)).toHaveCount(0);
});

test('an editor sees costs in the team’s currency', async ({ phoneOf }) => {
  const team = await createEuroTeam();
  const page = await phoneOf(await team.addMember('editor'));
  await expect(rowOf(page, 'Gimlet')).toContainText('€2.42');
  await rowOf(page, 'Gimlet').click();
  await expect(shown(page, '€2.42')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(shown(page, '€2.42')).toBeVisible();
});

test('deleting a team’s recipe says that it goes for everyone', async ({
  phoneOf,
}) => {
  const team = await createEuroTeam();
  const page = await phoneOf(team.owner);
  await swipeLeft(rowOf(page, 'Gimlet'));
  await expect(shown(page, 'gone for everyone in The Anchor')).toBeVisible();
  await button(page, 'Delete for everyone').click();
  await expect(shown(page, 'Deleted Gimlet')).toBeVisible();
});

test('an edit that is refused with a 403 is kept as a private copy', async ({
  phoneOf,
}) => {
  const team = await createEuroTeam();
  const editor = await team.addMember('editor');
  const page = await phoneOf(editor);
  await typeGarnish(page, 'Lime wheel');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
  await team.setRole(editor, 'viewer');
  await page.context().setOffline(false);

  await expectViewOnly(page);
  await expect(shown(page, 'Lime wheel')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Review').click();
  await rowOf(page, 'Gimlet').click();
  await expect(shown(page, 'Lime wheel')).toBeVisible();
});

test('an open editor turns read-only on demotion and saves a copy', async ({
  phoneOf,
}) => {
  const team = await createEuroTeam();
  const editor = await team.addMember('editor');
  const page = await phoneOf(editor);
  await typeGarnish(page, 'Lime wheel');
  await page.context().setOffline(true);
  await team.setRole(editor, 'viewer');
  await page.context().setOffline(false);

  await expect(shown(page, 'You are now a viewer in The Anchor')).toBeVisible();
  await expect(textbox(page, 'Garnish')).not.toBeEditable();
  await button(page, 'Save as my own copy').click();
  await expect(
    page.getByRole('heading', { name: 'Gimlet (copy)' }),
  ).toBeVisible();
  await expect(shown(page, 'Lime wheel')).toBeVisible();
});

test('a removed member’s open editor saves a copy with its ingredient names', async ({
  phoneOf,
}) => {
  const team = await createEuroTeam();
  const editor = await team.addMember('editor');
  const page = await phoneOf(editor);
  await typeGarnish(page, 'Lime wheel');
  await page.context().setOffline(true);
  await team.removeMember(editor);
  await page.context().setOffline(false);

  await expect(shown(page, 'You are no longer in this team')).toBeVisible();
  await button(page, 'Save as my own copy').click();
  await expect(
    page.getByRole('heading', { name: 'Gimlet (copy)' }),
  ).toBeVisible();
  await expect(shown(page, /^(Gin|Cordial)$/)).toHaveText(['Gin', 'Cordial']);
});
