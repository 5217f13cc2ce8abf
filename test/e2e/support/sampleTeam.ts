import type { Page } from '@playwright/test';
import { shareSampleMenu } from '../../../dev/server/shareSampleMenu';
import { createApi } from '../../../services/api';
import { shown } from './account';
import { apiUrl } from './addresses';
import { button } from './entry';
import { createTeam } from './teams';

export const TEAM_NAME = 'Main bar';

/** A team that holds the sample bar's menu. The other sample records stay private to its owner. */
export async function createSampleTeam() {
  const team = await createTeam({ name: TEAM_NAME });
  const ownerApi = createApi({ baseUrl: apiUrl, token: team.owner.token });
  await shareSampleMenu(ownerApi, team.id);
  return team;
}

/** Starts on the Library of a member of the sample team. */
export async function openTeam(
  page: Page,
  tab: 'Lists' | 'Recipes' | 'Members' = 'Lists',
) {
  await shown(page, TEAM_NAME).first().waitFor();
  await button(page, 'Team').click();
  await page.getByRole('radio', { name: tab }).click();
}
