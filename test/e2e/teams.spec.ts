import { button, expect, openApp, registerUser, textbox } from './support';
import { shown, submitSignIn, syncNow, test } from './support/account';
import { captureQrCode, pasteLink, scanQrCode } from './support/links';
import { createSampleTeam, openTeam, TEAM_NAME } from './support/sampleTeam';

test('a user joins a new team by scanning its invite', async ({ phoneOf }) => {
  const ownerPage = await phoneOf(await registerUser());
  await button(ownerPage, 'Team').click();
  await button(ownerPage, 'Create a team').click();
  await textbox(ownerPage, 'Team name').fill('Terrace');
  await button(ownerPage, 'Create team').click();
  await button(ownerPage, 'Invite people').click();
  await button(ownerPage, /^Editors/).click();
  const qrCode = await captureQrCode(ownerPage);

  const memberPage = await phoneOf(await registerUser());
  await scanQrCode(memberPage, qrCode);
  await button(memberPage, 'Join team').click();

  await expect(
    shown(memberPage, 'You are an editor · 2 members'),
  ).toBeVisible();
});

test('an invite reopens after signing in', async ({ page }) => {
  const team = await createSampleTeam();
  const invite = await team.createInvite('viewer');
  await openApp(page);
  await pasteLink(page, invite.url);
  await button(page, 'Sign in to join').click();
  await submitSignIn(page, await registerUser());
  await button(page, 'Join team').click();

  await expect(button(page, /^House menu/)).toBeVisible();
});

test('an invite offers an existing member their team', async ({ phoneOf }) => {
  const team = await createSampleTeam();
  const invite = await team.createInvite('viewer');
  const page = await phoneOf(team.owner);
  await shown(page, TEAM_NAME).first().waitFor();
  await pasteLink(page, invite.url);

  await expect(shown(page, 'You are in this team as the owner')).toBeVisible();
  await button(page, 'Open team').click();
  await expect(button(page, /^House menu/)).toBeVisible();
});

test('an invite from another server is fetched without the session token', async ({
  phoneOf,
}) => {
  const { owner, createInvite } = await createSampleTeam();
  // The test API under a second hostname is another server to the app.
  const inviteUrl = new URL((await createInvite('viewer')).url);
  inviteUrl.hostname = 'localhost';
  const page = await phoneOf(owner);
  await pasteLink(page, inviteUrl.href);
  await shown(page, 'Open a link from another server?').waitFor();
  const previewRequest = page.waitForRequest(inviteUrl.href);
  await button(page, 'Open link').click();

  expect(await (await previewRequest).allHeaders()).not.toHaveProperty(
    'authorization',
  );
  await expect(button(page, 'Sign in to join')).toBeVisible();
});

test('a revoked invite cannot be accepted', async ({ page, phoneOf }) => {
  const { owner, createInvite } = await createSampleTeam();
  const invite = await createInvite('viewer');
  const ownerPage = await phoneOf(owner);
  await openTeam(ownerPage, 'Members');
  await button(ownerPage, /^Viewer invitation/).click();
  await button(ownerPage, 'Revoke invitation').click();
  await button(ownerPage, 'Revoke').click();
  await expect(shown(ownerPage, 'Viewer invitation')).toHaveCount(0);

  await openApp(page);
  await pasteLink(page, invite.url);

  await expect(shown(page, 'no longer available')).toBeVisible();
});

test('a promoted viewer gets edit controls', async ({ phoneOf }) => {
  const { owner, addMember } = await createSampleTeam();
  const memberPage = await phoneOf(await addMember('viewer'));
  const ownerPage = await phoneOf(owner);
  await openTeam(ownerPage, 'Members');
  await button(ownerPage, /^Bartender/).click();
  await button(ownerPage, 'Make an editor').click();
  await button(ownerPage, 'Make editor').click();
  await shown(ownerPage, 'Bartender is now an editor').waitFor();

  await syncNow(memberPage);
  await openTeam(memberPage);
  await button(memberPage, /^House menu/).click();

  await expect(button(memberPage, 'Edit menu')).toBeVisible();
});

test('handing over makes the owner an editor', async ({ phoneOf }) => {
  const { owner, addMember } = await createSampleTeam();
  await addMember('editor');
  const page = await phoneOf(owner);
  await openTeam(page, 'Members');
  await button(page, /^Bartender/).click();
  await button(page, 'Hand the team over').click();
  await button(page, 'Hand over').click();

  await expect(shown(page, 'You are an editor')).toBeVisible();
  await expect(button(page, 'Invite people')).toBeHidden();
});

test('leaving removes the team’s records', async ({ phoneOf }) => {
  const { addMember } = await createSampleTeam();
  const page = await phoneOf(await addMember('editor'));
  await openTeam(page, 'Members');
  await shown(page, 'Bar manager').waitFor();
  await button(page, 'More').click();
  await button(page, 'Leave team').click();
  await button(page, 'Leave').click();

  await expect(shown(page, 'Add your first recipe')).toBeVisible();
});

test('dissolving makes the team’s records private', async ({ phoneOf }) => {
  const { owner } = await createSampleTeam();
  const page = await phoneOf(owner);
  await openTeam(page);
  await button(page, 'More').click();
  await button(page, /^Dissolve team/).click();
  await button(page, 'Dissolve').click();

  await expect(button(page, /^Daiquiri/)).toBeVisible();
  await expect(button(page, /^Daiquiri/)).not.toContainText(TEAM_NAME);
});
