import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from './navigation/screens';
import { toRecipeDraft } from './shared/review/publishedDraft';
import { BOULEVARDIER_SPEC } from './test/support/publishedSpecs';
import { goTo, renderApp } from './test/support/renderApp';
import { testDevice } from './test/support/testDevice';

jest.useFakeTimers();

jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new TypeError('Network request failed'));

const SHARE_LINK = { token: 'abc', server: 'https://bar.example' };

/** Each route, its parameters, and something that only it shows. */
const VISITS = [
  ['Library', { screen: 'Recipes' }, 'Daiquiri'],
  ['Library', { screen: 'Lists' }, /menu/i],
  ['Library', { screen: 'Preps' }, /a litre|per litre/],
  ['Recipe', { recipeId: 'sample-negroni' }, 'Service view'],
  ['RecipeEditor', { recipeId: 'sample-negroni' }, 'Edit recipe'],
  ['RecipeEditor', undefined, 'New recipe'],
  ['Service', { listId: 'sample-menu' }, /^1 of \d+/],
  ['Pantry', undefined, 'Spirit'],
  ['ImportPrices', undefined, 'Choose a file'],
  ['Product', { productId: 'sample-gin' }, /Used in/],
  ['ProductEditor', { productId: 'sample-gin' }, 'Edit product'],
  ['Research', { productId: 'sample-gin' }, 'Research for 1 credit'],
  ['List', { listId: 'sample-menu' }, /VAT, labour and overheads/],
  ['ArrangeList', { listId: 'sample-menu' }, 'Negroni'],
  ['CostGaps', { recipeIds: ['sample-negroni'], currency: 'USD' }, 'Campari'],
  ['Duplicates', undefined, 'Duplicates'],
  ['Prep', { prepId: 'sample-sugarSyrup' }, /^Scale/],
  ['PrepEditor', undefined, 'New prep'],
  ['Events', undefined, 'Upcoming'],
  ['Event', { eventId: 'sample-event' }, 'Export event pack'],
  ['EventEditor', { eventId: 'sample-event' }, 'Edit event'],
  ['SignIn', undefined, 'Forgot your password?'],
  ['Register', { email: '', server: '' }, 'Create account'],
  ['ResetPassword', { email: '', server: '' }, 'Send code'],
  ['ConfirmEmail', undefined, 'Send a new code'],
  ['Profile', undefined, 'Your name'],
  ['DeleteAccount', undefined, 'Delete for good'],
  ['Attention', undefined, 'All clear'],
  ['MyLinks', undefined, 'Sign in to see your links'],
  ['SharedLink', SHARE_LINK, /This link is from bar.example/],
  ['ImportLink', SHARE_LINK, 'Couldn’t load this share'],
  ['Scan', undefined, 'Take a photo'],
  ['PasteRecipe', undefined, 'Recipe text'],
  ['ReviewPaste', undefined, 'This recipe is gone'],
  ['ScanCode', undefined, 'Or paste a link'],
  ['Teams', undefined, 'Sign in to use teams'],
  ['Team', { teamId: 'unknown-team' }, 'This team is gone'],
  [
    'JoinTeam',
    { token: 'token', server: 'https://other.example' },
    /another server/,
  ],
  ['Variations', undefined, 'No server is set up'],
  [
    'CompareVariation',
    { recipeId: 'sample-negroni', spec: BOULEVARDIER_SPEC },
    'Removed',
  ],
  [
    'ReviewRecipe',
    { draft: toRecipeDraft(BOULEVARDIER_SPEC), origin: 'variation' },
    'Matched to “Bourbon”',
  ],
  ['Assistant', undefined, 'Sign in to use Assistant.'],
  ['Credits', undefined, 'Sign in to see your credits'],
  ['ImportRecipes', undefined, 'From Bar Assistant'],
  ['Backup', undefined, 'Choose a backup'],
  ['Settings', undefined, 'Currency'],
];

test('every screen is visited', () => {
  expect(new Set(VISITS.map(([name]) => name))).toEqual(
    new Set(Object.keys(SCREENS)),
  );
});

test.each(VISITS)('%s renders with %j', async (name, params, text) => {
  await renderApp();
  await goTo(name, params);
  expect(screen.queryByText('This screen hit a problem')).toBeNull();
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
});

test('the splash goes once the library is on screen', async () => {
  const device = testDevice();
  await renderApp(device);
  expect(device.splash.hide).toHaveBeenCalled();
  expect(screen.getByRole('heading', { name: 'Recipes' })).toHaveStyle({
    fontFamily: 'Fraunces-Bold',
    color: '#1e1613',
  });
});

test('a crash in one screen offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await goTo('Recipe', undefined);
  expect(screen.getByText('This screen hit a problem')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen.queryByText('This screen hit a problem')).toBeNull();
  expect(screen.getByText('Daiquiri')).toBeOnTheScreen();
});
