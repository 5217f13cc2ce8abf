import { screen } from '@testing-library/react-native';
import { settingsFor } from '../../services/regionDefaults';
import { openLibraryStore } from '../../stores/libraryStore';
import { goTo, renderApp } from '../../test/support/renderApp';
import { testDevice } from '../../test/support/testDevice';

const DRAFT = {
  name: 'Bitter Soda',
  lines: [{ name: 'Camapri', amount: null, unit: 'ml' }],
};

async function openStoredDraft(recipeCount = 1) {
  const device = testDevice();
  const notes = {
    scanJob: { status: 'review', result: { draft: DRAFT, recipeCount } },
    scanPhoto: { base64: '/9j/', mimeType: 'image/jpeg', width: 3, height: 4 },
  };
  openLibraryStore(device.storage.open('local'), settingsFor(device.locale))
    .getState()
    .commit([], { notes });
  await renderApp(device);
  await goTo('Scan');
}

test('the review says when the photo shows several recipes', async () => {
  await openStoredDraft(3);
  expect(screen.getByText(/^The photo shows 3 recipes/)).toBeOnTheScreen();
});

test('the review asks for an unreadable amount', async () => {
  await openStoredDraft();
  expect(screen.getByText(/no clear amount/)).toBeOnTheScreen();
});

test('the review offers a Pantry match for a misspelt name', async () => {
  await openStoredDraft();
  expect(screen.getByText('Use your Campari?')).toBeOnTheScreen();
});
