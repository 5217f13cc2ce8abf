import type { Page } from '@playwright/test';
import { firstPush } from '../../../dev/samples/firstPush';
import { PATHS } from '../../../services/routes';
import type { ShareLink } from '../../../shared/api/shares';
import {
  draftLine,
  draftList,
  draftProduct,
  draftRecipe,
} from '../../../shared/records/drafts';
import { apiUrl } from './addresses';
import { callApi, registerUser } from './users';

/** Registers a user with a Negroni on a list named Aperitivo. */
export async function createSender() {
  const gin = draftProduct({
    name: 'Gin',
    category: 'spirit',
    abv: '40',
    size: '700',
    price: '28',
    currency: 'GBP',
  });
  const recipe = draftRecipe({
    name: 'Negroni',
    glass: 'Rocks',
    method: 'Stir over ice.',
    lines: [
      { pantryItemId: gin.id },
      { freeText: 'Sweet vermouth', abv: '16' },
      { freeText: 'Campari', abv: '25' },
    ].map((source, order) =>
      draftLine({ ...source, order, amount: '30', unit: 'ml' }),
    ),
  });
  const list = draftList({
    name: 'Aperitivo',
    currency: 'GBP',
    entries: [{ id: recipe.id, order: 0 }],
  });
  const user = await registerUser();
  await callApi(
    user,
    'POST',
    PATHS.sync,
    firstPush('shareseed', [gin, recipe, list]),
  );
  return {
    ...user,
    createLink: (targetType: 'recipe' | 'list') =>
      callApi<ShareLink>(user, 'POST', PATHS.shares, {
        targetType,
        targetId: { recipe, list }[targetType].id,
      }),
  };
}

/** A cold start on a blank page, and a warm one while the app is open. */
export const openDeepLink = (page: Page, { token }: ShareLink) =>
  page.goto(
    `/app.html#pourbook://shares/${token}?server=${encodeURIComponent(apiUrl)}`,
  );
