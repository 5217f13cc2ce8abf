import { act, fireEvent, screen } from '@testing-library/react-native';
import { goTo, renderApp } from '../../test/support/renderApp';
import { testDevice } from '../../test/support/testDevice';

async function pasteText(text) {
  const device = testDevice();
  device.clipboard.readText = async () => text;
  await renderApp(device);
  await goTo('PasteRecipe');
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Paste' })),
  );
}

test('an empty clipboard gets a message', async () => {
  await pasteText('');
  expect(await screen.findByText(/no text to paste/)).toBeOnTheScreen();
});

test('text with no ingredients stays in the field', async () => {
  await pasteText('See you at eight.');
  await screen.findByText(/No ingredients found/);
  expect(screen.getByDisplayValue('See you at eight.')).toBeOnTheScreen();
});
